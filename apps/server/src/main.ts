import { readFile } from 'node:fs/promises';

import { createApp } from './app.js';
import { migrateDatabase } from './common/database.js';
import { createEncryption } from './common/encryption.js';
import { createSmtpMailer } from './common/mailer.js';
import { runUntilSignal } from './common/startup.js';
import { parseConfig, releaseConfigSchema, type ReleaseConfig } from './config.js';
import { createDependencies } from './create-dependencies.js';
import { APPLE_ROOT_FINGERPRINT } from './modules/purchases/apple-jws.js';
import { createAppleVerifier } from './modules/purchases/apple-verifier.js';
import { serviceAccountSchema } from './modules/purchases/google-auth.js';
import { createGoogleVerifier, GOOGLE_API_URL } from './modules/purchases/google-verifier.js';
import type { ReceiptVerifier } from './modules/purchases/receipt-verifier.js';
import { startServer } from './server.js';
import { warmUpServer } from './warm-up.js';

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

await runUntilSignal(async () => {
  const config = parseConfig(releaseConfigSchema, process.env);
  const { SERVER_ROLE: role, METRICS_PORT, METRICS_HOST } = config;
  const dependencies = await createDependencies(config, {
    encryption: createEncryption(config.ENCRYPTION_KEYS),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    receiptVerifiers: await createReceiptVerifiers(config),
  });
  await Promise.all([migrateDatabase(config.DATABASE_URL), warmUpServer(dependencies, role)]);
  const server = await startServer(dependencies, {
    role,
    app: createApp(dependencies).set('trust proxy', config.TRUST_PROXY),
    port: config.PORT,
    host: config.HOST,
    workerConcurrency: config.WORKER_CONCURRENCY,
    metricsAddress:
      METRICS_PORT === undefined ? undefined : { port: METRICS_PORT, host: METRICS_HOST },
  });
  const { port, metricsPort } = server;
  dependencies.logger.info({ role, port, metricsPort }, 'Server started');
  return server;
});
