import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemGreek } from '@orama/stemmers/greek';
import { stemmer as stemItalian } from '@orama/stemmers/italian';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemRomanian } from '@orama/stemmers/romanian';
import { stemmer as stemRussian } from '@orama/stemmers/russian';
import { stemmer as stemSerboCroatian } from '@orama/stemmers/serbian';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { stemmer as stemTurkish } from '@orama/stemmers/turkish';
import { stemmer as stemUkrainian } from '@orama/stemmers/ukrainian';

import type { LanguageCode } from '../languages.js';

type Stemmer = (word: string) => string;

const MIN_STEM_LENGTH = 3;

function createAffixStemmer(affix: RegExp, replacement = ''): Stemmer {
  return (word) => {
    const stem = word.replace(affix, replacement);
    return stem.length >= MIN_STEM_LENGTH ? stem : word;
  };
}

const removeArabicArticle = createAffixStemmer(/^[وف]?(?:[بك]?ال|لل)/);
const removeArabicEnding = createAffixStemmer(/(?:ات|تين|تان|ين|ه|ا)$/);

/**
 * A word has one stem per stemmer. Affix rules cover Polish and Persian, which the library lacks,
 * Arabic, whose library stemmer merges unrelated words, and Latin and Greek loan-word endings.
 */
export const STEMMERS: Record<LanguageCode, Stemmer[]> = {
  de: [
    stemGerman,
    createAffixStemmer(/(?<=.{4})isch(?:e[mnrs]?)?$/, 'ie'),
    createAffixStemmer(/(?<=.{4})otisch(?:e[mnrs]?)?$/, 'ose'),
    createAffixStemmer(/itiden$/, 'itis'),
    createAffixStemmer(/(?<=.{4})(?:um|us|en|a|i)$/),
    createAffixStemmer(/(?<=al|ar|är)(?:is|e[mnrs]?)$/),
  ],
  en: [stemEnglish, createAffixStemmer(/(?<=.{4})(?:is|es|us|um|i|a|e)$/)],
  tr: [
    stemTurkish,
    createAffixStemmer(/(?:l[ae]r)?(?:s?[ıiuü])?(?:n?[dt][ae]n?|n?[ıiuü]n|[ny][aeıiuü]|y?l[ae])?$/),
    createAffixStemmer(/(?:s[ıiuü]|l[ae]r[ıi]?)?(?:n?[dt][ae]n?|n[ıiuü]n|[dt][ıiuü]r)?$/),
  ],
  fr: [stemFrench],
  ar: [
    removeArabicArticle,
    (word) => removeArabicEnding(removeArabicArticle(word)),
    createAffixStemmer(/^[وبل](?=.{4})/),
  ],
  es: [stemSpanish],
  it: [stemItalian],
  pl: [createAffixStemmer(/i?(?:ach|ami|ego|emu|ych|ymi|ich|owi|ów|om|em|ej|ym|[aąeęiouy])$/)],
  ru: [stemRussian, createAffixStemmer(/(?:ами|ах|ов|ом|ой|ей|[аеиыуюяь])$/)],
  uk: [
    stemUkrainian,
    createAffixStemmer(/(?:ами|ого|ому|ої|ою|єю|ах|ів|ом|[иі][йхм]|[аеиіїуюяь])$/),
  ],
  ro: [stemRomanian],
  el: [stemGreek],
  hr: [stemSerboCroatian],
  fa: [createAffixStemmer(/(?:هاي|ها|اي|ي)$/)],
  pt: [stemPortuguese],
};
