import { applyFormat, type Format } from './applyFormat';

/** In `markedText` and in the result, « and » enclose the selection. */
function formatMarkedText(markedText: string, format: Format): string {
  const selection = { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 };
  const result = applyFormat({ text: markedText.replace(/[«»]/g, ''), selection }, format);
  const { start, end } = result.selection;
  return `${result.text.slice(0, start)}«${result.text.slice(start, end)}»${result.text.slice(end)}`;
}

test.each<[string, Format, string, string]>([
  ['bold wraps the selection', 'bold', 'a «heron» flies', 'a **«heron»** flies'],
  ['bold leaves selected spaces outside', 'bold', 'a «heron »flies', 'a **«heron»** flies'],
  ['bold without a selection leaves the cursor inside', 'bold', 'a «»', 'a **«»**'],
  ['bold is removed by a second press', 'bold', 'a **«heron»**', 'a «heron»'],
  ['italic adds to bold', 'italic', '**«बगुला»**', '**_«बगुला»_**'],
  ['a heading takes only the current line', 'heading', 'a\nb«»c\nd', 'a\n## bc«»\nd'],
  ['a heading starts on an empty first line', 'heading', '«»\na', '## «»\na'],
  ['a heading is removed by a second press', 'heading', '## a«»', 'a«»'],
  ['numbers count the selected lines', 'numbers', '«a\nb»', '1. a\n2. b«»'],
  ['bullets replace numbers', 'bullets', '«1. a\n2. b»', '- a\n- b«»'],
  ['a link selects its address', 'link', 'the «guide»', 'the [guide](«https://»)'],
  ['a link without text puts the cursor in its label', 'link', '«»', '[«»](https://)'],
])('%s', (_name, format, markedText, expectedText) => {
  expect(formatMarkedText(markedText, format)).toBe(expectedText);
});
