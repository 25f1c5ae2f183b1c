import { expect, test } from 'vitest';

import {
  getTranslatorConfig,
  parseConfig,
  readTranslatorConfig,
  releaseConfigSchema,
} from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://klarblatt@localhost/klarblatt',
  STORAGE_DIRECTORY: '/var/lib/klarblatt',
  CATALOG_DIRECTORY: '/usr/share/klarblatt',
  ENCRYPTION_KEYS: Buffer.alloc(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'klarblatt@example.org',
};

function parseEnvironment(variables = {}) {
  return parseConfig(releaseConfigSchema, {
    ...ENVIRONMENT,
    TRANSLATOR_TYPE: 'glossary',
    ...variables,
  });
}

test.each(Object.keys(ENVIRONMENT))('names %s when it is empty', (name) => {
  expect(() => parseEnvironment({ [name]: '' })).toThrow(name);
});

test('refuses a short encryption key', () => {
  expect(() => parseEnvironment({ ENCRYPTION_KEYS: 'c2hvcnQ=' })).toThrow('32 bytes');
});

test.each([
  [undefined, 0],
  ['2', 2],
  ['10.0.0.0/8', '10.0.0.0/8'],
])('reads TRUST_PROXY %s', (text, expected) => {
  expect(parseEnvironment({ TRUST_PROXY: text }).TRUST_PROXY).toBe(expected);
});

test('requires a choice of translator', () => {
  expect(() => parseEnvironment({ TRANSLATOR_TYPE: '' })).toThrow('TRANSLATOR_URL');
});

test('selects the model translator for TRANSLATOR_URL', () => {
  const config = parseEnvironment({
    TRANSLATOR_TYPE: '',
    TRANSLATOR_URL: 'http://model.test/v1',
    TRANSLATOR_MODEL: 'm',
  });

  expect(getTranslatorConfig(config)).toEqual({
    type: 'model',
    url: 'http://model.test/v1',
    model: 'm',
  });
});

test('selects the glossary translator for a command without settings', () => {
  expect(readTranslatorConfig({})).toEqual({ type: 'glossary' });
});

test('requires TRANSLATOR_MODEL with TRANSLATOR_URL', () => {
  expect(() => readTranslatorConfig({ TRANSLATOR_URL: 'http://model.test/v1' })).toThrow(
    'TRANSLATOR_MODEL',
  );
});
