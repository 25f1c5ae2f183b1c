import type { SourceLine } from '../../result.schema.js';
import { foldText } from '../text-matching.js';
import { findAmounts } from './dose-patterns.js';
import type { Statement } from './statements.js';

/**
 * Returns the dose with which `nextLine` begins, unless one of `nextStatements` owns it. Words that
 * follow the dose may restrict it, so the result includes them: `1-0-0 montags`.
 */
export function readWrappedDose(nextLine: SourceLine, nextStatements: Statement[]): string | null {
  const [nextStatement] = nextStatements;
  const text = nextLine.text.slice(0, nextStatement?.name.start);
  const [dose] = findAmounts(foldText(text)).doses;
  if (nextLine.isLowConfidence || !dose || text.slice(0, dose.start).trim() !== '') return null;
  // Without a separator, as in `1-0-0 Pantoprazol 40 mg`, the dose leads the next entry.
  if (nextStatement && !/[,;]\s*$/.test(text)) return null;
  return text.replace(/[,;]\s*$/, '').trim();
}
