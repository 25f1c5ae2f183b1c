import type { Box } from '../layout/box.js';
import { pdfium, readCharacterOrigin, readOutput, TEXT_RENDER_MODE_INVISIBLE } from './pdfium.js';

const ANGLE_STEP_DEGREES = 5;
export const UNMAPPED_CHARACTER = '\uFFFD';

/** A visible character. `left`, `right` and `baseline` are measured along its text direction. */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  angleDegrees: number;
  followsSpace: boolean;
  /** In page space with the y axis negated. */
  pageBox: Box;
}

function readCharacter(textPage: number, index: number): string {
  // PDFium replaces a hyphen at the end of a line with a control character.
  if (pdfium.FPDFText_IsHyphen(textPage, index) === 1) return '-';
  const codePoint = pdfium.FPDFText_GetUnicode(textPage, index);
  if (codePoint > 0x10ffff) return UNMAPPED_CHARACTER;
  const character = String.fromCodePoint(codePoint);
  if (/\s/.test(character)) return ' ';
  if (character === '\u00AD') return '-';
  if (/\p{Cf}/u.test(character)) return '';
  const isUnmapped =
    /[\p{Cc}\p{Co}\p{Cs}]/u.test(character) ||
    pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1;
  return isUnmapped ? UNMAPPED_CHARACTER : character;
}

function measureGlyph(textPage: number, index: number): Omit<Glyph, 'text' | 'followsSpace'> {
  const [left, top, right, bottom] = readOutput('float', (pointer) =>
    pdfium.FPDFText_GetLooseCharBox(textPage, index, pointer),
  );
  const [a, b, c, d] = readOutput('float', (pointer) =>
    pdfium.FPDFText_GetMatrix(textPage, index, pointer),
  );
  const origin = readCharacterOrigin(textPage, index);
  const angle = Math.atan2(b, a);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const center = ((left + right) * cosine + (top + bottom) * sine) / 2;
  const halfWidth = (Math.abs((right - left) * cosine) + Math.abs((top - bottom) * sine)) / 2;
  const angleSteps = Math.round((angle * 180) / Math.PI / ANGLE_STEP_DEGREES);
  return {
    left: center - halfWidth,
    right: center + halfWidth,
    baseline: origin.x * sine - origin.y * cosine,
    fontSize: Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d),
    angleDegrees: (angleSteps * ANGLE_STEP_DEGREES + 360) % 360,
    pageBox: { left, top: -top, right, bottom: -bottom },
  };
}

/**
 * The visible characters of `page` in content order. The invisible layer that scanners add is left
 * out: it is another program's OCR, without confidence values.
 */
export function readGlyphs(page: number): Glyph[] {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  try {
    const characterCount = pdfium.FPDFText_CountChars(textPage);
    for (let index = 0; index < characterCount; index += 1) {
      const text = readCharacter(textPage, index);
      if (text === ' ') followsSpace = true;
      if (text.trim() === '') continue;
      const textObject = pdfium.FPDFText_GetTextObject(textPage, index);
      if (pdfium.FPDFTextObj_GetTextRenderMode(textObject) === TEXT_RENDER_MODE_INVISIBLE) continue;
      glyphs.push({ text, followsSpace, ...measureGlyph(textPage, index) });
      followsSpace = false;
    }
    return glyphs;
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
