import { Router, type Request, type Response } from 'express';

import type { Endpoint } from './common/http/endpoint.js';
import { readJsonBody, readMultipartBody, validateInput } from './common/http/request-body.js';
import type { Caller, FileResponse, Route } from './common/http/route.js';
import { consumeRateLimit } from './common/rate-limit.js';
import type { Dependencies } from './dependencies.js';
import { accountRoutes } from './modules/accounts/accounts.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { authenticateToken } from './modules/auth/auth.service.js';
import { emailLinkRoutes } from './modules/email-link/email-link.routes.js';
import { householdRoutes } from './modules/households/households.routes.js';
import { importRoutes } from './modules/imports/imports.routes.js';
import { purchaseRoutes } from './modules/purchases/purchases.routes.js';
import { sharedItemRoutes } from './modules/shared-items/shared-items.routes.js';
import { systemRoutes } from './modules/system/system.routes.js';
import { translationRoutes } from './modules/translations/translations.routes.js';

export const ROUTES: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...emailLinkRoutes,
  ...accountRoutes,
  ...purchaseRoutes,
  ...translationRoutes,
  ...importRoutes,
  ...householdRoutes,
  ...sharedItemRoutes,
];

export function createRouter(dependencies: Dependencies): Router {
  const router = Router();
  for (const { endpoint, handle } of ROUTES) {
    const expressPath = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    router[endpoint.method](expressPath, async (request, response) => {
      response.locals.operationId = endpoint.operationId;
      const caller = await authorizeRequest(dependencies, endpoint, request);
      const params = validateInput(endpoint.params, request.params);
      const body = validateInput(endpoint.body, await readBody(endpoint, request, response));
      sendResult(endpoint, response, await handle(dependencies, { caller, params, body }));
    });
  }
  return router;
}

async function authorizeRequest(
  dependencies: Dependencies,
  endpoint: Endpoint,
  request: Request,
): Promise<Partial<Caller>> {
  const ipAddress = request.ip ?? 'unknown';
  if (endpoint.isPublic) return { ipAddress };

  const token = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const session = await authenticateToken(dependencies, token);
  if (endpoint.method !== 'get') {
    await consumeRateLimit(dependencies, 'writesPerAccount', session.accountId);
  }
  return { ...session, ipAddress };
}

async function readBody(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (endpoint.body === undefined) return undefined;
  return endpoint.bodyMediaType === 'multipart/form-data'
    ? readMultipartBody(request, response)
    : readJsonBody(request, response);
}

function sendResult(endpoint: Endpoint, response: Response, result: unknown): void {
  response.set('Cache-Control', 'no-store');
  if (endpoint.response === undefined) {
    response.status(204).end();
  } else if (endpoint.response === 'file') {
    const { mediaType, content } = result as FileResponse;
    response.attachment().type(mediaType).send(content);
  } else {
    response.json(result);
  }
}
