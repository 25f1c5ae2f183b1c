import type { z } from 'zod';

import type { ErrorCode } from '../errors.js';

/** The contract of one API operation. It drives both request validation and `openapi.json`. */
export interface Endpoint {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as `/translations/{id}`. */
  path: string;
  summary: string;
  /** Without it, the operation needs a bearer token. */
  isPublic?: true;
  params?: z.ZodObject;
  body?: z.ZodType;
  /** Defaults to `application/json`. */
  bodyMediaType?: 'multipart/form-data';
  /** The body of status 200. Without it, the operation answers 204. */
  response?: z.ZodType | 'file';
  /** Codes besides `invalid_request`, `unauthorized`, `rate_limited` and `internal_error`. */
  errorCodes?: readonly ErrorCode[];
}

export function defineEndpoint<const TEndpoint extends Endpoint>(endpoint: TEndpoint): TEndpoint {
  return endpoint;
}
