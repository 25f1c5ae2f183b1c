import { createGlossaryCollector } from '../glossary-collector.js';
import type { Translator, TranslatorOutput, TranslatorRequest } from '../translator.types.js';
import { getPhrases } from '../wording/phrases.js';
import { findKeyTerms, writeQuestions, writeSummary } from './overview.js';
import { writeSection } from './sections.js';

function explainReport(request: TranslatorRequest): TranslatorOutput {
  const collector = createGlossaryCollector(request);
  const sections = request.segments
    .map((segment) => writeSection(segment, collector, request))
    .filter((section) => section !== null);
  const keyTerms = findKeyTerms(collector, request);
  const summary = writeSummary(keyTerms, request);
  return {
    title: getPhrases(request.targetLang).titles[request.facts.documentKind],
    summary: summary.text,
    summaryTermSpans: summary.spans,
    sections,
    glossary: collector.items,
    suggestedQuestions: writeQuestions(keyTerms, request),
  };
}

/** Defines terms beside the quoted report text. It translates no sentences and states no facts. */
export function createGlossaryTranslator(): Translator {
  return { type: 'glossary', translate: (request) => Promise.resolve(explainReport(request)) };
}
