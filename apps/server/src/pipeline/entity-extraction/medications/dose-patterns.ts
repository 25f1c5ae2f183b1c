import { buildKeywordSource, findSpans, foldText, type Span } from '../text-matching.js';

const NUMBER = String.raw`\d{1,6}(?:[.,']\d{1,3}){0,2}`;
const STRENGTH_UNIT = String.raw`(?:mg|[µu]g|mcg|mikrogramm|g|ml|mmol|mval|meq|i\. ?e\.?|ie|iu|ui|e|мг|мкг|мл|ме|ملغ|مجم)`;
const STRENGTH_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d]|\d[.,])${NUMBER}(?: ?${STRENGTH_UNIT})?(?: ?[/+] ?${NUMBER}(?: ?${STRENGTH_UNIT})?){0,2}(?<!\d)(?:/ ?(?:ml|g|h|hub|dosis))?(?![\p{L}\d]| ?%| ?/ ?(?:[dm]?[li1]|m[2²]|kg|min|mol)(?!\p{L}))`,
  'gu',
);

const AMOUNT = String.raw`(?:\d ?[½¼¾]|[½¼¾]|(?:\d )?[123]/[234]|\d{1,2}(?:[.,]\d{1,2})?|o)`;
const SLOT_UNIT = String.raw`(?:mg|[µu]g|ml|i\. ?e\.?|ie|iu|ui|e|einheiten|units|tropfen|trpf\.?|gtt\.?|мг|ед)`;
const FREQUENCY = buildKeywordSource(
  'täglich, tägl., tgl., pro tag, am tag, wöchentlich, wöchentl., pro woche, monatlich, daily, a day, per day, weekly, a week, par jour, par semaine, al día, al giorno, dziennie, в день, на день, pe zi, dnevno, ao dia',
);
const DAY_PART_DOSE = String.raw`[1-6] ?[x×] ?(?:morgens|mittags|abends)(?!\p{L})`;
const TIMES = buildKeywordSource(
  'einmal, zweimal, dreimal, viermal, once, twice, three times, four times, une fois, deux fois, trois fois',
);

/** Amounts for morning, noon, evening and optionally night: `500-0-750 mg`, `1-0-1`, table cells. */
const SLOT_FORMS = [
  String.raw`(?:${AMOUNT}|\d{3,4})(?: ?- ?(?:${AMOUNT}|\d{3,4})){2,4} ?${SLOT_UNIT}(?!/)`,
  String.raw`${AMOUNT}(?: ?- ?${AMOUNT}){2,4}`,
  String.raw`[0-2](?:/[0-2]){2,3}`,
  String.raw`(?<=\t)(?:${AMOUNT}|-)(?:\t(?:${AMOUNT}|-)){2,3}(?:\t${SLOT_UNIT})?(?=\t|$)`,
];
const SLOT_SOURCE = String.raw`(?<![\p{L}\d/]|\d[.,-])(?:${SLOT_FORMS.join('|')})(?![\p{L}\d]|[.,/-]\d)`;
const FREQUENCY_SOURCES = [
  String.raw`(?<![\p{L}\d.,])${DAY_PART_DOSE}(?:(?:,| und)? ${DAY_PART_DOSE}){0,2}`,
  String.raw`(?<![\p{L}\d]|\d[.,])[1-6] ?[x×] ?(?:${FREQUENCY} ?)?(?:${NUMBER} ?(?:${STRENGTH_UNIT}|gtt\.?|hub|tropfen|trpf\.?)|${AMOUNT})(?![\p{L}\d]|[.,]\d| ?(?:[mc]m|[x×])(?!\p{L}))`,
  String.raw`(?:(?<![\p{L}\d.,])(?:[1-6] ?- ?)?[1-6][ -]?(?:[x×]|mal|times|fois|veces|volte|razy|раза?|рази|ori|puta|vezes)|${TIMES})[ /]?(?:${FREQUENCY}|(?<=x)(?:taglich|tagl\.?|tgl\.?)|(?<=/)(?:d|j|tag|jour|woche)(?!\p{L}))`,
  buildKeywordSource('od, bd, bid, tds, tid, qds, qid, nocte, mane'),
];
const SLOT_PATTERN = new RegExp(SLOT_SOURCE, 'u');
const SLOT_UNIT_PATTERN = new RegExp(`^${SLOT_UNIT}$`, 'u');
const DOSE_PATTERN = new RegExp([SLOT_SOURCE, ...FREQUENCY_SOURCES].join('|'), 'gu');

export interface Amounts {
  strengths: Span[];
  doses: Span[];
}

export function findAmounts(foldedText: string): Amounts {
  const doses = findSpans(foldedText, DOSE_PATTERN);
  // The `40 mg` of `2 x 40 mg` is part of the dose.
  const doseEnds = new Set(doses.map(({ end }) => end));
  const strengths = findSpans(foldedText, STRENGTH_PATTERN).filter(({ end }) => !doseEnds.has(end));
  return { strengths, doses };
}

export function isSlotUnit(text: string): boolean {
  return SLOT_UNIT_PATTERN.test(foldText(text));
}

/** Whether `text` has a strength or a hyphenated dose, as opposed to only a frequency. */
export function hasAmount(text: string): boolean {
  const foldedText = foldText(text);
  return SLOT_PATTERN.test(foldedText) || findSpans(foldedText, STRENGTH_PATTERN).length > 0;
}

/** Whether `foldedText` has a hyphenated dose such as `1-0-1`. */
export function hasDosePattern(foldedText: string): boolean {
  const dose = SLOT_PATTERN.exec(foldedText)?.[0] ?? '';
  return dose.includes('-') && /(?:^|-) ?(?:[01o½]|1\/2)(?![\d.,/])/.test(dose);
}
