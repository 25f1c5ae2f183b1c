export interface ProductLabel {
  name: string;
  strength: string | null;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const UNIT = String.raw`(?:mg|[µμu]g|mcg|mikrogramm|g|ml|I\.? ?E\.?|E\.?|%)`;
/** Matches `5 mg`, `5/25 mg`, `5 mg/12,5 mg`, `500 mg/ml` and `25 µg/h`. */
const STRENGTH_PATTERN = new RegExp(
  String.raw`(?:^|\s)((?:${NUMBER} ?/ ?)*${NUMBER} ?${UNIT}(?: ?/ ?(?:${NUMBER} ?)?(?:${UNIT}|h|dosis))*)(?![a-zäöü])`,
  'i',
);

/** Splits `Ramipril 5 mg Tabletten` into the text before the strength, and the strength. */
export function splitProductLabel(text: string): ProductLabel {
  const match = STRENGTH_PATTERN.exec(text);
  return { name: text.slice(0, match?.index).trim(), strength: match?.[1] ?? null };
}

/** Splits off only a final strength, so that no text, such as `retard`, is lost. */
export function splitFinalStrength(text: string): ProductLabel {
  const label = splitProductLabel(text);
  return label.name && label.strength && text.endsWith(label.strength)
    ? label
    : { name: text, strength: null };
}
