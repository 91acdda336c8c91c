import { Lexer } from 'marked';

import { listTextRuns } from './tokens';

const parseRuns = (markdown: string) => listTextRuns(Lexer.lexInline(markdown));

test('nested styles add up', () => {
  expect(parseRuns('**a _b_**')).toEqual([
    { text: 'a ', isBold: true },
    { text: 'b', isBold: true, isItalic: true },
  ]);
});

test.each(['http://example.org', 'HTTPS://example.org/a?b=1'])('%s is a link', (url) => {
  expect(parseRuns(`[guide](${url})`)).toEqual([{ text: 'guide', url }]);
});

test.each(['javascript:alert(1)', 'tel:100', 'file:///a', 'vanika://records', '//example.org'])(
  'a link to %s keeps only its text',
  (url) => {
    expect(parseRuns(`[guide](${url})`)).toEqual([{ text: 'guide' }]);
  },
);

test('an image becomes a link with its description', () => {
  expect(parseRuns('![A heron](https://example.org/a.png)')).toEqual([
    { text: 'A heron', url: 'https://example.org/a.png' },
  ]);
});

test('HTML and its special characters stay as they were typed', () => {
  const markdown = '<b onclick="x()">a</b> & 1 < 2';

  expect(
    parseRuns(markdown)
      .map(({ text }) => text)
      .join(''),
  ).toBe(markdown);
});
