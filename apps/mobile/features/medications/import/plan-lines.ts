import {
  DAY_PARTS,
  getProductForm,
  splitFinalStrength,
  splitProductLabel,
  type KnownProduct,
  type PlanEntry,
  type PlanMedication,
  type PlanPreparation,
  type ProductLabel,
} from '@/features/scanning';

import type { DosageForm, DoseUnit } from '../medication.types';
import type { ImportLine, Restriction } from './import.types';
import {
  GERMAN_WEEKDAYS,
  getRestriction,
  hasNonDailyPeriod,
  isDiscontinuedText,
} from './restriction-rules';

const UNITS_BY_TEXT = new Map<string, DoseUnit>([
  ['Stück', 'piece'],
  ['Tropfen', 'drop'],
  ['Hub', 'puff'],
  ['Sprühstoß', 'puff'],
  ['Beutel', 'sachet'],
  ['IE', 'iu'],
  ['ml', 'ml'],
  ['mg', 'mg'],
]);
/** Long-term medication and self-medication: these headings say nothing about the dose. */
const NEUTRAL_SECTION_CODES = ['412', '418'];

function joinOptionalTexts(texts: (string | null | undefined)[], separator: string): string | null {
  return texts.filter(Boolean).join(separator) || null;
}

function getUnit(unitText: string | null, form: DosageForm): string | null {
  const unit = UNITS_BY_TEXT.get(unitText ?? '') ?? unitText;
  const isCountable = form === 'tablet' || form === 'capsule' || form === 'patch';
  return unit === 'piece' && isCountable ? form : unit;
}

/** What the plan prints takes precedence over what is known about its PZN. */
function getLabel(entry: PlanMedication, product: KnownProduct | undefined): ProductLabel {
  const { name, substances } = entry;
  const strength = joinOptionalTexts(
    substances.map((substance) => substance.strength),
    ' / ',
  );
  if (name) return splitProductLabel(name).strength ? splitFinalStrength(name) : { name, strength };
  const substanceNames = joinOptionalTexts(
    substances.map((substance) => substance.name),
    ' / ',
  );
  return {
    name: substanceNames ?? product?.name ?? '',
    strength: strength ?? product?.strength ?? null,
  };
}

/** Keeps the weekday and unknown attributes, without which the amounts would read as daily. */
function getDoseText(entry: PlanMedication): string | null {
  const { amountTexts, freeTextDose, unitText, weekday, unknownAttributes } = entry;
  const dose = joinOptionalTexts([amountTexts.join('-'), freeTextDose], ' ');
  return joinOptionalTexts(
    [
      weekday === null ? null : `nur ${GERMAN_WEEKDAYS[weekday - 1]}:`,
      dose,
      dose && unitText && `(${unitText})`,
      ...unknownAttributes.map((attribute) => `[${attribute}]`),
    ],
    ' ',
  );
}

function getPlanRestriction(entry: PlanMedication, hasAmounts: boolean): Restriction | null {
  const { sectionCode, sectionTitle, instructions, attachedText, reason, weekday } = entry;
  if (isDiscontinuedText(reason ?? '')) return 'discontinued';
  const restriction = getRestriction({
    text: [sectionTitle, instructions, attachedText].join('\n'),
    hasAmounts,
    freeTextDose: entry.freeTextDose,
    weekday,
  });
  if (restriction !== null && restriction !== 'time_limited') return restriction;

  const otherText = [reason, entry.followingNote].join('\n');
  const hasUnknownSection = sectionCode !== null && sectionTitle === null;
  const isSpecial =
    entry.unknownAttributes.length > 0 ||
    hasUnknownSection ||
    /besondere/i.test(sectionTitle ?? '') ||
    /bedarf/i.test(reason ?? '') ||
    hasNonDailyPeriod(otherText) ||
    isDiscontinuedText(otherText);
  return isSpecial ? 'special_dosing' : restriction;
}

function toMedicationLine(entry: PlanMedication, product: KnownProduct | undefined): ImportLine {
  const form = entry.formText ? getProductForm(entry.formText) : (product?.form ?? 'other');
  const label = getLabel(entry, product);
  const amounts = DAY_PARTS.map((dayPart, index) => ({
    dayPart,
    amount: entry[dayPart] ?? 0,
    text: entry.amountTexts[index] ?? '',
  })).filter(({ amount }) => amount > 0);
  const restriction = getPlanRestriction(entry, amounts.length > 0);
  const hasRelevantHeading =
    restriction !== null && !NEUTRAL_SECTION_CODES.includes(entry.sectionCode ?? '');
  return {
    ...label,
    isLabelFromTable:
      product?.origin === 'table' && entry.name === null && entry.substances.length === 0,
    pzn: entry.pzn,
    form,
    unit: getUnit(entry.unitText, form),
    amounts,
    weekday: entry.weekday,
    doseText: getDoseText(entry),
    instructions: joinOptionalTexts(
      [
        entry.instructions,
        entry.attachedText,
        restriction && entry.followingNote,
        hasRelevantHeading && entry.sectionCode !== '411' ? entry.sectionTitle : null,
      ],
      ' · ',
    ),
    reason: entry.reason,
    restriction,
  };
}

/** A preparation's one text holds its recipe and its dosing. */
function toPreparationLine({ text, attachedText }: PlanPreparation): ImportLine {
  const name = /^[^\n(,;]{3,60}(?=$|[\s(,;])/.exec(text)?.[0].trim() ?? text.slice(0, 60);
  return {
    name,
    strength: null,
    isLabelFromTable: false,
    pzn: null,
    form: getProductForm(name),
    unit: null,
    amounts: [],
    weekday: null,
    doseText: null,
    instructions: joinOptionalTexts([name === text ? null : text, attachedText], ' · '),
    reason: null,
    restriction: 'free_text',
  };
}

/** Returns one line per medication and preparation, in printed order. */
export function toPlanLines(
  entries: PlanEntry[],
  productsByPzn: Map<string, KnownProduct>,
): ImportLine[] {
  return entries.flatMap((entry) => {
    if (entry.kind === 'note') return [];
    if (entry.kind === 'preparation') return toPreparationLine(entry);
    return toMedicationLine(entry, productsByPzn.get(entry.pzn ?? ''));
  });
}
