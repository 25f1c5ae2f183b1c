export type { LabStatus, LabValue } from './lab.types';
export { findLabValue, insertLabValue, listLatestLabValues } from './labs.repository';
