import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { extractFromText } from '../../../../test/source-documents.js';

const HEADER = 'Untersuchung\tErgebnis\tEinheit\tReferenzbereich\n';
const extractLabValues = (text, language?) => extractFromText(text, language).labValues;
const extractRows = (rows) => extractLabValues(HEADER + rows);

describe('result', () => {
  test.each([
    ['Kalium\t4,7\tmmol/l\t3,5 - 5,1', { valueText: '4,7', value: 4.7, comparator: null }],
    ['CRP\t<5\tmg/l\t<5', { valueText: '<5', value: 5, comparator: '<', refHigh: 5 }],
    ['eGFR\t>90\tml/min/1,73 m²\t>60', { valueText: '>90', comparator: '>', refLow: 60 }],
    ['TSH\t<0,5\tmU/l\t0,27-4,2', { value: 0.5, comparator: '<', refLow: 0.27, refHigh: 4.2 }],
    ['HBs-Ag\tnegativ\tnegativ', { valueText: 'negativ', value: null }],
    ['Eiweiß\t++\tnegativ', { valueText: '++', value: null }],
    ['Thrombozyten\t250.000\t/µl\t150.000-400.000', { value: 250000, refLow: 150000 }],
    ['Plaquettes 250 000 /mm3 (150 000 - 400 000)', { value: 250000, refLow: 150000 }],
    ['BE\t-3,1\tmmol/l\t-2 - +2', { value: -3.1 }],
    ['Hb 11,4 - 12,0 - 15,6 g/dl', { value: 11.4, refLow: 12, refHigh: 15.6 }],
    ['Gesamteiweiß\t+ 8,2\tg/dl\t6,0-8,0', { parameter: 'Gesamteiweiß', value: 8.2 }],
    ['INR\t1.11)\t2.0-3.5', { value: 1.1 }],
    ['CA 19-9 12 U/ml <37', { parameter: 'CA 19-9', value: 12 }],
    ['Interleukin 6\t4,0\tpg/ml\t<7', { parameter: 'Interleukin 6', value: 4 }],
  ])('is read from %j', (row, expected) => {
    expect(extractRows(row)).toMatchObject([expected]);
  });

  test('follows the decimal separator of the document', () => {
    expect(extractRows('TSH\t1.950\tmU/l\t0.270 - 4.200')).toMatchObject([{ value: 1.95 }]);
  });

  test('is read from Arabic-Indic digits', () => {
    expect(extractLabValues('Hb\t١٣٫٥\tg/dL\t١٢-١٦', 'ar')).toMatchObject([
      { value: 13.5, refLow: 12 },
    ]);
  });

  test('survives any choice of separators', () => {
    const hundredths = fc.integer({ min: 1, max: 99_999 });
    const separators = fc.tuple(
      fc.constantFrom(',', '.'),
      fc.constantFrom('\t', ' ', ' | '),
      fc.constantFrom('-', ' - ', ' – ', ' bis '),
    );
    fc.assert(
      fc.property(
        hundredths,
        hundredths,
        hundredths,
        separators,
        (value, low, width, [decimal, cell, dash]) => {
          const format = (number) => (number / 100).toFixed(2).replace('.', decimal);
          const row = [
            'Ferritin',
            format(value),
            'µg/l',
            format(low) + dash + format(low + width),
          ].join(cell);

          expect(extractLabValues(row)).toMatchObject([
            { value: value / 100, refLow: low / 100, refHigh: (low + width) / 100 },
          ]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('range', () => {
  test.each([
    ['3.6-10.0', 3.6, 10],
    ['< 0.41', null, 0.41],
    ['-2 - +2', -2, 2],
    ['bis 35', null, 35],
    ['- 35', null, 35],
    ['4.6-18.72)', 4.6, 18.7],
    ['m 13,5-17,5 w 12-16', null, null],
    ['', null, null],
  ])('%j has the bounds %s and %s', (range, refLow, refHigh) => {
    expect(extractRows(`Ferritin\t9\tµg/l\t${range}`)).toMatchObject([{ refLow, refHigh }]);
  });

  test.each([
    'HbA1c\t6,0 H\t%\t40-56',
    'Triglyzeride\t1,9\tmmol/l\t04-17',
    'Kalium\t4,7\tmmol/l\t35 - 5,1',
  ])('is withheld when OCR lost a separator in %j', (row) => {
    expect(extractRows(row)).toMatchObject([{ refLow: null, refHigh: null }]);
  });
});

test.each([
  ['mg/di', 'mg/dl'],
  ['Hg/l', 'µg/l'],
  ['HWg/l', 'µg/l'],
  ['U/I', 'U/l'],
  ['UA', 'U/l'],
  ['mmol', 'mmol/l'],
  ['mmoll', 'mmol/l'],
  ['109/l', '10^9/l'],
  ['mg/L', 'mg/L'],
])('reads the unit %s as %s', (printedUnit, unit) => {
  expect(extractRows(`Ferritin\t14,6\t${printedUnit}\t15 - 150`)).toMatchObject([{ unit }]);
});

describe('table layout', () => {
  test.each([
    'Analyse\tErgebnis\tVorwert\tEinheit\tReferenz\nNatrium\t139\t141\tmmol/l\t136-145',
    'Analyse\tVorwert\tErgebnis\tEinheit\tReferenz\nNatrium\t141\t139\tmmol/l\t136-145',
    'Analyse\tReferenz\tEinheit\tErgebnis\nNatrium\t136-145\tmmol/l\t139',
    'Analyse\tEinheit\tReferenz\t01.02.2026\t03.02.2026\nNatrium\tmmol/l\t136-145\t141\t139',
    'Analyse\tMethode\tErgebnis\tReferenz\nNatrium\tISE\t139 mmol/l\t136-145',
  ])('gives only the current value in %j', (text) => {
    expect(extractLabValues(text)).toMatchObject([
      { parameter: 'Natrium', value: 139, unit: 'mmol/l', refLow: 136, refHigh: 145 },
    ]);
  });

  test('skips a result whose date column is unknown', () => {
    expect(extractLabValues('Analyse\tEinheit\t01.02.2026\t03.02.2026\nTSH\tmU/l\t1,2')).toEqual(
      [],
    );
  });

  test.each(['CRP\tmg/l\t< 5', 'Eisen O,9 mg/l 0,5 - 1,7', 'Mangel\t< 20\tng/ml'])(
    'finds no result in the row %j',
    (row) => {
      expect(extractRows(row)).toEqual([]);
    },
  );

  test('reads both rows of a page with two columns', () => {
    expect(extractRows('Lipase\t30\tU/l\t13-60\tAmylase\t50\tU/l\t28-100')).toMatchObject([
      { parameter: 'Lipase', value: 30, refHigh: 60 },
      { parameter: 'Amylase', value: 50, refHigh: 100 },
    ]);
  });

  test('reads an analyte that the glossary lacks', () => {
    expect(extractRows('Xylitol\t1,2\tmmol/l')).toMatchObject([
      { parameter: 'Xylitol', analyteId: null },
    ]);
  });
});

describe('running text', () => {
  test('gives each result of an enumeration', () => {
    expect(extractLabValues('Labor: Hb 9,4, Kreatinin 1,2, CRP 12 mg/l (Norm < 5)')).toMatchObject([
      { value: 9.4 },
      { value: 1.2 },
      { value: 12, refHigh: 5 },
    ]);
  });

  test('gives the later value of a change', () => {
    expect(
      extractLabValues('Das Kreatinin stieg von 1,1 auf 1,8 mg/dl an und blieb dann stabil.'),
    ).toMatchObject([{ value: 1.8 }]);
  });

  test.each(['CRP 120 -> 14 mg/l', 'CRP von 120 mg/l auf 14 mg/l gefallen'])(
    'gives only the later value of "%s"',
    (text) => {
      expect(extractLabValues(text)).toMatchObject([{ value: 14, refLow: null }]);
    },
  );

  test('attributes a wrapped result to the line of its number, whose confidence applies', () => {
    expect(extractLabValues('Der Hb-Wert lag bei\n9,4 g/dl.')).toMatchObject([{ sourceLineId: 1 }]);
  });

  test.each([
    'Wir empfehlen ein Ziel-LDL < 55 mg/dl.',
    'Ziel: LDL < 55 mg/dl',
    'HbA1c-Ziel < 7 %',
    'Kalium 600 mg 1-0-0',
    'Ein Knoten von ca. 8 mm.',
    'Herzfrequenz\t88\t/min',
    'Öffnungszeiten\t8 - 18',
  ])('has no result in %j', (text) => {
    expect(extractLabValues(text)).toEqual([]);
  });
});

describe('analyte', () => {
  test('is the same for Hb and Hämoglobin', () => {
    expect(extractRows('Hb\t12\tg/dl\nHämoglobin\t13\tg/dl')).toMatchObject([
      { analyteId: 'haemoglobin' },
      { analyteId: 'haemoglobin' },
    ]);
  });

  test('is not that of blood under a urine heading', () => {
    expect(extractRows('Urinstatus\nLeukozyten\t500\t/µl\t<25')).toMatchObject([
      { analyteId: null },
    ]);
  });
});

describe('sampling date', () => {
  test('comes from its label', () => {
    expect(extractLabValues('geb. 01.01.1950\tEntnahme: 03.02.2026\nHb\t12\tg/dl')).toMatchObject([
      { takenAt: '2026-02-03' },
    ]);
  });

  test('changes with each dated paragraph', () => {
    expect(
      extractLabValues('Labor vom 2.9.2024:\nHb 9,1, CRP 30\n7.9.2024:\nHb 9,8, CRP 8').map(
        ({ takenAt }) => takenAt,
      ),
    ).toEqual(['2024-09-02', '2024-09-02', '2024-09-07', '2024-09-07']);
  });
});
