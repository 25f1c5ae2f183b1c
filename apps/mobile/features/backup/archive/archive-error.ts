export type ArchiveErrorReason =
  | 'not_an_archive'
  | 'damaged'
  | 'newer_version'
  | 'too_large'
  | 'password_required'
  | 'wrong_password';

/** An archive that cannot be read or written. The user sees the text for `reason`. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: ArchiveErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ArchiveError';
  }
}
