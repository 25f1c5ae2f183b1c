import { LOCALE_LOADERS, NAMESPACES } from '@/locales/index.generated';

import appConfig from '../../app.json';
import { LANGUAGE_CODES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SCRIPTS = {
  ar: /\p{Script=Arabic}/u,
  fa: /\p{Script=Arabic}/u,
  ru: /\p{Script=Cyrillic}/u,
  uk: /\p{Script=Cyrillic}/u,
  el: /\p{Script=Greek}/u,
};
/** Shorter texts, such as units and names, may be the same in several languages. */
const MIN_SENTENCE_WORD_COUNT = 4;

function flattenTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]) =>
    flattenTexts(child, `${key}.${childKey}`),
  );
}

function readTexts(language) {
  return new Map(
    NAMESPACES.flatMap((namespace) =>
      flattenTexts(LOCALE_LOADERS[language]?.[namespace]?.() ?? {}, namespace),
    ),
  );
}

const englishTexts = readTexts('en');
const getEnglishText = (key) => englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
const removePlaceholders = (text) => text.replace(/\{\{.*?\}\}/g, '');
const isSentence = (text) =>
  (removePlaceholders(text).match(/\p{L}{2,}/gu) ?? []).length >= MIN_SENTENCE_WORD_COUNT;

/** A singular or dual form may spell its number out. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/\{\{.*?\}\}/g));
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const texts = readTexts(language);
  const listKeys = (predicate) =>
    [...texts].filter(([key, text]) => predicate(key, text)).map(([key]) => key);

  test("has every key, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      [...englishTexts.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : key,
      ),
    );

    expect({
      missingKeys: [...expectedKeys].filter((key) => !texts.get(key)),
      unknownKeys: listKeys((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], unknownKeys: [] });
  });

  test('uses the placeholders of the English text', () => {
    expect(
      listKeys(
        (key, text) => listPlaceholders(key, text) !== listPlaceholders(key, getEnglishText(key)),
      ),
    ).toEqual([]);
  });

  test('has its sentences in its own words and script', () => {
    const script = SCRIPTS[language] ?? /\p{Script=Latin}/u;
    const isUntranslated = (key, text) =>
      !script.test(removePlaceholders(text)) || (language !== 'en' && text === getEnglishText(key));

    expect(
      listKeys((key, text) => isSentence(getEnglishText(key)) && isUntranslated(key, text)),
    ).toEqual([]);
  });

  test("has the system's permission texts", () => {
    const { ios } = require(`../../${appConfig.expo.locales[language]}`);

    expect(Object.keys(ios).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
