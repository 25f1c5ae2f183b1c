import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { PipelineError } from '../../src/pipeline/pipeline-error.js';
import type { TextExtractor } from '../../src/pipeline/pipeline.types.js';
import type { SourceLine } from '../../src/pipeline/result.schema.js';
import { createTextExtractor } from '../../src/pipeline/text-extraction/index.js';
import { getSum } from '../../src/pipeline/text-extraction/statistics.js';
import { extractFiles } from './ocr/extract-files.js';
import { generateSamples, type OcrSample } from './ocr/generated-samples.js';
import { findLinesWithWrongNumbers, getCharacterErrorRate } from './ocr/text-metrics.js';
import { printThroughput } from './ocr/throughput.js';

interface SampleScore {
  name: string;
  errorRate: number;
  referenceErrorRate: number | null;
  lineCount: number;
  flaggedLineCount: number;
  wrongNumberLineCount: number;
  unflaggedWrongNumberLineCount: number;
}

/** The photos in `directory` whose name starts like that of a `*.expected.txt` file. */
async function loadPhotos(directory: string): Promise<OcrSample[]> {
  const fileNames = await readdir(directory);
  const samples: OcrSample[] = [];
  for (const textName of fileNames.filter((name) => name.endsWith('.expected.txt'))) {
    const expectedText = await readFile(join(directory, textName), 'utf8');
    const prefix = textName.replace('.expected.txt', '');
    for (const name of fileNames) {
      if (!name.startsWith(prefix) || !/\.(?:jpe?g|png)$/.test(name)) continue;
      samples.push({ name, file: await readFile(join(directory, name)), expectedText });
    }
  }
  return samples;
}

/** The text that native Tesseract reads with its defaults; `null` if it is not installed. */
async function runNativeTesseract(file: Buffer): Promise<string | null> {
  const run = promisify(execFile)('tesseract', ['stdin', 'stdout', '-l', 'deu'], {
    env: { ...process.env, OMP_THREAD_LIMIT: '1' },
  });
  run.child.once('spawn', () => run.child.stdin?.end(file));
  try {
    return (await run).stdout;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** A page that is refused as unreadable counts as one whose characters are all wrong. */
async function extractLines(extractor: TextExtractor, file: Buffer): Promise<SourceLine[]> {
  try {
    return (await extractFiles(extractor, [file])).lines;
  } catch (error) {
    if (error instanceof PipelineError && error.code === 'unreadable_page') return [];
    throw error;
  }
}

async function scoreSample(extractor: TextExtractor, sample: OcrSample): Promise<SampleScore> {
  const { name, file, expectedText } = sample;
  const [lines, referenceText] = await Promise.all([
    extractLines(extractor, file),
    runNativeTesseract(file),
  ]);
  const wrongLines = findLinesWithWrongNumbers(lines, expectedText);
  return {
    name,
    errorRate: getCharacterErrorRate(lines.map(({ text }) => text).join('\n'), expectedText),
    referenceErrorRate:
      referenceText === null ? null : getCharacterErrorRate(referenceText, expectedText),
    lineCount: lines.length,
    flaggedLineCount: lines.filter((line) => line.isLowConfidence).length,
    wrongNumberLineCount: wrongLines.length,
    unflaggedWrongNumberLineCount: wrongLines.filter((line) => !line.isLowConfidence).length,
  };
}

function formatMeanPercent(rates: (number | null)[]): string {
  const knownRates = rates.filter((rate) => rate !== null);
  if (knownRates.length === 0) return 'not measured';
  return `${((100 * getSum(knownRates)) / knownRates.length).toFixed(1)} %`;
}

function printScores(label: string, scores: SampleScore[]): void {
  const getTotal = (key: Extract<keyof SampleScore, `${string}Count`>): number =>
    getSum(scores.map((score) => score[key]));
  console.log(
    `${label.padEnd(26)} errors ${formatMeanPercent(scores.map((score) => score.errorRate))}, ` +
      `native tesseract ${formatMeanPercent(scores.map((score) => score.referenceErrorRate))}; ` +
      `lines flagged ${getTotal('flaggedLineCount')} of ${getTotal('lineCount')}, ` +
      `with a wrong number ${getTotal('wrongNumberLineCount')} ` +
      `(${getTotal('unflaggedWrongNumberLineCount')} unflagged)`,
  );
}

/** Prints character error rates beside native Tesseract's, then the cost of 10 photos. */
export async function evaluateOcr(dataDirectory: string): Promise<void> {
  const photos = await loadPhotos(join(dataDirectory, 'uploads'));
  const sampleSets = { 'data directory': photos, generated: await generateSamples() };
  const extractor = createTextExtractor({ threadCount: 1 });
  try {
    for (const [setName, samples] of Object.entries(sampleSets)) {
      const scores: SampleScore[] = [];
      for (const sample of samples) {
        const score = await scoreSample(extractor, sample);
        printScores(`  ${score.name}`, [score]);
        scores.push(score);
      }
      printScores(`OCR, ${setName}`, scores);
    }
  } finally {
    await extractor.close();
  }
  await printThroughput(photos.map(({ name }) => join(dataDirectory, 'uploads', name)));
}
