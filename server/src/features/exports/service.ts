import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getIndiaDay, MINUTE_MS } from '../../lib/dates.js';
import { getErrorCode } from '../../lib/errorCodes.js';
import { createArchive } from './archive.js';
import { readOccurrenceBatches } from './queries.js';
import type { ExportFormat } from './schemas.js';
import { restrictToArchive, type Dataset } from './selection.js';
import { encodeCsv, encodeGeoJson } from './textFormats.js';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export const FILE_TYPES = {
  csv: { extension: 'csv', contentType: 'text/csv' },
  geojson: { extension: 'geojson', contentType: 'application/geo+json' },
  dwca: { extension: 'zip', contentType: 'application/zip' },
} satisfies Record<ExportFormat, unknown>;

function createFileStream(
  { database, clock }: Dependencies,
  dataset: Dataset,
  format: ExportFormat,
): Readable {
  if (format === 'dwca') {
    const batches = readOccurrenceBatches(database, restrictToArchive(dataset));
    return createArchive(batches, dataset, clock.now());
  }
  const encode = format === 'csv' ? encodeCsv : encodeGeoJson;
  return Readable.from(encode(readOccurrenceBatches(database, dataset)), { objectMode: false });
}

/** A failure destroys the connection, so a client never takes a partial file for a whole one. */
export async function sendExport(
  dependencies: Dependencies,
  dataset: Dataset,
  format: ExportFormat,
  response: Response,
): Promise<void> {
  const { extension, contentType } = FILE_TYPES[format];
  response.attachment(`vanika-${getIndiaDay(dependencies.clock.now())}.${extension}`);
  response.type(contentType).setTimeout(IDLE_TIMEOUT_MS);
  try {
    await pipeline(createFileStream(dependencies, dataset, format), response);
  } catch (error) {
    const hasClientLeft = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) dependencies.logger.error({ err: error }, 'The export failed');
  }
}
