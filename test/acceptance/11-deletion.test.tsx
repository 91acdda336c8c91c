import { act, waitFor } from '@testing-library/react-native';

import { DELETION_DELAY_MS } from '~/sync/createRecordStore';

import { buildOwnObservation } from '../factories/buildOwnObservation';
import { renderApp } from '../support/renderApp';
import { pressButton, returnToApp } from '../support/screenActions';
import { getResponseBody, setUpTestServer } from '../support/testServer';

const EMPTY_TEXT = 'No records yet — add your first sighting.';

const server = setUpTestServer();

async function countMappedRecords(): Promise<number> {
  const { clusters, points } = await getResponseBody(
    server.visitorApi.GET('/map/observations', {
      params: { query: { bbox: '68,6,98,38', zoom: 4 } },
    }),
  );
  return clusters.reduce((total, cluster) => total + cluster.count, points.length);
}

test('11. a deleted observation is gone from all devices and counts after sync', async () => {
  const owner = await server.createAccount();
  const observation = buildOwnObservation({ speciesId: 'pavo-cristatus' });
  const phone = await renderApp({ server, account: owner, route: 'Records' });
  await act(() => phone.services.records.saveObservation(observation));
  await phone.findByText('Synced');
  const tablet = await renderApp({
    server,
    account: await server.signIn(owner.email),
    route: 'Records',
  });
  await tablet.findByText('Pavo cristatus');
  const { lat, lng } = observation;
  const visitorPhone = await renderApp({ server, route: 'Map', params: { lat, lng } });
  await visitorPhone.findByTestId(`map-feature-${observation.id}`);
  expect(await countMappedRecords()).toBe(1);

  await pressButton(phone, /Pavo cristatus/);
  await pressButton(phone, 'Delete');
  await phone.findByText('Record deleted');
  await phone.advanceClock(DELETION_DELAY_MS);
  await act(() => phone.services.syncEngine.waitUntilIdle());
  await returnToApp(tablet);
  await returnToApp(visitorPhone);

  expect(await phone.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(await tablet.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  await waitFor(() =>
    expect(visitorPhone.queryByTestId(`map-feature-${observation.id}`)).toBeNull(),
  );
  expect(await countMappedRecords()).toBe(0);
});
