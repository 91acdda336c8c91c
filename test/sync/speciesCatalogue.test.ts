import { countSpeciesByGroup, getSpecies } from '~/db/species/queries';
import { searchSpecies } from '~/db/species/searchSpecies';
import { CATALOGUE_CHECK_INTERVAL_MS } from '~/sync/createCatalogueUpdater';

import {
  createHeadlessFakeAdapters,
  type HeadlessFakeAdapters,
} from '../fakes/createHeadlessFakeAdapters';
import { startCatalogueUpdater } from '../support/speciesDatabase';
import { setUpTestServer } from '../support/testServer';

const PAGE_REQUEST = 'GET /species/catalogue/pages';

/** With the seed list, these fill three pages. */
const ADDED_SPECIES_COUNT = 700;

const server = setUpTestServer();

beforeAll(() =>
  server.runSql(
    `INSERT INTO species (id, scientific_name, kingdom, group_id)
     SELECT 'testus-' || number, 'Testus ' || number, 'plant', 1
     FROM generate_series(1, $1::integer) AS number`,
    [ADDED_SPECIES_COUNT],
  ),
);

const createPhone = () => createHeadlessFakeAdapters({ apiBaseUrl: server.url });

function listRequestedPages({ http }: HeadlessFakeAdapters): string[] {
  return http.requests.flatMap(({ path }) => /pages\/(\d+)/.exec(path)?.[1] ?? []);
}

async function startUpToDatePhone() {
  const adapters = await createPhone();
  const phone = await startCatalogueUpdater(adapters);
  await phone.updater.updateNow();
  adapters.http.requests.length = 0;
  return { adapters, ...phone };
}

test('a first launch downloads every page and reports its progress', async () => {
  const { database, updater } = await startCatalogueUpdater(await createPhone());
  const progressValues: (string | undefined)[] = [];
  updater.store.subscribe(({ progress }) => progressValues.push(progress?.toFixed(2)));

  await updater.updateNow();

  expect(progressValues.slice(0, 4)).toEqual(['0.00', '0.33', '0.67', undefined]);
  expect((await countSpeciesByGroup(database)).algae).toBeGreaterThan(ADDED_SPECIES_COUNT);
});

test('a restart downloads nothing again', async () => {
  const { adapters } = await startUpToDatePhone();
  adapters.endProcess();

  await (await startCatalogueUpdater(adapters)).updater.updateNow();

  expect(listRequestedPages(adapters)).toEqual([]);
});

test('the database answers while a page is awaited', async () => {
  const adapters = await createPhone();
  const { held } = adapters.http.holdResponse(`${PAGE_REQUEST}/1`);
  const { database, updater } = await startCatalogueUpdater(adapters);
  await held;

  const matches = await database.transaction((transaction) => searchSpecies(transaction, 'neem'));

  expect(matches[0]?.species.id).toBe('azadirachta-indica');
  updater.stop();
});

test('a download that was killed resumes at the page that was missing', async () => {
  const adapters = await createPhone();
  const { held } = adapters.http.holdResponse(`${PAGE_REQUEST}/1`);
  await startCatalogueUpdater(adapters);
  await held;
  adapters.endProcess();

  const { database, updater } = await startCatalogueUpdater(adapters);
  await updater.updateNow();

  expect(listRequestedPages(adapters)).toEqual(['0', '1', '1', '2']);
  expect(await getSpecies(database, `testus-${ADDED_SPECIES_COUNT}`)).not.toBeNull();
});

test('a failed download keeps its progress and its error', async () => {
  const adapters = await createPhone();
  adapters.http.failRequest(`${PAGE_REQUEST}/2`, Infinity);
  const { updater } = await startCatalogueUpdater(adapters);

  await updater.updateNow();

  expect(updater.store.getState()).toMatchObject({
    progress: expect.closeTo(2 / 3),
    error: { code: 'unreachable' },
  });
});

test("a curator's edit arrives as one page and replaces the old name in search", async () => {
  const { adapters, database, updater } = await startUpToDatePhone();
  await server.runSql(
    "UPDATE species_names SET name = 'Margosa' WHERE species_id = 'azadirachta-indica' AND name = 'Neem'",
  );

  await updater.updateNow();

  expect(listRequestedPages(adapters)).toEqual(['0']);
  expect(await searchSpecies(database, 'margosa')).toMatchObject([{ matchedName: 'Margosa' }]);
  expect(await searchSpecies(database, 'neem')).not.toContainEqual(
    expect.objectContaining({ isApproximate: false }),
  );
});

test('a bundled species that the server lacks is removed', async () => {
  await server.runSql("DELETE FROM species WHERE id = 'ulva-lactuca'");
  const { database } = await startUpToDatePhone();
  expect(await getSpecies(database, 'ulva-lactuca')).toBeNull();
});

test('reconnecting checks for changes only after the interval', async () => {
  const { adapters } = await startUpToDatePhone();
  async function reconnect() {
    adapters.connectivity.setOnline(false);
    adapters.connectivity.setOnline(true);
    await new Promise(setImmediate);
  }

  await reconnect();
  expect(adapters.http.requests).toEqual([]);

  await adapters.clock.advance(CATALOGUE_CHECK_INTERVAL_MS);
  const { held } = adapters.http.holdResponse('GET /species/catalogue');
  await reconnect();
  await held;
  expect(adapters.http.requests).toMatchObject([{ path: '/species/catalogue' }]);
});
