import { isUtf8 } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { parseMedicationPlan } from '@/features/scanning/parse-medication-plan';
import { parsePackageCode, type PackageCode } from '@/features/scanning/parse-package-code';
import type { PlanMedication } from '@/features/scanning/plan.types';
import { searchPznTable } from '@/features/scanning/pzn/pzn-table';
import pznTable from '@/features/scanning/pzn/pzn-table.generated.json';

interface PackageVector extends PackageCode {
  id: string;
  input: string;
  error: string | null;
}

const EXPECTED_SUFFIX = '.expected.json';

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function readMedications(filePath: string): PlanMedication[] | undefined {
  const bytes = readFileSync(filePath);
  return parseMedicationPlan(bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1'))?.entries.filter(
    (entry) => entry.kind === 'medication',
  );
}

/** A file with a `.expected.json` must give those fields; a `.txt` file must be rejected. */
function isPlanAsExpected(filePath: string): boolean {
  const medications = readMedications(filePath);
  if (filePath.endsWith('.txt')) return medications === undefined;
  const expectedEntries = readJson<object[]>(filePath.replace(/\.xml$/, EXPECTED_SUFFIX));
  return isDeepStrictEqual(
    medications,
    expectedEntries.map((expected, index) => ({ ...medications?.[index], ...expected })),
  );
}

function isPackageAsExpected({
  input,
  error,
  pzn,
  expiryDate,
  batchNumber,
}: PackageVector): boolean {
  return isDeepStrictEqual(
    parsePackageCode(input),
    error ? null : { pzn, expiryDate, batchNumber },
  );
}

function printResult(label: string, totalCount: number, failedNames: string[]): void {
  console.log(`${label}: ${totalCount - failedNames.length} of ${totalCount} as expected`);
  for (const name of failedNames) console.log(`  failed: ${name}`);
  if (failedNames.length > 0) process.exitCode = 1;
}

function printLookupResult(pzns: string[]): void {
  const startTime = performance.now();
  const namedCount = pzns.filter((pzn) => searchPznTable(pznTable, pzn)?.name).length;
  const meanMs = (performance.now() - startTime) / pzns.length;
  console.log(
    `PZN table: names ${namedCount} of ${pzns.length} plan lines, ${meanMs.toFixed(3)} ms per look-up`,
  );
}

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) throw new Error('Usage: npm run evaluate:scanning -- DATA_DIRECTORY');
const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);

const planDirectory = path.join(dataDirectory, 'medication-plans');
const planPaths = readdirSync(planDirectory)
  .filter((fileName) => /\.(xml|txt)$/.test(fileName))
  .map((fileName) => path.join(planDirectory, fileName));
printResult(
  'Plans',
  planPaths.length,
  planPaths.filter((filePath) => !isPlanAsExpected(filePath)),
);

const vectors = readJson<PackageVector[]>(path.join(dataDirectory, 'pzn/package-codes.json'));
printResult(
  'Package codes',
  vectors.length,
  vectors.filter((vector) => !isPackageAsExpected(vector)).map(({ id }) => id),
);

printLookupResult(
  planPaths.flatMap((filePath) => readMedications(filePath) ?? []).flatMap(({ pzn }) => pzn ?? []),
);
