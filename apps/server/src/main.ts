import { readFile } from 'node:fs/promises';

import { createApp } from './app.js';
import { createPool, migrateDatabase } from './common/database.js';
import { createEncryption } from './common/encryption.js';
import { createDiskStorage } from './common/file-storage.js';
import { DEFAULT_LIMITS } from './common/limits.js';
import { createLogger } from './common/logger.js';
import { createSmtpMailer } from './common/mailer.js';
import { runUntilSignal } from './common/startup.js';
import {
  getTranslatorConfig,
  parseConfig,
  releaseConfigSchema,
  type ReleaseConfig,
} from './config.js';
import type { Dependencies } from './dependencies.js';
import { APPLE_ROOT_FINGERPRINT } from './modules/purchases/apple-jws.js';
import { createAppleVerifier } from './modules/purchases/apple-verifier.js';
import { serviceAccountSchema } from './modules/purchases/google-auth.js';
import { createGoogleVerifier, GOOGLE_API_URL } from './modules/purchases/google-verifier.js';
import type { ReceiptVerifier } from './modules/purchases/receipt-verifier.js';
import { createPipeline } from './pipeline/create-pipeline.js';
import { createTextExtractor } from './pipeline/text-extraction/index.js';
import { createTranslator } from './pipeline/translators/index.js';
import { startServer } from './server.js';

async function createReceiptVerifiers(
  config: ReleaseConfig,
): Promise<Map<string, ReceiptVerifier>> {
  const { APPLE_BUNDLE_ID: bundleId, GOOGLE_PACKAGE_NAME: packageName } = config;
  const verifiers = new Map<string, ReceiptVerifier>();
  if (bundleId) {
    verifiers.set(
      'apple',
      createAppleVerifier({ bundleId, rootFingerprint: APPLE_ROOT_FINGERPRINT }),
    );
  }
  if (packageName && config.GOOGLE_SERVICE_ACCOUNT_FILE) {
    const keyFile = await readFile(config.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8');
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(keyFile));
    verifiers.set(
      'google',
      createGoogleVerifier({ apiUrl: GOOGLE_API_URL, packageName, serviceAccount }),
    );
  }
  return verifiers;
}

async function createDependencies(config: ReleaseConfig): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const translator = createTranslator(getTranslatorConfig(config));
  const textExtractor = createTextExtractor({ threadCount: config.OCR_THREAD_COUNT });
  const catalogDirectory = config.CATALOG_DIRECTORY;
  return {
    pool: createPool(config.DATABASE_URL, logger),
    logger,
    encryption: createEncryption(config.ENCRYPTION_KEYS),
    fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    receiptVerifiers: await createReceiptVerifiers(config),
    textExtractor,
    pipeline: await createPipeline({ textExtractor, translator, catalogDirectory }),
    limits: DEFAULT_LIMITS,
  };
}

await runUntilSignal(async () => {
  const config = parseConfig(releaseConfigSchema, process.env);
  const dependencies = await createDependencies(config);
  await migrateDatabase(config.DATABASE_URL);
  const server = await startServer(dependencies, {
    app: createApp(dependencies).set('trust proxy', config.TRUST_PROXY),
    port: config.PORT,
    workerConcurrency: config.WORKER_CONCURRENCY,
  });
  dependencies.logger.info({ port: server.port }, 'Server started');
  return server;
});
