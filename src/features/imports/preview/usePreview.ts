import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import { useState } from 'react';

import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import type { ImportFile } from '../importFile';
import { matchNames } from '../names/matchNames';
import { createRowParser, type ParseOptions } from '../parser/createRowParser';
import { partitionResults } from '../parser/parseImportFile';
import type { RowResult } from '../parser/types';
import { waitForFrame } from '../waitForFrame';

const ROWS_PER_FRAME = 250;

/** The share of the progress bar that parsing fills. Matching names takes the rest. */
const PARSING_FRACTION = 0.9;

export type PreviewOptions = Omit<ParseOptions, 'now'>;

export type Preview = NonNullable<ReturnType<typeof usePreview>['query']['data']>;

/** Parses every row, one chunk per frame, then matches the names. Leaving the step cancels it. */
export function usePreview({ table, fileFingerprint }: ImportFile, options: PreviewOptions) {
  const { clock } = useAdapters();
  const { api, database, databaseQueryClient } = useServices();
  const [progress, setProgress] = useState(0);

  async function buildPreview(signal: AbortSignal) {
    const parseRow = createRowParser(table.columns, { ...options, now: clock.now() });
    const results: RowResult[] = [];
    for (const tableRows of chunk(table.rows, ROWS_PER_FRAME)) {
      await waitForFrame();
      if (signal.aborted) throw new Error('The preview was cancelled');
      results.push(...tableRows.map(parseRow));
      setProgress((results.length / table.rows.length) * PARSING_FRACTION);
    }
    const { rows, errors } = partitionResults(results);
    const rowCountsByName = new Map<string, number>();
    for (const { name } of rows) rowCountsByName.set(name, (rowCountsByName.get(name) ?? 0) + 1);
    const names = await matchNames(api, database, [...rowCountsByName.keys()]);
    return { results, rows, errors, rowCountsByName, ...names };
  }

  // The local client neither persists the result nor refetches it when the connection changes.
  const query = useQuery(
    {
      queryKey: ['importPreview', fileFingerprint, options],
      queryFn: ({ signal }) => buildPreview(signal),
      placeholderData: (previousData) => previousData,
      structuralSharing: false,
      gcTime: 0,
    },
    databaseQueryClient,
  );
  return { query, progress };
}
