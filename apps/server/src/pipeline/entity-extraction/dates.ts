import { z } from 'zod';

import type { LanguageCode } from '../languages.js';
import { buildKeywordSource, compileKeywords, sliceBefore, type Span } from './text-matching.js';

export interface DateMatch extends Span {
  /** `null` for a date that is impossible, ambiguous or not Gregorian. */
  isoDate: string | null;
}

const MONTH_NAMES = [
  'jan., januar*, jänner, janv*, ocak, enero, gennaio, stycz*, январ*, січ*, ianuarie, ιανουαρ*, siječ*, janeiro, يناير, ژانویه',
  'feb., februar*, févr*, şubat, febrero, febbraio, lut*, феврал*, лют*, φεβρουαρ*, veljač*, fevereiro, فبراير, فوریه',
  'mar., mrz., märz, march, mars, mart, marzo, marca, март*, берез*, martie, μαρτ*, ožuj*, março, مارس',
  'apr., april*, avril, nisan, abril, kwie*, апрел*, квіт*, απριλ*, travnja, أبريل, آوریل',
  'mai, may, mayıs, mayo, maggio, maja, мая, травня, μαΐου, svibnja, maio, مايو, مه',
  'jun., juni, june, juin, haziran, junio, giugno, czerwca, июня, червня, iunie, ιουν*, lipnja, junho, يونيو, ژوئن',
  'jul., juli, july, juil*, temmuz, julio, luglio, lipca, июля, липня, iulie, ιουλ*, srpnja, julho, يوليو, ژوئیه',
  'aug., august, août, ağustos, agosto, sierpnia, августа, серпня, αυγουστ*, kolovoza, أغسطس, اوت',
  'sep., sept., septemb*, eylül, septiembre, settembre, września, сентября, вересня, σεπτεμβρ*, rujna, setembro, سبتمبر, سپتامبر',
  'okt., oct., oktober, octob*, ekim, octubre, ottobre, października, октября, жовтня, octombrie, οκτωβρ*, outubro, أكتوبر, اکتبر',
  'nov., novemb*, kasım, noviembre, listopada, ноября, листопада, noiembrie, νοεμβρ*, studenog*, نوفمبر, نوامبر',
  'dez., dec., dezemb*, decemb*, aralık, diciembre, dicembre, grudnia, декабря, грудня, δεκεμβρ*, prosinca, ديسمبر, دسامبر',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => compileKeywords(names));
const MONTH = buildKeywordSource(...MONTH_NAMES);

const DATE_PATTERN = new RegExp(
  String.raw`(?<!\d[.,/-]?)(?:${[
    String.raw`(?<year1>\d{4})[-/.](?<month1>\d{1,2})[-/.](?<day1>\d{1,2})`,
    String.raw`(?<day2>\d{1,2})(?<separator>[./]|-(?=\d{1,2}-\d{4})) ?(?<month2>\d{1,2})\k<separator> ?(?<year2>\d{4}|\d{2})`,
    String.raw`(?<day3>\d{1,2})(?:\.|er|st|nd|rd|th| de)?[ -]?(?<month3>${MONTH})(?: de|,)?[ -]?(?<year3>\d{4})`,
    String.raw`(?<month4>${MONTH}) (?<day4>\d{1,2})(?:st|nd|rd|th)?,? (?<year4>\d{4})`,
  ].join('|')})(?!\d)`,
  'gu',
);

const BIRTH_LABELS = [
  'geb., geb.am, geb.dat., geb.-dat., geb.datum, geb.-datum, geboren, geburtsdatum, geburtstag',
  'born, dob, d.o.b., date of birth, birth date, birthdate, né le, née le, né(e) le, naissance, ddn',
  'doğum tarihi, d.tarihi, nacimiento, nacido, nacida, f.nac., nascita, nato il, nata il',
  'urodzenia, ur., urodzon*, рождения, д.р., народження, nașterii, născut*, γέννησης',
  'rođenja, rođen*, nascimento, nascido, nascida, الميلاد, الولادة, تولد, متولد',
];
const BIRTH_LABEL_PATTERN = new RegExp(
  String.raw`(?:${buildKeywordSource(...BIRTH_LABELS)}|\*)(?:[\s.,:|(]{0,6}(?:am|on|le|el|em|la))?[\s.,:|(]{0,8}$`,
  'u',
);

const MIN_ADULT_AGE_YEARS = 16;

const isoDateSchema = z.iso.date();

function parseMonth(monthText: string, language: LanguageCode): number {
  if (/^\d/.test(monthText)) return Number(monthText);
  // `listopada` is November in Polish and October in Croatian.
  if (language === 'hr' && monthText === 'listopada') return 10;
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthText)) + 1;
}

function convertToIsoDate(match: RegExpExecArray, language: LanguageCode): string | null {
  const readPart = (name: string): string =>
    [1, 2, 3, 4].map((variant) => match.groups?.[`${name}${variant}`] ?? '').join('');
  let day = Number(readPart('day'));
  let month = parseMonth(readPart('month'), language);
  let year = Number(readPart('year'));
  if (year < 100) year += year < 70 ? 2000 : 1900;

  if (language === 'en' && match.groups?.separator === '/') {
    // British and American order cannot be told apart unless one part exceeds 12.
    if (day <= 12 && month <= 12 && day !== month) return null;
    if (month > 12) [day, month] = [month, day];
  }
  const isoDate = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return year >= 1900 && year < 2100 && isoDateSchema.safeParse(isoDate).success ? isoDate : null;
}

export function findDates(foldedText: string, language: LanguageCode): DateMatch[] {
  if (!/\d/.test(foldedText)) return [];
  return Array.from(foldedText.matchAll(DATE_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    isoDate: convertToIsoDate(match, language),
  }));
}

/** Creates a predicate for dates so long before the latest of `isoDates` that they may be a birth date. */
export function createBirthYearCheck(isoDates: (string | null)[]): (isoDate: string) => boolean {
  const getYear = (isoDate: string | null): number => Number(isoDate?.slice(0, 4) ?? 0);
  const latestYear = isoDates.reduce((year, isoDate) => Math.max(year, getYear(isoDate)), 0);
  return (isoDate) => latestYear - getYear(isoDate) >= MIN_ADULT_AGE_YEARS;
}

/** Returns the offset of the birth label, such as `geb.` or `*`, that ends at `dateStart`. */
export function findBirthLabelStart(foldedText: string, dateStart: number): number | null {
  const match = BIRTH_LABEL_PATTERN.exec(sliceBefore(foldedText, dateStart, 40));
  return match ? dateStart - match[0].length : null;
}
