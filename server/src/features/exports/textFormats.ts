import { stringify } from 'csv-stringify/sync';
import { OCCURRENCE_TERMS, type Occurrence } from './occurrence.js';

export type OccurrenceBatches = AsyncIterable<Occurrence[]>;

const columns = [...OCCURRENCE_TERMS];

/** Text that starts with apostrophes is guarded too, so that an import can undo the guard exactly. */
function guardFormula(text: string): string {
  return /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

export async function* encodeCsv(batches: OccurrenceBatches): AsyncGenerator<string> {
  const options = { columns, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ } as const;
  // Without the byte order mark, Excel reads Indic text in a legacy encoding.
  yield stringify([], { ...options, bom: true, header: true });
  for await (const batch of batches) {
    yield stringify(batch, { ...options, cast: { string: guardFormula } });
  }
}

/** Unquoted, as GBIF's own archives are, so tabs and line breaks within a value become spaces. */
export async function* encodeTsv(batches: OccurrenceBatches): AsyncGenerator<string> {
  const cast = { string: (text: string) => text.replaceAll(/\p{Cc}+/gu, ' ') };
  const options = { columns, delimiter: '\t', quote: false, cast };
  yield stringify([], { ...options, header: true });
  for await (const batch of batches) yield stringify(batch, options);
}

export async function* encodeGeoJson(batches: OccurrenceBatches): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const batch of batches) {
    yield separator + batch.map((occurrence) => JSON.stringify(toFeature(occurrence))).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

function toFeature(occurrence: Occurrence) {
  const coordinates = [occurrence.decimalLongitude, occurrence.decimalLatitude];
  return {
    type: 'Feature',
    id: occurrence.occurrenceID,
    geometry: { type: 'Point', coordinates },
    properties: occurrence,
  };
}
