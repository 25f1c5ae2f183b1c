export type * from './billing.types';
export type * from './device.types';
export type * from './files.types';
