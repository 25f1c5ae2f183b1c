import { readFile } from 'node:fs/promises';

import type { ServerRole } from './config.js';
import type { Dependencies } from './dependencies.js';

/** An invented one-page letter with a code, a lab value and a medication. */
const WARM_UP_REPORT_URL = new URL('../assets/warm-up-report.pdf', import.meta.url);

/** Loads before the first request what would otherwise load during it. */
export async function warmUpServer(
  { textExtractor, pipeline }: Dependencies,
  role: ServerRole,
): Promise<void> {
  const report = await readFile(WARM_UP_REPORT_URL);
  await (role === 'api' ? textExtractor.inspectFile(report) : pipeline.warmUp(report));
}
