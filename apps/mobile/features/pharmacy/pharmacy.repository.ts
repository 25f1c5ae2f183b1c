import { randomUUID } from 'expo-crypto';

import type { Medication } from '@/features/medications';
import type { SqlExecutor } from '@/lib/database';

import type { PharmacyItem, PharmacyItemInput } from './pharmacy.types';
import { addQuantity } from './quantity';

const SELECT_ITEMS = `
  SELECT id, name, pzn, quantity, unit, expiry, location, medication_id AS medicationId
  FROM pharmacy_items`;

export function listPharmacyItems(executor: SqlExecutor): Promise<PharmacyItem[]> {
  return executor.getAll(SELECT_ITEMS);
}

export interface PharmacySummary {
  itemCount: number;
  expiredCount: number;
}

export async function countPharmacyItems(
  executor: SqlExecutor,
  today: string,
): Promise<PharmacySummary> {
  const [summary] = await executor.getAll<PharmacySummary>(
    `SELECT count(*) AS itemCount, count(*) FILTER (WHERE expiry < ?) AS expiredCount
     FROM pharmacy_items`,
    [today],
  );
  return summary ?? { itemCount: 0, expiredCount: 0 };
}

export async function findPharmacyItem(
  executor: SqlExecutor,
  itemId: string,
): Promise<PharmacyItem | null> {
  const [item] = await executor.getAll<PharmacyItem>(`${SELECT_ITEMS} WHERE id = ?`, [itemId]);
  return item ?? null;
}

/** Returns the new item's id. */
export async function insertPharmacyItem(
  executor: SqlExecutor,
  { name, pzn, quantity, unit, expiry, location, medicationId }: PharmacyItemInput,
): Promise<string> {
  const itemId = randomUUID();
  await executor.run(
    `INSERT INTO pharmacy_items (id, name, pzn, quantity, unit, expiry, location, medication_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [itemId, name, pzn, addQuantity(0, quantity), unit, expiry, location, medicationId],
  );
  return itemId;
}

/** Without `quantity`, the stored one is kept, including doses that were logged during the edit. */
export async function updatePharmacyItem(
  executor: SqlExecutor,
  itemId: string,
  changes: Omit<PharmacyItemInput, 'quantity'> & { quantity?: number },
): Promise<void> {
  const { name, pzn, unit, expiry, location, medicationId } = changes;
  const quantity = changes.quantity === undefined ? null : addQuantity(0, changes.quantity);
  await executor.run(
    `UPDATE pharmacy_items SET name = ?, pzn = ?, quantity = coalesce(?, quantity), unit = ?,
       expiry = ?, location = ?, medication_id = ?
     WHERE id = ?`,
    [name, pzn, quantity, unit, expiry, location, medicationId, itemId],
  );
}

/** Adds `quantityDelta`, which may be negative. The quantity stops at zero. */
export async function addPharmacyQuantity(
  transaction: SqlExecutor,
  itemId: string,
  quantityDelta: number,
): Promise<void> {
  const item = await findPharmacyItem(transaction, itemId);
  if (!item) return;
  await transaction.run('UPDATE pharmacy_items SET quantity = ? WHERE id = ?', [
    addQuantity(item.quantity, quantityDelta),
    itemId,
  ]);
}

export async function deletePharmacyItem(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.run('DELETE FROM pharmacy_items WHERE id = ?', [itemId]);
}

/** The item units that the medication's doses count down. */
export async function listCountableUnits(
  executor: SqlExecutor,
  { unit, form }: Pick<Medication, 'unit' | 'form'>,
): Promise<string[]> {
  const rows = await executor.getAll<{ itemUnit: string }>(
    'SELECT item_unit AS itemUnit FROM countable_units WHERE dose_unit = ?',
    [unit ?? form],
  );
  return rows.map(({ itemUnit }) => itemUnit);
}
