import { expect, launchApp, test } from '../support/phone';
import { applyFontScale } from './font-scale';
import { FIRST_LAUNCH_STEPS, SCREENS_BY_PHONE } from './screens';
import { findControl, navigate, restartApp } from './steps';

const START_TIME = new Date('2027-01-11T18:05:00+01:00');
const DEMO_REPORT_COUNT = 3;
const IDLE_DURATION_MS = 150;
const TEST_TIMEOUT_MS = 900_000;
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The environment variable SCREENS is a regular expression that selects screens by name. */
const SCREEN_FILTER = new RegExp(process.env.SCREENS ?? '');

const VARIANTS = {
  light: {},
  dark: { preferences: { themeMode: 'dark' } },
  'color-vision': { preferences: { isColorVisionMode: true } },
  arabic: { preferences: { language: 'ar' } },
  'large-text': { viewport: SMALL_VIEWPORT, fontScale: 2 },
  german: { viewport: SMALL_VIEWPORT, preferences: { language: 'de' } },
  greek: { viewport: SMALL_VIEWPORT, preferences: { language: 'el' } },
  ukrainian: { viewport: SMALL_VIEWPORT, preferences: { language: 'uk' } },
};

/** Runs in the page. Resolves once the document has not changed for `durationMs`. */
function waitForIdleDocument(durationMs) {
  return new Promise<void>((resolve) => {
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, durationMs);
    });
    function finish() {
      observer.disconnect();
      resolve();
    }
    let timer = setTimeout(finish, durationMs);
    observer.observe(document.body, { childList: true, subtree: true, characterData: true });
  });
}

async function waitUntilRendered(phone) {
  const { page, fontScale } = phone;
  const skeleton = findControl(phone, 'progressbar', 'common:loading');
  await expect(async () => {
    await page.evaluate(waitForIdleDocument, IDLE_DURATION_MS);
    expect(await skeleton.count()).toBe(0);
    if (fontScale !== 1) expect(await page.evaluate(applyFontScale, fontScale)).toBe(0);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

async function startPhone(phone, phoneKind, preferences) {
  const { page } = phone;
  await page.clock.install({ time: START_TIME });
  await page.addInitScript(
    ({ state, isDemo }) => {
      localStorage.setItem('preferences', JSON.stringify({ state, version: 0 }));
      if (isDemo) localStorage.setItem('dev.demo', '1');
    },
    { state: preferences, isDemo: phoneKind === 'demo' },
  );
  await launchApp(page);
  await page.getByRole('button').first().waitFor();
  if (phoneKind === 'empty') for (const step of FIRST_LAUNCH_STEPS) await step(phone);
  if (phoneKind === 'demo') {
    await expect(page.getByTestId('report-row')).toHaveCount(DEMO_REPORT_COUNT, {
      timeout: 60_000,
    });
  }
}

async function openScreen(phone, [route, ...steps]) {
  await phone.page.context().setOffline(false);
  await phone.page.evaluate(() => {
    localStorage.removeItem('dev.cameraPermission');
    localStorage.removeItem('dev.notificationPermission');
  });
  for (const step of [restartApp, navigate(route), ...steps]) await step(phone);
  await waitUntilRendered(phone);
}

/** Defines tests that open each screen in a variant, and call `onScreen(page, screenName)` there. */
export function visitScreens(variantName, onScreen) {
  const { preferences = {}, viewport, fontScale = 1 } = VARIANTS[variantName];
  for (const [phoneKind, screens] of Object.entries(SCREENS_BY_PHONE)) {
    const entries = Object.entries(screens).filter(([name]) => SCREEN_FILTER.test(name));
    if (entries.length === 0) continue;

    test(`${variantName}: ${phoneKind} phone`, async ({ page }) => {
      test.setTimeout(TEST_TIMEOUT_MS);
      const phone = { page, fontScale, language: preferences.language ?? 'en' };
      if (viewport) await page.setViewportSize(viewport);
      await startPhone(phone, phoneKind, preferences);
      page.setDefaultTimeout(15_000);
      for (const [name, entry] of entries) {
        // One unreachable screen must not hide the results of the others.
        const error = await openScreen(phone, entry).catch((cause) => cause.message);
        expect.soft(error, `${name} opens`).toBeUndefined();
        if (!error) await onScreen(page, name);
      }
    });
  }
}
