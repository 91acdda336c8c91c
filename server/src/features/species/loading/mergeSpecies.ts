import type pg from 'pg';
import sql from 'sql-template-tag';
import { queryRows } from '../../../db/queries.js';
import { lockSpeciesTable } from '../lockSpeciesTable.js';
import { MODEL_SOURCE } from '../sources.js';
import { assignSpeciesIds } from './assignSpeciesIds.js';
import type { IncomingSpecies, IncomingSynonym, SpeciesIds } from './types.js';

async function getStoredSpeciesIds(transaction: pg.ClientBase): Promise<SpeciesIds> {
  const rows = await queryRows<{ scientificName: string; id: string }>(
    transaction,
    sql`SELECT scientific_name AS "scientificName", id FROM species`,
  );
  return new Map(rows.map((row) => [row.scientificName, row.id]));
}

/**
 * Adds and updates species, and returns their ids. It keeps what a curator has set, never puts
 * model-labelled values over sourced ones, never clears a sensitive mark and writes no equal row.
 */
export async function mergeSpecies(
  transaction: pg.ClientBase,
  species: IncomingSpecies[],
  synonyms: IncomingSynonym[] = [],
): Promise<SpeciesIds> {
  // Concurrent loaders would both find a species absent.
  await lockSpeciesTable(transaction);
  const scientificNames = species.map((row) => row.scientificName);
  const ids = assignSpeciesIds(scientificNames, await getStoredSpeciesIds(transaction), synonyms);
  const rows = species.map((row, index) => ({ ...row, index, id: ids.get(row.scientificName) }));

  await transaction.query(sql`
    CREATE TEMPORARY TABLE incoming_species AS
    SELECT input.*, taxon_groups.id AS group_id
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
      index integer, id text, "scientificName" text, kingdom text, "group" text, family text,
      status text, "statusSource" text, "isSensitive" boolean, source text, licence text)
    JOIN taxon_groups ON taxon_groups.name = input."group"`);
  await transaction.query('ANALYZE incoming_species');

  const mayReplace = sql`species.id = incoming.id
    AND (incoming.source <> ${MODEL_SOURCE} OR species.source = ${MODEL_SOURCE})`;

  await transaction.query(sql`
    UPDATE species
    SET (scientific_name, kingdom, group_id, family, source, licence) = (incoming."scientificName",
      incoming.kingdom, incoming.group_id, incoming.family, incoming.source, incoming.licence)
    FROM incoming_species AS incoming
    WHERE ${mayReplace} AND 'classification' <> ALL (curator_fields)
      AND (scientific_name, species.kingdom, species.group_id, species.family, species.source,
           species.licence)
        IS DISTINCT FROM (incoming."scientificName", incoming.kingdom, incoming.group_id,
                          incoming.family, incoming.source, incoming.licence)`);

  // Before the status, so that a species is never unprotected between the two statements.
  await markSensitive(
    transaction,
    rows.flatMap((row) => (row.isSensitive && row.id ? [row.id] : [])),
  );

  await transaction.query(sql`
    UPDATE species SET status = incoming.status, status_source = incoming."statusSource"
    FROM incoming_species AS incoming
    WHERE ${mayReplace} AND 'status' <> ALL (curator_fields)
      AND (incoming.source <> ${MODEL_SOURCE} OR coalesce(status_source = ${MODEL_SOURCE}, true))
      AND (species.status, status_source)
        IS DISTINCT FROM (incoming.status, incoming."statusSource")`);

  // ON CONFLICT would consume a species_key for every stored row, and keys decide catalogue pages.
  await transaction.query(sql`
    INSERT INTO species (id, scientific_name, kingdom, group_id, family, status, status_source,
                         is_sensitive, source, licence)
    SELECT id, "scientificName", kingdom, group_id, family, status, "statusSource", "isSensitive",
           source, licence
    FROM incoming_species AS incoming
    WHERE NOT EXISTS (SELECT FROM species WHERE species.id = incoming.id)
    ORDER BY index`);

  await transaction.query('DROP TABLE incoming_species');
  return ids;
}

async function markSensitive(transaction: pg.ClientBase, ids: string[]): Promise<void> {
  await transaction.query(sql`
    UPDATE species SET is_sensitive = true
    WHERE id = ANY (${ids}) AND NOT is_sensitive AND 'sensitive' <> ALL (curator_fields)`);
}
