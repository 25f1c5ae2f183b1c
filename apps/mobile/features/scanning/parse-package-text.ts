import { getProductForm, type ProductForm } from './product-form';
import { splitProductLabel, type ProductLabel } from './product-label';
import { parsePzn } from './pzn/pzn';

export type PackageText = { pzn: string } | (ProductLabel & { form: ProductForm });

/** Matches text that precedes a strength but is no product name. */
const BOILERPLATE_PATTERN = /enthält|wirkstoff|entspr|zusammensetzung|inhalt|^\d/i;

/** A bare number needs its label or hyphen, since one in 11 passes the check digit by chance. */
function findPzn(text: string): string | undefined {
  return [...text.matchAll(/(?:PZN[\s:–-]*|(?:^|\s)-\s?)(\d{7,8})(?!\d)/gi)]
    .map(([, digits = '']) => parsePzn(digits))
    .find((pzn) => pzn !== null);
}

/** Proposes the PZN, or else the name and strength, from the text lines of a package. */
export function parsePackageText(lines: string[]): PackageText | null {
  const text = lines.join('\n');
  const pzn = findPzn(text);
  if (pzn) return { pzn };

  const labels = lines.map((line) => splitProductLabel(line.replace(/[®™]/g, '')));
  for (const [index, label] of labels.entries()) {
    // Packs often print the strength on a line of its own, below the name.
    const name = label.name || (labels[index - 1]?.name ?? '');
    if (label.strength && /\p{L}{3}/u.test(name) && !BOILERPLATE_PATTERN.test(name)) {
      return {
        name,
        strength: label.strength,
        form: getProductForm(text.replace(/inhalt|inhaber/gi, '')),
      };
    }
  }
  return null;
}
