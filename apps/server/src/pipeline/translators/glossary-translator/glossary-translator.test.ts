import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createTextTranslator } from '../../../../test/translate-text.js';

const translate = await createTextTranslator();

async function getParagraphs(lines, options) {
  const { sections } = await translate(lines, options);
  return sections.flatMap((section) => section.body.split('\n'));
}

describe('sections', () => {
  test('follow the headings of the report', async () => {
    const { sections } = await translate([
      'Diagnosen:',
      'Hypertonie',
      'Familienanamnese: Mutter mit Karzinom.',
    ]);
    expect(sections.map((section) => section.heading)).toEqual([
      'Diagnoses (Diagnosen)',
      'Illnesses in the family (Familienanamnese)',
    ]);
  });

  test.each([
    ['Verdachtsdiagnose', 'Possible diagnoses, not confirmed'],
    ['Bisherige Medikation', 'Medicines taken so far'],
  ])('keep the qualification of the heading "%s"', async (heading, expected) => {
    const { sections } = await translate([`${heading}:`, 'Ramipril bei Hypertonie']);
    expect(sections[0].heading).toBe(`${expected} (${heading})`);
  });

  test('define a term below its quoted line', async () => {
    expect(await getParagraphs(['Diagnosen:', 'Vorhofflimmern'])).toEqual([
      '> Vorhofflimmern',
      expect.stringMatching(/^Atrial fibrillation \(Vorhofflimmern\): ./),
    ]);
  });

  test('define a term only once', async () => {
    const paragraphs = await getParagraphs(['Befund:', 'Stenose oben.', 'Weitere Stenosen unten.']);
    expect(paragraphs.filter((paragraph) => !paragraph.startsWith('> '))).toHaveLength(1);
  });

  test('rejoin a word that is hyphenated across lines', async () => {
    expect(await getParagraphs(['Es bestand kein Perikard-', 'erguss.'])).toContain(
      '> Es bestand kein Perikarderguss.',
    );
  });

  test('quote every sentence of a covered line', async () => {
    expect(await getParagraphs(['Bekannte Hypertonie. Bitte nicht selbst fahren.'])).toContain(
      '> Bitte nicht selbst fahren.',
    );
  });

  test('leave out the letterhead and the signature', async () => {
    const { sections } = await translate([
      'Klinik für Endoskopie und Sonographie',
      'Sehr geehrte Frau Kollegin,',
      'Diagnose: Hypertonie',
      'Mit freundlichen Grüßen',
      'Dr. med. Paul Lindner, Oberarzt',
    ]);
    expect(sections.flatMap((section) => section.sourceLineIds)).toEqual([2]);
  });

  test('link the printed term after a masked name', async () => {
    const [{ body, termSpans }] = (await translate(['Frau Ilse Brandner kam mit Ödemen zu uns.']))
      .sections;
    expect(body.slice(termSpans[0].start, termSpans[0].end)).toBe('Ödemen');
  });

  test('name the medication of a dose inside a sentence', async () => {
    expect((await getParagraphs(['Wir begannen mit Ramipril 5 mg 1-0-0.'])).at(-1)).toMatch(
      /^Ramipril 5 mg – Amount/,
    );
  });

  test('do not define everyday words', async () => {
    const { glossary } = await translate(['Die Therapie der Hypertonie begann gestern.']);
    expect(glossary.map((item) => item.term)).toEqual(['Hypertonie']);
  });

  test('write a dose in words', async () => {
    expect(await getParagraphs(['Medikation:', 'Ramipril 5 mg 1-0-½'])).toContain(
      'Amount in the report: 1 in the morning and ½ in the evening.',
    );
  });

  test('quote a wrapped dose with its medication', async () => {
    expect(await getParagraphs(['Medikation:', 'Ramipril 5 mg', '1-0-0'])).toContain(
      '> Ramipril 5 mg 1-0-0',
    );
  });

  test('quote a repaired code as repaired', async () => {
    expect(await getParagraphs(['Diagnosen:', 'Koronare Herzkrankheit (125.12)'])).toContain(
      '> Koronare Herzkrankheit (I25.12)',
    );
  });

  test('explain an as-needed heading', async () => {
    expect(await getParagraphs(['Bedarfsmedikation:', 'Ibuprofen 400 mg 1-1-1'])).toContainEqual(
      expect.stringMatching(/^As needed \(Bedarfsmedikation\)/),
    );
  });

  test('do not word a weekly dose as daily', async () => {
    expect((await getParagraphs(['Medikation:', 'MTX 15 mg 1-0-0 montags'])).at(-1)).toContain(
      '(Monday)',
    );
  });

  test('isolate a German quotation in an Arabic result', async () => {
    const [quotation] = await getParagraphs(['Medikation:', 'Ramipril 5 mg 1-0-0'], {
      targetLang: 'ar',
    });
    expect(quotation).toBe('> \u2066Ramipril 5 mg 1-0-0\u2069');
  });

  test('warn about a line that was read with low confidence', async () => {
    const translatePhoto = await createTextTranslator({ lowConfidenceLineIds: [0] });
    expect((await translatePhoto(['Kreatinin 1,32 mg/dl'])).sections[0].body).toContain(
      'hard to read',
    );
  });
});

describe('negation, doubt and history', () => {
  const negation = 'Here the report says “no”, “not” or “without”.';
  const uncertainty = 'The report says that this is not certain.';

  test.each([
    ['Kein Perikarderguss.', 'Kein Perikarderguss', negation],
    ['Hypertonie ohne Ödeme, Puls kräftig.', 'ohne Ödeme', negation],
    ['Kein Fieber, Husten oder Ödem.', 'Kein Fieber, Husten oder Ödem', negation],
    [
      'Synkopen, Husten und Fieber wurden verneint.',
      'Synkopen, Husten und Fieber wurden verneint',
      negation,
    ],
    ['Es stellt sich ein Hämatom dar. Fraktur ausgeschlossen.', 'Fraktur ausgeschlossen', negation],
    ['Keine wes. Stenose.', 'Keine wes. Stenose', negation],
    ['Karzinom mit tumorfreien Lymphknoten.', 'tumorfreien', negation],
    [
      'Kein Ödem am linken Bein bei seit Jahren bekannter Hypertonie.',
      'Kein Ödem am linken Bein bei seit …',
      negation,
    ],
    ['Kein Verdacht auf Pneumonie.', 'Kein Verdacht auf Pneumonie', negation],
    [
      'Eine Pneumonie ist nicht ausgeschlossen.',
      'Eine Pneumonie ist nicht ausgeschlossen',
      uncertainty,
    ],
    ['V.a. Pneumonie', 'V.a. Pneumonie', uncertainty],
    ['Ein Erguss ließ sich nicht nachweisen.', 'Ein Erguss ließ sich nicht nachweisen', negation],
    ['Stenose II°. Erguss nicht nachweisbar.', 'Erguss nicht nachweisbar', negation],
    ['Hypertonie, Metastasen: keine', 'Metastasen: keine', negation],
    ['Epilepsie (Verdacht)', 'Epilepsie (Verdacht)', uncertainty],
    ['Bandscheibenprolaps?', 'Bandscheibenprolaps?', uncertainty],
    ['Der Vater hatte ein Karzinom.', 'Vater', 'This is about the family.'],
    ['Z.n. Myokardinfarkt', 'Z.n. Myokardinfarkt', 'This lies in the past.'],
  ])('are pointed out directly below "%s"', async (line, clause, note) => {
    expect((await getParagraphs(['Befund:', line]))[1]).toBe(`“${clause}”: ${note}`);
  });

  test('cover the term in front of a Turkish cue', async () => {
    const paragraphs = await getParagraphs(['Pnömoni şüphesi mevcuttur.'], { sourceLang: 'tr' });
    expect(paragraphs[1]).toBe(`“Pnömoni şüphesi mevcuttur”: ${uncertainty}`);
  });

  test('keep a term out of the summary and the questions', async () => {
    const { summary, suggestedQuestions } = await translate([
      'Diagnosen:',
      'Kein Perikarderguss',
      'V.a. Pneumonie',
    ]);
    expect([summary, ...suggestedQuestions].join(' ')).not.toMatch(/pericard|pneumonia/i);
  });
});

describe('overview', () => {
  const lines = [
    'Entlassungsbrief',
    'Diagnosen:',
    'Vorhofflimmern',
    'Medikation:',
    'Apixaban 5 mg 1-0-1',
  ];

  test('names the kind of document and its contents', async () => {
    expect((await translate(lines)).summary).toMatch(
      /^This is a discharge letter\..* The report also names medicines\./,
    );
  });

  test('links the terms of the summary', async () => {
    const { summary, summaryTermSpans } = await translate(lines);
    expect(
      summaryTermSpans.map(({ start, end }) => summary.slice(start, end).toLowerCase()),
    ).toEqual(['atrial fibrillation']);
  });

  test('proposes a question about a diagnosis', async () => {
    expect((await translate(lines)).suggestedQuestions[0]).toMatch(
      /^What does “atrial fibrillation” in my report mean/i,
    );
  });
});

test('marks a term that is explained from its word parts', async () => {
  const { glossary } = await translate(['Befund: Nephromegalie']);
  expect(glossary.find((item) => item.term === 'Nephromegalie')).toMatchObject({
    origin: 'word_parts',
    explanation: expect.stringMatching(
      /^Explained from the parts of the word: nephro?- \(.+\) \+ -megalie \(/,
    ),
  });
});

test('links only printed or translated terms in any report', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'Ödem',
      'kein',
      'V.a.',
      'Befund:',
      'Ramipril 5 mg 1-0-0',
      'Frau Brandner',
      ' ',
      '. ',
      '-\n',
      '\n',
      '\t',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { size: 'medium' }), async (fragments) => {
      const { sections, glossary } = await translate(['Diagnose: Hypertonie', fragments.join('')]);
      for (const { body, termSpans } of sections) {
        for (const { start, end, glossaryIndex } of termSpans) {
          const { term, translatedTerm } = glossary[glossaryIndex];
          const expected = [term, translatedTerm].map((text) => text.slice(0, 2).toLowerCase());
          expect(expected).toContain(body.slice(start, end).slice(0, 2).toLowerCase());
        }
      }
    }),
    { seed: 1 },
  );
});
