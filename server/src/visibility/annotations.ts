// Which fields and geometry of an annotation a viewer may see. `buildVisibleCondition` decides the
// rows, as it does for observations. Every fragment refers to the annotations table as `o`.
import sql, { type Sql } from 'sql-template-tag';
import type { Annotation, OwnAnnotation } from '../features/annotations/schemas.js';
import { makeEnvelope } from '../geometry/fragments.js';
import type { BoundingBox } from '../lib/coordinates.js';
import { selectReviewOutcome } from '../records/reviewOutcome.js';
import type { Viewer } from './viewer.js';

/** Holds exact values. Pass it through `toAnnotation` or `toOwnAnnotation` before it is sent. */
export interface AnnotationRow extends Omit<OwnAnnotation, 'isOwner' | 'isObscured' | 'updatedAt'> {
  updatedAt: Date;
  /** null unless the annotation is obscured. */
  roundedCentre: Annotation['geometry'] | null;
}

export const selectAnnotationRows = sql`
  SELECT o.id, o.user_id AS "userId", o.change_version AS "changeVersion",
    o.updated_at AS "updatedAt", o.category, o.title, o.note, o.project_id AS "projectId",
    o.sharing, o.blur_location AS "blurLocation", o.is_sample AS "isSample",
    ST_AsGeoJSON(o.geometry, 15)::json AS geometry,
    CASE WHEN o.blur_location THEN ST_AsGeoJSON(o.public_geometry)::json END AS "roundedCentre",
    CASE o.moderation_state WHEN 'visible' THEN 'synced' ELSE o.moderation_state::text END AS status,
    ${selectReviewOutcome('annotation')} AS review,
    (SELECT display_name FROM users WHERE id = o.user_id) AS "authorName"
  FROM annotations AS o`;

/** Tests the geometry that `viewer` sees, so that a small box cannot locate an obscured one. */
export function buildAnnotationBoundsCondition(viewer: Viewer, bbox: BoundingBox): Sql {
  const touchesPublicGeometry = sql`ST_Intersects(o.public_geometry, ${makeEnvelope(bbox)})`;
  if (!viewer) return touchesPublicGeometry;
  return sql`(o.user_id IS DISTINCT FROM ${viewer.id} AND ${touchesPublicGeometry}
    OR o.user_id = ${viewer.id} AND ST_Intersects(o.geometry, ${makeEnvelope(bbox)}))`;
}

export function toAnnotation(row: AnnotationRow, viewer: Viewer): Annotation {
  const isOwner = viewer !== null && row.userId === viewer.id;
  if (isOwner || !row.roundedCentre) return { ...getCompleteView(row), isOwner };
  return {
    ...getPublicFields(row),
    isOwner: false,
    geometry: row.roundedCentre,
    title: null,
    note: null,
    projectId: null,
    userId: null,
    authorName: null,
    blurLocation: null,
    updatedAt: null,
  };
}

export function toOwnAnnotation(row: AnnotationRow): OwnAnnotation {
  const { changeVersion, review } = row;
  return { ...getCompleteView(row), isOwner: true, changeVersion, review };
}

function getPublicFields({ id, blurLocation, isSample, category, sharing, status }: AnnotationRow) {
  return { id, isObscured: blurLocation, isSample, category, sharing, status };
}

function getCompleteView(row: AnnotationRow) {
  return {
    ...getPublicFields(row),
    geometry: row.geometry,
    title: row.title,
    note: row.note,
    projectId: row.projectId,
    userId: row.userId,
    authorName: row.authorName,
    blurLocation: row.blurLocation,
    updatedAt: row.updatedAt.toISOString(),
  };
}
