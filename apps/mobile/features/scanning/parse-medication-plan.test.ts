import fc from 'fast-check';

import { createPlanPayload } from '@/test/medication-plans';

import { parseMedicationPlan } from './parse-medication-plan';
import { addPlanPage, listMissingPageNumbers } from './plan-pages';

const PAYLOAD = createPlanPayload('<S><M p="1983625" m="1" du="1" r="Blutdruck"/></S>');

function parseEntry(attributes) {
  return parseMedicationPlan(createPlanPayload(`<S><M ${attributes}/></S>`)).entries[0];
}

test('reads the patient and the print date', () => {
  expect(parseMedicationPlan(PAYLOAD)).toMatchObject({
    patientName: 'Anna Sommerfeld',
    patientBirthYear: 1951,
    printDate: '2027-01-08',
  });
});

test('pads the PZN to 8 digits', () => {
  expect(parseEntry('p="766699"').pzn).toBe('00766699');
});

test.each([
  ['2', 2],
  ['0', 0],
  ['1/2', 0.5],
  ['½', 0.5],
  ['0,25', 0.25],
  ['12,5', 12.5],
])('reads the amount %s', (text, expected) => {
  expect(parseEntry(`v="${text}"`)).toMatchObject({ morning: null, evening: expected });
});

test.each(['1.000', '1-2', '\ufffd', '11/2'])(
  'turns a dose with the amount %s into text',
  (text) => {
    expect(parseEntry(`m="1" v="${text}"`)).toMatchObject({
      morning: null,
      evening: null,
      freeTextDose: `1-0-${text}-0`,
    });
  },
);

test('keeps the unit code 0', () => {
  expect(parseEntry('du="0"')).toMatchObject({ unitCode: '0', unitText: 'Messbecher' });
});

test('decodes entities and line breaks', () => {
  expect(parseEntry('i="fr&#252;h &amp; sp&#xE4;t~&lt; 3"').instructions).toBe('früh & spät\n< 3');
});

test('reports attributes that it does not know', () => {
  expect(parseEntry('m="1" wo="8" iv="2"').unknownAttributes).toEqual(['wo=8', 'iv=2']);
});

test('keeps medications, preparations and notes in printed order', () => {
  const plan = parseMedicationPlan(
    createPlanPayload('<S c="418"><X t="Hinweis"/><R t="Salbe"/><M a="A"></M></S>'),
  );

  expect(plan.entries.map(({ kind }) => kind)).toEqual(['note', 'preparation', 'medication']);
});

test('reads a payload with a symbology prefix, a prolog and indentation like a compact one', () => {
  const payload = `]d1<?xml version="1.0"?>\r\n${PAYLOAD.replaceAll('><', '>\r\n\t<')}\n`;

  expect(parseMedicationPlan(payload)).toEqual(parseMedicationPlan(PAYLOAD));
});

test.each([
  ['a URL', 'https://example.org'],
  ['other XML', '<html><p>MP</p></html>'],
  ['the pipe format of version 2.0', 'MP|020|DE|DE|1'],
  ['an unclosed section', '<MP v="028"><S><M m="1"/></MP>'],
  ['an oversized payload', createPlanPayload('<S/>'.repeat(10_000))],
])('returns null for %s', (_description, payload) => {
  expect(parseMedicationPlan(payload)).toBeNull();
});

test('returns null for every truncated payload', () => {
  fc.assert(
    fc.property(
      fc.nat(PAYLOAD.length - 1),
      (length) => parseMedicationPlan(PAYLOAD.slice(0, length)) === null,
    ),
  );
});

test('never throws on a corrupted payload', () => {
  fc.assert(
    fc.property(fc.nat(PAYLOAD.length), fc.string(), (index, text) => {
      expect(() =>
        parseMedicationPlan(PAYLOAD.slice(0, index) + text + PAYLOAD.slice(index)),
      ).not.toThrow();
    }),
  );
});

describe('pages', () => {
  const createPage = (pageNumber) =>
    parseMedicationPlan(createPlanPayload('', `a="${pageNumber}" z="3"`));

  test('sorts pages and ignores a repeated one', () => {
    const pages = [3, 1, 3].map(createPage).reduce(addPlanPage, []);

    expect(pages.map(({ pageNumber }) => pageNumber)).toEqual([1, 3]);
  });

  test('lists the missing pages', () => {
    expect(listMissingPageNumbers([createPage(2)])).toEqual([1, 3]);
  });

  test('never combines the pages of two plans', () => {
    const otherPage = { ...createPage(2), instanceId: 'OTHER' };

    expect(addPlanPage([createPage(1)], otherPage)).toEqual([otherPage]);
  });
});
