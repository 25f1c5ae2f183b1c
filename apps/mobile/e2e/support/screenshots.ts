import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}
