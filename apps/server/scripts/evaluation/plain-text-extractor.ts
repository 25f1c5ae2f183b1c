import type { TextExtractor } from '../../src/pipeline/pipeline.types.js';
import { splitSourceLines } from './evaluation-files.js';

/** Reads each file as UTF-8 text in the requested language, or in German for `auto`. */
export function createPlainTextExtractor(): TextExtractor {
  return {
    inspectFile: () => Promise.reject(new Error('The plain-text extractor does not inspect files')),
    extractText: ({ files, sourceLang }) => {
      const lines = splitSourceLines(Buffer.concat(files).toString('utf8'));
      return Promise.resolve({ language: sourceLang === 'auto' ? 'de' : sourceLang, lines });
    },
    close: () => Promise.resolve(),
  };
}
