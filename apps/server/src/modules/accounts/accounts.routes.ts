import { defineRoute } from '../../common/http/route.js';
import { accountEndpoints } from './accounts.schema.js';
import { getAccount, grantConsent } from './accounts.service.js';
import { deleteAccount, exportAccount, withdrawConsent } from './privacy.service.js';

export const accountRoutes = [
  defineRoute(accountEndpoints.getAccount, (dependencies, { caller }) =>
    getAccount(dependencies, caller.accountId),
  ),
  defineRoute(accountEndpoints.deleteAccount, (dependencies, { caller }) =>
    deleteAccount(dependencies, caller.accountId),
  ),
  defineRoute(accountEndpoints.exportAccount, (dependencies, { caller }) =>
    exportAccount(dependencies, caller.accountId),
  ),
  defineRoute(accountEndpoints.grantConsent, (dependencies, { caller, body }) =>
    grantConsent(dependencies, caller.accountId, body.version),
  ),
  defineRoute(accountEndpoints.withdrawConsent, (dependencies, { caller }) =>
    withdrawConsent(dependencies, caller.accountId),
  ),
];
