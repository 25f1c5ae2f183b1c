import express, { type Express } from 'express';
import helmet from 'helmet';

import { ApiError } from './common/errors.js';
import { handleError } from './common/http/error-handler.js';
import { createRequestLogger } from './common/http/request-logger.js';
import { createRequestTimer } from './common/http/request-timer.js';
import type { Dependencies } from './dependencies.js';
import { createRouter } from './router.js';

export function createApp(dependencies: Dependencies): Express {
  return express()
    .disable('etag')
    .use(createRequestLogger(dependencies.logger))
    .use(createRequestTimer(dependencies.metrics))
    .use(helmet())
    .use(createRouter(dependencies))
    .use((request) => {
      throw new ApiError('not_found', `No ${request.method} operation has this path`);
    })
    .use(handleError);
}
