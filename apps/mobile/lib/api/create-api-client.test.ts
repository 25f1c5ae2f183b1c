import axios from 'axios';

import { createMemorySecureStorage } from '@/test/secure-storage';

import { createApiClient } from './create-api-client';

const UNAUTHORIZED = [401, { code: 'unauthorized', message: 'Token is unknown' }];
const createCredentials = (token) => [
  200,
  { accountId: 'account', token, refreshToken: 'refresh' },
];
const acceptRenewedToken = ({ headers }) =>
  headers.Authorization === 'Bearer renewed' ? [200, { credits: 3 }] : UNAUTHORIZED;

function createClient(routes) {
  const requestedUrls = [];
  axios.defaults.adapter = async (config) => {
    requestedUrls.push(config.url);
    const [status, data] = { '/auth/anonymous': () => createCredentials('first'), ...routes }[
      config.url
    ](config);
    return { status, data, config, headers: {} };
  };
  const api = createApiClient({
    apiUrl: 'https://api.test',
    secureStorage: createMemorySecureStorage(),
  });
  return { api, requestedUrls, getAccount: () => api.request('get', '/account', {}) };
}

test('creates one account for concurrent first requests', async () => {
  const { getAccount, requestedUrls } = createClient({ '/account': () => [200, {}] });

  await Promise.all([getAccount(), getAccount()]);

  expect(requestedUrls).toEqual(['/auth/anonymous', '/account', '/account']);
});

test('signs in again silently when the token is refused', async () => {
  const { getAccount } = createClient({
    '/account': acceptRenewedToken,
    '/auth/refresh': () => createCredentials('renewed'),
  });

  expect(await getAccount()).toEqual({ credits: 3 });
});

test('reports a second refusal instead of signing in again', async () => {
  const { getAccount, requestedUrls } = createClient({
    '/account': () => UNAUTHORIZED,
    '/auth/refresh': () => createCredentials('renewed'),
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(requestedUrls).toEqual(['/auth/anonymous', '/account', '/auth/refresh', '/account']);
});

test('marks the session as revoked when the refresh token is refused', async () => {
  const { api, getAccount } = createClient({
    '/account': () => UNAUTHORIZED,
    '/auth/refresh': () => UNAUTHORIZED,
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'session_revoked' });
  expect(api.session.state.getState().isRevoked).toBe(true);
});

test('keeps the session when the re-login meets a server error', async () => {
  const { api, getAccount } = createClient({
    '/account': () => UNAUTHORIZED,
    '/auth/refresh': () => [503, 'Service Unavailable'],
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'internal_error' });
  expect(api.session.state.getState().isRevoked).toBe(false);
});
