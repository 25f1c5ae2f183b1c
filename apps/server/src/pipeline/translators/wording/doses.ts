import { hasAmount, isSlotUnit } from '../../entity-extraction/medications/dose-patterns.js';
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
const SLOT_UNIT = /(?<=[\d¼½¾])\s?(\p{L}[\p{L}. ]*)$/u;
const TIMES_PER_PERIOD = /^(\d) ?(?:[x×]|-?mal|times)[ /]?(\D+?)\.?$/i;
const TIMES_IN_WORDS = [/^(?:einmal|once)/i, /^(?:zweimal|twice)/i, /^(?:dreimal|three times)/i];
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
  return quoteText(
    isolateSourceText(text.replaceAll('\t', ' '), sourceLang, targetLang),
    targetLang,
  );
}

/** Writes "2x täglich" or "einmal pro Woche" in words. Returns null for any other form. */
function writeFrequency(doseText: string, { sourceLang, targetLang }: LanguagePair): string | null {
  const { dose } = getPhrases(targetLang);
  const { daily, weekly } = getPhrases(sourceLang).cues;
  const textWithDigits = TIMES_IN_WORDS.reduce(
    (text, pattern, index) => text.replace(pattern, `${index + 1}x`),
    doseText,
  );
  const [, count, period = ''] = TIMES_PER_PERIOD.exec(textWithDigits) ?? [];
  if (!count) return null;
  const isPeriod = (cues: string[]): boolean =>
    findCues(period, cues, sourceLang).some(({ start, end }) => end - start === period.length);
  if (isPeriod(daily)) return fillTemplate(dose.timesPerDay, { count });
  return isPeriod(weekly) ? fillTemplate(dose.timesPerWeek, { count }) : null;
}

/** Writes "1-0-½" or "0-0-0-14 IE" in words. Returns null for any other form. */
function writeSlots(doseText: string, { targetLang }: LanguagePair): string | null {
  const { dose } = getPhrases(targetLang);
  const unit = SLOT_UNIT.exec(doseText)?.[1];
  // Only a unit may follow the amounts. Further words may restrict the dose.
  if (unit && !isSlotUnit(unit)) return null;
  const amounts = doseText.replace(SLOT_UNIT, '').trim().split(SLOT_SEPARATOR);
  const hasSlotCount = amounts.length === 3 || amounts.length === 4;
  if (!hasSlotCount || !amounts.every((amount) => SLOT_AMOUNT.test(amount))) return null;
  const slotTexts = DOSE_SLOTS.flatMap((slot, index) => {
    const amount = amounts[index] ?? '0';
    return ZERO_AMOUNT.test(amount)
      ? []
      : [fillTemplate(dose[slot], { amount: unit ? `${amount} ${unit}` : amount })];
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
    doseText && !passage.isLowConfidence
      ? (writeFrequency(doseText, languages) ?? writeSlots(doseText, languages))
      : null;
  const statedDose = doseInWords ?? (doseText && quoteSourceText(doseText, languages));
  const schedule = [doseInWords ? null : doseText, instructions].filter(Boolean).join(' ');
  const { asNeeded } = getPhrases(languages.sourceLang).cues;
  return [
    describeCertainDays(schedule, languages),
    hasCue(schedule, asNeeded, languages.sourceLang) ? dose.asNeeded : null,
    statedDose ? fillTemplate(dose.statement, { dose: statedDose }) : null,
    statedDose && hasAmount(instructions ?? '') ? dose.furtherAmount : null,
  ].filter((sentence) => sentence !== null);
}
