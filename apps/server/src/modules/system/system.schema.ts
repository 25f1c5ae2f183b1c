import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';
import { translatorTypeSchema } from '../../pipeline/result.schema.js';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  }),
  getCapabilities: defineEndpoint({
    operationId: 'getCapabilities',
    method: 'get',
    path: '/capabilities',
    summary: 'Get the kind of result that a credit buys',
    isPublic: true,
    response: z.object({ translatorType: translatorTypeSchema }).meta({ id: 'Capabilities' }),
  }),
};
