import type { Restriction } from './import.types';

// These patterns read German dosing text, and prefer a false alarm to a wrong reminder.
// `.{1,2}` stands for an umlaut, which a scanner may deliver damaged.

const DISCONTINUED_PATTERN =
  /abgesetzt|absetz|ausgesetzt|pausier|beendet|\bstop|gestoppt|nicht (mehr|weiter|(ein)?nehmen)|\bex\b/i;
const AS_NEEDED_PATTERN = /bedarf|\bb\. ?b(ed)?\b|notfall|reserve|\bprn\b/i;
const CONDITION_PATTERN =
  /\bakut\b|\b(falls|wenn|sofern|solange)\b|\bbei(m)? (?!(de[mnr] |jeder )?(mahlzeit|essen|tisch|fr.{1,2}hst|mittag|abend))/i;
const WEEKLY_PATTERN =
  /\b(pro|je|jede|die|der|1 ?x) woche\b|\/ ?woche\b|w.{1,2}chentl\w*|\b(montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonnabend|sonntag)s?\b/gi;
export const GERMAN_WEEKDAYS = [
  'montags',
  'dienstags',
  'mittwochs',
  'donnerstags',
  'freitags',
  'samstags',
  'sonntags',
];
const WEEKDAY_ABBREVIATION_PATTERN =
  /\b(Mo|Di|Mi|Do|Fr|Sa|So|MO|DI|MI|DO|FR|SA|SO)(?![\p{L}\ufffd])/u;
const DAILY_PATTERN = /\b(pro|am|je|jeden) tag\b|\/ ?tag\b/gi;
const PERIOD_PATTERN =
  /woch|w.{1,2}chent|wöch|\bwö\.|\bw(tl|o)\b|week|monat|\bmtl|quartal|j.{1,2}hrl|jahr|\d ?-?(tag|t.{0,2}g[il])|\btag(e|en)?\b|t.{1,2}gig|(zwei|drei)t.{1,2}gl|(mon|diens|donners|frei|sams|sonn|werk)tag|sonnabend|dialyse|zyklus|\b(alle|jede[nr]?) (\d|zwei|drei|vier)|\bq\d/i;
const SCHEME_PATTERN =
  /schema|\bplan\b|\binr\b|quick|siehe|\b(nach|laut|lt\.?) (\w*wert|bz\b|blut|spiegel|an(gabe|weisung|ordnung)|r.{1,2}cksprache|ausweis|pass)|im wechsel|abwechselnd|alternier|pause|reduz|redukt|schleich|steiger|erh.{1,2}hen|aufdos|titr|\bdann\b|danach|einmalig|\b(ab|bis|beginn|start)\b|\d{1,2}\.\d{1,2}\.|\d:\d\d|\buhr\b|st.{1,2}ndl/i;
const DURATION_PATTERN =
  /(\bf.{1,2}r|\b.{1,2}ber|\bmax\.?|\bnoch|^|[,;] ?) ?\d+ (tage?|wochen?)\b( lang)?|\b\d+ (tage?|wochen?) lang|\bbis (zum |einschl\. )?\d{1,2}\.\d{1,2}\.\d*|(zeitlich )?befristet/gim;
/** Substances and brands that are commonly given once a week or less often. */
const NON_DAILY_PRODUCT_PATTERN =
  /methotrexat|\bmtx|metex|lantarel|trexject|nordimet|alendron|fosamax|fosavance|risedron|actonel|ibandron|bonviva|dulaglutid|trulicity|ozempic|wegovy|tirzepatid|mounjaro|etanercept|adalimumab|denosumab|prolia|dekristol.* 20\.?000|c(h)?olecalciferol.* (20\.?000|0[.,]5 mg)/i;

/** Removes the words that only repeat `weekday`. Another weekday's name stays. */
function removeWeeklyPhrases(text: string, weekday: number): string {
  return text.replace(WEEKLY_PATTERN, (phrase, _prefix, dayName?: string) =>
    !dayName || `${dayName.toLowerCase()}s` === GERMAN_WEEKDAYS[weekday - 1] ? '' : phrase,
  );
}

export function hasNonDailyPeriod(text: string): boolean {
  return (
    PERIOD_PATTERN.test(text.replace(DAILY_PATTERN, '')) || WEEKDAY_ABBREVIATION_PATTERN.test(text)
  );
}

export function isNonDailyProduct(name: string): boolean {
  return NON_DAILY_PRODUCT_PATTERN.test(name);
}

export function isDiscontinuedText(text: string): boolean {
  return DISCONTINUED_PATTERN.test(text);
}

interface DosingText {
  /** The heading, the instructions and any other text that can qualify the dose. */
  text: string;
  hasAmounts: boolean;
  freeTextDose: string | null;
  weekday: number | null;
}

/** Returns `null` only where the amounts alone describe the dosing. */
export function getRestriction({
  text,
  hasAmounts,
  freeTextDose,
  weekday,
}: DosingText): Restriction | null {
  const wholeText = `${text}\n${freeTextDose ?? ''}`;
  if (isDiscontinuedText(wholeText)) return 'discontinued';
  if (AS_NEEDED_PATTERN.test(wholeText)) {
    // "1-0-0, zusätzlich bei Bedarf" has a regular dose as well.
    const isMixed = /zus.{1,2}tzl|\+/i.test(wholeText) || /-.*-/.test(freeTextDose ?? '');
    return isMixed ? 'special_dosing' : 'as_needed';
  }
  if (!hasAmounts || freeTextDose !== null) return 'free_text';

  const textWithoutDuration = text.replace(DURATION_PATTERN, '');
  const remainingText =
    weekday === null ? textWithoutDuration : removeWeeklyPhrases(textWithoutDuration, weekday);
  if (
    hasNonDailyPeriod(remainingText) ||
    SCHEME_PATTERN.test(remainingText) ||
    CONDITION_PATTERN.test(remainingText) ||
    // Tested before the weekly phrases go, which would hide the "2" of "2-wöchentlich".
    /([2-9]|zwei|drei|vier)(?: ?x| ?mal)? ?-?w.{1,2}chentl/i.test(text)
  ) {
    return 'special_dosing';
  }
  return textWithoutDuration === text ? null : 'time_limited';
}
