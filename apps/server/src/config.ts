import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { KEY_LENGTH } from './common/encryption.js';
import { StartupError } from './common/startup.js';
import type { TranslatorConfig } from './pipeline/translators/index.js';

/** An OCR thread needs about 600 MB. */
const DEFAULT_OCR_THREAD_COUNT = Math.min(availableParallelism(), 2);

const TRANSLATOR_CHOICE_MESSAGE =
  'Set TRANSLATOR_URL and TRANSLATOR_MODEL, or TRANSLATOR_TYPE=glossary.';

const requiredTextSchema = z.string({ error: 'Required' });

const encryptionKeysSchema = requiredTextSchema
  .transform((text) => text.split(',').map((key) => Buffer.from(key, 'base64')))
  .refine(
    (keys) => keys.every((key) => key.length === KEY_LENGTH),
    `Expected comma-separated base64 keys of ${KEY_LENGTH} bytes each`,
  );

const portSchema = z.coerce.number().int().min(0).max(65_535);

const translatorSettingsSchema = z.object({
  TRANSLATOR_TYPE: z.enum(['model', 'glossary']).optional(),
  TRANSLATOR_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRANSLATOR_MODEL: z.string().optional(),
  TRANSLATOR_API_KEY: z.string().optional(),
});

/** The settings that the release server and the development server share. */
export const baseConfigSchema = translatorSettingsSchema.extend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  // A worker keeps one connection for its notifications.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: portSchema.default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WORKER_CONCURRENCY: z.coerce.number().int().positive().default(4),
  OCR_THREAD_COUNT: z.coerce.number().int().positive().default(DEFAULT_OCR_THREAD_COUNT),
  STORAGE_DIRECTORY: requiredTextSchema,
  CATALOG_DIRECTORY: z.string().optional(),
});

export const releaseConfigSchema = baseConfigSchema
  .extend({
    SERVER_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().optional(),
    METRICS_PORT: portSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    CATALOG_DIRECTORY: requiredTextSchema,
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
  )
  .refine(
    (config) => config.TRANSLATOR_TYPE !== undefined || config.TRANSLATOR_URL !== undefined,
    TRANSLATOR_CHOICE_MESSAGE,
  );

export type BaseConfig = z.infer<typeof baseConfigSchema>;
export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;
export type ServerRole = ReleaseConfig['SERVER_ROLE'];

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

/** Without any setting, the glossary translator. Only the release schema demands a choice. */
export function getTranslatorConfig(
  settings: z.infer<typeof translatorSettingsSchema>,
): TranslatorConfig {
  const { TRANSLATOR_TYPE, TRANSLATOR_URL, TRANSLATOR_MODEL, TRANSLATOR_API_KEY } = settings;
  const type = TRANSLATOR_TYPE ?? (TRANSLATOR_URL === undefined ? 'glossary' : 'model');
  if (type === 'glossary') return { type };
  if (TRANSLATOR_URL === undefined || TRANSLATOR_MODEL === undefined) {
    throw new StartupError(TRANSLATOR_CHOICE_MESSAGE);
  }
  return {
    type: 'model',
    url: TRANSLATOR_URL,
    model: TRANSLATOR_MODEL,
    apiKey: TRANSLATOR_API_KEY,
  };
}

/** For the commands that run the pipeline without a server. */
export function readTranslatorConfig(environment: NodeJS.ProcessEnv): TranslatorConfig {
  return getTranslatorConfig(parseConfig(translatorSettingsSchema, environment));
}
