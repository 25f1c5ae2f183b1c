import path from 'node:path';

import { evaluateCodes } from './evaluation/evaluate-codes.js';
import { evaluateGlossary } from './evaluation/evaluate-glossary.js';
import { evaluateLabValues } from './evaluation/evaluate-lab-values.js';
import { evaluateModel } from './evaluation/evaluate-model.js';
import { evaluateOcr } from './evaluation/evaluate-ocr.js';
import { evaluateRedaction } from './evaluation/evaluate-redaction.js';

const EVALUATIONS = new Map<string, (dataDirectory: string) => Promise<void>>([
  ['ocr', evaluateOcr],
  ['codes', evaluateCodes],
  ['lab-values', evaluateLabValues],
  ['redaction', evaluateRedaction],
  ['glossary', evaluateGlossary],
  ['model', evaluateModel],
]);

const [directoryArgument, ...requestedNames] = process.argv.slice(2);
if (directoryArgument === undefined || requestedNames.some((name) => !EVALUATIONS.has(name))) {
  console.error(`Usage: evaluate DATA_DIRECTORY [${[...EVALUATIONS.keys()].join('|')}]...`);
  process.exit(2);
}

// `npm --prefix` changes the working directory; INIT_CWD is the caller's.
const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
for (const [name, runEvaluation] of EVALUATIONS) {
  if (requestedNames.length > 0 && !requestedNames.includes(name)) continue;
  console.log(`\n## ${name}`);
  await runEvaluation(dataDirectory);
}
