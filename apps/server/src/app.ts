import express, { type Express } from 'express';
import helmet from 'helmet';

import { ApiError } from './common/errors.js';
import { handleError } from './common/http/error-handler.js';
import { createRequestRecorder } from './common/http/request-recorder.js';
import type { Dependencies } from './dependencies.js';
import { createRouter } from './router.js';

export function createApp(dependencies: Dependencies): Express {
  return express()
    .disable('etag')
    .use(createRequestRecorder(dependencies))
    .use(helmet())
    .use(createRouter(dependencies))
    .use((request) => {
      throw new ApiError('not_found', `No ${request.method} operation has this path`);
    })
    .use(handleError);
}
