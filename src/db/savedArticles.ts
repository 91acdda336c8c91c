import type { Schemas } from '~/api/schemas';

import type { SqlExecutor } from './connection';

type Article = Schemas['Article'];

interface SavedArticleRow {
  article_json: string;
}

function parseArticle(row: SavedArticleRow): Article {
  return JSON.parse(row.article_json);
}

/** Saving a newer copy keeps the article's position in the list. */
export async function saveArticle(db: SqlExecutor, article: Article, now: Date): Promise<void> {
  await db.run(
    `INSERT INTO saved_articles (id, article_json, saved_at) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET article_json = excluded.article_json`,
    [article.id, JSON.stringify(article), now.getTime()],
  );
}

export async function deleteSavedArticle(db: SqlExecutor, id: string): Promise<void> {
  await db.run('DELETE FROM saved_articles WHERE id = ?', [id]);
}

export async function getSavedArticle(db: SqlExecutor, id: string): Promise<Article | null> {
  const row = await db.getFirst<SavedArticleRow>(
    'SELECT article_json FROM saved_articles WHERE id = ?',
    [id],
  );
  return row && parseArticle(row);
}

export async function listSavedArticles(db: SqlExecutor): Promise<Article[]> {
  const rows = await db.getAll<SavedArticleRow>(
    'SELECT article_json FROM saved_articles ORDER BY saved_at DESC, id',
  );
  return rows.map(parseArticle);
}
