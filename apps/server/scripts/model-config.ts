import type { ModelConfig } from '../src/pipeline/translators/translator.types.js';

/** Returns the model that the environment configures, or null without `TRANSLATOR_URL`. */
export function readModelConfig(): ModelConfig | null {
  const { TRANSLATOR_URL: url, TRANSLATOR_MODEL: model, TRANSLATOR_API_KEY: apiKey } = process.env;
  if (!url) return null;
  if (!model) throw new Error('TRANSLATOR_MODEL is required when TRANSLATOR_URL is set');
  return { type: 'model', url, model, apiKey };
}
