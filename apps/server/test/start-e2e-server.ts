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

async function startE2eServer(port: number, translator: Translator) {
  const { dependencies, sentMails, deleteData } = await createTestEnvironment(translator, {
    logger: createLogger('error'),
  });
  for (const rate of Object.values(dependencies.limits.rates)) rate.maxCount = RAISED_RATE_LIMIT;

  const app = express().use(
    cors(),
    createTestRouter(dependencies, sentMails),
    createApp(dependencies),
  );
  try {
    const server = await startServer(dependencies, { app, port, workerConcurrency: 4 });
    return { stop: () => server.stop().finally(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}

await runUntilSignal(async () => {
  const port = Number(process.env.PORT || 4100);
  // PORT opens last, so that its health check covers both servers.
  const failingServer = await startE2eServer(port + 1, createFailingTranslator());
  try {
    const server = await startE2eServer(port, createTranslator({ type: 'glossary' }));
    console.log(`End-to-end servers on ports ${port} and ${port + 1}`);
    return { stop: async () => void (await Promise.all([server.stop(), failingServer.stop()])) };
  } catch (error) {
    await failingServer.stop();
    throw error;
  }
});
