export { ApiError, isPermanentRejection } from './api-error';
export type { Schemas } from './api.types';
export { createApiClient, type ApiClient } from './create-api-client';
export type { Credentials } from './session';
