const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = 20 * MEGABYTE;

/** Limits per IP address are generous, because a mobile carrier puts many users behind one. */
export const DEFAULT_LIMITS = {
  rates: {
    accountsPerIpAddress: { maxCount: 1000, windowSeconds: HOUR },
    refreshesPerSession: { maxCount: 60, windowSeconds: MINUTE },
    writesPerAccount: { maxCount: 600, windowSeconds: MINUTE },
    uploadsPerAccount: { maxCount: 300, windowSeconds: HOUR },
    exportsPerAccount: { maxCount: 20, windowSeconds: HOUR },
    codeFailuresPerAccount: { maxCount: 10, windowSeconds: HOUR },
    codeFailuresPerIpAddress: { maxCount: 100, windowSeconds: HOUR },
    codeFailuresInTotal: { maxCount: 20_000, windowSeconds: HOUR },
    mailIntervalPerEmail: { maxCount: 1, windowSeconds: MINUTE },
    mailsPerEmail: { maxCount: 10, windowSeconds: DAY },
    mailsPerAccount: { maxCount: 20, windowSeconds: DAY },
    mailsPerIpAddress: { maxCount: 200, windowSeconds: HOUR },
    codeAttemptsPerEmail: { maxCount: 20, windowSeconds: DAY },
  },
  quotas: {
    draftsPerAccount: 20,
    totalDraftBytesWithoutCredit: 5120 * MEGABYTE,
    inputRefundsPerDay: 10,
    sandboxCreditsPerAccount: 100,
    sharedBytesPerMember: 50 * MEGABYTE,
  },
  timeoutSeconds: {
    queued: HOUR,
    processing: 10 * MINUTE,
  },
  retentionSeconds: {
    drafts: DAY,
    refundedFiles: DAY,
  },
};

export type Limits = typeof DEFAULT_LIMITS;
export type RateLimitName = keyof Limits['rates'];
