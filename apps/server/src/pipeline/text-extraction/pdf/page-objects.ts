import type { Box } from '../layout/box.js';
import { pdfium, readOutput } from './pdfium.js';

export const OBJECT_TYPES = { text: 1, path: 2, image: 3, form: 5 } as const;

export interface PageObject {
  handle: number;
  type: number;
  /** The top-level object that is or contains this one. Only its bounds are in page space. */
  rootHandle: number;
}

function expandObject(handle: number, rootHandle: number): PageObject[] {
  const type = pdfium.FPDFPageObj_GetType(handle);
  if (type !== OBJECT_TYPES.form) return [{ handle, type, rootHandle }];
  return Array.from({ length: pdfium.FPDFFormObj_CountObjects(handle) }, (_, index) =>
    expandObject(pdfium.FPDFFormObj_GetObject(handle, index), rootHandle),
  ).flat();
}

/** The objects of `page`, with form XObjects replaced by their content. */
export function listPageObjects(page: number): PageObject[] {
  return Array.from({ length: pdfium.FPDFPage_CountObjects(page) }, (_, index) => {
    const handle = pdfium.FPDFPage_GetObject(page, index);
    return expandObject(handle, handle);
  }).flat();
}

/** Bounds in page space with the y axis negated, like the boxes of the text layer. */
export function getObjectBounds({ rootHandle }: PageObject): Box {
  const [left, bottom, right, top] = readOutput('float', (pointer) =>
    pdfium.FPDFPageObj_GetBounds(rootHandle, pointer, pointer + 4, pointer + 8, pointer + 12),
  );
  return { left, top: -top, right, bottom: -bottom };
}

export function getImagePixelSize({ handle }: PageObject): { width: number; height: number } {
  const [width, height] = readOutput('i32', (pointer) =>
    pdfium.FPDFImageObj_GetImagePixelSize(handle, pointer, pointer + 4),
  );
  return { width, height };
}
