import { strFromU8, unzipSync } from 'fflate';

import { getProductForm, type ProductForm } from '@/features/scanning/product-form';
import { splitProductLabel } from '@/features/scanning/product-label';
import { isValidPzn, PZN_LENGTH } from '@/features/scanning/pzn/pzn';
import type { Product } from '@/features/scanning/pzn/pzn-table';

type Row = Record<string, string | undefined>;

/** Longer lists, as of infusions and herbal mixtures, do not make a usable name. */
const MAX_SUBSTANCE_COUNT = 4;

function readRows(files: Record<string, Uint8Array>, fileSuffix: string): Row[] {
  const [, bytes] = Object.entries(files).find(([name]) => name.endsWith(fileSuffix)) ?? [];
  if (!bytes) throw new Error(`The archive has no file whose name ends in ${fileSuffix}`);
  const [columns = [], ...rows] = strFromU8(bytes)
    .split(/\r?\n/)
    .map((line) => line.split('|').map((field) => field.replace(/\s+/g, ' ').trim()));
  return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

function groupSubstancesByPzn(substances: Row[]): Map<string, Row[]> {
  const substancesByPzn = new Map<string, Row[]>();
  substances.sort((first, second) => (first.RSE_KEY ?? '').localeCompare(second.RSE_KEY ?? ''));
  for (const substance of new Map(substances.map((row) => [row.RSE_KEY, row])).values()) {
    const pzn = (substance.RPP_KEY?.split('-')[0] ?? '').padStart(PZN_LENGTH, '0');
    substancesByPzn.set(pzn, [...(substancesByPzn.get(pzn) ?? []), substance]);
  }
  return substancesByPzn;
}

/**
 * For forms other than tablets and capsules, an amount without a reference quantity can be the
 * content of a whole patch or bottle, and is left out.
 */
function getStrength(substances: Row[], form: ProductForm): string | null {
  const strengths = substances.map((row) =>
    (row.RSE_SUBSTANCE_STRENGTH ?? '').replace(/^\./, '0.'),
  );
  const isPerPiece = form === 'tablet' || form === 'capsule';
  const isUsable = strengths.every(
    (text) => /^\d/.test(text) && (isPerPiece || text.includes('/')),
  );
  return isUsable ? strengths.join(' / ') : null;
}

function toProduct(row: Row, substances: Row[]): Product {
  const form = getProductForm(row.RMP_PFM_PUT_LONG ?? '');
  if (row.RMP_MPD_NAME) {
    // The trade name carries the strength that the pack prints.
    const label = splitProductLabel(row.RMP_MPD_NAME);
    return label.name ? { ...label, form } : { name: row.RMP_MPD_NAME, strength: null, form };
  }
  const names = substances.map((substance) =>
    (substance.RSE_SUBSTANCE_NAME ?? '').replace(/ (\(\(.*|\(Ph\. ?Eur\.\))/g, ''),
  );
  if (names.length === 0) return { name: '', strength: null, form };
  if (names.length > MAX_SUBSTANCE_COUNT) {
    return { name: `${names.slice(0, 2).join(' / ')} / …`, strength: null, form };
  }
  return { name: [...new Set(names)].join(' / '), strength: getStrength(substances, form), form };
}

/** Reads the ZIP of BfArM's reference database, with or without the column `RMP_MPD_NAME`. */
export function readBfarmDelivery(archive: Uint8Array): Map<string, Product> {
  const files = unzipSync(archive);
  const productRows = readRows(files, 'MEDICINAL_PRODUCT.dsv');
  const substancesByPzn = groupSubstancesByPzn(readRows(files, 'SUBSTANCE.dsv'));
  const productsByPzn = new Map<string, Product>();
  for (const row of productRows) {
    const pzn = (row.RMP_PZN ?? '').padStart(PZN_LENGTH, '0');
    if (isValidPzn(pzn)) productsByPzn.set(pzn, toProduct(row, substancesByPzn.get(pzn) ?? []));
  }
  return productsByPzn;
}
