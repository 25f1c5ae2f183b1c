import { expect, test } from 'vitest';

import { getOutcome, startTestServer, useTestServer } from '../../../test/test-server.js';

const server = useTestServer();

test('creates an anonymous account without credits or consent', async () => {
  const account = await server.createAccount({ hasConsent: false });

  expect((await account.api.get('/account')).body).toMatchObject({
    id: account.accountId,
    credits: 0,
    isAnonymous: true,
    linkedEmail: null,
    consentVersion: null,
  });
});

test('refuses a request without a token', async () => {
  expect(getOutcome(await server.api.get('/account'))).toBe('401 unauthorized');
});

test('refuses a refresh token as the bearer token', async () => {
  const { refreshToken } = await server.createAccount();

  const response = await server.api.get('/account').auth(refreshToken, { type: 'bearer' });

  expect(getOutcome(response)).toBe('401 unauthorized');
});

test('replaces an expired access token for the same account', async () => {
  const { api, accountId, refreshToken } = await server.createAccount();
  await server.runSql('UPDATE access_tokens SET expires_at = now()');
  await api.get('/account').expect(401);

  const { body } = await server.api.post('/auth/refresh').send({ refreshToken });

  const response = await server.api.get('/account').auth(body.token, { type: 'bearer' });
  expect(response.body.id).toBe(accountId);
});

test('keeps the previous access token valid after a refresh', async () => {
  const { api, refreshToken } = await server.createAccount();

  await server.api.post('/auth/refresh').send({ refreshToken }).expect(200);

  expect(getOutcome(await api.get('/account'))).toBe('200');
});

test('refuses an unknown refresh token', async () => {
  const response = await server.api.post('/auth/refresh').send({ refreshToken: 'unknown' });

  expect(getOutcome(response)).toBe('401 unauthorized');
});

test('limits account creation per IP address and says when to retry', async () => {
  const limitedServer = await startTestServer();
  limitedServer.dependencies.limits.rates.accountsPerIpAddress.maxCount = 1;
  await limitedServer.createAccount();

  const response = await limitedServer.api.post('/auth/anonymous');

  expect(getOutcome(response)).toBe('429 rate_limited');
  expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
});
