import { bbox } from '@turf/bbox';

import { chooseSpecies, listStoredObservations, saveForm } from '../support/observationForm';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const EXACT_POSITION = { lat: 10.3397, lng: 76.9701 };

const server = setUpTestServer();

/** Opens the main map at the sighting and returns the centre of what it draws for the record. */
async function getMappedPosition(app: RenderedApp, observationId: string | undefined) {
  await app.navigate('Map', EXACT_POSITION);
  const feature = await app.findByTestId(`map-feature-${observationId}`);
  const [west, south, east, north] = bbox(JSON.parse(feature.props.accessibilityValue.text));
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

test("5. an endangered species is rounded to 0.1° on another user's map and exact on the owner's", async () => {
  const ownerApp = await renderApp({
    server,
    account: await server.createAccount(),
    route: 'ObservationForm',
    prepareAdapters: ({ location }) => location.setFix(EXACT_POSITION),
  });
  await chooseSpecies(ownerApp, 'Macaca silenus');
  await saveForm(ownerApp);
  await ownerApp.findByText('Synced');
  const [observation] = await listStoredObservations(ownerApp);

  const otherApp = await renderApp({ server, account: await server.createAccount() });

  expect(await getMappedPosition(otherApp, observation?.id)).toEqual({
    lat: expect.closeTo(10.3, 6),
    lng: expect.closeTo(77, 6),
  });
  expect(await getMappedPosition(ownerApp, observation?.id)).toEqual(EXACT_POSITION);
});
