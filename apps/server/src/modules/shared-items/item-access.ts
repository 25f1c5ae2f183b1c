import { ApiError } from '../../common/errors.js';
import type { Category, Member } from '../households/households.schema.js';
import type { ItemRow, TombstoneRow } from './shared-items.repository.js';

/** An item that the member may not read gets the same answer as an unknown one. */
export function assertReadable(member: Member, item: ItemRow): void {
  if (item.ownerMemberId !== member.id && !member.permissions.includes(item.category)) {
    throw createItemNotFoundError(item.id);
  }
}

export function assertOwner(member: Member, item: ItemRow): void {
  assertReadable(member, item);
  if (item.ownerMemberId !== member.id) {
    throw new ApiError('permission_denied', `Only its owner may change item ${item.id}`);
  }
}

export function assertCanEdit(member: Member, category: Category): void {
  if (!member.canEdit || !member.permissions.includes(category)) {
    throw new ApiError('permission_denied', `The member may not edit category ${category}`);
  }
}

export function assertNotDeleted(item: ItemRow | TombstoneRow): asserts item is ItemRow {
  if (item.category === null) throw new ApiError('item_deleted', `Item ${item.id} was deleted`);
}

export function createItemNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Item ${id} does not exist`);
}
