import type { RequestHandler } from 'express';

import type { Metrics } from '../metrics.js';

export function createRequestTimer({ requestDuration }: Metrics): RequestHandler {
  return (_request, response, next) => {
    const recordDuration = requestDuration.startTimer();
    response.on('finish', () => {
      const operation = response.locals.operationId ?? 'unknown';
      recordDuration({ operation, status: response.statusCode });
    });
    next();
  };
}
