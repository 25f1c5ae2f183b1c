import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';
import type { RateLimitName } from './limits.js';

/** Counts one use by `subject`, and rejects with `rate_limited` above the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, name).consume(hashSubject(dependencies, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError('rate_limited', `Rate limit ${name} is exceeded`, {
      details: { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    });
  }
}

/** Reverts one `consumeRateLimit`. */
export async function releaseRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, name).reward(hashSubject(dependencies, subject));
}

function createLimiter({ pool, limits }: Dependencies, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limits.rates[name].maxCount,
    duration: limits.rates[name].windowSeconds,
  });
}

/** Keeps IP addresses, e-mail addresses and account ids out of the table. */
function hashSubject({ encryption }: Dependencies, subject: string): string {
  return encryption.computeHmac(subject).toString('base64url');
}
