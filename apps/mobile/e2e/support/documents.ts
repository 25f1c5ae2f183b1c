import { execFileSync } from 'node:child_process';

export const LETTER_PAGES = [
  [
    'Klinikum am Fluss, Abteilung für Kardiologie',
    'Entlassungsbrief vom 08.01.2027',
    'Patientin: Anna Sommerfeld, geb. 14.03.1951',
    'Diagnosen:',
    'Paroxysmales Vorhofflimmern (I48.0)',
    'Arterielle Hypertonie (I10.90)',
    'V.a. koronare Herzkrankheit (I25.9)',
    'Befund:',
    'In der Echokardiographie zeigte sich kein Perikarderguss.',
    'Nach der Kardioversion bestand ein stabiler Sinusrhythmus.',
  ],
  [
    'Labor vom 07.01.2027:',
    'Kreatinin 0,9 mg/dl (0,5-1,1)',
    'Glukose 130 mg/dl (70-100)',
    'Medikation bei Entlassung:',
    'Ramipril 5 mg 1-0-0',
    'Apixaban 5 mg 1-0-1',
    'Wir empfehlen eine Kontrolle beim Hausarzt in vier Wochen.',
  ],
];

/** Passes the app's type check, and is refused by the server. */
export const DAMAGED_PDF = {
  name: 'damaged.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

async function renderPages(page, pages, exportFile) {
  const context = await page
    .context()
    .browser()
    .newContext({ viewport: { width: 1240, height: 1754 } });
  const documentPage = await context.newPage();
  const sections = pages.map(
    (lines) =>
      `<section style="break-after: page">${lines.map((line) => `<p>${line}</p>`).join('')}</section>`,
  );
  await documentPage.setContent(
    `<meta charset="utf-8"><body style="font: 28px sans-serif; margin: 90px">${sections.join('')}`,
  );
  const buffer = await exportFile(documentPage);
  await context.close();
  return buffer;
}

/** Returns a file for a file chooser. `pages` holds the lines of each page. */
export async function createPdf(page, pages = LETTER_PAGES) {
  const buffer = await renderPages(page, pages, (documentPage) =>
    documentPage.pdf({ scale: 0.55 }),
  );
  return { name: 'letter.pdf', mimeType: 'application/pdf', buffer };
}

export async function createPhoto(page, lines) {
  const buffer = await renderPages(page, [lines], (documentPage) =>
    documentPage.screenshot({ type: 'jpeg' }),
  );
  return { name: 'page.jpg', mimeType: 'image/jpeg', buffer };
}

/** Renders an exported document as a phone's print engine does. */
export async function renderPdf(page, html) {
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  await documentPage.close();
  return pdf;
}

/** Returns the text with single spaces. Needs `pdftotext` from Poppler. */
export function readPdfText(pdf) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  return text.replace(/\s+/g, ' ');
}
