import { defineRoute } from '../../common/http/route.js';
import { emailLinkEndpoints } from './email-link.schema.js';
import { startEmailLink, verifyEmailLink } from './email-link.service.js';

export const emailLinkRoutes = [
  defineRoute(emailLinkEndpoints.startEmailLink, (dependencies, { caller, body }) =>
    startEmailLink(dependencies, caller, body),
  ),
  defineRoute(emailLinkEndpoints.verifyEmailLink, (dependencies, { caller, body }) =>
    verifyEmailLink(dependencies, caller, body),
  ),
];
