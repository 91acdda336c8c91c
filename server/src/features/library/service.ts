import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { enqueueNewsAlerts } from '../alerts/triggers.js';
import { deriveTextFields } from './deriveTextFields.js';
import { articleColumns, findArticle } from './queries.js';
import type { Article, ArticleInput } from './schemas.js';

/** Resolves to undefined when the article has been deleted. */
function upsertArticle(database: Queryable, id: string, input: ArticleInput, now: Date) {
  const { kind, title, lang, topic, bodyRich, isPublished, isReviewed } = input;
  const { summary, readingMinutes, searchText } = deriveTextFields(input);
  return queryOptionalRow<Article>(
    database,
    sql`INSERT INTO articles (id, kind, title, lang, topic, body_rich, summary, reading_minutes,
          search_text, is_published, published_at, updated_at, is_curator_edited)
        VALUES (${id}, ${kind}, ${title}, ${lang}, ${topic}, ${bodyRich}, ${summary},
          ${readingMinutes}, ${searchText}, ${isPublished}, ${isPublished ? now : null}, ${now}, true)
        ON CONFLICT (id) DO UPDATE SET
          kind = excluded.kind, title = excluded.title, lang = excluded.lang,
          topic = excluded.topic, body_rich = excluded.body_rich, summary = excluded.summary,
          reading_minutes = excluded.reading_minutes, search_text = excluded.search_text,
          is_published = excluded.is_published,
          published_at = coalesce(articles.published_at, excluded.published_at),
          updated_at = excluded.updated_at,
          is_unreviewed = articles.is_unreviewed AND NOT ${isReviewed}::boolean,
          is_curator_edited = true
        WHERE NOT articles.is_deleted
        RETURNING ${articleColumns}`,
  );
}

export function saveArticle({ database, clock }: Dependencies, id: string, input: ArticleInput) {
  return withTransaction(database, async (transaction): Promise<Article> => {
    const storedArticle = await findArticle(transaction, id);
    const article = await upsertArticle(transaction, id, input, clock.now());
    if (!article) throw new ApiError('not_found', `The article with the id ${id} has been deleted`);

    const isFirstPublication = article.isPublished && !storedArticle?.publishedAt;
    if (isFirstPublication && article.kind === 'news') await enqueueNewsAlerts(transaction, id);
    return article;
  });
}

/** Keeps the id, so that neither the seed loader nor a late save brings the article back. */
export async function deleteArticle(database: Queryable, id: string): Promise<void> {
  await database.query(sql`
    UPDATE articles
    SET is_deleted = true, is_published = false, is_curator_edited = true,
        title = '', body_rich = '', summary = '', search_text = ''
    WHERE id = ${id}`);
}
