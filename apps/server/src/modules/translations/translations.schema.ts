import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { idParamsSchema, idSchema, timestampSchema } from '../../common/schemas.js';
import { languageCodeSchema, sourceLanguageSchema } from '../../pipeline/languages.js';
import { translationResultSchema } from '../../pipeline/result.schema.js';
import { MAX_PAGE_COUNT } from '../../pipeline/text-extraction/index.js';

const fileIndexSchema = z.coerce.number().int().min(0).meta({ type: 'integer', minimum: 0 });

const translationStatusSchema = z
  .enum(['uploading', 'queued', 'processing', 'done', 'failed', 'refunded'])
  .meta({ id: 'TranslationStatus' });

const jobErrorCodeSchema = z
  .enum([
    'unsupported_file_type',
    'password_protected_file',
    'damaged_file',
    'image_too_large',
    'too_many_pages',
    'unreadable_page',
    'non_medical_document',
    'translator_unavailable',
    'invalid_translator_reply',
    'timeout',
    'internal_error',
  ])
  .meta({ id: 'JobErrorCode' });

const jobErrorDetailsSchema = z
  .object({ page: z.int().positive().optional() })
  .meta({ id: 'JobErrorDetails' });

// On a named schema, `.nullable()` would make the OpenAPI component itself nullable.
export const translationSchema = z
  .object({
    id: idSchema,
    status: translationStatusSchema,
    progressPercent: z.int().min(0).max(100),
    pageCount: z.int(),
    fileCount: z.int().meta({ description: 'Stored files, with indexes from 0.' }),
    profileId: idSchema.nullable(),
    sourceLang: sourceLanguageSchema.or(z.null()),
    targetLang: languageCodeSchema.or(z.null()),
    result: translationResultSchema.or(z.null()),
    errorCode: jobErrorCodeSchema.or(z.null()),
    errorDetails: jobErrorDetailsSchema.or(z.null()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Translation' });

const uploadRequestSchema = z
  .object({
    file: z
      .array(z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }))
      .min(1)
      .max(MAX_PAGE_COUNT),
    fileIndex: fileIndexSchema.optional().meta({
      description:
        'Index of the first file; defaults to 0. A repeated index replaces the stored file.',
    }),
  })
  .meta({ id: 'UploadRequest' });

const submitRequestSchema = z
  .object({
    id: idSchema,
    sourceLang: sourceLanguageSchema,
    targetLang: languageCodeSchema,
    fileCount: z.int().min(1).max(MAX_PAGE_COUNT).optional(),
    profileId: idSchema.optional(),
  })
  .meta({ id: 'SubmitTranslationRequest' });

export type Translation = z.infer<typeof translationSchema>;
export type JobErrorCode = z.infer<typeof jobErrorCodeSchema>;
export type JobErrorDetails = z.infer<typeof jobErrorDetailsSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type SubmitTranslationRequest = z.infer<typeof submitRequestSchema>;

export const translationEndpoints = {
  uploadFiles: defineEndpoint({
    operationId: 'uploadTranslationFiles',
    method: 'post',
    path: '/translations/{id}/files',
    summary: 'Add files to a draft; the first upload creates it',
    params: idParamsSchema,
    body: uploadRequestSchema,
    bodyMediaType: 'multipart/form-data',
    response: translationSchema,
    errorCodes: [
      'consent_required',
      'not_found',
      'insufficient_credits',
      'translation_already_submitted',
      'translation_deleted',
      'payload_too_large',
      'too_many_pages',
      'image_too_large',
      'unsupported_file_type',
      'password_protected_file',
      'damaged_file',
      'quota_exceeded',
    ],
  }),
  downloadFile: defineEndpoint({
    operationId: 'downloadTranslationFile',
    method: 'get',
    path: '/translations/{id}/files/{fileIndex}',
    summary: 'Download an uploaded file',
    params: idParamsSchema.extend({ fileIndex: fileIndexSchema }),
    response: 'file',
    errorCodes: ['not_found'],
  }),
  submitTranslation: defineEndpoint({
    operationId: 'submitTranslation',
    method: 'post',
    path: '/translations',
    summary: 'Charge 1 credit and queue the draft',
    body: submitRequestSchema,
    response: translationSchema,
    errorCodes: [
      'insufficient_credits',
      'consent_required',
      'not_found',
      'missing_files',
      'translation_deleted',
      'quota_exceeded',
    ],
  }),
  listTranslations: defineEndpoint({
    operationId: 'listTranslations',
    method: 'get',
    path: '/translations',
    summary: "List the account's translations, newest first",
    response: z
      .object({ translations: z.array(translationSchema) })
      .meta({ id: 'TranslationList' }),
  }),
  getTranslation: defineEndpoint({
    operationId: 'getTranslation',
    method: 'get',
    path: '/translations/{id}',
    summary: "Get a translation's status and result",
    params: idParamsSchema,
    response: translationSchema,
    errorCodes: ['not_found'],
  }),
  deleteTranslation: defineEndpoint({
    operationId: 'deleteTranslation',
    method: 'delete',
    path: '/translations/{id}',
    summary: 'Delete a translation and its files; an unfinished job is refunded',
    params: idParamsSchema,
    errorCodes: ['not_found'],
  }),
};
