import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { MedicalCode } from '../../result.schema.js';

export type CodeSystem = MedicalCode['system'];

export interface CodeCatalog {
  /** Returns the unchanged official title, or `null` for a code that the catalogue lacks. */
  findTitle(system: CodeSystem, code: string): string | null;
}

type TitlesByCode = Map<string, string>;

const BUILT_IN_DIRECTORY = new URL('../../../../data/codes/', import.meta.url);
const BFARM_CODE_INDEX = 6;
const BFARM_TITLE_INDEX = 8;

async function readTitles(
  file: string | URL,
  separator: string,
  codeIndex: number,
  titleIndex: number,
): Promise<TitlesByCode> {
  const titles: TitlesByCode = new Map();
  for (const row of (await readFile(file, 'utf8')).split(/\r?\n/)) {
    const fields = row.split(separator, titleIndex + 1);
    const [code, title] = [fields[codeIndex], fields[titleIndex]];
    if (code && title) titles.set(code, title);
  }
  if (titles.size === 0) throw new Error(`Code catalogue ${String(file)} contains no codes`);
  return titles;
}

export function readBuiltInTitles(system: CodeSystem): Promise<TitlesByCode> {
  return readTitles(new URL(`${system.toLowerCase()}.tsv`, BUILT_IN_DIRECTORY), '\t', 0, 1);
}

/** Reads the newest edition of `system` in `catalogDirectory`. */
async function readBfarmTitles(
  catalogDirectory: string,
  system: CodeSystem,
): Promise<TitlesByCode> {
  const prefix = system === 'OPS' ? 'ops' : 'icd10gm';
  const fileName = (await readdir(catalogDirectory))
    .filter((name) => new RegExp(`^${prefix}\\d{4}syst_kodes\\.txt$`).test(name))
    .sort()
    .at(-1);
  if (fileName === undefined) {
    throw new Error(`catalogDirectory ${catalogDirectory} has no ${prefix}<year>syst_kodes.txt`);
  }
  const file = path.join(catalogDirectory, fileName);
  return readTitles(file, ';', BFARM_CODE_INDEX, BFARM_TITLE_INDEX);
}

/** Loads BfArM's files from `catalogDirectory`, or the built-in table if it is `null`. */
export async function loadCodeCatalog(catalogDirectory: string | null): Promise<CodeCatalog> {
  const readSystem = (system: CodeSystem): Promise<TitlesByCode> =>
    catalogDirectory === null
      ? readBuiltInTitles(system)
      : readBfarmTitles(catalogDirectory, system);
  const [icdTitles, opsTitles] = await Promise.all([readSystem('ICD-10-GM'), readSystem('OPS')]);
  return {
    findTitle: (system, code) => (system === 'OPS' ? opsTitles : icdTitles).get(code) ?? null,
  };
}
