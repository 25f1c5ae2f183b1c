import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { idSchema } from '../../common/schemas.js';

const credentialsSchema = z
  .object({ accountId: idSchema, token: z.string(), refreshToken: z.string() })
  .meta({ id: 'Credentials' });

export type Credentials = z.infer<typeof credentialsSchema>;

export const authEndpoints = {
  createAnonymousAccount: defineEndpoint({
    operationId: 'createAnonymousAccount',
    method: 'post',
    path: '/auth/anonymous',
    summary: 'Create an anonymous account',
    isPublic: true,
    response: credentialsSchema,
  }),
  refreshAccessToken: defineEndpoint({
    operationId: 'refreshAccessToken',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Issue a new access token; the refresh token stays the same',
    isPublic: true,
    body: z.object({ refreshToken: z.string().min(1).max(200) }).meta({ id: 'RefreshRequest' }),
    response: credentialsSchema,
    errorCodes: ['unauthorized'],
  }),
  revokeOtherSessions: defineEndpoint({
    operationId: 'revokeOtherSessions',
    method: 'delete',
    path: '/auth/other-sessions',
    summary: 'Sign out every other device of the account',
  }),
};
