import { createPool } from './common/database.js';
import { createDiskStorage } from './common/file-storage.js';
import { DEFAULT_LIMITS } from './common/limits.js';
import { createLogger } from './common/logger.js';
import { createMetrics } from './common/metrics.js';
import { StartupError } from './common/startup.js';
import { getTranslatorConfig, type BaseConfig } from './config.js';
import type { Dependencies } from './dependencies.js';
import { createPipeline } from './pipeline/create-pipeline.js';
import { createTextExtractor } from './pipeline/text-extraction/index.js';
import { createTranslator } from './pipeline/translators/index.js';

/** What the development server replaces with stand-ins. */
type Integrations = Pick<Dependencies, 'encryption' | 'mailer' | 'receiptVerifiers'>;

export async function createDependencies(
  config: BaseConfig,
  integrations: Integrations,
): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const translator = createTranslator(getTranslatorConfig(config));
  const textExtractor = createTextExtractor({ threadCount: config.OCR_THREAD_COUNT });
  const catalogDirectory = config.CATALOG_DIRECTORY ?? null;
  const pipeline = await createPipeline({ textExtractor, translator, catalogDirectory }).catch(
    (cause: Error) => {
      throw new StartupError(`Cannot load CATALOG_DIRECTORY (${cause.message}).`, { cause });
    },
  );
  return {
    ...integrations,
    pool: createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE),
    logger,
    metrics: createMetrics(),
    fileStorage: await createDiskStorage(config.STORAGE_DIRECTORY),
    textExtractor,
    pipeline,
    limits: DEFAULT_LIMITS,
  };
}
