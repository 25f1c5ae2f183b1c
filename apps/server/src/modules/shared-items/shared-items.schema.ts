import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import {
  createLabelSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import {
  appointmentPayloadSchema,
  intakeEventSchema,
  labValuePayloadSchema,
  medicationPayloadSchema,
  pharmacyPayloadSchema,
  reportPayloadSchema,
  stockChangeEventSchema,
} from './payloads.schema.js';

const itemParamsSchema = idParamsSchema.extend({ itemId: idSchema });

const profileShape = { profileId: idSchema, profileName: createLabelSchema(40) };

const itemContentSchema = z
  .discriminatedUnion('category', [
    z.object({ category: z.literal('reports'), ...profileShape, payload: reportPayloadSchema }),
    z.object({ category: z.literal('meds'), ...profileShape, payload: medicationPayloadSchema }),
    z.object({
      category: z.literal('appointments'),
      ...profileShape,
      payload: appointmentPayloadSchema,
    }),
    z.object({ category: z.literal('labs'), ...profileShape, payload: labValuePayloadSchema }),
    z.object({
      category: z.literal('pharmacy'),
      profileId: profileShape.profileId.nullable(),
      profileName: profileShape.profileName.nullable(),
      payload: pharmacyPayloadSchema,
    }),
  ])
  .meta({ id: 'SharedItemContent' });

const eventContentSchema = z
  .discriminatedUnion('type', [intakeEventSchema, stockChangeEventSchema])
  .meta({ id: 'ItemEventContent' });

const itemEventSchema = eventContentSchema
  .and(
    z.object({
      id: idSchema,
      authorName: z.string().nullable().meta({ description: 'Null after account deletion.' }),
      isOwn: z.boolean(),
      createdAt: timestampSchema,
    }),
  )
  .meta({ id: 'ItemEvent' });

export const sharedItemSchema = itemContentSchema
  .and(
    z.object({
      id: idSchema,
      version: z.int(),
      isOwn: z.boolean(),
      ownerMemberId: idSchema,
      ownerName: z.string(),
      ownerSyncedAt: timestampSchema,
      updatedAt: timestampSchema,
      events: z.array(itemEventSchema),
    }),
  )
  .meta({ id: 'SharedItem' });

const putItemRequestSchema = itemContentSchema
  .and(
    z.object({
      version: z.int().min(0).max(1e9).meta({ description: 'Last seen; 0 for a new item.' }),
    }),
  )
  .meta({ id: 'PutSharedItemRequest' });

export type SharedItemContent = z.infer<typeof itemContentSchema>;
export type SharedItem = z.infer<typeof sharedItemSchema>;
export type PutSharedItemRequest = z.infer<typeof putItemRequestSchema>;
export type ItemEventContent = z.infer<typeof eventContentSchema>;
export type ItemEvent = z.infer<typeof itemEventSchema>;

export const sharedItemEndpoints = {
  listItems: defineEndpoint({
    operationId: 'listSharedItems',
    method: 'get',
    path: '/households/{id}/items',
    summary: "List the caller's own items and those of the permitted categories",
    params: idParamsSchema,
    response: z.object({ items: z.array(sharedItemSchema) }).meta({ id: 'SharedItemList' }),
    errorCodes: ['not_found'],
  }),
  confirmSync: defineEndpoint({
    operationId: 'confirmSync',
    method: 'put',
    path: '/households/{id}/sync',
    summary: "Confirm that the caller's items hold every change; sets their `ownerSyncedAt`",
    params: idParamsSchema,
    errorCodes: ['not_found'],
  }),
  putItem: defineEndpoint({
    operationId: 'putSharedItem',
    method: 'put',
    path: '/households/{id}/items/{itemId}',
    summary: "Share an item, or replace one of the caller's own",
    params: itemParamsSchema,
    body: putItemRequestSchema,
    response: z.object({ id: idSchema, version: z.int() }).meta({ id: 'SharedItemVersion' }),
    errorCodes: [
      'consent_required',
      'permission_denied',
      'not_found',
      'version_conflict',
      'item_deleted',
      'quota_exceeded',
    ],
  }),
  deleteItem: defineEndpoint({
    operationId: 'deleteSharedItem',
    method: 'delete',
    path: '/households/{id}/items/{itemId}',
    summary: "Stop sharing one of the caller's own items",
    params: itemParamsSchema,
    errorCodes: ['permission_denied', 'not_found'],
  }),
  putEvent: defineEndpoint({
    operationId: 'putItemEvent',
    method: 'put',
    path: '/households/{id}/items/{itemId}/events/{eventId}',
    summary: 'Append an intake to a medication, or a stock change to a pharmacy item',
    params: itemParamsSchema.extend({ eventId: idSchema }),
    body: eventContentSchema,
    errorCodes: ['consent_required', 'permission_denied', 'not_found', 'item_deleted'],
  }),
};
