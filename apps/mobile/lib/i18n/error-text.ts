import { AppError, type AppErrorCode } from '@/lib/app-error';

import { i18n } from './i18n';

/** Returns the user's text for `code`. `page` is the 1-based page that the error refers to. */
export function getErrorCodeText(code: AppErrorCode, page?: number | null): string {
  return i18n.t(code, { ns: 'errors', page });
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof AppError ? error.code : 'unexpected');
}
