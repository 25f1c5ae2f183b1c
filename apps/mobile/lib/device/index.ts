export type * from './billing.types';
export type * from './device.types';
export type * from './files.types';
export type * from './app-lock.types';
export type * from './notifications.types';
export type * from './printer.types';
export type * from './scanner.types';
