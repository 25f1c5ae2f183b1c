export * from './connectivity';
export * from './query-client';
export * from './use-app-mutation';
export * from './use-local-query';
