import type { AppErrorCode } from '@/lib/app-error';
import type { BinaryFile } from '@/lib/device';

import { PDF_MEDIA_TYPE } from '../new-translation/page-rules';
import type { Report } from '../report.types';

const FILE_ERROR_CODES: AppErrorCode[] = [
  'password_protected_file',
  'damaged_file',
  'unsupported_file_type',
  'image_too_large',
];

const PAGE_ERROR_CODES: AppErrorCode[] = [
  ...FILE_ERROR_CODES,
  'too_many_pages',
  'payload_too_large',
  'unreadable_page',
  'non_medical_document',
];

/** Whether a job with the same pages would fail in the same way. */
export function isPageError(errorCode: AppErrorCode): boolean {
  return PAGE_ERROR_CODES.includes(errorCode);
}

/** Returns the index of the one file that caused the failure, or `null` where that is unknown. */
export function findFailedFileIndex(
  report: Pick<Report, 'errorCode' | 'errorPage' | 'uploadedFileCount'>,
  files: BinaryFile[],
): number | null {
  const { errorCode, errorPage, uploadedFileCount } = report;
  if (errorCode && FILE_ERROR_CODES.includes(errorCode) && uploadedFileCount < files.length)
    return uploadedFileCount;
  if (errorCode !== 'unreadable_page' || errorPage === null) return null;
  // A PDF has an unknown number of pages, so page numbers match files only before the first one.
  const hasPrecedingPdf = files
    .slice(0, errorPage)
    .some(({ mediaType }) => mediaType === PDF_MEDIA_TYPE);
  return hasPrecedingPdf ? null : errorPage - 1;
}
