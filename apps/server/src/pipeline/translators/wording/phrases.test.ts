import { expect, test } from 'vitest';

import { LANGUAGE_CODES } from '../../languages.js';
import { getPhrases } from './phrases.js';

function listSlots(language) {
  return JSON.stringify(getPhrases(language)).match(/\{\w+\}/g);
}

test.each(LANGUAGE_CODES)('the %s phrases have the same slots as the English ones', (language) => {
  expect(listSlots(language)).toEqual(listSlots('en'));
});

test.each(LANGUAGE_CODES)('the %s cues hold only letters, spaces and wildcards', (language) => {
  const { cues, headingCues } = getPhrases(language);
  const allCues = [...Object.values(cues), ...Object.values(headingCues)].flat();
  expect(allCues.filter((cue) => !/^[\p{L}\u200c *]+$/u.test(cue))).toEqual([]);
});
