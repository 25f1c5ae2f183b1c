import type { NextFunction, Request, Response } from 'express';

import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '../errors.js';

/** The final Express handler. Express recognizes it by its four parameters. */
export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { code, message, details } = convertToApiError(error, String(response.get('X-Request-Id')));
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) response.locals.err = error;
  if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.locals.errorCode = code;
  response.status(status).json({ code, message, details });
}

function convertToApiError(error: unknown, requestId: string): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_request', 'The path is malformed');
  return new ApiError('internal_error', `Request ${requestId} failed`);
}
