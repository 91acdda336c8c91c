import { formatCredit, formatLicence } from './licences';

test.each([
  ['CC-BY-4.0', 'CC BY 4.0'],
  ['CC-BY-NC-4.0', 'CC BY-NC 4.0'],
  ['CC0-1.0', 'CC0 1.0'],
  ['GODL-India', 'GODL-India'],
])('formatLicence spells %s as %s', (licence, expectedText) => {
  expect(formatLicence(licence)).toBe(expectedText);
});

test('formatCredit spells the licence after the author', () => {
  expect(formatCredit({ credit: 'A. Rao', licence: 'CC-BY-4.0' })).toBe('A. Rao · CC BY 4.0');
});
