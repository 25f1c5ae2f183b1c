import { pingDatabase } from '../../common/database.js';
import { defineRoute } from '../../common/http/route.js';
import { systemEndpoints } from './system.schema.js';

export const systemRoutes = [
  defineRoute(systemEndpoints.getHealth, async ({ pool }) => {
    await pingDatabase(pool);
    return { status: 'ok' as const };
  }),
  defineRoute(systemEndpoints.getCapabilities, async ({ pipeline }) => ({
    translatorType: pipeline.translatorType,
  })),
];
