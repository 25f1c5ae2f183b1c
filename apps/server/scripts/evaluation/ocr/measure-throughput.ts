// Usage: taskset -c 0,1 npx tsx scripts/evaluation/ocr/measure-throughput.ts PHOTO...
// The photos are repeated as needed to make a document of 10 pages.
import { readFile } from 'node:fs/promises';
import { availableParallelism, loadavg } from 'node:os';

import {
  createTextExtractor,
  MAX_PAGE_COUNT,
} from '../../../src/pipeline/text-extraction/index.js';
import { extractFiles } from './extract-files.js';
import { createPdf } from './page-builder.js';

const photos = await Promise.all(process.argv.slice(2).map((path) => readFile(path)));
if (photos.length === 0) throw new Error('Expected at least one photo path as an argument');
const pages = Array.from({ length: MAX_PAGE_COUNT }, () => photos)
  .flat()
  .slice(0, MAX_PAGE_COUNT);
const textPage = {
  blocks: [{ lines: Array<string>(50).fill('Der Befund ist unauffällig. '.repeat(3)) }],
};
const textPdf = await createPdf([textPage, textPage]);

const extractor = createTextExtractor({ threadCount: 2 });

async function measure(label: string, files: Buffer[]): Promise<void> {
  const startTime = performance.now();
  const startUsage = process.cpuUsage();
  await extractFiles(extractor, files);
  const { user, system } = process.cpuUsage(startUsage);
  console.log(
    `${label}: ${((performance.now() - startTime) / 1000).toFixed(2)} s, ` +
      `${((user + system) / 1e6).toFixed(2)} CPU s`,
  );
}

console.log(
  `Node ${process.version}, ${availableParallelism()} cores, load average ${loadavg()[0]?.toFixed(1)}`,
);
await measure('2-page text PDF, cold', [textPdf]);
await measure('2-page text PDF, warm', [textPdf]);
await measure(`${MAX_PAGE_COUNT} photos, cold`, pages);
await measure(`${MAX_PAGE_COUNT} photos, warm`, pages);
console.log(`Peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
await extractor.close();
