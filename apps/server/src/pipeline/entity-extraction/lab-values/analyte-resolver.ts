import type { DocumentInput } from '../extraction.types.js';
import type { AnalyteResolver } from './lab-tokens.js';

/** Wording that does not change which analyte a name denotes. */
const NEUTRAL_AFFIX =
  /^(?:serum|plasma)-?|-?(?:wert|spiegel)e?s?$| (?:im (?:serum|plasma|blut)|i\. ?[SP]\.?|level|\((?:EDTA|Jaff[eé]|enzym\p{L}*\.?|E?CLIA|CMIA|ELISA|ISE|HPLC|venös)\))$/iu;

/** Creates a memoized look-up of analyte ids for one document. */
export function createAnalyteResolver({ glossary, language }: DocumentInput): AnalyteResolver {
  const analyteIdsByName = new Map<string, string | null>();
  return (name) => {
    // In lower case, `ca.`, `mg` and `alt` are ordinary words.
    if (/^[a-z]{1,3}\.?$/.test(name)) return null;
    let analyteId = analyteIdsByName.get(name);
    if (analyteId === undefined) {
      analyteId =
        glossary.findAnalyteId(name, language) ??
        glossary.findAnalyteId(name.replace(NEUTRAL_AFFIX, ''), language);
      analyteIdsByName.set(name, analyteId);
    }
    return analyteId;
  };
}
