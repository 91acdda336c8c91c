import { randomUUID } from 'node:crypto';
import { articleSchema, type ArticleInput } from '../../src/features/library/schemas.js';
import type { ApiClient } from '../support/apiClient.js';

export function buildArticle(overrides: Partial<ArticleInput> = {}): Partial<ArticleInput> {
  return {
    kind: 'resource',
    title: 'Counting herons',
    lang: 'en',
    topic: 'wetlands',
    bodyRich: 'Count at dawn.',
    isPublished: true,
    ...overrides,
  };
}

export async function putArticle(
  curator: ApiClient,
  overrides: Partial<ArticleInput> = {},
  id: string = randomUUID(),
) {
  const response = await curator.put(`/articles/${id}`).send(buildArticle(overrides)).expect(200);
  return articleSchema.parse(response.body);
}
