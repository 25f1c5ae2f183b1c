import type { Schemas } from '@/lib/api';
import type { AppErrorCode } from '@/lib/app-error';
import type { LanguageCode } from '@/lib/i18n';

export type TranslationResult = Schemas['TranslationResult'];
export type SourceLine = Schemas['SourceLine'];

/** A report without its result and files, which are read only when it is opened. */
export interface Report {
  id: string;
  profileId: string;
  folderId: string | null;
  translationId: string | null;
  sourceLang: Schemas['SourceLanguage'];
  targetLang: LanguageCode;
  status: Schemas['TranslationStatus'];
  fileCount: number;
  uploadedFileCount: number;
  progressPercent: number;
  /** With status `uploading`, the reason why the job waits for the user. */
  errorCode: AppErrorCode | null;
  errorPage: number | null;
  title: string | null;
  documentKind: Schemas['DocumentKind'] | null;
  documentDate: string | null;
  note: string;
  createdAt: string;
}
