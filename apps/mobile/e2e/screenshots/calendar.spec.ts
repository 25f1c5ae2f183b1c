import { addAppointment, fillAppointment, getDay, saveAppointment } from '../support/appointments';
import { addMedication, test } from '../support/medications';
import { expect, getButton, openTab, pressButton } from '../support/phone';
import { captureScreen } from '../support/screenshots';

test('calendar', async ({ meds }) => {
  await openTab(meds, 'Calendar');
  await openTab(meds, 'Agenda');
  await expect(meds.getByText('Nothing is planned yet')).toBeVisible();
  await captureScreen(meds, 'calendar-empty');
  await openTab(meds, 'Month');

  await openTab(meds, 'Meds');
  await addMedication(meds);
  await addMedication(meds, {
    name: 'Metformin',
    strength: '1000 mg',
    doses: [
      ['08:00', '1'],
      ['18:00', '1'],
    ],
  });
  await addAppointment(meds, { title: 'Blood test', date: '2027-01-21', time: '07:45' });
  await fillAppointment(meds, {
    title: 'Cardiology',
    date: '2027-01-14',
    time: '10:30',
    place: 'Praxis am Markt',
  });
  await captureScreen(meds, 'appointment-form');
  await saveAppointment(meds);

  await getDay(meds, '14 January').click();
  await expect(meds.getByText('was saved')).toBeHidden();
  await expect(getButton(meds, /Cardiology/)).toBeVisible();
  await captureScreen(meds, 'calendar-month');
  await pressButton(meds, /Cardiology/);
  await expect(getButton(meds, 'Edit')).toBeVisible();
  await captureScreen(meds, 'appointment');
  await pressButton(meds, 'Back');

  await openTab(meds, 'Agenda');
  await expect(meds.getByText('Tomorrow')).toBeVisible();
  await captureScreen(meds, 'calendar-agenda');
  await pressButton(meds, /08:00 · 2 doses/);
  await expect(getButton(meds, /^Ramipril/)).toBeVisible();
  await captureScreen(meds, 'calendar-doses');
  await pressButton(meds, 'Close');

  await openTab(meds, 'Month');
  await meds.emulateMedia({ colorScheme: 'dark' });
  await meds.setViewportSize({ width: 320, height: 568 });
  await expect(getButton(meds, /Cardiology/)).toBeVisible();
  await captureScreen(meds, 'calendar-month-small-dark');
});
