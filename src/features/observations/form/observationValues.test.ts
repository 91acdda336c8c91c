import { createBlankValues, hasUserInput } from './observationValues';

const blankValues = createBlankValues('id', new Date('2024-07-15T05:00:00+05:30'));
const gpsPin = { lat: 12.97, lng: 77.59, accuracyM: 8 };

describe('hasUserInput', () => {
  test('ignores the GPS position of a blank form', () => {
    expect(hasUserInput({ ...blankValues, pin: gpsPin }, blankValues)).toBe(false);
  });

  test('counts a pin placed by hand', () => {
    const pin = { ...gpsPin, accuracyM: -1 };

    expect(hasUserInput({ ...blankValues, pin }, blankValues)).toBe(true);
  });

  test("counts a GPS position that replaces a saved record's pin", () => {
    const savedValues = { ...blankValues, pin: { ...gpsPin, lat: 10 } };

    expect(hasUserInput({ ...savedValues, pin: gpsPin }, savedValues)).toBe(true);
  });

  test('counts typed text', () => {
    expect(hasUserInput({ ...blankValues, notes: 'Calling' }, blankValues)).toBe(true);
  });
});
