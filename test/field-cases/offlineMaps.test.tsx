import { act, waitFor, within } from '@testing-library/react-native';

import { buildOwnAnnotation } from '../factories/buildOwnAnnotation';
import { FAKE_STYLE_URLS } from '../fakes/createFakeMap';
import { moveMap, startAreaDownload } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { pressButtons } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('a downloaded area keeps its style after a restart, in another language, at zoom 16', async () => {
  const app = await renderApp({ server });
  await startAreaDownload(app, [76.12, 11.7]);
  await app.navigate('OfflineAreas');
  await app.findByText(/Downloaded on/);
  await app.setOnline(false);

  const restarted = await app.restart();
  await act(async () => void restarted.settingsStore.setState({ language: 'hi' }));
  await moveMap(restarted, [76.12, 11.7], 16);

  await waitFor(() =>
    expect(restarted.getByTestId('map-view')).toHaveProp('styleUrl', FAKE_STYLE_URLS.light),
  );
  expect([...app.adapters.offlinePacks.packs.values()]).toMatchObject([
    { maxZoom: 14, isComplete: true },
  ]);
});

test('a download that fails at 60% is marked incomplete and can be resumed', async () => {
  const app = await renderApp({ server });
  app.adapters.offlinePacks.setNextDownload('fail');
  await startAreaDownload(app, [76.12, 11.7]);
  await app.navigate('OfflineAreas');
  await app.findByText('Not finished');
  expect(app.getByText(/60%/)).toBeOnTheScreen();

  await pressButtons(app, 'Continue download');

  expect(await app.findByText(/Downloaded on/)).toBeOnTheScreen();
});

test.each(['किला', 'சைனாடவுன்', 'ಬೆಂಗಳೂರು'])(
  'the annotation title %s is native text on the map',
  async (title) => {
    const app = await renderApp({ isOnline: false });
    await act(() =>
      app.services.records.saveAnnotation(
        buildOwnAnnotation({ title, geometry: { type: 'Point', coordinates: [76.12, 11.7] } }),
      ),
    );
    await moveMap(app, [76.12, 11.7], 12);
    expect(
      within(await app.findByTestId('map-marker-annotation-0')).getByText(title),
    ).toBeOnTheScreen();
  },
);

test('the bundled map draws no border before the server has supplied the states', async () => {
  const app = await renderApp({ isOnline: false });
  expect(await app.findByTestId('map-source-base-states')).toHaveProp('features', []);
});
