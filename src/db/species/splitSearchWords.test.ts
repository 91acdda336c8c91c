import { splitSearchWords } from './splitSearchWords';

test('case, accents, hyphens and apostrophes make no difference', () => {
  expect(splitSearchWords('  Rüppell’s Red-vented ')).toEqual(['ruppells', 'red', 'vented']);
});

test.each(['किला', 'புலி', 'ಕೋಗಿಲೆ', 'ମୟୂର'])('%s stays one word with its vowel signs', (word) => {
  expect(splitSearchWords(word)).toEqual([word]);
});

test.each([
  ['a nukta', 'भेड़िया', 'भेडिया'],
  ['a candrabindu', 'साँप', 'सांप'],
  ['a chillu letter', 'മയി\u0D7D', 'മയി\u0D32\u0D4D\u200D'],
  ['a two-part vowel sign', 'க\u0BCBழி', 'க\u0BC7\u0BBEழி'],
])('both ways of typing %s are equal', (_description, first, second) => {
  expect(splitSearchWords(first)).toEqual(splitSearchWords(second));
});
