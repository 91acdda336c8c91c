import { ObisError } from '../../adapters/obis.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import type { BoundingBox } from '../../lib/coordinates.js';
import { DAY_MS } from '../../lib/dates.js';
import { deleteCachedPages, findCachedPage, saveCachedPage, type CachedPage } from './queries.js';
import type { ObisSample } from './schemas.js';
import { snapBounds } from './snapBounds.js';

const CACHE_LIFETIME_MS = 7 * DAY_MS;
const CREDIT =
  'OBIS, Ocean Biodiversity Information System. Intergovernmental Oceanographic Commission of UNESCO. obis.org';

async function fetchPage({ obis, clock, logger }: Dependencies, bbox: BoundingBox) {
  try {
    return { ...(await obis.fetchOccurrences(bbox)), accessedAt: clock.now() };
  } catch (error) {
    if (!(error instanceof ObisError)) throw error;
    logger.warn({ err: error.cause }, error.message);
    const code = error.reason === 'timeout' ? 'obis_timeout' : 'obis_unavailable';
    throw new ApiError(code, error.message);
  }
}

async function getPage(dependencies: Dependencies, bbox: BoundingBox): Promise<CachedPage> {
  const { database, clock } = dependencies;
  const expiryCutoff = new Date(clock.now().getTime() - CACHE_LIFETIME_MS);
  const cachedPage = await findCachedPage(database, bbox, expiryCutoff);
  if (cachedPage) return cachedPage;

  const page = await fetchPage(dependencies, bbox);
  await saveCachedPage(database, bbox, page);
  await deleteCachedPages(database, expiryCutoff);
  return page;
}

export async function getObisSample(
  dependencies: Dependencies,
  viewport: BoundingBox,
): Promise<ObisSample> {
  const bbox = snapBounds(viewport);
  const { occurrences, total, accessedAt } = await getPage(dependencies, bbox);
  return { items: occurrences, total, bbox, accessedAt: accessedAt.toISOString(), credit: CREDIT };
}
