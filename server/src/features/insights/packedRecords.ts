// Reads the species and day of a selection's records, in the format of pack_record().
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { toDateNumber } from './periods.js';
import { selectBoundaryRecords, selectProjectRecords, type Selection } from './selection.js';
import { listSpeciesKeys } from './species.js';

/** The `speciesKey` of a record without a species. */
export const UNIDENTIFIED = 0;

const RECORD_BYTE_COUNT = 4;

const packedColumns = sql`o.species_key, o.observed_on, o.observed_month`;

interface PackedYear {
  year: number;
  records: Buffer;
}

/** Calls `visit` for each selected record, in no order. `yearMonth` is yyyymm. */
export async function forEachRecord(
  database: Queryable,
  selection: Selection,
  visit: (speciesKey: number, yearMonth: number) => void,
): Promise<void> {
  // A row of the roll-up holds a whole year and every group, so its records are filtered here.
  const { from, to, taxon } = selection;
  const firstDay = toDateNumber(from);
  const lastDay = toDateNumber(to);
  const isInGroup = sql`group_id = (SELECT id FROM taxon_groups WHERE name = ${taxon})`;
  const groupKeys = taxon && (await listSpeciesKeys(database, isInGroup));

  for (const query of listPackedQueries(selection)) {
    for (const { year, records } of await queryRows<PackedYear>(database, query)) {
      for (let offset = 0; offset < records.length; offset += RECORD_BYTE_COUNT) {
        const record = records.readInt32BE(offset);
        const speciesKey = record >> 9;
        const yearMonth = year * 100 + ((record >> 5) & 0b1111);
        const day = yearMonth * 100 + (record & 0b11111);
        if (day >= firstDay && day <= lastDay && (!groupKeys || groupKeys.has(speciesKey))) {
          visit(speciesKey, yearMonth);
        }
      }
    }
  }
}

/** Interior cells come from the roll-up. The other records are packed after their geometry test. */
function listPackedQueries(selection: Selection): Sql[] {
  const openQueries = selection.cellBatches.map(
    ({ interiorIds, boundaryIds }) => sql`
      SELECT observed_year AS year, string_agg(records, '') AS records FROM cell_records
      WHERE cell_id = ANY (${interiorIds})
        AND observed_year BETWEEN ${parseInt(selection.from)} AND ${parseInt(selection.to)}
      GROUP BY year
      UNION ALL ${packRecords(selectBoundaryRecords(selection, packedColumns, boundaryIds))}`,
  );
  return [...openQueries, ...selectProjectRecords(selection, packedColumns).map(packRecords)];
}

function packRecords(recordQuery: Sql): Sql {
  return sql`
    SELECT observed_month / 100 AS year,
           string_agg(pack_record(species_key, observed_on), '') AS records
    FROM (${recordQuery}) AS selected GROUP BY year`;
}
