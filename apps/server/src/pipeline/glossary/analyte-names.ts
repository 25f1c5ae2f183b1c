import type { LanguageCode } from '../languages.js';
import type { GlossaryEntry } from './glossary.types.js';
import { foldText } from './spelling.js';

export type AnalyteLookup = (name: string) => string | null;

/** Blood is the default specimen. Any other, such as urine, makes it a different analyte. */
const BLOOD_SPECIMEN =
  /^(?:S|P|B)-|[\s,(]+(?:i\.\s?[SPB]\.?|(?:im |in )?(?:Serum|Plasma|Blut|Vollblut|blood)|S|P)\)?$/i;
const NAME_WITH_ALIAS = /^([^(/]+)[(/]([^()/]+)\)?$/;
const NAME_WITH_ABBREVIATION = /^(.{4,60}?)(?: ?[-–] ?| ?\()([A-Z]{2,4})\)?$/;
const ARABIC_ARTICLE = /(?<!\p{L})ال/gu;

/** Whether `abbreviation` begins like `name` and takes its other letters from it, in order. */
function isAbbreviationOf(abbreviation: string, name: string): boolean {
  return new RegExp(`^${[...abbreviation].join('.*')}`, 'i').test(name);
}

export function createAnalyteLookup(
  entries: GlossaryEntry[],
  language: LanguageCode,
): AnalyteLookup {
  const createKey = (name: string): string =>
    foldText(name, language)
      .replace(ARABIC_ARTICLE, '')
      .replace(/[^\p{L}\p{N}%]/gu, '');

  const analytes = entries.filter((entry) => entry.category === 'analyte');
  const idsByKey = new Map<string, string | null>();
  for (const { conceptId, variants } of analytes) {
    for (const key of variants.map(createKey)) {
      const isAmbiguous = idsByKey.has(key) && idsByKey.get(key) !== conceptId;
      idsByKey.set(key, isAmbiguous ? null : conceptId);
    }
  }
  for (const { conceptId, term } of analytes) idsByKey.set(createKey(term), conceptId);

  const findId = (name: string): string | null => idsByKey.get(createKey(name)) ?? null;

  /** "GPT (ALAT)" and "GOT/AST" name one analyte twice; "Glucose (Urin)" and "LDL/HDL" do not. */
  function findAliasedId(name: string): string | null {
    const [, mainName = '', alias = ''] = NAME_WITH_ALIAS.exec(name) ?? [];
    const id = findId(mainName);
    return id === findId(alias) ? id : null;
  }

  /** "Total Cholesterol-TC" abbreviates its name; "Cholesterol-LDL" names another analyte. */
  function findAbbreviatedId(name: string): string | null {
    const [, mainName = '', abbreviation = ''] = NAME_WITH_ABBREVIATION.exec(name) ?? [];
    const id = findId(mainName);
    const abbreviationId = findId(abbreviation);
    const isSameAnalyte = abbreviationId
      ? abbreviationId === id
      : isAbbreviationOf(abbreviation, mainName);
    return isSameAnalyte ? id : null;
  }

  return (name) => {
    const bareName = name.trim().replace(BLOOD_SPECIMEN, '');
    return (
      findId(name) ?? findId(bareName) ?? findAliasedId(bareName) ?? findAbbreviatedId(bareName)
    );
  };
}
