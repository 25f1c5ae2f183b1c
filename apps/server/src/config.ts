import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { KEY_LENGTH } from './common/encryption.js';
import { StartupError } from './common/startup.js';
import type { TranslatorConfig } from './pipeline/translators/index.js';

/** An OCR thread needs about 600 MB. */
const DEFAULT_OCR_THREAD_COUNT = Math.min(availableParallelism(), 2);

const requiredTextSchema = z.string({ error: 'Required' });

const encryptionKeysSchema = requiredTextSchema
  .transform((text) => text.split(',').map((key) => Buffer.from(key, 'base64')))
  .refine(
    (keys) => keys.every((key) => key.length === KEY_LENGTH),
    `Expected comma-separated base64 keys of ${KEY_LENGTH} bytes each`,
  );

/** The settings that the release server and the development server share. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WORKER_CONCURRENCY: z.coerce.number().int().positive().default(4),
  OCR_THREAD_COUNT: z.coerce.number().int().positive().default(DEFAULT_OCR_THREAD_COUNT),
  STORAGE_DIRECTORY: requiredTextSchema,
  CATALOG_DIRECTORY: requiredTextSchema,
  TRANSLATOR_TYPE: z.enum(['model', 'glossary']).default('model'),
  TRANSLATOR_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRANSLATOR_MODEL: z.string().optional(),
  TRANSLATOR_API_KEY: z.string().optional(),
});

export const releaseConfigSchema = baseConfigSchema
  .extend({
    ENCRYPTION_KEYS: encryptionKeysSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: requiredTextSchema,
    /** The number of proxies in front of the server, or their comma-separated addresses. */
    TRUST_PROXY: z.union([z.coerce.number().int().nonnegative(), z.string()]).default(0),
    APPLE_BUNDLE_ID: z.string().optional(),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  })
  .refine(
    (config) => !config.GOOGLE_PACKAGE_NAME === !config.GOOGLE_SERVICE_ACCOUNT_FILE,
    'Set both GOOGLE_PACKAGE_NAME and GOOGLE_SERVICE_ACCOUNT_FILE, or neither',
  );

export type BaseConfig = z.infer<typeof baseConfigSchema>;
export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

/** An empty variable counts as unset. */
export function parseConfig<TConfig>(
  schema: z.ZodType<TConfig>,
  environment: NodeJS.ProcessEnv,
): TConfig {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = schema.safeParse(Object.fromEntries(variables));
  if (!parsed.success) {
    throw new StartupError(`Invalid configuration:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}

export function getTranslatorConfig(
  config: Pick<BaseConfig, `TRANSLATOR_${'TYPE' | 'URL' | 'MODEL' | 'API_KEY'}`>,
): TranslatorConfig {
  const { TRANSLATOR_TYPE, TRANSLATOR_URL, TRANSLATOR_MODEL, TRANSLATOR_API_KEY } = config;
  if (TRANSLATOR_TYPE === 'glossary') return { type: 'glossary' };
  if (TRANSLATOR_URL === undefined || TRANSLATOR_MODEL === undefined) {
    throw new StartupError('Set TRANSLATOR_URL and TRANSLATOR_MODEL, or TRANSLATOR_TYPE=glossary.');
  }
  return {
    type: 'model',
    url: TRANSLATOR_URL,
    model: TRANSLATOR_MODEL,
    apiKey: TRANSLATOR_API_KEY,
  };
}
