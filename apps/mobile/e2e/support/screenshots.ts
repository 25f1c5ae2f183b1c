import { mkdirSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Creates the parent directory of the returned path. */
export function getOutputPath(fileName) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: getOutputPath(`${name}.png`) });
}
