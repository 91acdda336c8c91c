import sql, { empty, join, raw } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { selectChangeRange, type ChangeRange } from '../../records/changeVersions.js';
import type { EditState } from '../../records/edits.js';
import {
  buildAnnotationBoundsCondition,
  selectAnnotationRows,
  toAnnotation,
  toOwnAnnotation,
  type AnnotationRow,
} from '../../visibility/annotations.js';
import { buildVisibleCondition } from '../../visibility/scopes.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { AnnotationInput, AnnotationListQuery } from './schemas.js';

interface StoredAnnotation extends Omit<AnnotationInput, 'updatedAt'>, EditState {
  id: string;
  userId: string;
  blurLocation: boolean;
  changeVersion: number;
}

export async function findVisibleAnnotation(database: Queryable, viewer: Viewer, id: string) {
  const row = await queryOptionalRow<AnnotationRow>(
    database,
    sql`${selectAnnotationRows} WHERE o.id = ${id} AND ${buildVisibleCondition(viewer)}`,
  );
  return row && toAnnotation(row, viewer);
}

export async function getOwnAnnotation(database: Queryable, ownerId: string, id: string) {
  const row = await queryRow<AnnotationRow>(
    database,
    sql`${selectAnnotationRows} WHERE o.id = ${id} AND o.user_id = ${ownerId}`,
  );
  return toOwnAnnotation(row);
}

/** Ordered by the random id, because the time of an obscured annotation is withheld. */
export async function listVisibleAnnotations(
  database: Queryable,
  viewer: Viewer,
  { bbox, cursor, limit }: AnnotationListQuery,
) {
  const rows = await queryRows<AnnotationRow>(
    database,
    sql`${selectAnnotationRows}
        WHERE ${buildVisibleCondition(viewer)}
          ${bbox ? sql`AND ${buildAnnotationBoundsCondition(viewer, bbox)}` : empty}
          ${cursor ? sql`AND o.id > ${cursor}` : empty}
        ORDER BY o.id LIMIT ${limit + 1}`,
  );
  const annotations = rows.map((row) => toAnnotation(row, viewer));
  return createPage(annotations, limit, (annotation) => annotation.id);
}

export async function listAnnotationChanges(database: Queryable, range: ChangeRange) {
  const rows = await queryRows<AnnotationRow>(
    database,
    sql`${selectAnnotationRows} ${selectChangeRange(range)}`,
  );
  return rows.map(toOwnAnnotation);
}

/** Leaves the moderation state alone, so an edit cannot undo a hide. */
export async function upsertAnnotation(transaction: Queryable, annotation: StoredAnnotation) {
  const editedValues = {
    change_version: annotation.changeVersion,
    updated_at: annotation.updatedAt,
    applied_edit_ids: annotation.appliedEditIds,
    geometry: sql`ST_GeomFromGeoJSON(${JSON.stringify(annotation.geometry)}::text)`,
    category: annotation.category,
    title: annotation.title,
    note: annotation.note,
    project_id: annotation.projectId,
    sharing: annotation.sharing,
    blur_location: annotation.blurLocation,
  };
  const columns = raw(Object.keys(editedValues).join(', '));
  const values = join(Object.values(editedValues));
  await transaction.query(sql`
    INSERT INTO annotations (id, user_id, ${columns})
    VALUES (${annotation.id}, ${annotation.userId}, ${values})
    ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values})
    WHERE annotations.user_id = excluded.user_id`);
}

export async function deleteAnnotationRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.query(sql`DELETE FROM annotations WHERE id = ${id}`);
}
