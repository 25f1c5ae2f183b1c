import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import { assertConsent } from '../accounts/accounts.service.js';
import * as householdsRepository from '../households/households.repository.js';
import type { Membership } from '../households/households.repository.js';
import {
  getMembership,
  runAsMember,
  type HouseholdScope,
} from '../households/membership.service.js';
import * as eventsRepository from './events.repository.js';
import { listEventsByItemId } from './events.service.js';
import { assertCanEdit, assertNotDeleted, assertOwner } from './item-access.js';
import * as itemsRepository from './shared-items.repository.js';
import type { ItemRow } from './shared-items.repository.js';
import type { PutSharedItemRequest, SharedItem, SharedItemContent } from './shared-items.schema.js';

/** Counts as a sync of the caller: the app sends its outbox before it lists items. */
export async function listItems(
  dependencies: Dependencies,
  scope: HouseholdScope,
): Promise<SharedItem[]> {
  const reader = await getMembership(dependencies.pool, scope);
  await householdsRepository.markSynced(dependencies.pool, reader.id);
  return readVisibleItems(dependencies, scope.accountId, reader);
}

export async function listOwnItems(
  dependencies: Dependencies,
  accountId: string,
): Promise<SharedItem[]> {
  const reader = await householdsRepository.findMembership(dependencies.pool, accountId);
  const items = reader ? await readVisibleItems(dependencies, accountId, reader) : [];
  return items.filter(({ isOwn }) => isOwn);
}

/** Returns the new version. A repeat of the last accepted request returns the same one. */
export function putItem(
  dependencies: Dependencies,
  scope: HouseholdScope,
  id: string,
  { version, ...content }: PutSharedItemRequest,
): Promise<number> {
  const key = { householdId: scope.householdId, id };
  return runAsMember(dependencies, scope, async (transaction, caller, account) => {
    assertConsent(account);
    const stored = await itemsRepository.findItem(transaction, key);
    if (stored) {
      assertNotDeleted(stored);
      assertOwner(caller, stored);
    }
    assertCanEdit(caller, content.category);
    if (stored && stored.category !== content.category) {
      throw new ApiError('invalid_request', `Item ${id} has category ${stored.category}`);
    }

    const isRepeat =
      stored?.version === version + 1 &&
      isDeepStrictEqual(decryptContent(dependencies, stored), content);
    if (isRepeat) return stored.version;
    assertCurrentVersion(stored?.version ?? 0, version);

    await itemsRepository.saveItem(transaction, {
      ...key,
      ownerMemberId: caller.id,
      category: content.category,
      version: version + 1,
      encryptedContent: dependencies.encryption.encryptJson(content, id),
    });
    await assertStorageQuota(dependencies, transaction, caller.id);
    return version + 1;
  });
}

/** An owner may always unshare. An unknown `id` gets a tombstone, as its PUT may be in transit. */
export function deleteItem(
  dependencies: Dependencies,
  scope: HouseholdScope,
  id: string,
): Promise<void> {
  return runAsMember(dependencies, scope, async (transaction, caller) => {
    const stored = await itemsRepository.findItem(transaction, {
      householdId: scope.householdId,
      id,
    });
    if (stored?.category === null) return;
    if (stored) assertOwner(caller, stored);
    await replaceWithTombstone(transaction, caller, id);
  });
}

export async function unshareAllItems(transaction: Database, accountId: string): Promise<void> {
  await householdsRepository.lockHouseholdOfAccount(transaction, accountId);
  const owner = await householdsRepository.findMembership(transaction, accountId);
  if (!owner) return;
  for (const item of await itemsRepository.listVisibleItems(transaction, owner.id)) {
    if (item.ownerMemberId === owner.id) await replaceWithTombstone(transaction, owner, item.id);
  }
}

async function readVisibleItems(
  dependencies: Dependencies,
  accountId: string,
  reader: Membership,
): Promise<SharedItem[]> {
  const rows = await itemsRepository.listVisibleItems(dependencies.pool, reader.id);
  const eventsByItemId = await listEventsByItemId(
    dependencies,
    { accountId, householdId: reader.householdId },
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({
    ...decryptContent(dependencies, row),
    id: row.id,
    version: row.version,
    isOwn: row.ownerMemberId === reader.id,
    ownerMemberId: row.ownerMemberId,
    ownerName: row.ownerName,
    ownerSyncedAt: row.ownerSyncedAt,
    updatedAt: row.updatedAt,
    events: eventsByItemId.get(row.id) ?? [],
  }));
}

async function replaceWithTombstone(
  transaction: Database,
  owner: Membership,
  id: string,
): Promise<void> {
  const key = { householdId: owner.householdId, id };
  await eventsRepository.deleteEvents(transaction, key);
  await itemsRepository.saveItem(transaction, {
    ...key,
    ownerMemberId: owner.id,
    category: null,
    version: 0,
    encryptedContent: null,
  });
}

function decryptContent({ encryption }: Dependencies, item: ItemRow): SharedItemContent {
  return encryption.decryptJson<SharedItemContent>(item.encryptedContent, item.id);
}

function assertCurrentVersion(currentVersion: number, version: number): void {
  if (version !== currentVersion) {
    throw new ApiError('version_conflict', `version ${version} is not ${currentVersion}`, {
      details: { currentVersion },
    });
  }
}

async function assertStorageQuota(
  { limits }: Dependencies,
  database: Database,
  memberId: string,
): Promise<void> {
  const byteCount = await itemsRepository.sumOwnedBytes(database, memberId);
  if (byteCount > limits.quotas.sharedBytesPerMember) {
    throw new ApiError('quota_exceeded', 'Quota sharedBytesPerMember is exceeded');
  }
}
