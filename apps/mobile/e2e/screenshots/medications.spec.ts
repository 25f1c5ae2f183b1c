import {
  addMedication,
  advanceClock,
  getDoseGroup,
  getNotification,
  openMedication,
  test,
} from '../support/medications';
import { expect, getButton, openTab, pressButton } from '../support/phone';
import { captureScreen } from '../support/screenshots';

test('captures the add flow', async ({ meds }) => {
  await expect(getButton(meds, 'Add medication')).toBeVisible();
  await captureScreen(meds, 'meds-empty');
  await addMedication(meds, {
    doses: [
      ['08:00', '1'],
      ['18:00', '0,5'],
    ],
    onStep: (stepName) => captureScreen(meds, `meds-add-${stepName}`),
  });
  await meds.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await meds.reload();
  await expect(getButton(meds, 'Turn on reminders')).toBeVisible();
  await captureScreen(meds, 'meds-notifications-denied');
});

test('captures a day of doses', async ({ meds }) => {
  test.slow();
  await addMedication(meds);
  await addMedication(meds, {
    name: 'Metformin',
    strength: '1000 mg',
    form: 'Capsule',
    instructions: 'with a meal',
    doses: [
      ['08:00', '1'],
      ['18:00', '1'],
    ],
  });
  await addMedication(meds, {
    name: 'Salbutamol',
    strength: '',
    form: 'Inhaler',
    frequency: 'When needed',
    doses: [],
  });
  await advanceClock(meds, '2027-01-11T08:00');
  await expect(getNotification(meds)).toBeVisible();
  await captureScreen(meds, 'meds-notification');
  await pressButton(getNotification(meds), 'Taken');
  await expect(meds.getByRole('tab', { name: 'Today · 2 of 3' })).toBeVisible();
  await advanceClock(meds, '2027-01-11T18:00');
  await pressButton(getNotification(meds), 'Dismiss');
  await captureScreen(meds, 'meds-today');
  await meds.emulateMedia({ colorScheme: 'dark' });
  await advanceClock(meds, '2027-01-11T21:00');
  await pressButton(getDoseGroup(meds, '18:00'), /Missed/);
  await captureScreen(meds, 'meds-dose-sheet-dark');
  await pressButton(meds, 'Close');
  await meds.emulateMedia({ colorScheme: 'light' });
  await openTab(meds, 'All medications');
  await captureScreen(meds, 'meds-all');
  await pressButton(meds, 'Reminder settings');
  await expect(getButton(meds, 'Send a test reminder')).toBeVisible();
  await captureScreen(meds, 'meds-reminders');
  await pressButton(meds, 'Back');
  await openMedication(meds, 'Metformin');
  await expect(getButton(meds, /Missed/)).toBeVisible();
  await captureScreen(meds, 'meds-detail');
  await pressButton(meds, 'Extra dose');
  await captureScreen(meds, 'meds-extra-dose');
  await pressButton(meds, 'Close');
  await pressButton(meds, 'Edit');
  await expect(getButton(meds, 'Save')).toBeVisible();
  await captureScreen(meds, 'meds-edit');

  await meds.setViewportSize({ width: 320, height: 568 });
  for (const language of ['de', 'ar']) {
    await meds.evaluate(
      (state) => localStorage.setItem('preferences', JSON.stringify({ state, version: 0 })),
      { language },
    );
    await meds.goto('/meds');
    await expect(getDoseGroup(meds, '08:00')).toBeVisible();
    await captureScreen(meds, `meds-small-${language}`);
  }
});
