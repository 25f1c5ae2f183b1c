import type { ItemLink } from './shared-records.repository';
import type { Category, Household, Member, SharedItem, SharedProfile } from './sharing.types';

export function canReadCategory(
  { role, permissions }: Pick<Member, 'role' | 'permissions'>,
  category: Category,
): boolean {
  return role === 'admin' || permissions.includes(category);
}

/** Whether this account may share items of `category` and append events to them. */
export function canEditCategory(household: Household, category: Category): boolean {
  return canReadCategory(household, category) && (household.role === 'admin' || household.canEdit);
}

/** The other members who see the shared items of `category`. */
export function listReaders(household: Household, category: Category): Member[] {
  return household.members.filter(
    (member) => member.id !== household.memberId && canReadCategory(member, category),
  );
}

/** A link to another account, as after an import, rests until the phone signs in to that account. */
export function isLinkedToAccount(link: ItemLink, accountId: string): boolean {
  return link.accountId === null || link.accountId === accountId;
}

export function listSharedProfiles(items: SharedItem[]): SharedProfile[] {
  const profilesById = new Map<string, SharedProfile>();
  for (const { profileId, profileName, ownerName } of items) {
    if (profileId && profileName)
      profilesById.set(profileId, { id: profileId, displayName: profileName, ownerName });
  }
  return [...profilesById.values()];
}

/** The events that the item's owner has not yet merged into its payload. */
export function listPendingEvents({
  events,
  payload,
}: SharedItem<'meds' | 'pharmacy'>): SharedItem['events'] {
  return events.slice(payload.appliedEventCount ?? 0);
}
