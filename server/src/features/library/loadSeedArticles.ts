import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import parseFrontMatter from 'gray-matter';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../../db/pool.js';
import { deriveTextFields } from './deriveTextFields.js';
import { contentFields } from './schemas.js';

const SEED_DIRECTORY = fileURLToPath(new URL('../../../data/articles', import.meta.url));

const contentSchema = z.object(contentFields);

async function readSeedArticle(fileName: string, index: number) {
  const { data, content } = parseFrontMatter(await readFile(path.join(SEED_DIRECTORY, fileName)));
  const article = contentSchema.parse({ ...data, kind: 'resource', bodyRich: content });
  return { ...article, ...deriveTextFields(article), fileName, index };
}

/**
 * Loads data/articles/*.md as published, unreviewed resources, listed in file name order. An id
 * derives from its file name. It is repeatable, and leaves edited and deleted articles alone.
 */
export async function loadSeedArticles(database: Queryable): Promise<void> {
  const fileNames = (await readdir(SEED_DIRECTORY)).filter((name) => name.endsWith('.md')).sort();
  const articles = await Promise.all(fileNames.map(readSeedArticle));
  await database.query(sql`
    INSERT INTO articles (id, kind, title, lang, topic, body_rich, summary, reading_minutes,
      search_text, is_published, is_unreviewed, published_at, updated_at)
    SELECT md5("fileName")::uuid, kind, title, lang, topic, "bodyRich", summary, "readingMinutes",
      "searchText", true, true, loaded_at, loaded_at
    FROM json_to_recordset(${JSON.stringify(articles)}) AS article (
        "fileName" text, index integer, kind text, title text, lang text, topic text,
        "bodyRich" text, summary text, "readingMinutes" integer, "searchText" text),
      LATERAL (SELECT now() - index * interval '1 millisecond' AS loaded_at) AS load_time
    ON CONFLICT (id) DO UPDATE SET
      title = excluded.title, lang = excluded.lang, topic = excluded.topic,
      body_rich = excluded.body_rich, summary = excluded.summary,
      reading_minutes = excluded.reading_minutes, search_text = excluded.search_text,
      updated_at = excluded.updated_at
    WHERE NOT articles.is_curator_edited
      AND (articles.title, articles.lang, articles.topic, articles.body_rich)
        IS DISTINCT FROM (excluded.title, excluded.lang, excluded.topic, excluded.body_rich)`);
}
