import { z } from 'zod';

export const LANGUAGE_CODES = [
  'de',
  'en',
  'tr',
  'fr',
  'ar',
  'es',
  'it',
  'pl',
  'ru',
  'uk',
  'ro',
  'el',
  'hr',
  'fa',
  'pt',
] as const;

export const languageCodeSchema = z.enum(LANGUAGE_CODES).meta({ id: 'LanguageCode' });
export type LanguageCode = z.infer<typeof languageCodeSchema>;

export const sourceLanguageSchema = z
  .enum(['auto', ...LANGUAGE_CODES])
  .meta({ id: 'SourceLanguage' });
export type SourceLanguage = z.infer<typeof sourceLanguageSchema>;
