import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { idParamsSchema, timestampSchema } from '../../common/schemas.js';
import { translationSchema } from '../translations/translations.schema.js';

const importCodeSchema = z
  .object({ importCode: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'ImportCode' });

export type ImportCode = z.infer<typeof importCodeSchema>;

export const importEndpoints = {
  createImportCode: defineEndpoint({
    operationId: 'createImportCode',
    method: 'post',
    path: '/translations/{id}/import-code',
    summary: 'Issue a single-use code for a finished translation',
    params: idParamsSchema,
    response: importCodeSchema,
    errorCodes: ['not_found', 'translation_not_done'],
  }),
  redeemImportCode: defineEndpoint({
    operationId: 'redeemImportCode',
    method: 'get',
    path: '/import/{code}',
    summary: 'Get the translation that a code was issued for',
    params: z.object({ code: z.string().max(40) }),
    response: translationSchema,
    errorCodes: ['code_not_found'],
  }),
};
