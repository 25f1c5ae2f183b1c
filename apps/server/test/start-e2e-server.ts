// Starts the servers for the app's end-to-end tests: on PORT with the glossary translator, and on
// PORT + 1 with a translator that always fails. SIGINT or SIGTERM drops their databases.

import cors from 'cors';
import express, { Router } from 'express';

import { issueSampleImportCode } from '../dev/sample-report.js';
import { createApp } from '../src/app.js';
import { createLogger } from '../src/common/logger.js';
import type { Mail } from '../src/common/mailer.js';
import { runUntilSignal } from '../src/common/startup.js';
import type { Dependencies } from '../src/dependencies.js';
import { createTranslator, type Translator } from '../src/pipeline/translators/index.js';
import { startServer } from '../src/server.js';
import { createFailingTranslator } from './fake-translator.js';
import { createTestEnvironment } from './test-environment.js';

const RAISED_RATE_LIMIT = 1_000_000;

function createTestRouter(dependencies: Dependencies, sentMails: Mail[]) {
  return Router()
    .get('/test/last-mail', (request, response) => {
      const mail = sentMails.findLast(({ to }) => to === request.query.to);
      response.status(mail ? 200 : 404).json(mail ?? null);
    })
    .post('/test/import-code', async (_request, response) => {
      response.json({ importCode: await issueSampleImportCode(dependencies) });
    });
}

async function createE2eEnvironment(translator: Translator) {
  const environment = await createTestEnvironment(translator, { logger: createLogger('error') });
  const { rates } = environment.dependencies.limits;
  for (const rate of Object.values(rates)) rate.maxCount = RAISED_RATE_LIMIT;
  return environment;
}

await runUntilSignal(async () => {
  const port = Number(process.env.PORT || 4100);
  const translators = [createTranslator({ type: 'glossary' }), createFailingTranslator()];
  const environments = await Promise.all(translators.map(createE2eEnvironment));

  async function deleteData() {
    await Promise.all(environments.map((environment) => environment.deleteData()));
  }

  try {
    // Both ports open together, so that a health check of either covers both.
    const servers = await Promise.all(
      environments.map(({ dependencies, sentMails }, index) =>
        startServer(dependencies, {
          app: express().use(
            cors(),
            createTestRouter(dependencies, sentMails),
            createApp(dependencies),
          ),
          port: port + index,
          host: '127.0.0.1',
          workerConcurrency: 4,
        }),
      ),
    );
    console.log(`End-to-end servers on ports ${port} and ${port + 1}`);
    return {
      async stop() {
        await Promise.all(servers.map((server) => server.stop())).finally(deleteData);
      },
    };
  } catch (error) {
    await deleteData();
    throw error;
  }
});
