import { createHash, randomBytes } from 'node:crypto';

import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import { consumeRateLimit } from '../../common/rate-limit.js';
import type { Dependencies } from '../../dependencies.js';
import * as authRepository from './auth.repository.js';
import type { Session } from './auth.repository.js';
import type { Credentials } from './auth.schema.js';

const TOKEN_BYTE_COUNT = 32;
const ACCESS_TOKEN_LIFETIME_SECONDS = 24 * 60 * 60;

export async function createAnonymousAccount(
  dependencies: Dependencies,
  ipAddress: string,
): Promise<Credentials> {
  const { pool } = dependencies;
  await consumeRateLimit(dependencies, 'accountsPerIpAddress', ipAddress);
  const refreshToken = createToken();
  const session = await authRepository.insertAccountWithSession(pool, hashToken(refreshToken));
  return issueCredentials(pool, session, refreshToken);
}

/** Earlier access tokens stay valid until they expire, so that parallel refreshes are harmless. */
export async function refreshAccessToken(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Credentials> {
  const { pool } = dependencies;
  const session = await authRepository.findSessionByRefreshToken(pool, hashToken(refreshToken));
  if (!session) throw new ApiError('unauthorized', 'refreshToken is unknown or revoked');
  await consumeRateLimit(dependencies, 'refreshesPerSession', session.sessionId);
  return issueCredentials(pool, session, refreshToken);
}

export async function authenticateToken({ pool }: Dependencies, token: string): Promise<Session> {
  const session = await authRepository.findSessionByAccessToken(pool, hashToken(token));
  if (!session)
    throw new ApiError('unauthorized', 'The bearer token is missing, unknown or expired');
  return session;
}

export function revokeOtherSessions({ pool }: Dependencies, session: Session): Promise<void> {
  return authRepository.deleteOtherSessions(pool, session);
}

async function issueCredentials(
  database: Database,
  { accountId, sessionId }: Session,
  refreshToken: string,
): Promise<Credentials> {
  const token = createToken();
  await authRepository.insertAccessToken(
    database,
    sessionId,
    hashToken(token),
    ACCESS_TOKEN_LIFETIME_SECONDS,
  );
  return { accountId, token, refreshToken };
}

function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
