import { beforeEach, describe, expect, test } from 'vitest';
import { articlePageSchema } from '../../src/features/library/schemas.js';
import { putArticle } from '../factories/articles.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database, clock } = context;
const curator = await context.createUser({ role: 'curator' });

async function getPage(query: Record<string, unknown>) {
  return articlePageSchema.parse((await visitor.get('/articles').query(query).expect(200)).body);
}

async function listTitles(query: Record<string, unknown> = {}) {
  return (await getPage(query)).items.map(({ title }) => title);
}

beforeEach(() => database.query('DELETE FROM articles'));

test('a visitor reads a published article', async () => {
  const { id } = await putArticle(curator, { bodyRich: 'Count at **dawn**.' });

  const response = await visitor.get(`/articles/${id}`).expect(200);

  expect(response.body).toMatchObject({ bodyRich: 'Count at **dawn**.', isUnreviewed: false });
});

test('a draft is neither listed nor readable', async () => {
  const { id } = await putArticle(curator, { isPublished: false });

  expect(await listTitles()).toEqual([]);
  await visitor.get(`/articles/${id}`).expect(404);
});

test('the summary is the first paragraph without markup', async () => {
  const bodyRich = '## Start\n\nSee **the** [guide](https://example.org).\n\nMore.';

  expect((await putArticle(curator, { bodyRich })).summary).toBe('See the guide.');
});

test('the reading time follows the number of words', async () => {
  const article = await putArticle(curator, { bodyRich: 'बगुला '.repeat(600) });

  expect(article.readingMinutes).toBe(4);
});

test.each([{ kind: 'news' }, { topic: 'forests' }, { lang: 'ta' }] as const)(
  'the list is filtered by %o',
  async (filter) => {
    await putArticle(curator, { title: 'Other' });
    await putArticle(curator, { title: 'Expected', ...filter });

    expect(await listTitles(filter)).toEqual(['Expected']);
  },
);

test('pages follow the order of the languages, and then the newest first', async () => {
  for (const [title, lang] of [
    ['Older Hindi', 'hi'],
    ['Newer Hindi', 'hi'],
    ['English', 'en'],
  ] as const) {
    clock.advance(1000);
    await putArticle(curator, { title, lang });
  }

  const firstPage = await getPage({ lang: 'hi,en', limit: 1 });
  const laterTitles = await listTitles({ lang: 'hi,en', cursor: firstPage.nextCursor });

  expect([firstPage.items[0]?.title, ...laterTitles]).toEqual([
    'Newer Hindi',
    'Older Hindi',
    'English',
  ]);
});

test.each([{ lang: 'xx' }, { topic: 'sport' }, { cursor: 'abc' }, { q: 'a\0' }])(
  'the query %o is refused',
  async (query) => {
    await visitor.get('/articles').query(query).expect(400);
  },
);

describe('search', () => {
  test('needs every word, from the title or the text', async () => {
    await putArticle(curator, { title: 'Herons', bodyRich: '- Count at **dawn**' });
    await putArticle(curator, { title: 'Herons again', bodyRich: 'Count at dusk' });

    expect(await listTitles({ q: 'DAWN heron' })).toEqual(['Herons']);
  });

  test('tells apart words that differ in a vowel sign', async () => {
    for (const title of ['दिन', 'दान', 'புலி', 'பல்லி']) await putArticle(curator, { title });

    expect(await listTitles({ q: 'दिन' })).toEqual(['दिन']);
    expect(await listTitles({ q: 'புலி' })).toEqual(['புலி']);
  });

  test('ignores the choice of nasal sign and the nukta', async () => {
    await putArticle(curator, { title: 'गाँव की फ़ोटो' });

    expect(await listTitles({ q: 'गांव फोटो' })).toHaveLength(1);
  });

  test('does not match the address of a link', async () => {
    await putArticle(curator, { bodyRich: '[Guide](https://example.org)' });

    expect(await listTitles({ q: 'example' })).toEqual([]);
  });

  test.each(['%', '_', '\\', "' OR 1=1 --", 'heron | !egret'])('treats %s as text', async (q) => {
    await putArticle(curator);

    expect(await listTitles({ q })).toEqual([]);
  });
});
