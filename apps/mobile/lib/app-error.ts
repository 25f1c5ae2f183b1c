import type errorTexts from '@/locales/en/errors.json';

/** Every error code has a text. Assigning the API's codes to this type proves that they do too. */
export type AppErrorCode = keyof typeof errorTexts;

/** An expected failure. The user sees the text for `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
