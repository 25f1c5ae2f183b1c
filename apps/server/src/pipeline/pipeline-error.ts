/** Faults of an uploaded file, detected before any charge. */
export type FileErrorCode =
  | 'unsupported_file_type'
  | 'password_protected_file'
  | 'damaged_file'
  | 'image_too_large'
  | 'too_many_pages';

export type PipelineErrorCode =
  | FileErrorCode
  | 'unreadable_page'
  | 'non_medical_document'
  | 'translator_unavailable'
  | 'invalid_translator_reply';

export interface PipelineErrorDetails {
  /** 1-based page number across all files of the document. */
  page?: number;
}

/** An expected pipeline failure. `message` and `details` never contain report text. */
export class PipelineError extends Error {
  constructor(
    readonly code: PipelineErrorCode,
    message: string,
    readonly details: PipelineErrorDetails | null = null,
  ) {
    super(message);
    this.name = 'PipelineError';
  }
}
