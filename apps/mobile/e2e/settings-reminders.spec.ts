import { addMedication, test, waitForPendingNotifications } from './support/medications';
import { expect, pressButton } from './support/phone';
import {
  deleteAllData,
  exportData,
  importData,
  openReturningScreen,
  openSetting,
} from './support/settings';

test('reminders end with the deletion and return with the import', async ({ meds }) => {
  await addMedication(meds, { doses: [['08:00', '1']] });
  const expectedFireTimes = await waitForPendingNotifications(meds, 14);
  await openSetting(meds, /^Export all data/);
  const file = await exportData(meds);
  await pressButton(meds, 'Done');

  await pressButton(meds, 'Delete all data');
  await deleteAllData(meds);
  await waitForPendingNotifications(meds, 0);
  await openReturningScreen(meds);
  await pressButton(meds, /^Import an export file/);
  await importData(meds, file);

  expect(await waitForPendingNotifications(meds, 14)).toEqual(expectedFireTimes);
});
