import { PipelineError } from '../src/pipeline/pipeline-error.js';
import { getLineIds, type Translator } from '../src/pipeline/translators/index.js';

/** Returns a fixed, schema-valid result for every report. */
export function createFakeTranslator(): Translator {
  return {
    type: 'model',
    translate: ({ segments }) =>
      Promise.resolve({
        title: 'Discharge letter',
        summary: 'The letter mentions hypertension.',
        summaryTermSpans: [{ start: 20, end: 32, glossaryIndex: 0 }],
        sections: [
          {
            heading: 'Diagnoses',
            body: 'The letter says that the blood pressure is high.',
            termSpans: [],
            sourceLineIds: getLineIds(segments.flatMap((segment) => segment.passages)),
          },
        ],
        glossary: [
          {
            term: 'Hypertonie',
            translatedTerm: 'hypertension',
            explanation: 'High blood pressure.',
            origin: 'entry',
            sourceLineId: null,
          },
        ],
        suggestedQuestions: ['What does this mean for me?'],
      }),
  };
}

export function createFailingTranslator(): Translator {
  return {
    type: 'model',
    translate: () =>
      Promise.reject(new PipelineError('translator_unavailable', 'The translator is set to fail')),
  };
}
