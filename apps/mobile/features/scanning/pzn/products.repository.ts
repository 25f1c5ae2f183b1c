import type { SqlExecutor } from '@/lib/database';

import type { ProductLabel } from '../product-label';
import { searchPznTable, type Product, type PznTable } from './pzn-table';

export interface KnownProduct extends Product {
  /** `table` marks a strength that can differ from the pack's, such as that of the free base. */
  origin: 'table' | 'user';
}

/** The bundler evaluates the module on the first call, so the table adds no start-up time. */
function loadPznTable(): PznTable {
  return require('./pzn-table.generated.json') as PznTable;
}

export async function findProduct(
  executor: SqlExecutor,
  pzn: string,
): Promise<KnownProduct | null> {
  const product = searchPznTable(loadPznTable(), pzn);
  const [label] = await executor.getAll<ProductLabel>(
    'SELECT name, strength FROM pzn_names WHERE pzn = ?',
    [pzn],
  );
  if (label) return { ...label, form: product?.form ?? 'other', origin: 'user' };
  return product && { ...product, origin: 'table' };
}

export async function saveProductLabel(
  executor: SqlExecutor,
  pzn: string,
  { name, strength }: ProductLabel,
): Promise<void> {
  await executor.run(
    `INSERT INTO pzn_names (pzn, name, strength) VALUES (?, ?, ?)
     ON CONFLICT (pzn) DO UPDATE SET name = excluded.name, strength = excluded.strength`,
    [pzn, name, strength],
  );
}
