import { storedConsentVersion } from '@/features/account/account.repository';
import { CONSENT_VERSION, sendConsent } from '@/features/account/account.service';
import { buyPackage } from '@/features/credits/purchases.service';
import { insertProfile, listProfiles } from '@/features/profiles/profiles.repository';
import type { SqlExecutor } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';

import { ANNA_MEDICATIONS, insertMedications, MEHMET_MEDICATIONS } from './medications';
import { insertAppointment, insertLabHistory, insertStock, type DemoAppointment } from './records';
import { addRelative } from './relative';
import { queueReports } from './reports';

const ANNA_APPOINTMENTS: DemoAppointment[] = [
  {
    title: 'Dr. Aydin',
    place: 'Praxis am Markt',
    daysAhead: 3,
    time: '10:30',
    terms: ['Vorhofflimmern', 'Ferritin'],
  },
  { title: 'Labor am Stadtpark', place: 'Parkstraße 12', daysAhead: 10, time: '07:45' },
];
const MEHMET_APPOINTMENT = { title: 'Dr. Weber', place: 'Ringweg 4', daysAhead: 15, time: '15:00' };

/** Returns the id of the first profile. */
async function insertRecords(transaction: SqlExecutor, now: Date): Promise<string> {
  const annaId = await insertProfile(transaction, {
    displayName: 'Anna',
    birthYear: 1951,
    allergies: 'Penicillin',
  });
  const mehmetId = await insertProfile(transaction, { displayName: 'Mehmet', birthYear: 1948 });
  await insertProfile(transaction, { displayName: 'Lina' });

  const [ramiprilId = null] = await insertMedications(transaction, annaId, ANNA_MEDICATIONS, now);
  await insertMedications(transaction, mehmetId, MEHMET_MEDICATIONS, now);
  await insertLabHistory(transaction, annaId, now);
  for (const appointment of ANNA_APPOINTMENTS) {
    await insertAppointment(transaction, annaId, appointment, now);
  }
  await insertAppointment(transaction, mehmetId, MEHMET_APPOINTMENT, now);
  await insertStock(transaction, ramiprilId, now);
  return annaId;
}

/** Fills a database without profiles with an invented household. Needs the server. */
export async function loadDemoHousehold(dependencies: Dependencies, now: Date): Promise<void> {
  const { database } = dependencies;
  if ((await listProfiles(database)).length > 0) return;

  await storedConsentVersion.set(database, CONSENT_VERSION);
  await sendConsent(dependencies);
  await buyPackage(dependencies, 'credits_5');
  await addRelative(dependencies, now);
  const profileId = await database.runTransaction((transaction) => insertRecords(transaction, now));
  await queueReports(database, profileId, now);
}
