import { randomInt } from 'node:crypto';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';
import type { Caller } from './http/route.js';
import type { RateLimitName } from './limits.js';
import { consumeRateLimit, releaseRateLimit } from './rate-limit.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** An invite or import code. Only `codeHash` is stored. */
export interface ShareCode {
  code: string;
  codeHash: Buffer;
  expiresAt: string;
}

export function createShareCode({ encryption }: Dependencies): ShareCode {
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  ).join('');
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MS).toISOString();
  return { code, codeHash: encryption.computeHmac(code), expiresAt };
}

/** Accepts lower case, separators, Arabic and Persian digits, and the letters O, I and L. */
export function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('O', '0')
    .replace(/[IİL]/g, '1');
}

/**
 * Calls `redeem`, which returns null for an unknown, expired or used code. The attempt is counted
 * first and released on success, so that parallel guesses cannot exceed the failure limits.
 */
export async function redeemShareCode<TResult>(
  dependencies: Dependencies,
  caller: Caller,
  typedCode: string,
  redeem: (codeHash: Buffer) => Promise<TResult | null>,
): Promise<TResult> {
  const counters: [RateLimitName, string][] = [
    ['codeFailuresPerAccount', caller.accountId],
    ['codeFailuresPerIpAddress', caller.ipAddress],
    ['codeFailuresInTotal', 'all'],
  ];
  for (const counter of counters) await consumeRateLimit(dependencies, ...counter);

  const result = await redeem(dependencies.encryption.computeHmac(normalizeCode(typedCode)));
  if (result === null) throw new ApiError('code_not_found', 'The code is unknown, expired or used');

  for (const counter of counters) await releaseRateLimit(dependencies, ...counter);
  return result;
}
