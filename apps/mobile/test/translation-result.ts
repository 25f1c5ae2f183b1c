export function createTranslationResult(overrides = {}) {
  return {
    title: 'Discharge letter',
    summary: 'The letter names atrial fibrillation.',
    summaryTermSpans: [{ start: 17, end: 36, glossaryIndex: 0 }],
    documentKind: 'discharge_letter',
    documentDate: '2027-01-08',
    sourceLang: 'de',
    targetLang: 'en',
    translatorType: 'glossary',
    sourceLines: [
      { id: 0, page: 1, text: 'Paroxysmales Vorhofflimmern (I48.0)', isLowConfidence: false },
    ],
    sections: [],
    unexplainedLineIds: [],
    glossary: [
      {
        term: 'Vorhofflimmern',
        translatedTerm: 'Atrial fibrillation',
        explanation: 'The upper chambers of the heart beat unevenly.',
        origin: 'entry',
        sourceLineId: 0,
      },
    ],
    codes: [],
    labValues: [],
    medications: [],
    suggestedQuestions: [],
    ...overrides,
  };
}
