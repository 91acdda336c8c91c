import { formatNumber, normalizeDigits } from './numbers';

test.each(['१२.०९', '১২.০৯', '૧૨.૦૯', '୧୨.୦୯', '௧௨.௦௯', '౧౨.౦౯', '೧೨.೦೯', '൧൨.൦൯'])(
  '%s normalizes to 12.09',
  (text) => {
    expect(normalizeDigits(text)).toBe('12.09');
  },
);

test('English numbers use Indian digit grouping', () => {
  expect(formatNumber(2_000_000, 'en')).toBe('20,00,000');
});
