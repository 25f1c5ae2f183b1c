import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import {
  createLabelSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';

export const CATEGORIES = ['reports', 'meds', 'appointments', 'labs', 'pharmacy'] as const;

const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
const roleSchema = z.enum(['admin', 'member']).meta({ id: 'Role' });
const nameSchema = createLabelSchema(40);
const memberParamsSchema = idParamsSchema.extend({ memberId: idSchema });

const accessShape = {
  permissions: z.array(categorySchema).overwrite((permissions) => [...new Set(permissions)]),
  canEdit: z.boolean(),
};

const memberAccessSchema = z.object(accessShape).meta({ id: 'MemberAccess' });

const memberSchema = z
  .object({ id: idSchema, displayName: z.string(), role: roleSchema, ...accessShape })
  .meta({ id: 'Member' });

export const householdSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    memberId: idSchema,
    role: roleSchema,
    ...accessShape,
    members: z.array(memberSchema),
  })
  .meta({
    id: 'Household',
    description: "`memberId`, `role`, `permissions` and `canEdit` are the caller's.",
  });

const createRequestSchema = z
  .object({ name: nameSchema, displayName: nameSchema })
  .meta({ id: 'CreateHouseholdRequest' });

const inviteSchema = z
  .object({ inviteCode: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

const joinRequestSchema = z
  .object({ inviteCode: z.string().max(40), displayName: nameSchema })
  .meta({ id: 'JoinHouseholdRequest' });

const joinResponseSchema = z
  .object({ householdId: idSchema, memberId: idSchema })
  .meta({ id: 'JoinHouseholdResponse' });

export type Category = z.infer<typeof categorySchema>;
export type MemberAccess = z.infer<typeof memberAccessSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Household = z.infer<typeof householdSchema>;
export type CreateHouseholdRequest = z.infer<typeof createRequestSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type JoinHouseholdRequest = z.infer<typeof joinRequestSchema>;
export type JoinHouseholdResponse = z.infer<typeof joinResponseSchema>;

export const householdEndpoints = {
  createHousehold: defineEndpoint({
    operationId: 'createHousehold',
    method: 'post',
    path: '/households',
    summary: 'Create a household with the caller as its admin',
    body: createRequestSchema,
    response: householdSchema,
    errorCodes: ['already_in_household'],
  }),
  getHousehold: defineEndpoint({
    operationId: 'getHousehold',
    method: 'get',
    path: '/households',
    summary: "Get the caller's household; 404 when there is none",
    response: householdSchema,
    errorCodes: ['not_found'],
  }),
  createInvite: defineEndpoint({
    operationId: 'createInvite',
    method: 'post',
    path: '/households/{id}/invites',
    summary: 'Issue a single-use invite code',
    params: idParamsSchema,
    body: memberAccessSchema,
    response: inviteSchema,
    errorCodes: ['not_found', 'permission_denied'],
  }),
  joinHousehold: defineEndpoint({
    operationId: 'joinHousehold',
    method: 'post',
    path: '/households/join',
    summary: 'Join a household with an invite code',
    body: joinRequestSchema,
    response: joinResponseSchema,
    errorCodes: ['code_not_found', 'already_in_household'],
  }),
  updateMember: defineEndpoint({
    operationId: 'updateMember',
    method: 'patch',
    path: '/households/{id}/members/{memberId}',
    summary: "Change a member's permissions",
    params: memberParamsSchema,
    body: z.object(accessShape).partial().meta({ id: 'UpdateMemberRequest' }),
    response: householdSchema,
    errorCodes: ['not_found', 'permission_denied'],
  }),
  removeMember: defineEndpoint({
    operationId: 'removeMember',
    method: 'delete',
    path: '/households/{id}/members/{memberId}',
    summary: "Remove a member or leave; the member's items are removed too",
    params: memberParamsSchema,
    errorCodes: ['not_found', 'permission_denied', 'admin_handover_required'],
  }),
  transferAdminRole: defineEndpoint({
    operationId: 'transferAdminRole',
    method: 'put',
    path: '/households/{id}/admin',
    summary: 'Hand the admin role to another member',
    params: idParamsSchema,
    body: z.object({ memberId: idSchema }).meta({ id: 'TransferAdminRoleRequest' }),
    response: householdSchema,
    errorCodes: ['not_found', 'permission_denied'],
  }),
};
