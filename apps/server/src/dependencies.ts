import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Encryption } from './common/encryption.js';
import type { FileStorage } from './common/file-storage.js';
import type { Limits } from './common/limits.js';
import type { Mailer } from './common/mailer.js';
import type { Metrics } from './common/metrics.js';
import type { ReceiptVerifier } from './modules/purchases/receipt-verifier.js';
import type { Pipeline, TextExtractor } from './pipeline/pipeline.types.js';

/** Created by an entry point and passed to every service as its first argument. */
export interface Dependencies {
  pool: Pool;
  logger: Logger;
  metrics: Metrics;
  encryption: Encryption;
  fileStorage: FileStorage;
  mailer: Mailer;
  /** Keyed by the `store` of a purchase request. */
  receiptVerifiers: ReadonlyMap<string, ReceiptVerifier>;
  textExtractor: TextExtractor;
  pipeline: Pipeline;
  limits: Limits;
}
