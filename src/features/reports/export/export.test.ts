import Papa from 'papaparse';

import { createI18n } from '~/i18n/createI18n';

import { buildCompletenessSection } from '../document/detailSections';
import type { ReportDocument } from '../document/types';
import { renderCsv } from './renderCsv';
import { renderHtml } from './renderHtml';
import { getFileName } from './shareDocument';

/** Has `text` in every position that can hold text from a user or a data set. */
function buildDocument(text: string): ReportDocument {
  const table = { caption: text, columns: [{ label: text }], rows: [[{ text }]] };
  return {
    title: text,
    facts: [{ label: text, text }],
    sections: [
      {
        title: text,
        note: text,
        blocks: [
          { kind: 'text', text },
          { kind: 'table', table },
        ],
      },
    ],
  };
}

function listCsvCells(document: ReportDocument): string[] {
  return Papa.parse<string[]>(renderCsv(document), { delimiter: ',' }).data.flat().filter(Boolean);
}

test('markup in a title stays text in the HTML', async () => {
  const { t } = await createI18n('en');
  const html = renderHtml(buildDocument('<b>=1+1</b>'), { t, language: 'en' });
  expect(html).toContain('<h1>&lt;b&gt;=1+1&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>');
});

test.each([
  ['<b>=1+1</b>', '<b>=1+1</b>'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)\nsecond line', "'@SUM(A1)\nsecond line"],
  ['நீலகிரி, "ஊட்டி"', 'நீலகிரி, "ஊட்டி"'],
])('the text %j becomes the CSV cell %j', (text, expectedCell) => {
  expect(new Set(listCsvCells(buildDocument(text)))).toEqual(new Set([expectedCell]));
});

test('the CSV starts with a byte order mark', () => {
  expect(renderCsv(buildDocument('नीम')).startsWith('\uFEFFनीम')).toBe(true);
});

test('the CSV has plain numbers in place of formatted ones', () => {
  const facts = [
    { label: 'Records', text: '১,২৩,৪৫৬', value: 123456 },
    { label: 'Change', text: '-৫', value: -5 },
  ];
  expect(listCsvCells({ title: '', facts, sections: [] })).toEqual([
    'Records',
    '123456',
    'Change',
    '-5',
  ]);
});

test('a Bengali CSV has the share of recorded species in Latin digits', async () => {
  const locale = { t: (await createI18n('bn')).t, language: 'bn' } as const;
  const diversity = { shannon: 1, simpson: 0.5, chao1: 20, rarefaction: [] };
  const sections = [buildCompletenessSection(diversity, 17, locale)];

  expect(listCsvCells({ title: '', facts: [], sections })).toContain('85%');
});

test.each([
  ['../<b>=1+1</b>', 'b-1-1-b-ta.pdf'],
  ['நீலகிரி அறிக்கை', 'நீலகிரி-அறிக்கை-ta.pdf'],
  ['???', 'report-ta.pdf'],
])('the title %j gives the file name %j', (title, expectedFileName) => {
  expect(getFileName(title, 'ta', 'pdf')).toBe(expectedFileName);
});
