import type { LanguageCode } from '../../languages.js';
import { memoizeByLanguage } from '../../memoize-by-language.js';
import type { ExtractedMedication } from '../../result.schema.js';
import type { Passage, TranslatorRequest } from '../translator.types.js';
import { findCues, hasCue } from './cues.js';
import { fillTemplate, getPhrases, quoteText } from './phrases.js';
import { isolateSourceText } from './text-direction.js';

type LanguagePair = Pick<TranslatorRequest, 'sourceLang' | 'targetLang'>;

const DOSE_SLOTS = ['morning', 'noon', 'evening', 'night'] as const;
const SLOT_SEPARATOR = /\s*[-–—]\s*|\t/;
const SLOT_AMOUNT = /^(?:\p{Nd}+(?:[.,٫]\p{Nd}+)?|(?:\d )?\d\/\d|\d? ?[¼½¾⅓⅔])$/u;
const ZERO_AMOUNT = /^[0٠۰](?:[.,]0+)?$/;
const TIMES_PER_DAY = /^(\d) ?(?:[x×]|-?mal) ?(\D+?)\.?$/i;
const WEEKDAY_COUNT = 7;

const getWeekdayNames = memoizeByLanguage((language) => {
  const format = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  return Array.from({ length: WEEKDAY_COUNT }, (_, index) =>
    format.format(Date.UTC(2024, 0, 1 + index)),
  );
});

/** Allows any ending, as in "montags". Portuguese "segunda-feira" is often only "segunda". */
function createWeekdayCue(weekdayName: string, language: LanguageCode): string {
  // Turkish "Pazar" and "Cuma" begin the names of other days.
  if (language === 'tr') return weekdayName;
  return weekdayName.replace('-feira', '').replace(/['’]/, ' ').replace(/.$/u, '*');
}

function quoteSourceText(text: string, { sourceLang, targetLang }: LanguagePair): string {
  return quoteText(isolateSourceText(text, sourceLang, targetLang), targetLang);
}

/** Writes "1-0-½" or "2x täglich" in words. Returns null for any other form. */
function writeDoseInWords(
  doseText: string,
  { sourceLang, targetLang }: LanguagePair,
): string | null {
  const { dose } = getPhrases(targetLang);
  const [, count, period = ''] = TIMES_PER_DAY.exec(doseText) ?? [];
  const [dailyCue] = findCues(period, getPhrases(sourceLang).cues.daily, sourceLang);
  if (count && dailyCue?.start === 0 && dailyCue.end === period.length) {
    return fillTemplate(dose.timesPerDay, { count });
  }

  const amounts = doseText.trim().split(SLOT_SEPARATOR);
  const hasSlotCount = amounts.length === 3 || amounts.length === 4;
  if (!hasSlotCount || !amounts.every((amount) => SLOT_AMOUNT.test(amount))) return null;
  const slotTexts = DOSE_SLOTS.flatMap((slot, index) => {
    const amount = amounts[index] ?? '0';
    return ZERO_AMOUNT.test(amount) ? [] : [fillTemplate(dose[slot], { amount })];
  });
  return slotTexts.length > 0 ? new Intl.ListFormat(targetLang).format(slotTexts) : null;
}

/** Quotes a schedule that may not be daily, and translates its weekdays. Null if it names none. */
function describeCertainDays(schedule: string, languages: LanguagePair): string | null {
  const { sourceLang, targetLang } = languages;
  const weekdayCues = getWeekdayNames(sourceLang).map((name) => createWeekdayCue(name, sourceLang));
  const weekdayNames = getWeekdayNames(targetLang).filter((_name, index) =>
    hasCue(schedule, weekdayCues.slice(index, index + 1), sourceLang),
  );
  const hasInterval = hasCue(schedule, getPhrases(sourceLang).cues.interval, sourceLang);
  if (weekdayNames.length === 0 && !hasInterval) return null;

  const needsWeekdays = weekdayNames.length > 0 && sourceLang !== targetLang;
  const weekdays = needsWeekdays
    ? ` (${new Intl.ListFormat(targetLang).format(weekdayNames)})`
    : '';
  const detail = quoteSourceText(schedule, languages) + weekdays;
  return fillTemplate(getPhrases(targetLang).dose.certainDays, { detail });
}

export function getMedicationLabel({ name, strength }: ExtractedMedication): string {
  return strength ? `${name} ${strength}` : name;
}

/** Returns the sentences that state the dose of `medication`, or none if the report gives none. */
export function describeDose(
  medication: ExtractedMedication,
  passage: Pick<Passage, 'isLowConfidence'>,
  languages: LanguagePair,
): string[] {
  const { doseText, instructions, isDiscontinued } = medication;
  const { dose } = getPhrases(languages.targetLang);
  if (isDiscontinued) return [dose.discontinued];

  const doseInWords =
    doseText && !passage.isLowConfidence ? writeDoseInWords(doseText, languages) : null;
  const statedDose = doseInWords ?? (doseText && quoteSourceText(doseText, languages));
  const schedule = [doseInWords ? null : doseText, instructions].filter(Boolean).join(' ');
  const { asNeeded } = getPhrases(languages.sourceLang).cues;
  return [
    describeCertainDays(schedule, languages),
    hasCue(schedule, asNeeded, languages.sourceLang) ? dose.asNeeded : null,
    statedDose ? fillTemplate(dose.statement, { dose: statedDose }) : null,
  ].filter((sentence) => sentence !== null);
}
