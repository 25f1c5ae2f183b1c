import type { LanguageCode } from '../languages.js';
import { PipelineError } from '../pipeline-error.js';
import { detectLanguage } from '../text-extraction/language-detection.js';
import { replacePlaceholders } from './placeholders.js';

/** Takes the whole result, because a single segment is too short for reliable detection. */
export function verifyLanguage(texts: string[], targetLang: LanguageCode): void {
  const language = detectLanguage(replacePlaceholders(texts.join(' '), () => ''));
  if (language !== targetLang) {
    throw new PipelineError(
      'invalid_translator_reply',
      `Expected a result in language "${targetLang}", detected "${language}"`,
    );
  }
}
