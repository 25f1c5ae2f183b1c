import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDocument } from '../../../test/source-documents.js';
import { redactLines } from './index.js';

const redactText = (text, language?) =>
  redactLines(createDocument(text, language))
    .map((line) => line.text)
    .join('\n');

describe('names', () => {
  test.each([
    ['Ihre Patientin Lena Beispiel kam heute.', 'Ihre Patientin [NAME] kam heute.'],
    ['Frau YILMAZ, Fatma kam heute.', 'Frau [NAME] kam heute.'],
    ['Herr van der Linde kam.', 'Herr [NAME] kam.'],
    ['Prof. Dr. med. K.-H. Beispiel', 'Prof. Dr. med. [NAME]'],
    ['Name: Nguyen Vorname: Thi Mai', 'Name: [NAME] Vorname: [NAME]'],
    ['Beispiel, Lena, *1.2.1950', '[NAME], *[BIRTH_DATE]'],
    ['Wir sahen Frau\nBeispiel heute.', 'Wir sahen Frau\n[NAME] heute.'],
    ['Der Ehemann, Kemal Demir, kommt.', 'Der Ehemann, [NAME], kommt.'],
    [
      'Name\tVorname\tGeb.-Datum\nDemir\tKemal\t12.03.1944',
      'Name\tVorname\tGeb.-Datum\n[NAME]\t[NAME]\t[BIRTH_DATE]',
    ],
    ['ROUTINE\tDEMIR Kemal\ngeb.: 31.10.1967', 'ROUTINE\t[NAME]\ngeb.: [BIRTH_DATE]'],
    ['Demir Kemal, 17.05.1949\nBericht vom 5.1.2026', '[NAME], [BIRTH_DATE]\nBericht vom 5.1.2026'],
    ['Ehefrau Vreni ist informiert.', 'Ehefrau [NAME] ist informiert.'],
    ['OÄ Dr.in Lena Beispiel', 'OÄ Dr.in [NAME]'],
    ['med. pract. Lena Beispiel', 'med. pract. [NAME]'],
    ['Dipl.-Psych. Lena Beispiel', 'Dipl.-Psych. [NAME]'],
    ['Weber, Hans (67)\nHerr Weber kam.', '[NAME] (67)\nHerr [NAME] kam.'],
    ['Befundet: Beispiel', 'Befundet: [NAME]'],
    ['Lena Beispiel\nLindenweg 3', '[NAME]\n[ADDRESS]'],
    ['Mit freundlichen Grüßen\nA. Demir\tLena Beispiel', 'Mit freundlichen Grüßen\n[NAME]\t[NAME]'],
  ])('are masked in %j', (text, expected) => {
    expect(redactText(text)).toBe(expected);
  });

  test.each(['Lena', 'Lenas', 'OBERHUBER', 'Oberhuher'])(
    'are masked again when repeated as %s',
    (mention) => {
      expect(redactText(`Patientin: Lena Oberhuber\nHeute fehlte ${mention}.`)).toBe(
        'Patientin: [NAME]\nHeute fehlte [NAME].',
      );
    },
  );

  test('leave an eponym that equals the family name', () => {
    expect(redactText('Herr Crohn hat einen Morbus Crohn.')).toBe(
      'Herr [NAME] hat einen Morbus Crohn.',
    );
  });

  test('end before the next noun', () => {
    expect(redactText('Name: Lena Demir\nWir gaben Frau Demir Ibuprofen.')).toContain(
      '[NAME] Ibuprofen',
    );
  });
});

test.each([
  ['geboren am 24. Dezember 1961', 'geboren am [BIRTH_DATE]'],
  ['geb. O7.08.l958', 'geb. [BIRTH_DATE]'],
  ['geb. 1.2.1950\nSeite 2, 01.02.1950', 'geb. [BIRTH_DATE]\nSeite 2, [BIRTH_DATE]'],
  ['wohnhaft Hauptstr. 8, 47809 Krefeld, kam', 'wohnhaft [ADDRESS], kam'],
  ['Zum Alten Hof 3\n59063 Hamm', '[ADDRESS]\n[ADDRESS]'],
  ['Taborstraße 16\n1020 Wien', '[ADDRESS]\n[ADDRESS]'],
  ['Tel.: (02381) 18-0', 'Tel.: [PHONE]'],
  ['erreichbar unter 0171 2345678', 'erreichbar unter [PHONE]'],
  ['lena.beispiel@example.org', '[EMAIL]'],
  ['Fall-Nr. 2026/00123', 'Fall-Nr. [ID]'],
  ['AOK A123456789', 'AOK [ID]'],
])('masks the identifier in %j', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

test.each([
  ['en', 'Mr. Smith, DOB: 04/15/1952, 12 Baker Street', 'Mr. [NAME], DOB: [BIRTH_DATE], [ADDRESS]'],
  ['fr', 'M. Jean DUPONT, né le 12/05/1948', 'M. [NAME], né le [BIRTH_DATE]'],
  [
    'tr',
    'Adı Soyadı: Ayşe Işık\tDoğum Tarihi: 01.02.1960',
    'Adı Soyadı: [NAME]\tDoğum Tarihi: [BIRTH_DATE]',
  ],
  ['es', 'Paciente: María de la Cruz\tDNI: 12345678Z', 'Paciente: [NAME]\tDNI: [ID]'],
  ['it', 'Sig.ra Anna Neri, nata il 01/02/1960', 'Sig.ra [NAME], nata il [BIRTH_DATE]'],
  ['pl', 'Imię i nazwisko: Jan Łęcki\tPESEL: 60020112345', 'Imię i nazwisko: [NAME]\tPESEL: [ID]'],
  ['ru', 'ФИО: Иванов Иван Иванович', 'ФИО: [NAME]'],
  ['uk', 'Дата народження: 01.02.1960', 'Дата народження: [BIRTH_DATE]'],
  ['ro', 'Nume: Ion Popescu', 'Nume: [NAME]'],
  ['el', 'Ονοματεπώνυμο: Νίκος Παππάς', 'Ονοματεπώνυμο: [NAME]'],
  ['hr', 'Ime i prezime: Ivan Horvat', 'Ime i prezime: [NAME]'],
  ['pt', 'Nome: João dos Santos', 'Nome: [NAME]'],
  ['ar', 'اسم المريض: محمد أحمد', 'اسم المريض: [NAME]'],
  ['fa', 'تاریخ تولد: ۱۳۴۰/۰۲/۰۱', 'تاریخ تولد: [BIRTH_DATE]'],
])('masks labelled fields in %s', (language, text, expected) => {
  expect(redactText(text, language)).toBe(expected);
});

test.each([
  'Stationär vom 09.03.2026 bis 14.03.2026.',
  'Morbus Parkinson, M. Crohn, Hashimoto-Thyreoiditis',
  'Sehr geehrte Frau Kollegin, sehr geehrter Herr Kollege,',
  'Wir informierten die Patientin.\nRegelrechter Heilungsverlauf',
  'Da die Patientin Übelkeit angab',
  'ASS Protect 100 mg 1-0-0',
  'Prim. Hyperparathyreoidismus',
  'MR Schädel ohne Befund',
  'INR 0.99, Ref. 135-145',
  'Glukose 90 mg/dl 70-100 Harnstoff 30 mg/dl',
  'Dekristol 20000 Einheiten',
  'Thrombozyten\t250000\t/µl\t150000-400000',
])('keeps the clinical text %j', (text) => {
  expect(redactText(text)).toBe(text);
});

test('keeps the id, page and confidence of every line', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (texts) => {
      const document = createDocument(texts.map((text) => `Herr ${text}`).join('\n'));
      const omitText = (line) => ({ ...line, text: null });

      expect(redactLines(document).map(omitText)).toEqual(document.lines.map(omitText));
    }),
    { seed: 1 },
  );
});
