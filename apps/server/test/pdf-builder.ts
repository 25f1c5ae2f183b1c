/** Returns an A4 PDF with a text layer. Each page is a list of lines in Latin-1. */
export function buildPdf(pages: string[][]): Buffer {
  const firstPageObjectNumber = 4;
  const pageReferences = pages.map((_, index) => `${firstPageObjectNumber + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >>
         /Contents ${firstPageObjectNumber + 2 * index + 1} 0 R >>`,
      buildContentStream(lines),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

function buildContentStream(lines: string[]): string {
  const operators = lines.map((line) => `<${Buffer.from(line, 'latin1').toString('hex')}> Tj T*`);
  const content = `BT /F1 11 Tf 18 TL 60 780 Td\n${operators.join('\n')}\nET`;
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}
