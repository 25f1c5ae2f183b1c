import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { SourceLine } from '../../src/pipeline/result.schema.js';

/** Returns the paths of the files in `directory` whose names end with `suffix`, without `suffix`. */
export async function listBasePaths(directory: string, suffix: string): Promise<string[]> {
  return (await readdir(directory))
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => path.join(directory, name.slice(0, -suffix.length)));
}

export async function readJsonFile(file: string): Promise<unknown> {
  return JSON.parse(await readFile(file, 'utf8'));
}

/** Splits `text` as text extraction would: without blank lines, and with each line's offset. */
export function splitSourceLines(text: string): (SourceLine & { offset: number })[] {
  return [...text.matchAll(/[^\r\n]+/g)]
    .filter(([lineText]) => lineText.trim() !== '')
    .map((match, id) => ({
      id,
      page: 1,
      text: match[0],
      isLowConfidence: false,
      offset: match.index,
    }));
}

export function formatShare(count: number, totalCount: number): string {
  return `${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(1)} %)`;
}
