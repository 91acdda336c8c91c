import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { articlePageSchema } from '../../src/features/library/schemas.js';
import { buildArticle, putArticle } from '../factories/articles.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database, clock } = context;
const curator = await context.createUser({ role: 'curator' });

async function getEditablePage(query: Record<string, unknown> = {}) {
  const response = await curator.get('/editable-articles').query(query).expect(200);
  return articlePageSchema.parse(response.body);
}

beforeEach(async () => {
  await database.query('DELETE FROM articles');
  await database.query('DELETE FROM graphile_worker._private_jobs');
});

test('a curator reads a draft', async () => {
  const draft = await putArticle(curator, { isPublished: false, bodyRich: '' });

  await curator.get(`/editable-articles/${draft.id}`).expect(200, draft);
});

test("a curator's list pages through drafts and published articles, last edited first", async () => {
  await putArticle(curator, { title: 'Published' });
  clock.advance(1000);
  await putArticle(curator, { title: 'Draft', isPublished: false });

  const firstPage = await getEditablePage({ limit: 1 });
  const secondPage = await getEditablePage({ cursor: firstPage.nextCursor });

  const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
  expect(titles).toEqual(['Draft', 'Published']);
});

test('a repeated save stores one article', async () => {
  const { id } = await putArticle(curator);
  await putArticle(curator, {}, id);

  expect((await getEditablePage()).items).toHaveLength(1);
});

test('an unpublished article is gone for readers', async () => {
  const { id } = await putArticle(curator);
  await putArticle(curator, { isPublished: false }, id);

  await visitor.get(`/articles/${id}`).expect(404);
});

test('an edit keeps the date of the first publication', async () => {
  const { id, publishedAt } = await putArticle(curator);
  clock.advance(1000);

  expect(await putArticle(curator, { title: 'Edited' }, id)).toMatchObject({ publishedAt });
});

test.each([
  ['a blank title', { title: ' ' }],
  ['a published article without text', { bodyRich: ' ' }],
  ['text over the limit', { bodyRich: 'a'.repeat(30_001) }],
])('%s is refused', async (_name, overrides) => {
  await curator.put(`/articles/${randomUUID()}`).send(buildArticle(overrides)).expect(400);
});

test('a deleted article is gone for readers and curators', async () => {
  const { id } = await putArticle(curator);

  await curator.delete(`/articles/${id}`).expect(204);

  await visitor.get(`/articles/${id}`).expect(404);
  await curator.get(`/editable-articles/${id}`).expect(404);
  expect((await getEditablePage()).items).toEqual([]);
});

test('a late save does not bring a deleted article back', async () => {
  const { id } = await putArticle(curator);
  await curator.delete(`/articles/${id}`);

  await curator.put(`/articles/${id}`).send(buildArticle()).expect(404);
});

describe('news alerts', () => {
  async function countAlertJobs() {
    const { rowCount } = await database.query(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'matchNews'`,
    );
    return rowCount;
  }

  test('are requested once, at the first publication', async () => {
    const id = randomUUID();
    for (const isPublished of [false, true, true, false, true]) {
      await putArticle(curator, { kind: 'news', isPublished }, id);
    }

    expect(await countAlertJobs()).toBe(1);
  });

  test('are not requested for a draft or a resource', async () => {
    await putArticle(curator, { kind: 'news', isPublished: false });
    await putArticle(curator, { kind: 'resource' });

    expect(await countAlertJobs()).toBe(0);
  });
});
