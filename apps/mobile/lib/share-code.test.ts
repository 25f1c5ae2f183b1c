import { normalizeShareCode } from './share-code';

test.each(['ab12cd34', ' AB12-CD34 ', 'ab12 cd34', 'AB١٢–CD۳۴'])('reads %j as AB12CD34', (text) => {
  expect(normalizeShareCode(text)).toBe('AB12CD34');
});
