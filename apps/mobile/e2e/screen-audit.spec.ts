import { AxeBuilder } from '@axe-core/playwright';

import { listLayoutProblems } from './catalogue/layout-problems';
import { visitScreens } from './catalogue/visit-screens';
import { expect, test } from './support/phone';

/** At 200 %, a longer word can be wider than a row of a small phone. */
const MAX_UNBROKEN_LENGTHS = { 'large-text': 9, german: 18, greek: 18, ukrainian: 18 };

test.describe('axe finds no serious violation', () => {
  visitScreens('light', async (page, screenName) => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const problems = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, '')}`);
    expect.soft(problems, `light ${screenName}`).toEqual([]);
  });
});

test.describe('nothing clips or overlaps on a small phone', () => {
  for (const [variantName, maxUnbrokenLength] of Object.entries(MAX_UNBROKEN_LENGTHS)) {
    visitScreens(variantName, async (page, screenName) => {
      const problems = await page.evaluate(listLayoutProblems, maxUnbrokenLength);
      expect.soft(problems, `${variantName} ${screenName}`).toEqual([]);
    });
  }
});
