import { matchesFilter } from './articleFilter';

const article = {
  title: 'दिन की गिनती',
  bodyRich: 'Count at **dawn**.',
  topic: 'wetlands',
} as const;

test.each([
  ['', true],
  ['दिन DAW', true],
  ['दान', false],
  ['dawn dusk', false],
  ['.*', false],
])('the search for "%s" gives %s', (text, isExpectedToMatch) => {
  expect(matchesFilter(article, { text, topic: null })).toBe(isExpectedToMatch);
});

test('another topic does not match', () => {
  expect(matchesFilter(article, { text: '', topic: 'forests' })).toBe(false);
});
