import type { ExtractedMedication } from '../../result.schema.js';
import { createPlaceholder } from '../../verification/index.js';
import type { Passage, Segment } from '../translator.types.js';

export interface MedicationStatement {
  placeholder: string;
  medication: ExtractedMedication;
  passage: Passage;
}

/** The part of a segment that one model call translates. */
export interface Chunk extends Segment {
  /** The passages, with a placeholder in place of each medication's name, strength and dose. */
  text: string;
  statements: MedicationStatement[];
}

/** Keeps a request with its glossary well inside a small context window. */
const MAX_CHUNK_LENGTH = 1000;

function splitSegment({ heading, passages }: Segment): Segment[] {
  const parts: Segment[] = [];
  let length = 0;
  for (const passage of passages) {
    const part = parts.at(-1);
    length += passage.text.length;
    if (part && length <= MAX_CHUNK_LENGTH) {
      part.passages.push(passage);
    } else {
      parts.push({ heading, passages: [passage] });
      length = passage.text.length;
    }
  }
  return parts;
}

/** Removes `field` where it is not part of a longer number: "5 mg" must not match in "25 mg". */
function removeField(text: string, field: string | null): string {
  if (!field) return text;
  const escapedField = field.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return text.replace(new RegExp(` ?(?<!\\d|\\d[.,])${escapedField}(?!\\d)`), '');
}

function insertPlaceholder(text: string, { placeholder, medication }: MedicationStatement): string {
  const { name, strength, doseText } = medication;
  const nameStart = text.indexOf(name);
  // Redaction may have masked the name; the placeholder then leads the passage.
  let before = text.slice(0, Math.max(nameStart, 0));
  let after = nameStart === -1 ? ` ${text}` : text.slice(nameStart + name.length);
  for (const field of [strength, doseText]) {
    const remainder = removeField(after, field);
    if (remainder === after) before = removeField(before, field);
    after = remainder;
  }
  return before + placeholder + after;
}

export function splitIntoChunks(segments: Segment[]): Chunk[] {
  let medicationCount = 0;
  return segments.flatMap(splitSegment).map((segment) => {
    const statements = segment.passages.flatMap((passage) =>
      passage.medications.map((medication) => {
        medicationCount += 1;
        return { placeholder: createPlaceholder(medicationCount), medication, passage };
      }),
    );
    const texts = segment.passages.map((passage) =>
      statements
        .filter((statement) => statement.passage === passage)
        // Braces of the report itself must not pass for a placeholder.
        .reduce(insertPlaceholder, passage.text.replace(/([{}])\1+/g, '$1')),
    );
    return { ...segment, text: texts.join('\n'), statements };
  });
}
