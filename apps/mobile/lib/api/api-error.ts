import { AppError, hasErrorCode } from '@/lib/app-error';

import type { Schemas } from './api.types';

export interface HttpResponse {
  status: number;
  data: unknown;
}

function isErrorResponse(data: unknown): data is Schemas['ErrorResponse'] {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** A proxy in front of the server answers with its own body, so only its status has a meaning. */
function createProxyErrorResponse(status: number): Schemas['ErrorResponse'] {
  const message = `Response with status ${status} has no API error body`;
  if (status === 413) return { code: 'payload_too_large', message };
  return { code: status === 415 ? 'unsupported_file_type' : 'internal_error', message };
}

export class ApiError extends AppError {
  readonly status: number;
  readonly details: Schemas['ErrorResponse']['details'];

  constructor({ status, data }: HttpResponse) {
    const body = isErrorResponse(data) ? data : createProxyErrorResponse(status);
    super(body.code, body.message);
    this.name = 'ApiError';
    this.status = status;
    this.details = body.details;
  }
}

/** Whether the server refused the request itself, so that sending it again cannot succeed. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !hasErrorCode(error, 'unauthorized', 'rate_limited', 'internal_error')
  );
}
