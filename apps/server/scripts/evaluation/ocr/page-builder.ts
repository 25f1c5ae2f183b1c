import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import fontkit from '@pdf-lib/fontkit';
import { grayscale, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';

/** Fonts come from PDFium and from npm, so pages look the same on every machine. */
export type FontName = 'Helvetica' | 'TimesRoman' | 'Courier' | `DejaVu${string}`;

/** Lengths are in points, and `top` is measured from the top of the page. */
export interface TextBlock {
  /** A tab moves to the next entry of `columnLefts`. */
  lines: string[];
  columnLefts?: number[];
  top?: number;
  fontSize?: number;
  lineSpacing?: number;
  hasGrid?: boolean;
}

export interface PageDescription {
  font?: FontName;
  blocks: TextBlock[];
  /** A JPEG and the share of the page height that it fills, from the bottom. */
  image?: { jpeg: Uint8Array; heightShare: number };
}

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 60;

async function embedFont(document: PDFDocument, name: FontName): Promise<PDFFont> {
  if (name === 'Helvetica' || name === 'TimesRoman' || name === 'Courier') {
    return document.embedFont(StandardFonts[name]);
  }
  const path = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
  document.registerFontkit(fontkit);
  return document.embedFont(await readFile(path), { subset: true });
}

/** Draws column by column, so that the content order differs from the reading order. */
function drawBlock(page: PDFPage, font: PDFFont, block: TextBlock): void {
  const { lines, columnLefts = [MARGIN], top = MARGIN, fontSize = 11, lineSpacing = 1.3 } = block;
  const rowHeight = fontSize * lineSpacing;
  columnLefts.forEach((left, columnIndex) => {
    lines.forEach((line, rowIndex) => {
      const y = PAGE_HEIGHT - top - (rowIndex + 1) * rowHeight;
      page.drawText(line.split('\t')[columnIndex] ?? '', { x: left, y, font, size: fontSize });
      if (!block.hasGrid) return;
      page.drawRectangle({
        x: left - 4,
        y: y - (rowHeight - 0.7 * fontSize) / 2,
        width: (columnLefts[columnIndex + 1] ?? PAGE_WIDTH - MARGIN) - left,
        height: rowHeight,
        borderWidth: 0.6,
        borderColor: grayscale(0),
      });
    });
  });
}

export async function createPdf(pages: PageDescription[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (const { font = 'Helvetica', blocks, image } of pages) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    if (image) {
      const size = { width: PAGE_WIDTH, height: PAGE_HEIGHT * image.heightShare };
      page.drawImage(await document.embedJpg(new Uint8Array(image.jpeg)), size);
    }
    const embeddedFont = await embedFont(document, font);
    for (const block of blocks) drawBlock(page, embeddedFont, block);
  }
  return Buffer.from(await document.save());
}
