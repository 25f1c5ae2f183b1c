/** HTML that is safe to insert as it is. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every string in it, and omits `false`, `null` and `undefined`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
