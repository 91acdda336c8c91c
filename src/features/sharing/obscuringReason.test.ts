import { getObscuringReason } from './obscuringReason';

const record = { speciesId: 'pavo-cristatus', blurLocation: false };
const commonSpecies = { status: 'LC', isSensitive: false } as const;

test('a common species is not obscured', () => {
  expect(getObscuringReason(record, commonSpecies)).toBeNull();
});

test('an endangered species is obscured', () => {
  expect(getObscuringReason(record, { ...commonSpecies, status: 'EN' })).toBe('threatened');
});

test('a sensitive species is obscured whatever its category', () => {
  expect(getObscuringReason(record, { ...commonSpecies, isSensitive: true })).toBe('threatened');
});

test('a record without a species is obscured', () => {
  expect(getObscuringReason({ ...record, speciesId: null }, null)).toBe('unidentified');
});

test('blurLocation obscures a common species', () => {
  expect(getObscuringReason({ ...record, blurLocation: true }, commonSpecies)).toBe('blurred');
});
