export { HouseholdScreen } from './household-screen';
export { InviteScreen } from './members/invite-screen';
export { JoinScreen } from './members/join-screen';
export { ProfileScreen } from './profile/profile-screen';
export { LabsTab, MedsTab, ReportsTab } from './shared/profile-tabs';
export { SharedReportScreen } from './shared/shared-reports';
export { HOUSEHOLD_OUTBOX_HANDLERS } from './sync/outbox-handlers';
export { useHouseholdSync } from './sync/use-household-sync';
