import { enumValues } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';

import { cleanCell } from './cells';
import { normalizeHeader } from './suggestColumns';

/** Columns that publishers define. They are read whatever the user maps, so none can be missed. */
const SOURCE_HEADERS = {
  status: /^occurrence ?status$/,
  obscuredMark:
    /^(coordinates obscured|(taxon )?geo ?privacy|data ?generali[sz]ations|information ?withheld)$/,
  accuracy: /^(coordinate ?uncertainty ?in ?meters|positional accuracy)$/,
  datasetName: /^dataset ?name$/,
  url: /^(references|url|occurrence ?id)$/,
};

const NOT_OBSCURED = /^(|false|f|no|none|0|open|public)$/i;

const LIFE_STAGE_SYNONYMS: [RegExp, Schemas['LifeStage']][] = [
  [/^(flowers?|in flower|blooming)$/, 'flowering'],
  [/^(fruits?|in fruit)$/, 'fruiting'],
  [/^(nest|breeding)$/, 'nesting'],
  [/^(juvenile|chick|calf|cub|fledgling|hatchling|larva|tadpole|nymph)s?$/, 'young'],
];

/** Returns undefined for a stage that Vanika does not record, such as "adult". */
export function parseLifeStage(cell: string): Schemas['LifeStage'] | undefined {
  if (cell === '') return undefined;
  const text = cell.toLowerCase();
  return (
    enumValues.LifeStage.find((stage) => stage === text.replace(/[ -]/g, '_')) ??
    LIFE_STAGE_SYNONYMS.find(([pattern]) => pattern.test(text))?.[1]
  );
}

/** Returns a function that reads what the source says about a row. */
export function createSourceReader(columns: string[]) {
  const headers = columns.map(normalizeHeader);

  function createReader(pattern: RegExp) {
    const indexes = headers.flatMap((header, index) => (pattern.test(header) ? [index] : []));
    return (cells: string[]) => indexes.map((index) => cleanCell(cells[index]));
  }
  const readStatuses = createReader(SOURCE_HEADERS.status);
  const readObscuredMarks = createReader(SOURCE_HEADERS.obscuredMark);
  const readAccuracies = createReader(SOURCE_HEADERS.accuracy);
  const readDatasetNames = createReader(SOURCE_HEADERS.datasetName);
  const readUrls = createReader(SOURCE_HEADERS.url);
  const statusColumn = columns[headers.findIndex((header) => SOURCE_HEADERS.status.test(header))];

  return (cells: string[]) => ({
    statusColumn,
    isAbsent: readStatuses(cells).some((status) => /\babsent$/i.test(status)),
    isObscured: readObscuredMarks(cells).some((mark) => !NOT_OBSCURED.test(mark)),
    accuracyM: readAccuracies(cells)
      .map(Number)
      .find((accuracyM) => accuracyM > 0 && Number.isFinite(accuracyM)),
    datasetName: readDatasetNames(cells).find(Boolean),
    url: readUrls(cells).find((url) => /^https?:\/\/\S+$/.test(url)),
  });
}
