import type { LanguageCode, SourceLanguage } from '../../languages.js';
import { rotateHalfTurn, type GrayImage } from '../image/gray-image.js';
import { createRowStrip } from '../image/row-strip.js';
import type { Segment } from '../image/segmentation.js';
import { DEFAULT_LANGUAGE, detectLanguage } from '../language-detection.js';
import { getHeight, getWidth } from '../layout/box.js';
import { getMeanConfidence } from './confidence.js';
import type { OcrEngine, RecognizedWord } from './ocr-engine.js';

const SAMPLE_COUNT = 3;
/** As a multiple of the height: about 50 characters. */
const MAX_SAMPLE_WIDTH = 28;
/** One language for each script: Latin, Cyrillic, Arabic and Greek. */
const SCRIPT_LANGUAGES: LanguageCode[] = [DEFAULT_LANGUAGE, 'ru', 'ar', 'el'];
/** Text in the wrong script or upside down stays well below this confidence. */
const CONCLUSIVE_CONFIDENCE = 75;
/** A later candidate must be clearly better, because blur lowers all confidences alike. */
const MIN_CONFIDENCE_LEAD = 5;

export interface Reading {
  language: LanguageCode;
  isUpsideDown: boolean;
  confidence: number;
}

/** The longest cell from each third of the page's text. */
function selectSamples(rows: Segment[][]): Segment[] {
  const cells = rows.flat().filter((cell) => cell.letters.length > 0);
  const getScore = (cell: Segment): number =>
    Math.min(cell.letters.length, (getWidth(cell) / getHeight(cell)) * 3);
  const longCells = cells.filter((cell) => getScore(cell) >= 6);
  const candidates = longCells.length > 0 ? longCells : cells;
  const groupSize = Math.ceil(candidates.length / SAMPLE_COUNT);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    candidates
      .slice(index * groupSize, (index + 1) * groupSize)
      .sort((first, second) => getScore(second) - getScore(first))
      .slice(0, 1),
  ).flat();
}

function shortenCell(cell: Segment): Segment {
  return { ...cell, right: Math.min(cell.right, cell.left + MAX_SAMPLE_WIDTH * getHeight(cell)) };
}

/** Finds the orientation and the language by reading a few lines with one model after another. */
export async function probeReading(
  engine: OcrEngine,
  page: GrayImage,
  rows: Segment[][],
  sourceLang: SourceLanguage,
): Promise<Reading> {
  const strips = selectSamples(rows).map((cell) => createRowStrip(page, [shortenCell(cell)]).image);
  const languages = sourceLang === 'auto' ? SCRIPT_LANGUAGES : [sourceLang, ...SCRIPT_LANGUAGES];
  const candidates = [...new Set(languages)].flatMap((language) =>
    [false, true].map((isUpsideDown) => ({ language, isUpsideDown })),
  );

  let best = { language: DEFAULT_LANGUAGE, isUpsideDown: false, confidence: -Infinity, text: '' };
  for (const { language, isUpsideDown } of candidates) {
    const words: RecognizedWord[] = [];
    for (const strip of strips) {
      const image = isUpsideDown ? rotateHalfTurn(strip) : strip;
      const lineWords = await engine.recognizeLine(image, language);
      words.push(
        ...(lineWords.length > 0 ? lineWords : await engine.recognizeLine(image, language, 'raw')),
      );
    }
    const confidence = getMeanConfidence(words);
    if (confidence > best.confidence + MIN_CONFIDENCE_LEAD || confidence >= CONCLUSIVE_CONFIDENCE) {
      best = { language, isUpsideDown, confidence, text: words.map(({ text }) => text).join(' ') };
    }
    if (confidence >= CONCLUSIVE_CONFIDENCE) break;
  }
  const language = best.language === sourceLang ? sourceLang : detectLanguage(best.text);
  return { language, isUpsideDown: best.isUpsideDown, confidence: best.confidence };
}
