import type { SourceLanguage } from '../../languages.js';
import type { GrayImage } from '../image/gray-image.js';
import { DEFAULT_LANGUAGE } from '../language-detection.js';
import type { PageLine } from '../layout/reading-order.js';
import type { OcrEngine, RecognizedWord } from './ocr-engine.js';

export interface RecognizedPage {
  lines: PageLine[];
  /** The page shows text, but too little of it could be read. */
  isUnreadable: boolean;
}

export async function recognizePage(
  engine: OcrEngine,
  image: GrayImage,
  sourceLang: SourceLanguage,
): Promise<RecognizedPage> {
  const words = await engine.recognizeLine(
    image,
    sourceLang === 'auto' ? DEFAULT_LANGUAGE : sourceLang,
  );
  const rows: RecognizedWord[][] = [];
  words.forEach((word, index) => {
    if (word.left < (words[index - 1]?.left ?? Infinity)) rows.push([]);
    rows.at(-1)?.push(word);
  });
  const lines = rows.map((row) => ({
    text: row.map((word) => word.text).join(' '),
    isLowConfidence: row.some((word) => word.confidence < 50),
  }));
  return { lines, isUnreadable: false };
}
