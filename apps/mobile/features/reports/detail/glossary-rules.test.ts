import { getTermTitle, listCodeTerms } from './glossary-rules';

test.each([
  ['atrial fibrillation', 'en', 'Atrial fibrillation'],
  ['iskemi', 'tr', 'İskemi'],
  ['eGFR', 'en', 'eGFR'],
  ['mg/dl', 'en', 'mg/dl'],
])('titles %s in %s as %s', (translatedTerm, language, expectedTitle) => {
  expect(getTermTitle({ translatedTerm }, language)).toBe(expectedTitle);
});

const GLOSSARY = [{ term: 'Hypertonie' }, { term: 'Vorhofflimmern' }, { term: 'ton' }];
const HYPERTENSION_CODE = { code: 'I10', title: 'Essentielle Hypertonie', sourceLineId: 4 };

test('explains a code with the whole terms on its line', () => {
  const result = {
    glossary: GLOSSARY,
    codes: [HYPERTENSION_CODE],
    sourceLines: [{ id: 4, text: 'Arterielle Hypertonie (I10)' }],
  };

  expect(listCodeTerms(result, HYPERTENSION_CODE)).toEqual([{ term: 'Hypertonie' }]);
});

test('omits the term of another code on the same line', () => {
  const result = {
    glossary: GLOSSARY,
    codes: [HYPERTENSION_CODE, { code: 'I48.0', title: null, sourceLineId: 4 }],
    sourceLines: [{ id: 4, text: 'Hypertonie (I10), Vorhofflimmern (I48.0)' }],
  };

  expect(listCodeTerms(result, HYPERTENSION_CODE)).toEqual([{ term: 'Hypertonie' }]);
});
