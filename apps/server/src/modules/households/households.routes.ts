import { defineRoute } from '../../common/http/route.js';
import { householdEndpoints } from './households.schema.js';
import {
  createHousehold,
  getHousehold,
  removeMember,
  transferAdminRole,
  updateMember,
} from './households.service.js';
import { createInvite, joinHousehold } from './invites.service.js';
import { getHouseholdScope } from './membership.service.js';

export const householdRoutes = [
  defineRoute(householdEndpoints.createHousehold, (dependencies, { caller, body }) =>
    createHousehold(dependencies, caller.accountId, body),
  ),
  defineRoute(householdEndpoints.getHousehold, ({ pool }, { caller }) =>
    getHousehold(pool, caller.accountId),
  ),
  defineRoute(householdEndpoints.createInvite, (dependencies, request) =>
    createInvite(dependencies, getHouseholdScope(request), request.body),
  ),
  defineRoute(householdEndpoints.joinHousehold, (dependencies, { caller, body }) =>
    joinHousehold(dependencies, caller, body),
  ),
  defineRoute(householdEndpoints.updateMember, (dependencies, request) =>
    updateMember(dependencies, getHouseholdScope(request), request.params.memberId, request.body),
  ),
  defineRoute(householdEndpoints.removeMember, (dependencies, request) =>
    removeMember(dependencies, getHouseholdScope(request), request.params.memberId),
  ),
  defineRoute(householdEndpoints.transferAdminRole, (dependencies, request) =>
    transferAdminRole(dependencies, getHouseholdScope(request), request.body.memberId),
  ),
];
