import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { languageCodeSchema } from '../../pipeline/languages.js';
import { accountSchema } from '../accounts/accounts.schema.js';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const startRequestSchema = z
  .object({ email: emailSchema, language: languageCodeSchema.optional() })
  .meta({ id: 'EmailStartRequest' });

const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().max(20),
    confirmSwitch: z.boolean().optional().meta({
      description: 'Allows signing in when the address belongs to another account.',
    }),
  })
  .meta({ id: 'EmailVerifyRequest' });

export type EmailStartRequest = z.infer<typeof startRequestSchema>;
export type EmailVerifyRequest = z.infer<typeof verifyRequestSchema>;

export const emailLinkEndpoints = {
  startEmailLink: defineEndpoint({
    operationId: 'startEmailLink',
    method: 'post',
    path: '/auth/email/start',
    summary: 'Send a 6-digit code to an address',
    body: startRequestSchema,
    errorCodes: ['mail_unavailable'],
  }),
  verifyEmailLink: defineEndpoint({
    operationId: 'verifyEmailLink',
    method: 'post',
    path: '/auth/email/verify',
    summary:
      "Link the address, or sign in to the account that has it. The caller's tokens stay valid and belong to the returned account",
    body: verifyRequestSchema,
    response: accountSchema,
    errorCodes: ['invalid_email_code', 'account_switch_required', 'already_in_household'],
  }),
};
