import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  insufficient_credits: 402,
  consent_required: 403,
  permission_denied: 403,
  not_found: 404,
  code_not_found: 404,
  missing_files: 409,
  translation_already_submitted: 409,
  translation_not_done: 409,
  receipt_already_used: 409,
  purchase_pending: 409,
  account_switch_required: 409,
  already_in_household: 409,
  admin_handover_required: 409,
  version_conflict: 409,
  translation_deleted: 410,
  item_deleted: 410,
  payload_too_large: 413,
  too_many_pages: 413,
  image_too_large: 413,
  unsupported_file_type: 415,
  password_protected_file: 422,
  damaged_file: 422,
  invalid_receipt: 422,
  invalid_email_code: 422,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  store_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

const errorDetailsSchema = z
  .object({
    issues: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    fileIndex: z.int().optional().meta({ description: 'The refused file.' }),
    storedFileIndexes: z.array(z.int()).optional().meta({ description: 'With `missing_files`.' }),
    currentVersion: z.int().optional().meta({ description: 'With `version_conflict`.' }),
    isTransactionSettled: z
      .boolean()
      .optional()
      .meta({ description: 'The purchase was granted or refunded, so the app may finish it.' }),
    retryAfterSeconds: z.int().optional().meta({ description: 'With `rate_limited`.' }),
  })
  .meta({ id: 'ErrorDetails' });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string(), details: errorDetailsSchema.optional() })
  .meta({ id: 'ErrorResponse' });

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** An expected refusal. `message` is logged and sent, so it never contains user content. */
export class ApiError extends Error {
  readonly details: ErrorDetails | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: { details?: ErrorDetails; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'ApiError';
    this.details = options.details;
  }
}
