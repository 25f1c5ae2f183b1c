import { expect, getButton, pressButton, test } from './support/phone';
import { openImportedReport } from './support/reports';

test('adds a question about a term', async ({ home }) => {
  await openImportedReport(home);
  await home.getByRole('link').first().click();
  await pressButton(home, 'Ask the doctor about this');
  await pressButton(home, 'Add');

  await pressButton(home, 'Questions for the doctor');

  await expect(home.getByRole('checkbox', { name: /^What does “.+” mean for me/ })).toBeVisible();
});

test('takes a suggested question and ticks it off', async ({ home }) => {
  await openImportedReport(home);
  await pressButton(home, 'Questions for the doctor');
  await getButton(home, /^Add: /)
    .first()
    .click();

  await home.getByRole('checkbox').click();

  await expect(home.getByRole('checkbox')).toBeChecked();
});

test('keeps an own question with its answer after a restart', async ({ home }) => {
  await home.goto('/questions');
  await pressButton(home, 'Write a question');
  await home.getByRole('textbox', { name: 'Question' }).fill('May I fly?');
  await pressButton(home, 'Add');
  await pressButton(home, /^May I fly/);
  await home.getByRole('textbox', { name: "The doctor's answer" }).fill('In six weeks');
  await pressButton(home, 'Save');
  await expect(home).toHaveURL('/questions');

  await home.reload();

  await expect(getButton(home, /May I fly.*In six weeks/)).toBeVisible();
});
