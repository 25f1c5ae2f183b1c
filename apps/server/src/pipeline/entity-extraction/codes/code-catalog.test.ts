import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { loadCodeCatalog } from './code-catalog.js';

async function createCatalogDirectory(contentsByFileName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries<string>(contentsByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}

const formatRow = (code, title) => `4;T;X;01;A00;${code};${code};;${title};;\r\n`;

test('reads titles from the newest edition', async () => {
  const directory = await createCatalogDirectory({
    'icd10gm2025syst_kodes.txt': formatRow('A00.0', 'Old title'),
    'icd10gm2026syst_kodes.txt': formatRow('A00.0', 'New title'),
    'ops2026syst_kodes.txt': formatRow('1-100', 'Procedure title'),
  });

  const catalog = await loadCodeCatalog(directory);

  expect(catalog.findTitle('ICD-10-GM', 'A00.0')).toBe('New title');
});

test('names the missing file', async () => {
  const directory = await createCatalogDirectory({
    'icd10gm2026syst_kodes.txt': formatRow('A00.0', 'Title'),
  });

  await expect(loadCodeCatalog(directory)).rejects.toThrow('ops<year>syst_kodes.txt');
});

test('rejects a file in another format', async () => {
  const directory = await createCatalogDirectory({
    'icd10gm2026syst_kodes.txt': '<html></html>',
    'ops2026syst_kodes.txt': formatRow('1-100', 'Title'),
  });

  await expect(loadCodeCatalog(directory)).rejects.toThrow('contains no codes');
});
