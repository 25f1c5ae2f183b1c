import sharp from 'sharp';

import {
  createWhiteImage,
  samplePixel,
} from '../../../src/pipeline/text-extraction/image/gray-image.js';
import { renderPdfPage } from '../../../src/pipeline/text-extraction/pdf/pdf-file.js';
import { createPdf, type PageDescription } from './page-builder.js';

export interface PhotoConditions {
  /** In pixels. 4000 is a 12 megapixel photo. */
  longEdge?: number;
  rotationDegrees?: number;
  /** Perspective: the change of scale from the centre to the edge, along each axis of the page. */
  tiltX?: number;
  tiltY?: number;
  /** How far the lines sag at the edges, as a share of the page height. */
  curl?: number;
  /** The share of the light that a diagonal shadow takes. */
  shadow?: number;
  /** Gaussian blur, in pixels of a 12 megapixel photo. */
  blur?: number;
}

const PAGE_SHARE = 0.86;
const NOISE_AMPLITUDE = 14;

/** Renders `page` as it would look lying on a wooden table, and returns a JPEG. */
export async function simulatePhoto(
  page: PageDescription,
  conditions: PhotoConditions = {},
): Promise<Buffer> {
  const { longEdge = 4000, tiltX = 0, tiltY = 0, curl = 0, shadow = 0, blur = 1 } = conditions;
  const source = renderPdfPage(await createPdf([page]), 0, { omitsTextLayer: false });
  const angle = ((conditions.rotationDegrees ?? 0) * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const photo =
    Math.abs(sine) > Math.abs(cosine)
      ? createWhiteImage(longEdge, longEdge * 0.75)
      : createWhiteImage(longEdge * 0.75, longEdge);
  const { pixels, width, height } = photo;
  const halfPageHeight = (PAGE_SHARE * longEdge) / 2;

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const u = ((x - width / 2) * cosine + (y - height / 2) * sine) / halfPageHeight;
      const v = ((y - height / 2) * cosine - (x - width / 2) * sine) / halfPageHeight;
      const scale = source.height / 2 / (1 + tiltX * u + tiltY * v);
      const sourceX = source.width / 2 + u * scale;
      const sourceY = source.height / 2 + (v - 4 * curl * u * u) * scale;
      const isOnPage =
        sourceX >= 0 && sourceX < source.width && sourceY >= 0 && sourceY < source.height;
      const reflectance = isOnPage
        ? 45 + 0.7 * samplePixel(source, sourceX, sourceY)
        : 105 + 22 * Math.sin(x / 9 + 6 * Math.sin(y / 170));
      const shade = Math.min(1, Math.max(0, 0.5 + 8 * (u + 0.6 * v + 0.2)));
      pixels[y * width + x] = reflectance * (1 - shadow * shade);
    }
  }

  const raw = { width, height, channels: 1 } as const;
  const blurred = await sharp(pixels, { raw })
    .blur(Math.max(0.3, (blur * longEdge) / 4000))
    .grayscale()
    .raw()
    .toBuffer();
  let seed = 1;
  for (let index = 0; index < blurred.length; index += 1) {
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    blurred[index] = (blurred[index] ?? 0) + (seed / 2 ** 32 - 0.5) * NOISE_AMPLITUDE;
  }
  return sharp(blurred, { raw }).jpeg({ quality: 80 }).toBuffer();
}
