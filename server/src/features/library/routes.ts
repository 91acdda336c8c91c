import { defineRoute } from '../../http/defineRoute.js';
import { ApiError } from '../../http/problems.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findArticle, listEditableArticles, listPublishedArticles } from './queries.js';
import {
  articleInputSchema,
  articlePageSchema,
  articleSchema,
  editableQuerySchema,
  publishedQuerySchema,
} from './schemas.js';
import { deleteArticle, saveArticle } from './service.js';

const readerAccess = { level: 'public', rule: 'Only published articles.' } as const;
const curatorAccess = { level: 'curator', rule: 'Every article, drafts included.' } as const;

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `No article has the id ${id}`);
}

export const libraryRoutes = [
  defineRoute({
    method: 'get',
    path: '/articles',
    operationId: 'listArticles',
    summary: 'Lists and searches published resources and news',
    access: readerAccess,
    query: publishedQuerySchema,
    response: articlePageSchema,
    handler: ({ query, dependencies }) => listPublishedArticles(dependencies.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/articles/{id}',
    operationId: 'getArticle',
    summary: 'Returns a published article with its text',
    access: readerAccess,
    params: idParamsSchema,
    response: articleSchema,
    problems: ['not_found'],
    async handler({ params: { id }, dependencies }) {
      const article = await findArticle(dependencies.database, id);
      if (!article?.isPublished) throw createNotFoundError(id);
      return article;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/editable-articles',
    operationId: 'listEditableArticles',
    summary: 'Lists and searches drafts and published articles, last edited first',
    access: curatorAccess,
    query: editableQuerySchema,
    response: articlePageSchema,
    handler: ({ query, dependencies }) => listEditableArticles(dependencies.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/editable-articles/{id}',
    operationId: 'getEditableArticle',
    summary: 'Returns a draft or a published article with its text',
    access: curatorAccess,
    params: idParamsSchema,
    response: articleSchema,
    problems: ['not_found'],
    async handler({ params: { id }, dependencies }) {
      const article = await findArticle(dependencies.database, id);
      if (!article) throw createNotFoundError(id);
      return article;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/articles/{id}',
    operationId: 'saveArticle',
    summary: 'Creates or replaces an article, and publishes or unpublishes it',
    access: curatorAccess,
    params: idParamsSchema,
    body: articleInputSchema,
    response: articleSchema,
    problems: ['not_found'],
    handler: ({ params, body, dependencies }) => saveArticle(dependencies, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/articles/{id}',
    operationId: 'deleteArticle',
    summary: 'Deletes an article permanently',
    access: curatorAccess,
    params: idParamsSchema,
    handler: ({ params, dependencies }) => deleteArticle(dependencies.database, params.id),
  }),
];
