// What people have recorded of a species. Only open records count, whoever the viewer is.
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { toObservation } from '../../visibility/observationFields.js';
import { selectObservationRows, type ObservationRow } from '../../visibility/observationRows.js';
import { publicScope } from '../../visibility/scopes.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { Observation } from '../observations/schemas.js';
import type { SpeciesDetail } from './detailSchemas.js';

const RECENT_PHOTO_COUNT = 12;
const LOCAL_KNOWLEDGE_COUNT = 10;

type SpeciesActivity = Pick<SpeciesDetail, 'monthCounts' | 'recentPhotos' | 'localKnowledge'>;

export async function getSpeciesActivity(
  database: Queryable,
  viewer: Viewer,
  speciesKey: number,
): Promise<SpeciesActivity> {
  const isOpenRecord = sql`o.species_key = ${speciesKey} AND ${publicScope.condition}`;

  async function listLatestObservations(condition: Sql, limit: number) {
    const latestRows = sql`(SELECT * FROM observations AS o WHERE ${isOpenRecord} AND ${condition}
                            ORDER BY o.observed_on DESC, o.id DESC LIMIT ${limit})`;
    const rows = await queryRows<ObservationRow>(
      database,
      sql`${selectObservationRows(latestRows)} ORDER BY o.observed_on DESC, o.id DESC`,
    );
    return rows.map((row) => toObservation(row, viewer));
  }

  const [monthCounts, withPhotos, withKnowledge] = await Promise.all([
    queryRows<SpeciesActivity['monthCounts'][number]>(
      database,
      sql`SELECT o.observed_month % 100 AS month, o.life_stage AS "lifeStage",
                 count(*) AS "recordCount"
          FROM observations AS o WHERE ${isOpenRecord} GROUP BY 1, 2 ORDER BY 1, 2`,
    ),
    listLatestObservations(
      sql`EXISTS (SELECT FROM observation_photos WHERE observation_id = o.id)`,
      RECENT_PHOTO_COUNT,
    ),
    listLatestObservations(
      sql`o.local_knowledge IS NOT NULL
          AND o.project_id IN (SELECT id FROM projects WHERE allows_local_knowledge)`,
      LOCAL_KNOWLEDGE_COUNT,
    ),
  ]);

  return {
    monthCounts,
    recentPhotos: listFirstPhotos(withPhotos),
    localKnowledge: withKnowledge.flatMap(({ id, observedOn, localKnowledge, communityName }) =>
      localKnowledge
        ? [{ observationId: id, observedOn, text: localKnowledge, communityName }]
        : [],
    ),
  };
}

/** Several records can share a photo, which is then listed once. */
function listFirstPhotos(observations: Observation[]): SpeciesActivity['recentPhotos'] {
  const photos: SpeciesActivity['recentPhotos'] = [];
  for (const { id, observedOn, observerName, photoKeys, photoCredits } of observations) {
    const [key] = photoKeys;
    if (!key || photos.some((photo) => photo.key === key)) continue;
    const photoCredit = photoCredits.find((entry) => entry.key === key);
    const credit = photoCredit?.credit ?? observerName;
    photos.push({
      key,
      observationId: id,
      observedOn,
      credit,
      licence: photoCredit?.licence ?? null,
    });
  }
  return photos;
}

export async function listCommonSpeciesIds(database: Queryable, limit: number): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`SELECT species.id
        FROM (SELECT species_key, sum(row_count) AS record_count FROM species_cell_counts
              WHERE row_count > 0 GROUP BY species_key) AS counts
        JOIN species USING (species_key)
        ORDER BY record_count DESC, species.id LIMIT ${limit}`,
  );
  return rows.map((row) => row.id);
}
