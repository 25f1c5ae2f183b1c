import { expect, pressButton } from './phone';

export function getImportLine(page, text) {
  return page.getByTestId('import-line').filter({ hasText: text });
}

/** From the Meds tab. `sampleNames` are buttons of the preview's scanner. */
export async function scanPlan(page, ...sampleNames) {
  await pressButton(page, /^Scan a medication plan/);
  for (const sampleName of sampleNames) await pressButton(page, sampleName);
}

export async function openPackageScanner(page) {
  await pressButton(page, /^Scan a package/);
}

export async function confirmImport(page, medicationCount) {
  await pressButton(page, new RegExp(`^Import ${medicationCount} medication`));
  await expect(
    page.getByText(new RegExp(`${medicationCount} medications? imported`)),
  ).toBeVisible();
}

export async function enterLabel(page, name, strength) {
  await pressButton(page, 'Add name');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Strength' }).fill(strength);
  await pressButton(page, 'Done');
}

export async function denyCamera(page) {
  await page.evaluate(() => localStorage.setItem('dev.cameraPermission', 'denied'));
}
