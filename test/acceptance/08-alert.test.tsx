import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import type { PushData } from '~/adapters/notifications/types';

import { chooseSpecies, saveForm } from '../support/observationForm';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function findPush(pushToken: string) {
  const response = await fetch(`${server.url}/dev/pushes`);
  const pushes: { to: string; title: string; data: PushData }[] = await response.json();
  const push = pushes.find(({ to }) => to === pushToken);
  if (!push) throw new Error(`No push was sent to ${pushToken}`);
  return push;
}

test("8. another user's sighting of a species in a district sends a notification that opens it", async () => {
  await server.runSql(`
    INSERT INTO areas (id, kind, name, search_text, source, licence, geometry)
    VALUES ('wayanad', 'district', 'Wayanad', '| wayanad|', 'Test', 'CC0 1.0',
            ST_MakeEnvelope(75.8, 11.4, 76.5, 12, 4326))`);
  const app = await renderApp({
    server,
    account: await server.createAccount(),
    route: 'SpeciesDetail',
    params: { speciesId: 'pavo-cristatus' },
  });
  const { notifications } = app.adapters;
  await pressButton(app, 'Add alert');
  await fireEventAsync.press(await app.findByRole('radio', { name: 'A district or zone' }));
  await fireEventAsync.changeText(
    await app.findByPlaceholderText(app.t('map.searchPlace')),
    'Wayanad',
  );
  await pressButton(app, /Wayanad/);
  await app.findByRole('radio', { name: /Wayanad/, checked: true });
  await pressButton(app, 'Save');
  await waitFor(async () => expect(await server.runSql('SELECT FROM devices')).toHaveLength(1));

  const observerApp = await renderApp({
    server,
    account: await server.createAccount(),
    route: 'ObservationForm',
    prepareAdapters: ({ location }) => location.setFix({ lat: 11.6854, lng: 76.132 }),
  });
  await chooseSpecies(observerApp, 'Pavo cristatus');
  await saveForm(observerApp);

  const push = await waitFor(() => findPush(notifications.pushToken));
  expect(push.title).toMatch(/New sighting: Indian peafowl/i);
  await act(async () => notifications.openNotification(push.data));
  expect(await app.findByText(/11\.6854/)).toBeOnTheScreen();
});
