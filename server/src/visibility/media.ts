import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryOptionalRow } from '../db/queries.js';
import { buildReviewableCondition } from './reviews.js';
import { buildVisibleCondition } from './scopes.js';
import type { Viewer } from './viewer.js';

/** A photo is visible to its uploader, and to whoever may see or review a record that uses it. */
export async function isMediaVisible(database: Queryable, viewer: Viewer, key: string) {
  const media = await queryOptionalRow(
    database,
    sql`SELECT key FROM media
        WHERE key = ${key} AND (user_id = ${viewer?.id ?? null} OR EXISTS (
          SELECT FROM observation_photos JOIN observations AS o ON o.id = observation_id
          WHERE media_key = ${key}
            AND (${buildVisibleCondition(viewer)} OR ${buildReviewableCondition(viewer)})))`,
  );
  return media !== undefined;
}
