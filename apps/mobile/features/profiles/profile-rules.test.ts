import { createProfileSchema } from './profile-rules';

const VALUES = { displayName: 'Anna', birthYear: '', allergies: '', conditions: '', notes: '' };
const parseProfile = (changes) =>
  createProfileSchema((key) => key, new Date(2027, 0, 10)).safeParse({ ...VALUES, ...changes });

test('stores blank optional fields as null', () => {
  expect(parseProfile({ allergies: '  ' }).data).toMatchObject({
    birthYear: null,
    allergies: null,
  });
});

test.each([' 1951 ', '١٩٥١', '۱۹۵۱'])('reads the birth year %j', (birthYear) => {
  expect(parseProfile({ birthYear }).data.birthYear).toBe(1951);
});

test.each(['51', '2028', '14.03.1951'])('refuses the birth year %s', (birthYear) => {
  expect(parseProfile({ birthYear }).error.issues[0].message).toBe('form.birthYearInvalid');
});

test.each([' ', 'a'.repeat(41)])('refuses the name %j', (displayName) => {
  expect(parseProfile({ displayName }).success).toBe(false);
});
