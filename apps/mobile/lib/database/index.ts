export * from './create-database';
export * from './database.types';
export * from './migrations';
export * from './stored-values';
