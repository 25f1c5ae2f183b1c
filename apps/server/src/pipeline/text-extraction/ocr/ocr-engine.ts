import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Tesseract from 'tesseract.js';

import type { LanguageCode } from '../../languages.js';
import { encodePgm, type GrayImage } from '../image/gray-image.js';

/** Reports in other scripts print units, codes and drug names in Latin letters, hence `eng`. */
const MODEL_NAMES: Record<LanguageCode, string[]> = {
  de: ['deu'],
  en: ['eng'],
  tr: ['tur'],
  fr: ['fra'],
  ar: ['ara', 'eng'],
  es: ['spa'],
  it: ['ita'],
  pl: ['pol'],
  // The Kyrgyz model has every Russian letter; the Russian package cannot be installed.
  ru: ['kir', 'eng'],
  uk: ['ukr', 'eng'],
  ro: ['ron'],
  el: ['ell', 'eng'],
  hr: ['hrv'],
  fa: ['fas', 'eng'],
  pt: ['por'],
};

const SEGMENTATION_MODES = { segmented: Tesseract.PSM.SINGLE_LINE, raw: Tesseract.PSM.RAW_LINE };

/**
 * `segmented` is more accurate, but discards letters that blur has merged as noise. `raw` reads the
 * image as it is, and its word boxes are unreliable.
 */
export type LineMode = keyof typeof SEGMENTATION_MODES;

export interface RecognizedWord {
  text: string;
  left: number;
  right: number;
  /** 0 to 100. */
  confidence: number;
  /** The lowest confidence among the word's characters. It ignores doubt about spaces. */
  characterConfidence: number;
}

export interface OcrEngine {
  /** Reads an image of one line of text. The words are in logical order. */
  recognizeLine(
    image: GrayImage,
    language: LanguageCode,
    mode?: LineMode,
  ): Promise<RecognizedWord[]>;
}

function resolveModelPath(modelName: string): string {
  return createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${modelName}/4.0.0_best_int/${modelName}.traineddata.gz`,
  );
}

async function recognizeWords(
  worker: Tesseract.Worker,
  image: GrayImage,
  segmentationMode: Tesseract.PSM,
): Promise<RecognizedWord[]> {
  await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
  const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, bbox, confidence, symbols }) => ({
      text: text.replace(/\p{Cf}/gu, '').trim(),
      left: bbox.x0,
      right: bbox.x1,
      confidence,
      characterConfidence: Math.min(...symbols.map((symbol) => symbol.confidence)),
    }))
    .filter((word) => word.text !== '');
}

/** Creates an engine for one caller at a time. Its Tesseract thread ends with the calling thread. */
export function createOcrEngine(): OcrEngine {
  // tesseract.js reads all models from one directory, but each model is a package of its own.
  const modelDirectory = join(tmpdir(), `klarblatt-ocr-${randomUUID()}`);
  let worker: Tesseract.Worker | undefined;
  let loadedLanguage: LanguageCode | undefined;

  async function loadLanguage(language: LanguageCode): Promise<Tesseract.Worker> {
    if (worker && loadedLanguage === language) return worker;
    const modelNames = MODEL_NAMES[language];
    await mkdir(modelDirectory, { mode: 0o700 });
    try {
      for (const name of modelNames) {
        await copyFile(resolveModelPath(name), join(modelDirectory, `${name}.traineddata.gz`));
      }
      await worker?.reinitialize(modelNames.join('+'));
      worker ??= await Tesseract.createWorker(modelNames.join('+'), Tesseract.OEM.LSTM_ONLY, {
        langPath: modelDirectory,
        cacheMethod: 'none',
      });
    } finally {
      await rm(modelDirectory, { recursive: true });
    }
    await worker.setParameters({
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    loadedLanguage = language;
    return worker;
  }

  return {
    async recognizeLine(image, language, mode = 'segmented'): Promise<RecognizedWord[]> {
      return recognizeWords(await loadLanguage(language), image, SEGMENTATION_MODES[mode]);
    },
  };
}
