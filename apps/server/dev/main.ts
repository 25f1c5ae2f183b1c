import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import { z } from 'zod';

import { createApp } from '../src/app.js';
import { migrateDatabase } from '../src/common/database.js';
import { createEncryption } from '../src/common/encryption.js';
import { createSmtpMailer } from '../src/common/mailer.js';
import { runUntilSignal } from '../src/common/startup.js';
import { baseConfigSchema, parseConfig } from '../src/config.js';
import { createDependencies } from '../src/create-dependencies.js';
import { startServer } from '../src/server.js';
import { warmUpServer } from '../src/warm-up.js';
import { addDefaultUser, createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database.js';
import { issueSampleImportCode } from './sample-report.js';
import { DEV_ENCRYPTION_KEY, devReceiptVerifier, terminalMailer } from './stand-ins.js';

const { shape } = baseConfigSchema;
const devConfigSchema = baseConfigSchema.extend({
  DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL).transform(addDefaultUser),
  LOG_LEVEL: shape.LOG_LEVEL.unwrap().default('warn'),
  STORAGE_DIRECTORY: z.string().default(fileURLToPath(new URL('../.storage', import.meta.url))),
  SMTP_URL: z.url().optional(),
});

await runUntilSignal(async () => {
  const config = parseConfig(devConfigSchema, process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const dependencies = await createDependencies(config, {
    encryption: createEncryption([DEV_ENCRYPTION_KEY]),
    mailer: config.SMTP_URL
      ? createSmtpMailer(config.SMTP_URL, 'klarblatt@example.org')
      : terminalMailer,
    receiptVerifiers: new Map([['dev', devReceiptVerifier]]),
  });
  await Promise.all([migrateDatabase(config.DATABASE_URL), warmUpServer(dependencies, 'all')]);
  const server = await startServer(dependencies, {
    app: express().use(cors(), createApp(dependencies)),
    port: config.PORT,
    workerConcurrency: config.WORKER_CONCURRENCY,
  });
  console.log(
    `Klarblatt API on port ${server.port}, with the ${dependencies.pipeline.translatorType} translator`,
  );
  console.log(`Import code to try: ${await issueSampleImportCode(dependencies)}`);
  return server;
});
