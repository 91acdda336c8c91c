import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { computeSha256 } from '../../lib/hashes.js';
import { listCommonSpeciesIds } from './activity.js';
import { listCatalogueSpecies } from './queries.js';
import type { CatalogueManifest, CataloguePage } from './schemas.js';

/**
 * A page is a range of species_key, which never changes, so an edit changes one page only.
 * A phone stores a page in one transaction, which must be short enough not to block a save.
 */
const PAGE_SIZE = 500;

const COMMON_SPECIES_COUNT = 300;
const RANK_LIFETIME_MS = 60 * 60_000;

/** The manifest costs a pass over the catalogue and the open records, so each process keeps it. */
const manifestCache = new WeakMap<
  Queryable,
  { key: string; manifest: Promise<CatalogueManifest> }
>();

/** A page's version is the hash of its content. */
export async function getCataloguePage(database: Queryable, index: number): Promise<CataloguePage> {
  const items = await listCatalogueSpecies(
    database,
    index * PAGE_SIZE,
    (index + 1) * PAGE_SIZE - 1,
  );
  const version = computeSha256(JSON.stringify(items)).toString('base64url');
  return { index, version: version.slice(0, 16), items };
}

export async function getCatalogueManifest(database: Queryable, now: Date) {
  const { version } = await queryRow<{ version: string }>(
    database,
    sql`SELECT version FROM species_catalogue`,
  );
  const key = `${version} ${Math.floor(now.getTime() / RANK_LIFETIME_MS)}`;
  const cachedEntry = manifestCache.get(database);
  if (cachedEntry?.key === key) return cachedEntry.manifest;

  const manifest = buildManifest(database, version);
  manifestCache.set(database, { key, manifest });
  manifest.catch(() => manifestCache.delete(database));
  return manifest;
}

async function buildManifest(database: Queryable, version: string): Promise<CatalogueManifest> {
  const indexRows = await queryRows<{ index: number }>(
    database,
    sql`SELECT DISTINCT species_key / ${PAGE_SIZE} AS index FROM species ORDER BY index`,
  );
  const pages = [];
  let speciesCount = 0;
  for (const { index } of indexRows) {
    const page = await getCataloguePage(database, index);
    pages.push({ index, version: page.version });
    speciesCount += page.items.length;
  }
  const commonSpeciesIds = await listCommonSpeciesIds(database, COMMON_SPECIES_COUNT);
  return { version, speciesCount, pages, commonSpeciesIds };
}
