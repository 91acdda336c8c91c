import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { buildSearchCondition } from '../../lib/buildSearchCondition.js';
import { selectIsoTimestamp } from '../../lib/selectIsoTimestamp.js';
import type { Article, ArticleSummary, EditableQuery, PublishedQuery } from './schemas.js';

const summaryColumns = sql`
  id, kind, title, lang, topic, summary, reading_minutes AS "readingMinutes",
  is_published AS "isPublished", is_unreviewed AS "isUnreviewed",
  ${selectIsoTimestamp(sql`published_at`)} AS "publishedAt",
  ${selectIsoTimestamp(sql`updated_at`)} AS "updatedAt"`;

export const articleColumns = sql`${summaryColumns}, body_rich AS "bodyRich"`;

/** Ordered by the position of an article's language in `lang`, then newest first. */
export async function listPublishedArticles(
  database: Queryable,
  { q, kind, topic, lang: languages, cursor, limit }: PublishedQuery,
) {
  // Negated, so that the whole sort key descends and compares as one row.
  const rank = sql`-coalesce(array_position(${languages ?? []}::text[], lang), 0)`;
  const items = await queryRows<ArticleSummary>(
    database,
    sql`SELECT ${summaryColumns} FROM articles
        WHERE is_published AND ${buildSearchCondition(q)}
          ${kind ? sql`AND kind = ${kind}` : empty}
          ${topic ? sql`AND topic = ${topic}` : empty}
          ${languages ? sql`AND lang = ANY (${languages})` : empty}
          ${cursor ? sql`AND (${rank}, published_at, id) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
        ORDER BY ${rank} DESC, published_at DESC, id DESC
        LIMIT ${limit + 1}`,
  );
  return createPage(items, limit, ({ lang, publishedAt, id }) => [
    languages ? -(languages.indexOf(lang) + 1) : 0,
    publishedAt,
    id,
  ]);
}

export async function listEditableArticles(
  database: Queryable,
  { q, cursor, limit }: EditableQuery,
) {
  const items = await queryRows<ArticleSummary>(
    database,
    sql`SELECT ${summaryColumns} FROM articles
        WHERE NOT is_deleted AND ${buildSearchCondition(q)}
          ${cursor ? sql`AND (updated_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY updated_at DESC, id DESC
        LIMIT ${limit + 1}`,
  );
  return createPage(items, limit, ({ updatedAt, id }) => [updatedAt, id]);
}

/** Finds a draft too. */
export function findArticle(database: Queryable, id: string): Promise<Article | undefined> {
  return queryOptionalRow<Article>(
    database,
    sql`SELECT ${articleColumns} FROM articles WHERE id = ${id} AND NOT is_deleted`,
  );
}
