import type { Queryable } from '../../db/pool.js';
import { getLatestChangeVersion } from '../../records/changeVersions.js';
import { listTombstones } from '../../records/tombstones.js';
import { listAnnotationChanges } from '../annotations/queries.js';
import { listObservationChanges } from '../observations/queries.js';
import type { Change, ChangePage, ChangeQuery } from './schemas.js';

export async function listChanges(
  database: Queryable,
  ownerId: string,
  { since, limit }: ChangeQuery,
): Promise<ChangePage> {
  // Each table is read in its own snapshot. The common upper bound stops a later read from moving
  // nextVersion past a change that an earlier read missed.
  const until = await getLatestChangeVersion(database, ownerId);
  if (since >= until) return { items: [], nextVersion: until, hasMore: false };

  const range = { ownerId, since, until, limit: limit + 1 };
  const [observations, annotations, tombstones] = await Promise.all([
    listObservationChanges(database, range),
    listAnnotationChanges(database, range),
    listTombstones(database, range),
  ]);

  const changes: Change[] = [
    ...observations.map((record) => toChange('observation', record)),
    ...annotations.map((record) => toChange('annotation', record)),
    ...tombstones.map((tombstone) => ({ ...tombstone, record: null })),
  ].sort((a, b) => a.changeVersion - b.changeVersion);

  const items = changes.slice(0, limit);
  return {
    items,
    nextVersion: items.at(-1)?.changeVersion ?? until,
    hasMore: changes.length > limit,
  };
}

function toChange<Kind extends Change['kind'], Record extends Pick<Change, 'id' | 'changeVersion'>>(
  kind: Kind,
  record: Record,
) {
  return { kind, id: record.id, changeVersion: record.changeVersion, record };
}
