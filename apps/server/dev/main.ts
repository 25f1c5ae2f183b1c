import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import { z } from 'zod';

import { createApp } from '../src/app.js';
import { createPool, migrateDatabase } from '../src/common/database.js';
import { createEncryption } from '../src/common/encryption.js';
import { createDiskStorage } from '../src/common/file-storage.js';
import { DEFAULT_LIMITS } from '../src/common/limits.js';
import { createLogger } from '../src/common/logger.js';
import { createSmtpMailer } from '../src/common/mailer.js';
import { runUntilSignal } from '../src/common/startup.js';
import { baseConfigSchema, getTranslatorConfig, parseConfig } from '../src/config.js';
import type { Dependencies } from '../src/dependencies.js';
import { createPipeline } from '../src/pipeline/create-pipeline.js';
import { createTextExtractor } from '../src/pipeline/text-extraction/index.js';
import { createTranslator } from '../src/pipeline/translators/index.js';
import { startServer } from '../src/server.js';
import { addDefaultUser, createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database.js';
import { issueSampleImportCode } from './sample-report.js';
import { DEV_ENCRYPTION_KEY, devReceiptVerifier, terminalMailer } from './stand-ins.js';

const { shape } = baseConfigSchema;
const devConfigSchema = baseConfigSchema.extend({
  DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL).transform(addDefaultUser),
  LOG_LEVEL: shape.LOG_LEVEL.unwrap().default('warn'),
  STORAGE_DIRECTORY: z.string().default(fileURLToPath(new URL('../.storage', import.meta.url))),
  CATALOG_DIRECTORY: z.string().nullable().default(null),
  TRANSLATOR_TYPE: shape.TRANSLATOR_TYPE.unwrap().default(
    process.env.TRANSLATOR_URL ? 'model' : 'glossary',
  ),
  SMTP_URL: z.url().optional(),
});

async function createDependencies(config: z.infer<typeof devConfigSchema>): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const translator = createTranslator(getTranslatorConfig(config));
  const textExtractor = createTextExtractor({ threadCount: config.OCR_THREAD_COUNT });
  const catalogDirectory = config.CATALOG_DIRECTORY;
  return {
    pool: createPool(config.DATABASE_URL, logger),
    logger,
    encryption: createEncryption([DEV_ENCRYPTION_KEY]),
    fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY),
    mailer: config.SMTP_URL
      ? createSmtpMailer(config.SMTP_URL, 'klarblatt@example.org')
      : terminalMailer,
    receiptVerifiers: new Map([['dev', devReceiptVerifier]]),
    textExtractor,
    pipeline: await createPipeline({ textExtractor, translator, catalogDirectory }),
    limits: DEFAULT_LIMITS,
  };
}

await runUntilSignal(async () => {
  const config = parseConfig(devConfigSchema, process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config);
  const server = await startServer(dependencies, {
    app: express().use(cors(), createApp(dependencies)),
    port: config.PORT,
    workerConcurrency: config.WORKER_CONCURRENCY,
  });
  console.log(
    `Klarblatt API on port ${server.port}, with the ${config.TRANSLATOR_TYPE} translator`,
  );
  console.log(`Import code to try: ${await issueSampleImportCode(dependencies)}`);
  return server;
});
