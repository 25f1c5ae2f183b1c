import { listSharedRecords, type HouseholdState } from '@/features/sharing';
import type { Dependencies } from '@/lib/dependencies';
import { listEntries } from '@/lib/outbox';

/**
 * Tells members that they see every dose that this phone has logged. A phone without the shared
 * medications, or with an unsent change, must not: a member could then give a dose twice.
 */
export async function confirmSync(
  { api, database }: Dependencies,
  { accountId, household }: HouseholdState,
): Promise<void> {
  const records = await listSharedRecords(database);
  const entries = await listEntries(database);
  const hasMedications = records.some(
    (record) => record.category === 'meds' && record.accountId === accountId,
  );
  if (!household || !hasMedications || entries.some(({ kind }) => kind.endsWith('_shared_item')))
    return;
  await api.request('put', '/households/{id}/sync', { path: { id: household.id } });
}
