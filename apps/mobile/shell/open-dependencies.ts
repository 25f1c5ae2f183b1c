import { createApiClient } from '@/lib/api';
import { createDatabase, MIGRATIONS, type Database } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';
import type { DeviceServices } from '@/lib/device';

const dependenciesByDevice = new Map<DeviceServices, Dependencies>();

async function openDatabase(device: DeviceServices): Promise<Database> {
  const connection = await device.databaseFile.open();
  try {
    return await createDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Returns the same dependencies until their database is closed. Android remounts the app when it
 * recreates the activity, and a second `Database` would interleave with the first's transactions.
 */
export async function openDependencies(device: DeviceServices): Promise<Dependencies> {
  const currentDependencies = dependenciesByDevice.get(device);
  if (currentDependencies) return currentDependencies;

  const database = await openDatabase(device);
  function closeDatabase(): Promise<void> {
    dependenciesByDevice.delete(device);
    return database.close();
  }
  const dependencies = {
    device,
    database: { ...database, close: closeDatabase },
    api: createApiClient(device),
  };
  dependenciesByDevice.set(device, dependencies);
  return dependencies;
}
