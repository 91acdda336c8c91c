import { beforeEach, expect, test } from 'vitest';
import { loadSeedArticles } from '../../src/features/library/loadSeedArticles.js';
import { articlePageSchema } from '../../src/features/library/schemas.js';
import { putArticle } from '../factories/articles.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database } = context;
const curator = await context.createUser({ role: 'curator' });

async function listArticles(lang = 'en') {
  return articlePageSchema.parse((await visitor.get('/articles').query({ lang })).body).items;
}

const migratedArticles = await listArticles();
const id = migratedArticles[0]?.id;

beforeEach(async () => {
  await database.query('DELETE FROM articles');
  await loadSeedArticles(database);
});

test('migrating publishes the seed articles as unreviewed', () => {
  expect(migratedArticles).toHaveLength(10);
  expect(migratedArticles.every(({ isUnreviewed }) => isUnreviewed)).toBe(true);
});

test('Hindi has the same topics as English, in the same order', async () => {
  const topics = (await listArticles('hi')).map(({ topic }) => topic);

  expect(topics).toEqual(migratedArticles.map(({ topic }) => topic));
});

test('a second load changes nothing', async () => {
  const expectedArticles = await listArticles();

  await loadSeedArticles(database);

  expect(await listArticles()).toEqual(expectedArticles);
});

test('a load updates an article whose file has changed', async () => {
  await database.query(`UPDATE articles SET title = 'Outdated' WHERE id = $1`, [id]);

  await loadSeedArticles(database);

  expect((await listArticles())[0]?.title).toBe(migratedArticles[0]?.title);
});

test("a load keeps a curator's edit", async () => {
  await putArticle(curator, { title: 'Edited' }, id);

  await loadSeedArticles(database);

  expect((await listArticles())[0]?.title).toBe('Edited');
});

test("a load keeps a curator's deletion", async () => {
  await curator.delete(`/articles/${id}`).expect(204);

  await loadSeedArticles(database);

  await visitor.get(`/articles/${id}`).expect(404);
});

test('only an explicit review clears the unreviewed mark', async () => {
  expect((await putArticle(curator, {}, id)).isUnreviewed).toBe(true);
  expect((await putArticle(curator, { isReviewed: true }, id)).isUnreviewed).toBe(false);
});
