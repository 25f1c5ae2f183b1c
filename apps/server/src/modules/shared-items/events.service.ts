import { ApiError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import { assertConsent } from '../accounts/accounts.service.js';
import type { Category } from '../households/households.schema.js';
import { runAsMember, type HouseholdScope } from '../households/membership.service.js';
import * as eventsRepository from './events.repository.js';
import {
  assertCanEdit,
  assertNotDeleted,
  assertReadable,
  createItemNotFoundError,
} from './item-access.js';
import * as itemsRepository from './shared-items.repository.js';
import type { ItemEventContent } from './shared-items.schema.js';

const CATEGORY_BY_EVENT_TYPE: Record<ItemEventContent['type'], Category> = {
  intake: 'meds',
  stock_change: 'pharmacy',
};

export function putEvent(
  dependencies: Dependencies,
  scope: HouseholdScope,
  { itemId, eventId }: { itemId: string; eventId: string },
  content: ItemEventContent,
): Promise<void> {
  const { householdId, accountId } = scope;
  return runAsMember(dependencies, scope, async (transaction, caller, account) => {
    assertConsent(account);
    const item = await itemsRepository.findItem(transaction, { householdId, id: itemId });
    if (!item) throw createItemNotFoundError(itemId);
    assertNotDeleted(item);
    assertReadable(caller, item);
    assertCanEdit(caller, item.category);
    if (CATEGORY_BY_EVENT_TYPE[content.type] !== item.category) {
      throw new ApiError(
        'invalid_request',
        `Category ${item.category} has no ${content.type} event`,
      );
    }
    await eventsRepository.insertEvent(transaction, householdId, {
      id: eventId,
      itemId,
      authorAccountId: accountId,
      authorName: caller.displayName,
      encryptedContent: dependencies.encryption.encryptJson(content, eventId),
    });
  });
}
