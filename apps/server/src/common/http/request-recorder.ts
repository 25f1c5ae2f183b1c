import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies.js';

/**
 * Logs and times each request, with what later handlers put into `response.locals`. It names the
 * operation instead of the URL, which may hold a code, and records no header or IP address.
 */
export function createRequestRecorder({ logger, metrics }: Dependencies): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const { operationId: operation = 'unknown', errorCode, err } = response.locals;
      const status = response.writableEnded ? response.statusCode : 'aborted';
      metrics.requestDuration.observe({ operation, status }, durationMs / 1000);
      logger[err ? 'error' : 'info'](
        { requestId, operation, status, errorCode, durationMs: Math.round(durationMs), err },
        'Request ended',
      );
    });
    next();
  };
}
