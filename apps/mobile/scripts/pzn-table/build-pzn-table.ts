import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ProductForm } from '@/features/scanning/product-form';
import { isValidPzn } from '@/features/scanning/pzn/pzn';
import { encodePznTable, type Product } from '@/features/scanning/pzn/pzn-table';

import { readBfarmDelivery } from './read-bfarm-delivery';

const OUTPUT_PATH = path.join(__dirname, '../../features/scanning/pzn/pzn-table.generated.json');
const STARTER_PRODUCTS_PATH = path.join(__dirname, 'starter-products.tsv');

/** Each row lists the PZNs of one name, strength and form. */
function readStarterProducts(): [string, Product][] {
  const [, ...rows] = readFileSync(STARTER_PRODUCTS_PATH, 'utf8').trim().split(/\r?\n/);
  return rows.flatMap((row) => {
    const [name = '', strength, form, pzns = ''] = row.split('\t');
    return pzns.split(' ').map((pzn): [string, Product] => {
      if (!isValidPzn(pzn)) throw new Error(`${STARTER_PRODUCTS_PATH} has the invalid PZN ${pzn}`);
      return [pzn, { name, strength: strength || null, form: form as ProductForm }];
    });
  });
}

function readDelivery(fileArgument: string): Map<string, Product> {
  // npm runs a script in its package's directory, and passes the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const productsByPzn = readBfarmDelivery(readFileSync(filePath));
  if (productsByPzn.size === 0) throw new Error(`${filePath} holds no product with a valid PZN`);
  return productsByPzn;
}

const [fileArgument] = process.argv.slice(2);
const productsByPzn = new Map([
  ...(fileArgument ? readDelivery(fileArgument) : []),
  ...readStarterProducts(),
]);
const json = `${JSON.stringify(encodePznTable(productsByPzn))}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`${OUTPUT_PATH}: ${productsByPzn.size} PZNs, ${Buffer.byteLength(json)} bytes`);
