import { isPlanForProfile } from './patient-rules';

const PLAN = { patientName: 'Ayşe Yılmaz', patientBirthYear: 1950 };

test.each([
  ['Ayse', null, true],
  ['Oma Ayşe', 1950, true],
  ['Mehmet Yılmaz', null, false],
  ['Ayşe', 1985, false],
])('for the profile %s, born %s, returns %s', (displayName, birthYear, expected) => {
  expect(isPlanForProfile(PLAN, { displayName, birthYear })).toBe(expected);
});
