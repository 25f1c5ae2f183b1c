import { expect, test } from 'vitest';

import { detectLanguage } from './language-detection.js';

const SENTENCES = {
  de: 'Die Wunde ist gut verheilt, und die Fäden wurden heute entfernt.',
  en: 'The wound has healed well, and the stitches were removed today.',
  tr: 'Yara iyi bir şekilde iyileşti ve dikişler bugün alındı.',
  fr: 'La plaie a bien cicatrisé et les fils ont été retirés ce matin.',
  ar: 'التأم الجرح بشكل جيد وتمت إزالة الغرز اليوم في العيادة.',
  es: 'La herida ha cicatrizado bien y hoy se han retirado los puntos.',
  it: 'La ferita è guarita bene e oggi sono stati rimossi i punti.',
  pl: 'Rana dobrze się zagoiła, a szwy zostały dzisiaj usunięte.',
  ru: 'Рана хорошо зажила, и сегодня были сняты все швы.',
  uk: 'Рана добре загоїлася, і сьогодні було знято всі шви.',
  ro: 'Rana s-a vindecat bine, iar firele au fost scoase astăzi.',
  el: 'Το τραύμα επουλώθηκε καλά και τα ράμματα αφαιρέθηκαν σήμερα.',
  hr: 'Rana je dobro zacijelila i šavovi su danas uklonjeni.',
  fa: 'زخم به خوبی بهبود یافته است و بخیه‌ها امروز کشیده شدند.',
  pt: 'A ferida cicatrizou bem e os pontos foram retirados hoje.',
};

test.each(Object.entries(SENTENCES))('detects %s', (language, sentence) => {
  expect(detectLanguage(sentence)).toBe(language);
});

test('judges by the whole text, not by its beginning', () => {
  const text = `${SENTENCES.en} `.repeat(8) + `${SENTENCES.pl} `.repeat(30);

  expect(detectLanguage(text)).toBe('pl');
});

test('assumes German for text without words', () => {
  expect(detectLanguage('4,7 139')).toBe('de');
});
