import type { Schemas } from '~/api/schemas';
import type { SkippedRows } from '~/db/imports';

import type { ImportFile } from './importFile';
import type { MatchedSpecies } from './names/matchNames';
import type { ColumnMap, RowResult, Table } from './parser/types';
import type { Destination } from './preview/DestinationRows';
import type { Preview } from './preview/usePreview';

/** What the user has decided. It survives going back a step. */
export interface ImportChoices {
  columnMap: ColumnMap;
  destination: Destination;
  /** By name as the file writes it. */
  species: ReadonlyMap<string, MatchedSpecies | undefined>;
}

export function buildImportRequest(
  id: string,
  { fileName, fileFingerprint }: ImportFile,
  { rows, errors, matches }: Pick<Preview, 'rows' | 'errors' | 'matches'>,
  { columnMap, destination, species }: ImportChoices,
): Schemas['ImportInput'] {
  const speciesChoices = matches.flatMap(({ name, outcome }) => {
    const speciesId = outcome === 'matched' ? undefined : species.get(name)?.id;
    return speciesId ? [{ name, speciesId }] : [];
  });
  return { id, fileName, fileFingerprint, columnMap, rows, errors, speciesChoices, ...destination };
}

/** `results` has one entry for each row of `table`. */
export function listSkippedRows({ columns, rows }: Table, results: RowResult[]): SkippedRows {
  return {
    columns,
    rows: results.flatMap((result, index) =>
      'error' in result ? [{ error: result.error, cells: rows[index]?.cells ?? [] }] : [],
    ),
  };
}
