import { fromByteArray } from 'base64-js';

import type { Printer } from '@/lib/device';
import { LANGUAGES, type LanguageCode } from '@/lib/i18n';
import { FONT_ASSETS, PALETTES } from '@/lib/theme';

import { markup, type Markup } from './markup';

export interface PrintableDocument {
  /** Also names the PDF file. */
  title: string;
  language: LanguageCode;
  /** May use `h1` to `h3`, `p`, `blockquote`, `table`, `footer` and the classes of `STYLES`. */
  body: Markup;
}

const FONT_WEIGHTS = [400, 700] as const;
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;
/** Keeps a name of 4-byte characters below the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

const { text, secondaryText, hairline, controlBorder, primaryText, tones } =
  PALETTES.light.standard;

const STYLES = `
  @page { size: A4; margin: 16mm; }
  @media screen { body { padding: 16px; } }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { margin: 0; font: 11pt/1.5 Inter, Vazirmatn, sans-serif; color: ${text}; overflow-wrap: break-word; }
  [dir=rtl] { font-family: Vazirmatn, Inter, sans-serif; line-height: 1.7; }
  [dir=ltr] { font-family: Inter, Vazirmatn, sans-serif; }
  h1, h2, h3 { line-height: 1.3; break-after: avoid; }
  h1 { margin: 4pt 0; font-size: 21pt; }
  h2 { margin: 18pt 0 6pt; font-size: 14pt; }
  h3 { margin: 0; font-size: 11pt; }
  p { margin: 0 0 5pt; orphans: 2; widows: 2; }
  blockquote { margin: 9pt 0 3pt; padding-inline-start: 8pt; border-inline-start: 2pt solid ${controlBorder}; color: ${secondaryText}; font-size: 10pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6pt 0; padding-inline-end: 10pt; border-top: 0.5pt solid ${hairline}; text-align: start; vertical-align: top; }
  tbody th { width: 32%; }
  footer { margin-top: 18pt; padding-top: 8pt; border-top: 0.5pt solid ${hairline}; break-inside: avoid; }
  .brand { color: ${primaryText}; font-weight: 700; }
  .caption { color: ${secondaryText}; font-size: 9pt; font-weight: 400; }
  .notice { margin: 10pt 0; padding: 8pt 10pt; border-radius: 8pt; background: ${tones.primary.background}; font-size: 10pt; break-inside: avoid; }
  .multiline { white-space: pre-wrap; }
`;

/** Fonts are inlined, since the print WebView cannot load the app's assets. */
async function createFontFaces(printer: Printer, body: Markup): Promise<string> {
  const families = ARABIC_SCRIPT_PATTERN.test(body.html)
    ? (['Inter', 'Vazirmatn'] as const)
    : (['Inter'] as const);
  const rules = families.flatMap((family) =>
    FONT_WEIGHTS.map(async (weight) => {
      const base64 = fromByteArray(await printer.readFont(FONT_ASSETS[`${family}_${weight}`]));
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return (await Promise.all(rules)).join('\n');
}

/** Returns the `lang` and `dir` attributes for an element in `language`. */
export function createLanguageAttributes(language: LanguageCode): Markup {
  return markup`lang="${language}" dir="${LANGUAGES[language].direction}"`;
}

async function renderDocument(
  printer: Printer,
  { title, language, body }: PrintableDocument,
): Promise<string> {
  const styles: Markup = { html: (await createFontFaces(printer, body)) + STYLES };
  return markup`<!DOCTYPE html>
    <html ${createLanguageAttributes(language)}>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
        <title>${title}</title>
        <style>${styles}</style>
      </head>
      <body ${createLanguageAttributes(language)}>${body}</body>
    </html>`.html;
}

export function createPdfFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Klarblatt'];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`;
}

export async function shareDocument(printer: Printer, document: PrintableDocument): Promise<void> {
  await printer.sharePdf(
    await renderDocument(printer, document),
    createPdfFileName(document.title),
  );
}

export async function printDocument(printer: Printer, document: PrintableDocument): Promise<void> {
  await printer.print(await renderDocument(printer, document));
}
