import { visitScreens } from '../catalogue/visit-screens';
import { captureScreen } from '../support/screenshots';

/** The environment variable VARIANTS lists variants of visit-screens.ts, separated by commas. */
const VARIANT_NAMES = (process.env.VARIANTS ?? 'light,dark,color-vision,arabic').split(',');

/** Runs in the page. Returns whether the topmost scroll view had much more to show. */
function scrollToEnd() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
  if (!element) return false;
  element.scrollTop = element.scrollHeight;
  return element.scrollTop > 100;
}

for (const variantName of VARIANT_NAMES) {
  visitScreens(variantName, async (page, screenName) => {
    await captureScreen(page, `${variantName}/${screenName}`);
    if (await page.evaluate(scrollToEnd)) {
      await captureScreen(page, `${variantName}/${screenName}-end`);
    }
  });
}
