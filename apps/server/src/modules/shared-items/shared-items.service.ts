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
import { assertCanEdit, assertNotDeleted, assertOwner } from './item-access.js';
import * as itemsRepository from './shared-items.repository.js';
import type { ItemRow } from './shared-items.repository.js';
import type {
  ItemEvent,
  ItemEventContent,
  PutSharedItemRequest,
  SharedItem,
  SharedItemContent,
} from './shared-items.schema.js';
import {
  listVisibleItems,
  type VisibleEventRow,
  type VisibleItemRow,
} from './visible-items.repository.js';

export async function confirmSync({ pool }: Dependencies, scope: HouseholdScope): Promise<void> {
  await householdsRepository.markSynced(pool, (await getMembership(pool, scope)).id);
}

export async function listItems(
  dependencies: Dependencies,
  scope: HouseholdScope,
): Promise<SharedItem[]> {
  const rows = await listVisibleItems(dependencies.pool, scope.accountId, scope.householdId);
  // Rejects for a stranger, whom the query alone cannot tell from a member without items.
  if (rows.length === 0) await getMembership(dependencies.pool, scope);
  return rows.map((row) => decryptItem(dependencies, row));
}

export async function listOwnItems(
  dependencies: Dependencies,
  accountId: string,
): Promise<SharedItem[]> {
  const reader = await householdsRepository.findMembership(dependencies.pool, accountId);
  if (!reader) return [];
  const items = await listItems(dependencies, { accountId, householdId: reader.householdId });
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
  for (const id of await itemsRepository.listOwnedItemIds(transaction, owner.id)) {
    await replaceWithTombstone(transaction, owner, id);
  }
}

function decryptItem(dependencies: Dependencies, row: VisibleItemRow): SharedItem {
  const { id, version, isOwn, ownerMemberId, ownerName, ownerSyncedAt, updatedAt } = row;
  const events = row.events.map((event) => decryptEvent(dependencies, event));
  return {
    id,
    version,
    isOwn,
    ownerMemberId,
    ownerName,
    ownerSyncedAt,
    updatedAt,
    events,
    ...decryptContent(dependencies, row),
  };
}

function decryptEvent({ encryption }: Dependencies, row: VisibleEventRow): ItemEvent {
  const { id, authorName, isOwn, createdAt } = row;
  const ciphertext = Buffer.from(row.base64Content, 'base64');
  return {
    id,
    authorName,
    isOwn,
    createdAt,
    ...encryption.decryptJson<ItemEventContent>(ciphertext, id),
  };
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

function decryptContent(
  { encryption }: Dependencies,
  item: Pick<ItemRow, 'id' | 'encryptedContent'>,
): SharedItemContent {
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
