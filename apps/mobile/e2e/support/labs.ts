import { expect, getButton, pressButton } from './phone';

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectSamplingDate(page, date) {
  await pressButton(page, /^Date of the sample/);
  const picker = page.getByLabel('Date of the sample', { exact: true });
  await picker.fill(date);
  await picker.press('Enter');
}

/** From the Labs tab or a history. Omitted fields keep their initial text. */
export async function addLabValue(page, { name, value, unit, range, date }) {
  await pressButton(page, 'Add a value');
  const texts = { 'What was measured': name, Value: value, Unit: unit, 'Reference range': range };
  for (const [label, text] of Object.entries(texts)) {
    if (text !== undefined) await fillField(page, label, text);
  }
  if (date) await selectSamplingDate(page, date);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}
