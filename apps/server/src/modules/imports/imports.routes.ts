import { defineRoute } from '../../common/http/route.js';
import { importEndpoints } from './imports.schema.js';
import { createImportCode, redeemImportCode } from './imports.service.js';

export const importRoutes = [
  defineRoute(importEndpoints.createImportCode, (dependencies, { caller, params }) =>
    createImportCode(dependencies, caller.accountId, params.id),
  ),
  defineRoute(importEndpoints.redeemImportCode, (dependencies, { caller, params }) =>
    redeemImportCode(dependencies, caller, params.code),
  ),
];
