import { waitFor } from '@testing-library/react-native';

import { FAKE_STYLE_URLS } from '../fakes/createFakeMap';
import { moveMap, startAreaDownload } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { pressButtons } from '../support/screenActions';
import { putServerObservation } from '../support/putServerObservation';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('10. In airplane mode a downloaded area shows its map, and elsewhere says "not downloaded"', async () => {
  await putServerObservation(await server.createAccount(), { lat: 11.71, lng: 76.13 });
  const app = await renderApp({ server });
  await startAreaDownload(app, [76.12, 11.7]);
  await app.navigate('OfflineAreas');
  await app.findByText(/Downloaded on/);
  await app.setOnline(false);
  await pressButtons(app, 'Show on map');

  await moveMap(app, [76.13, 11.71], 13);
  expect(app.getByTestId('map-view')).toHaveProp('styleUrl', FAKE_STYLE_URLS.light);
  expect(await app.findByRole('button', { name: 'Birds' })).toBeOnTheScreen();
  expect(app.queryByText('This area is not downloaded')).toBeNull();

  await moveMap(app, [93.17, 26.58], 13);
  expect(app.getByTestId('map-view')).toHaveProp('styleUrl', null);
  expect(app.getByText('This area is not downloaded')).toBeOnTheScreen();
  await waitFor(() => expect(app.queryByRole('button', { name: 'Birds' })).toBeNull());
});
