import { DEV_ENCRYPTION_KEY, devReceiptVerifier } from '../dev/stand-ins.js';
import { createPool, migrateDatabase } from '../src/common/database.js';
import { createEncryption } from '../src/common/encryption.js';
import { createDiskStorage } from '../src/common/file-storage.js';
import { DEFAULT_LIMITS } from '../src/common/limits.js';
import { createLogger } from '../src/common/logger.js';
import type { Mail } from '../src/common/mailer.js';
import { createMetrics } from '../src/common/metrics.js';
import type { Dependencies } from '../src/dependencies.js';
import { createPipeline } from '../src/pipeline/create-pipeline.js';
import { createTextExtractor } from '../src/pipeline/text-extraction/index.js';
import type { Translator } from '../src/pipeline/translators/index.js';
import { createTemporaryData } from './temporary-data.js';

/** Small, because test files run in parallel on one PostgreSQL server. */
const MAX_CONNECTIONS = 5;

/** Creates dependencies with a database and a storage directory of their own. */
export async function createTestEnvironment(
  translator: Translator,
  overrides: Partial<Dependencies> = {},
) {
  const data = await createTemporaryData();
  const { databaseUrl, storageDirectory } = data;
  await migrateDatabase(databaseUrl);

  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const textExtractor = createTextExtractor({ threadCount: 2 });
  const dependencies: Dependencies = {
    pool: createPool(databaseUrl, logger, MAX_CONNECTIONS),
    logger,
    metrics: createMetrics(),
    encryption: createEncryption([DEV_ENCRYPTION_KEY]),
    fileStorage: await createDiskStorage(storageDirectory),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    receiptVerifiers: new Map([['dev', devReceiptVerifier]]),
    textExtractor,
    pipeline: await createPipeline({ textExtractor, translator, catalogDirectory: null }),
    limits: structuredClone(DEFAULT_LIMITS),
    ...overrides,
  };

  return { ...data, dependencies, sentMails, logLines };
}
