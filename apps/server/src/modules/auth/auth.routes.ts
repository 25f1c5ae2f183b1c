import { defineRoute } from '../../common/http/route.js';
import { authEndpoints } from './auth.schema.js';
import { createAnonymousAccount, refreshAccessToken, revokeOtherSessions } from './auth.service.js';

export const authRoutes = [
  defineRoute(authEndpoints.createAnonymousAccount, (dependencies, { caller }) =>
    createAnonymousAccount(dependencies, caller.ipAddress),
  ),
  defineRoute(authEndpoints.refreshAccessToken, (dependencies, { body }) =>
    refreshAccessToken(dependencies, body.refreshToken),
  ),
  defineRoute(authEndpoints.revokeOtherSessions, (dependencies, { caller }) =>
    revokeOtherSessions(dependencies, caller),
  ),
];
