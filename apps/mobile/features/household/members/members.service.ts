import { fetchHousehold, type Member } from '@/features/sharing';
import type { Schemas } from '@/lib/api';
import type { Dependencies } from '@/lib/dependencies';

export type MemberAccess = Schemas['MemberAccess'];

export interface InviteRequest {
  access: MemberAccess;
  /** Used only when the account has no household yet. */
  newHousehold: Schemas['CreateHouseholdRequest'];
}

export interface MemberKey {
  id: string;
  memberId: Member['id'];
}

/** The first invite creates the household. Returns the invite code. */
export async function createInvite(
  { api }: Dependencies,
  { access, newHousehold }: InviteRequest,
): Promise<string> {
  const { id } =
    (await fetchHousehold(api)) ??
    (await api.request('post', '/households', { body: newHousehold }));
  const { inviteCode } = await api.request('post', '/households/{id}/invites', {
    path: { id },
    body: access,
  });
  return inviteCode;
}

export async function joinHousehold(
  { api }: Dependencies,
  body: Schemas['JoinHouseholdRequest'],
): Promise<void> {
  await api.request('post', '/households/join', { body });
}

export async function updateMemberAccess(
  { api }: Dependencies,
  { access, ...path }: MemberKey & { access: MemberAccess },
): Promise<void> {
  await api.request('patch', '/households/{id}/members/{memberId}', { path, body: access });
}

/** With the caller's own `memberId`, leaves the household. */
export async function removeMember({ api }: Dependencies, path: MemberKey): Promise<void> {
  await api.request('delete', '/households/{id}/members/{memberId}', { path });
}

export async function transferAdminRole(
  { api }: Dependencies,
  { id, memberId }: MemberKey,
): Promise<void> {
  await api.request('put', '/households/{id}/admin', { path: { id }, body: { memberId } });
}

export async function unshareItems(
  { api }: Dependencies,
  { id, itemIds }: { id: string; itemIds: string[] },
): Promise<void> {
  for (const itemId of itemIds) {
    await api.request('delete', '/households/{id}/items/{itemId}', { path: { id, itemId } });
  }
}
