import { z } from 'zod';
import type { BoundingBox } from '../lib/coordinates.js';

interface ObisOccurrence {
  id: string;
  scientificName: string;
  lat: number;
  lng: number;
  /** Free text: a year, a month, a day, a timestamp or an interval. */
  eventDate: string | null;
  datasetId: string | null;
  datasetName: string | null;
  licence: string | null;
}

export interface ObisPage {
  /** How many occurrences OBIS holds in the bounds. */
  total: number;
  occurrences: ObisOccurrence[];
}

export interface ObisClient {
  /** Returns a sample of at most 100 occurrences, or rejects with an `ObisError`. */
  fetchOccurrences(bounds: BoundingBox): Promise<ObisPage>;
}

export class ObisError extends Error {
  constructor(
    readonly reason: 'timeout' | 'unavailable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const PAGE_SIZE = 100;
const DEFAULT_TIMEOUT_MS = 8_000;

const resultSchema = z.object({
  id: z.string(),
  scientificName: z.string(),
  decimalLatitude: z.number().min(-90).max(90),
  decimalLongitude: z.number().min(-180).max(180),
  eventDate: z.string().nullish(),
  dataset_id: z.string().nullish(),
  datasetName: z.string().nullish(),
  license: z.string().nullish(),
});

const responseSchema = z.object({
  total: z.number().int().nonnegative(),
  results: z.array(z.unknown()),
  // OBIS reports some errors with status 200, beside results that ignore the failed filter.
  error: z.null().optional(),
});

function buildOccurrenceUrl(baseUrl: string, [west, south, east, north]: BoundingBox): URL {
  const url = new URL('occurrence', baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`);
  const ring = `${west} ${south},${east} ${south},${east} ${north},${west} ${north},${west} ${south}`;
  url.searchParams.set('geometry', `POLYGON((${ring}))`);
  url.searchParams.set('size', String(PAGE_SIZE));
  url.searchParams.set('fields', Object.keys(resultSchema.shape).join(','));
  return url;
}

/** A result without a name or a position cannot be drawn, so it is skipped. */
function parseOccurrences(results: unknown[]): ObisOccurrence[] {
  return results
    .flatMap((result) => resultSchema.safeParse(result).data ?? [])
    .map((result) => ({
      id: result.id,
      scientificName: result.scientificName,
      lat: result.decimalLatitude,
      lng: result.decimalLongitude,
      eventDate: result.eventDate ?? null,
      datasetId: result.dataset_id ?? null,
      datasetName: result.datasetName ?? null,
      licence: result.license ?? null,
    }));
}

async function fetchPage(url: URL, signal: AbortSignal): Promise<ObisPage> {
  try {
    const response = await fetch(url, { signal });
    const text = await response.text();
    if (!response.ok) throw new Error(`status ${response.status}`);
    const body = responseSchema.parse(JSON.parse(text));
    return { total: body.total, occurrences: parseOccurrences(body.results) };
  } catch (cause) {
    throw signal.aborted
      ? new ObisError('timeout', 'OBIS did not respond before the timeout', { cause })
      : new ObisError('unavailable', 'OBIS refused the request or sent an error', { cause });
  }
}

/** `baseUrl` includes the API version, as in `https://api.obis.org/v3`. */
export function createObisClient({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: {
  baseUrl: string;
  timeoutMs?: number;
}): ObisClient {
  let previousRequest: Promise<unknown> = Promise.resolve();

  return {
    fetchOccurrences(bounds) {
      // OBIS asks for serial requests. The timeout includes the time in the queue, which bounds it.
      const signal = AbortSignal.timeout(timeoutMs);
      const url = buildOccurrenceUrl(baseUrl, bounds);
      const request = previousRequest.then(() => fetchPage(url, signal));
      previousRequest = Promise.allSettled([request]).then(() => undefined);
      return request;
    },
  };
}
