import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';

import { CONSENT_VERSION } from '@/features/account/account.service';
import { createInvite } from '@/features/household/members/members.service';
import { createApiClient, type Schemas } from '@/lib/api';
import { toLocalDate } from '@/lib/dates';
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

function createSharedMedication(now: Date): Schemas['MedicationPayload'] {
  const startDate = toLocalDate(subDays(now, 1));
  const slots = ['08:00', '18:00'].map((time) => ({ id: randomUUID(), time, amount: 1 }));
  return {
    name: 'Metoprolol',
    form: 'tablet',
    revisions: [
      {
        validFrom: `${startDate}T00:00`,
        strength: '50 mg',
        unit: 'tablet',
        doseText: null,
        frequency: { type: 'daily' },
        slots,
        startDate,
        endDate: null,
        isStopped: false,
      },
    ],
  };
}

/** Creates the household. Emre joins it with a second account, and shares one medication. */
export async function addRelative(dependencies: Dependencies, now: Date): Promise<void> {
  const inviteCode = await createInvite(dependencies, {
    newHousehold: { name: 'Sommerfeld', displayName: 'Anna' },
    access: {
      canEdit: true,
      permissions: ['reports', 'meds', 'appointments', 'labs'],
    },
  });
  const api = createApiClient({ ...dependencies.device, secureStorage: createMemoryStorage() });
  const { householdId } = await api.request('post', '/households/join', {
    body: { inviteCode, displayName: 'Emre' },
  });
  await api.request('put', '/account/consent', { body: { version: CONSENT_VERSION } });
  await api.request('put', '/households/{id}/items/{itemId}', {
    path: { id: householdId, itemId: randomUUID() },
    body: {
      category: 'meds',
      profileId: randomUUID(),
      profileName: 'Zeynep',
      version: 0,
      payload: createSharedMedication(now),
    },
  });
}
