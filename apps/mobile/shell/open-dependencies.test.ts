import { createTestConnection } from '@/test/database';

import { openDependencies } from './open-dependencies';

const createDevice = () => ({ databaseFile: { open: jest.fn(createTestConnection) } });

test('opens the database once for a remounted app', async () => {
  const device = createDevice();

  await openDependencies(device);
  await openDependencies(device);

  expect(device.databaseFile.open).toHaveBeenCalledTimes(1);
});

test('opens the database again after it was closed', async () => {
  const device = createDevice();

  await (await openDependencies(device)).database.close();
  await openDependencies(device);

  expect(device.databaseFile.open).toHaveBeenCalledTimes(2);
});
