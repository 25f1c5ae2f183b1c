import axios from 'axios';

import { createApiClient } from '@/lib/api';
import { createMemorySecureStorage } from '@/test/secure-storage';

import { scheduleAccountDeletion, sendAccountDeletions } from './account-deletion';

const CREDENTIALS = { accountId: 'account', token: 'token', refreshToken: 'refresh' };

async function scheduleDeletion(respond) {
  axios.defaults.adapter = async (config) => ({ ...respond(config), config, headers: {} });
  const device = { apiUrl: 'https://api.test', secureStorage: createMemorySecureStorage() };
  const dependencies = { device, api: createApiClient(device) };
  await dependencies.api.session.replaceCredentials(CREDENTIALS);
  await scheduleAccountDeletion(dependencies);
  return { dependencies, getItem: device.secureStorage.getItem };
}

test('keeps only the refresh token while the server is unavailable', async () => {
  const { dependencies, getItem } = await scheduleDeletion(() => ({ status: 503, data: '' }));

  expect(await sendAccountDeletions(dependencies)).toBe('pending');
  expect(await getItem('credentials')).toBeNull();
  expect(await getItem('pendingAccountDeletion')).toBe('["refresh"]');
});

test('treats a refused refresh token as a confirmed deletion', async () => {
  const data = { code: 'unauthorized', message: 'Token is unknown' };
  const { dependencies, getItem } = await scheduleDeletion(() => ({ status: 401, data }));

  expect(await sendAccountDeletions(dependencies)).toBe('confirmed');
  expect(await getItem('pendingAccountDeletion')).toBeNull();
});

test('creates no account for a request that is sent during the deletion', async () => {
  const respond = jest.fn();
  const { dependencies } = await scheduleDeletion(respond);

  await expect(dependencies.api.request('get', '/account', {})).rejects.toThrow('session.close()');

  expect(respond).not.toHaveBeenCalled();
});
