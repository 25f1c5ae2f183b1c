import { createInvite } from '@/features/household/members/members.service';
import { createApiClient } from '@/lib/api';
import type { Dependencies } from '@/lib/dependencies';
import type { SecureStorage } from '@/lib/device';

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Creates the household, and joins it as Emre with a second account. */
export async function addRelative(dependencies: Dependencies): Promise<void> {
  const inviteCode = await createInvite(dependencies, {
    newHousehold: { name: 'Sommerfeld', displayName: 'Anna' },
    access: {
      canEdit: true,
      permissions: ['reports', 'meds', 'appointments', 'labs'],
    },
  });
  const api = createApiClient({ ...dependencies.device, secureStorage: createMemoryStorage() });
  await api.request('post', '/households/join', { body: { inviteCode, displayName: 'Emre' } });
}
