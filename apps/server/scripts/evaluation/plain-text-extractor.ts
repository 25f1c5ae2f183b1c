import type { TextExtractor } from '../../src/pipeline/pipeline.types.js';

/** Reads each file as UTF-8 text in the requested language, or in German for `auto`. */
export function createPlainTextExtractor(): TextExtractor {
  return {
    inspectFile: () => Promise.reject(new Error('The plain-text extractor does not inspect files')),
    extractText: ({ files, sourceLang }) => {
      const lines = Buffer.concat(files)
        .toString('utf8')
        .split(/\r?\n/)
        .filter((text) => text.trim() !== '')
        .map((text, id) => ({ id, page: 1, text, isLowConfidence: false }));
      return Promise.resolve({ language: sourceLang === 'auto' ? 'de' : sourceLang, lines });
    },
    close: () => Promise.resolve(),
  };
}
