import { test } from '../support/medications';
import { expect, getButton, pressButton } from '../support/phone';
import { openTranslatedReport } from '../support/reports';
import {
  confirmImport,
  denyCamera,
  getImportLine,
  openPackageScanner,
  scanPlan,
} from '../support/scanning';
import { captureScreen } from '../support/screenshots';

test('captures the plan scanner', async ({ meds }) => {
  await scanPlan(meds, 'Not a plan');
  await captureScreen(meds, 'scan-plan-rejected');
  await pressButton(meds, 'Plan with 4 lines');
  await expect(getImportLine(meds, 'Ramipril')).toBeVisible();
  await captureScreen(meds, 'scan-plan-preview');
  await confirmImport(meds, 4);
  await expect(meds.getByText(/imported/)).toBeHidden();
  await scanPlan(meds, 'Page 1 of 2');
  await captureScreen(meds, 'scan-plan-next-page');
  await pressButton(meds, 'Page 2 of 2');
  await expect(getImportLine(meds, 'Ramipril')).toBeVisible();
  await captureScreen(meds, 'scan-plan-update');
  await meds.getByText('Notes on the plan').scrollIntoViewIfNeeded();
  await captureScreen(meds, 'scan-plan-update-end');
  await meds.emulateMedia({ colorScheme: 'dark' });
  await meds.setViewportSize({ width: 320, height: 568 });
  await getImportLine(meds, 'Ramipril').scrollIntoViewIfNeeded();
  await captureScreen(meds, 'scan-plan-small-dark');
});

test('captures the package scanner', async ({ meds }) => {
  await openPackageScanner(meds);
  await expect(getButton(meds, 'No PZN')).toBeVisible();
  await captureScreen(meds, 'scan-package');
  await pressButton(meds, 'Close');
  await denyCamera(meds);
  await openPackageScanner(meds);
  await expect(getButton(meds, 'Type the PZN')).toBeVisible();
  await captureScreen(meds, 'scan-package-denied');
  await pressButton(meds, 'Type the PZN');
  await expect(meds.getByRole('dialog')).toBeVisible();
  await captureScreen(meds, 'scan-package-pzn');
});

test("captures a report's medications", async ({ home }) => {
  await openTranslatedReport(home);
  await pressButton(home, 'Add to my medications');
  await expect(getImportLine(home, 'Ramipril')).toBeVisible();
  await expect(home.getByText(/credit added/)).toBeHidden();
  await captureScreen(home, 'scan-report-medications');
});
