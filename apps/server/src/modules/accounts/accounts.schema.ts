import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { idSchema, timestampSchema } from '../../common/schemas.js';
import { householdSchema } from '../households/households.schema.js';
import { sharedItemSchema } from '../shared-items/shared-items.schema.js';
import { translationSchema } from '../translations/translations.schema.js';

export const CURRENT_CONSENT_VERSION = 1;

export const accountSchema = z
  .object({
    id: idSchema,
    credits: z.int().meta({ description: 'Negative after a store refund of spent credits.' }),
    isAnonymous: z.boolean(),
    linkedEmail: z.string().nullable(),
    consentVersion: z.int().nullable(),
    consentedAt: timestampSchema.nullable(),
    sessionCount: z.int().meta({ description: 'Signed-in devices, including the caller.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Account' });

const ledgerEntrySchema = z
  .object({
    type: z.enum(['purchase', 'charge', 'refund', 'store_refund', 'store_refund_reversal']),
    amount: z.int(),
    translationId: idSchema.nullable(),
    store: z.string().nullable(),
    productId: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });

const accountExportSchema = z
  .object({
    formatVersion: z.literal(1),
    account: accountSchema,
    ledgerEntries: z.array(ledgerEntrySchema),
    translations: z.array(translationSchema),
    household: householdSchema.or(z.null()),
    sharedItems: z.array(sharedItemSchema).meta({ description: "The account's own items." }),
  })
  .meta({ id: 'AccountExport' });

export type Account = z.infer<typeof accountSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;

export const accountEndpoints = {
  getAccount: defineEndpoint({
    operationId: 'getAccount',
    method: 'get',
    path: '/account',
    summary: 'Get the account and its credit balance',
    response: accountSchema,
  }),
  deleteAccount: defineEndpoint({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with its credits, translations, files and shared items',
  }),
  exportAccount: defineEndpoint({
    operationId: 'exportAccount',
    method: 'get',
    path: '/account/export',
    summary: 'Get every record of the account; files are downloaded separately',
    response: accountExportSchema,
  }),
  grantConsent: defineEndpoint({
    operationId: 'grantConsent',
    method: 'put',
    path: '/account/consent',
    summary: 'Consent to the processing of health data',
    body: z.object({ version: z.literal(CURRENT_CONSENT_VERSION) }).meta({ id: 'ConsentRequest' }),
    response: accountSchema,
  }),
  withdrawConsent: defineEndpoint({
    operationId: 'withdrawConsent',
    method: 'delete',
    path: '/account/consent',
    summary: 'Withdraw consent and erase translations, files and shared items; credits remain',
    response: accountSchema,
  }),
};
