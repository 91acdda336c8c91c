import sql, { type Sql } from 'sql-template-tag';
import { observedSpeciesJson } from '../../visibility/observationRows.js';
import { areaSummaryColumns } from '../areas/queries.js';

export function selectSpeciesJson(speciesKey: Sql): Sql {
  return sql`(SELECT ${observedSpeciesJson} FROM species WHERE species.species_key = ${speciesKey})`;
}

export function selectAreaJson(areaId: Sql): Sql {
  return sql`(
    SELECT to_json(summary)
    FROM (SELECT ${areaSummaryColumns} FROM areas WHERE areas.id = ${areaId}) AS summary)`;
}
