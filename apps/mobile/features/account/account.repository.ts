import type { Schemas } from '@/lib/api';
import { defineStoredValue } from '@/lib/database';

/** The server's last answer, so that the balance shows offline too. */
export const storedAccount = defineStoredValue<Schemas['Account']>('account');

export const storedCapabilities = defineStoredValue<Schemas['Capabilities']>('capabilities');

/** The version of the consent text that the user accepted on this phone. */
export const storedConsentVersion =
  defineStoredValue<Schemas['ConsentRequest']['version']>('consent-version');
