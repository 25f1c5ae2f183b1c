import type { BinaryFile } from '@/lib/device';

const PAGE_OBJECT = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
/Resources << /Font << /F1 5 0 R >> >> >>`;

/** Returns a PDF of one A4 page. `lines` must be Latin-1 and fit on that page. */
export function createPdf(lines: string[]): BinaryFile {
  const textOperators = lines.map((line) => `(${line.replace(/[\\()]/g, '\\$&')}) '`);
  const content = `BT /F1 11 Tf 22 TL 60 790 Td\n${textOperators.join('\n')}\nET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    PAGE_OBJECT,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [objectIndex, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${objectIndex + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return {
    mediaType: 'application/pdf',
    bytes: Uint8Array.from(body + crossReferences + trailer, (letter) => letter.charCodeAt(0)),
  };
}
