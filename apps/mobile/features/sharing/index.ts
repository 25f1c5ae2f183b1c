export { RecordShareSwitch, SharedBadge, ShareSwitch } from './share-switch';
export { SharedItemsErrorBanner } from './shared-items-error-banner';
export * from './shared-records.repository';
export * from './sharing-rules';
export { fetchHousehold, type HouseholdState } from './sharing.api';
export * from './sharing.queries';
export type * from './sharing.types';
