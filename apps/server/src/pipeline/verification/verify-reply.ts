import { findInventedNumbers } from './numbers.js';
import { findPlaceholders, replacePlaceholders } from './placeholders.js';

export interface ReplyContent {
  /** The text that must carry the required placeholders. */
  body: string;
  otherTexts: string[];
}

export interface ReplyConstraints {
  allowedNumbers: ReadonlySet<number>;
  requiredPlaceholders: string[];
  allowedPlaceholders: string[];
}

/** `description` is for the model and may quote report content. Only `rule` may be logged. */
export interface Violation {
  rule: 'schema' | 'missing_placeholder' | 'unknown_placeholder' | 'invented_number';
  description: string;
}

export function verifyReply(
  { body, otherTexts }: ReplyContent,
  constraints: ReplyConstraints,
): Violation[] {
  const text = [body, ...otherTexts].join('\n');
  const checks = [
    {
      rule: 'missing_placeholder',
      label: 'These placeholders are missing from the body',
      items: constraints.requiredPlaceholders.filter((placeholder) => !body.includes(placeholder)),
    },
    {
      rule: 'unknown_placeholder',
      label: 'These placeholders are not in the text',
      items: findPlaceholders(text).filter(
        (placeholder) => !constraints.allowedPlaceholders.includes(placeholder),
      ),
    },
    {
      rule: 'invented_number',
      label: 'These numbers are not in the text',
      items: findInventedNumbers(
        replacePlaceholders(text, () => '\n'),
        constraints.allowedNumbers,
      ),
    },
  ] as const;
  return checks
    .filter(({ items }) => items.length > 0)
    .map(({ rule, label, items }) => ({ rule, description: `${label}: ${items.join('; ')}` }));
}
