import { addAppointment, pickOption } from './support/appointments';
import { readPdfText, renderPdf } from './support/documents';
import { addMedication, test } from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';

async function writeQuestion(page, text) {
  await pressButton(page, 'Write a question');
  await page.getByRole('textbox', { name: 'Question' }).fill(text);
  await pressButton(page, 'Add');
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

/** Leaves "May I fly?" open without an appointment, and opens the questions of "Cardiology". */
async function openAppointmentQuestions(page) {
  await addAppointment(page, { title: 'Cardiology' });
  await pressButton(page, /^Questions for the doctor/);
  await writeQuestion(page, 'May I fly?');
  await pressButton(page, 'Back');
  await pressButton(page, /Cardiology/);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressButton(page, /^Questions for the doctor/);
}

async function exportSheetText(page) {
  await pressButton(page, /^Visit sheet/);
  await pressButton(page, 'Export PDF');
  const html = await page.getByTitle('Document').getAttribute('srcdoc');
  return readPdfText(await renderPdf(page, html));
}

test('attaches an open question to an appointment', async ({ home }) => {
  await openAppointmentQuestions(home);

  await pressButton(home, 'Add: May I fly?');

  await expect(home.getByRole('checkbox', { name: 'May I fly?' })).toBeVisible();
});

test('detaches a question in its editor', async ({ home }) => {
  await openAppointmentQuestions(home);
  await writeQuestion(home, 'May I swim?');

  await pressButton(home, /^May I swim/);
  await pickOption(home, 'Appointment', 'No appointment');
  await pressButton(home, 'Save');

  await expect(getButton(home, 'Add: May I swim?')).toBeVisible();
});

test("an appointment's sheet has its own questions and the medications", async ({ meds }) => {
  await addMedication(meds);
  await openTab(meds, 'Calendar');
  await openAppointmentQuestions(meds);
  await writeQuestion(meds, 'May I swim?');

  const text = await exportSheetText(meds);

  expect(text).toContain('Meine Fragen · My questions');
  expect(text).toContain('May I swim?');
  expect(text).not.toContain('May I fly?');
  expect(text).toMatch(/Ramipril 5 mg Jeden Tag.+Tablette Every day.+tablet/);
});
