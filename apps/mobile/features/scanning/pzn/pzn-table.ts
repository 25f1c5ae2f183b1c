import type { ProductForm } from '../product-form';
import type { ProductLabel } from '../product-label';

/** `name` is empty where the source gives only the form. */
export interface Product extends ProductLabel {
  form: ProductForm;
}

/** Strings need no parsing when the table loads, and each distinct product is stored once. */
export interface PznTable {
  /** Fixed-width records sorted by PZN: the PZN, then its index in `products`, both in base 36. */
  records: string;
  /** Name, strength and form, separated by tabs. */
  products: string[];
}

const RADIX = 36;
const PZN_WIDTH = 6;
const INDEX_WIDTH = 4;
const RECORD_WIDTH = PZN_WIDTH + INDEX_WIDTH;

function encodeNumber(value: number, width: number): string {
  return value.toString(RADIX).padStart(width, '0');
}

export function encodePznTable(productsByPzn: Map<string, Product>): PznTable {
  const indexesByProduct = new Map<string, number>();
  const records = [...productsByPzn].map(([pzn, { name, strength, form }]) => {
    const product = [name, strength ?? '', form].join('\t');
    const productIndex = indexesByProduct.get(product) ?? indexesByProduct.size;
    indexesByProduct.set(product, productIndex);
    return encodeNumber(Number(pzn), PZN_WIDTH) + encodeNumber(productIndex, INDEX_WIDTH);
  });
  return { records: records.sort().join(''), products: [...indexesByProduct.keys()] };
}

/** A binary search over the records. */
export function searchPznTable({ records, products }: PznTable, pzn: string): Product | null {
  const key = encodeNumber(Number(pzn), PZN_WIDTH);
  let lowIndex = 0;
  let highIndex = records.length / RECORD_WIDTH - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const record = records.slice(middleIndex * RECORD_WIDTH, (middleIndex + 1) * RECORD_WIDTH);
    if (record.startsWith(key)) {
      const product = products[parseInt(record.slice(PZN_WIDTH), RADIX)] ?? '';
      const [name = '', strength, form] = product.split('\t');
      return { name, strength: strength || null, form: form as ProductForm };
    }
    if (record < key) lowIndex = middleIndex + 1;
    else highIndex = middleIndex - 1;
  }
  return null;
}
