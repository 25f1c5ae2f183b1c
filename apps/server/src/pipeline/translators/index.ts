import { createGlossaryTranslator } from './glossary-translator/glossary-translator.js';
import { createModelClient } from './model-translator/model-client.js';
import { createModelTranslator } from './model-translator/model-translator.js';
import type { Translator, TranslatorConfig } from './translator.types.js';

export { getLineIds } from './segmentation/passages.js';
export { hasClinicalTerm, splitIntoSegments } from './segmentation/segments.js';
export type { Segment, Translator, TranslatorConfig } from './translator.types.js';

export function createTranslator(config: TranslatorConfig): Translator {
  return config.type === 'model'
    ? createModelTranslator({ client: createModelClient(config) })
    : createGlossaryTranslator();
}
