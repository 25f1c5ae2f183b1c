import type { OutboxHandlers } from '@/lib/dependencies';

export const HOUSEHOLD_OUTBOX_HANDLERS: OutboxHandlers = {};

export function useHouseholdSync(): void {}
export { InviteScreen } from './members/invite-screen';
export { JoinScreen } from './members/join-screen';
