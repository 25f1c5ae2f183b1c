import { findProduct, saveProductLabel, type KnownProduct } from '@/features/scanning';
import type { SqlExecutor } from '@/lib/database';

import type { Medication } from '../medication.types';
import {
  insertMedication,
  listMedications,
  reviseMedication,
  type MedicationChanges,
} from '../medications.repository';
import { hasClockTimes } from '../schedule/schedule-rules';
import type { ImportSource, Match, PreviewLine } from './import.types';
import { findNamedMedication, hasPlaceholderName } from './match-rules';

export interface ImportRequest {
  profileId: string;
  source: ImportSource;
  lines: PreviewLine[];
  medicationIdsToStop: string[];
}

/** The profile's own label for a PZN takes precedence over a remembered one and the table's. */
export async function findProducts(
  executor: SqlExecutor,
  profileId: string,
  pzns: string[],
): Promise<Map<string, KnownProduct>> {
  const medications = await listMedications(executor, profileId);
  const productsByPzn = new Map<string, KnownProduct>();
  for (const pzn of new Set(pzns)) {
    const medication = findNamedMedication(medications, pzn);
    const product = medication ? toProduct(medication) : await findProduct(executor, pzn);
    if (product) productsByPzn.set(pzn, product);
  }
  return productsByPzn;
}

function toProduct({ name, strength, form }: Medication): KnownProduct {
  return { name, strength, form, origin: 'user' };
}

function getChanges(
  { values, edits }: PreviewLine,
  { type, medication }: Match,
  source: ImportSource,
): MedicationChanges {
  const hasNewLabel =
    type === 'similar' || edits.label !== undefined || hasPlaceholderName(medication);
  const details = {
    name: hasNewLabel ? values.name : medication.name,
    strength: hasNewLabel ? values.strength : medication.strength,
    form: values.form === 'other' ? medication.form : values.form,
    pzn: type === 'similar' ? values.pzn : (values.pzn ?? medication.pzn),
    reason: values.reason ?? medication.reason,
  };
  if (type === 'duplicate') {
    const newInstructions = source === 'plan' ? values.instructions : null;
    return { ...details, instructions: newInstructions ?? medication.instructions };
  }
  const isReminderEnabled = medication.isReminderEnabled || !hasClockTimes(medication.frequency);
  return { ...values, ...details, isReminderEnabled };
}

/** Merging a duplicate keeps its schedule, with the clock times that the user chose. */
export async function importLines(
  transaction: SqlExecutor,
  { profileId, source, lines, medicationIdsToStop }: ImportRequest,
  now: Date,
): Promise<void> {
  for (const previewLine of lines.filter(({ isSelected }) => isSelected)) {
    const { values, edits, match } = previewLine;
    if (values.pzn && edits.label?.name)
      await saveProductLabel(transaction, values.pzn, edits.label);
    if (match && (match.type !== 'similar' || edits.isReplacing)) {
      const changes = getChanges(previewLine, match, source);
      await reviseMedication(transaction, match.medication.id, changes, now);
    } else {
      await insertMedication(transaction, { ...values, profileId, source }, now);
    }
  }
  for (const medicationId of medicationIdsToStop) {
    await reviseMedication(transaction, medicationId, { isStopped: true }, now);
  }
}
