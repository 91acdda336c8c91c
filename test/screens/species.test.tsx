import { fireEvent } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('a first launch offline finds a species by a misspelt Hindi name and shows its page', async () => {
  const app = await renderApp({ isOnline: false, language: 'hi', route: 'SpeciesList' });

  fireEvent.changeText(await app.findByLabelText(app.t('species.searchPlaceholder')), 'तेंदूआ');
  fireEvent.press(await app.findByText('तेंदुआ'));

  expect(await app.findByText(app.t('species.needsSignal'))).toBeOnTheScreen();
  expect(app.getByText('சிறுத்தை *')).toBeOnTheScreen();
  expect(app.getByText(`VU · ${app.t('common.redList.VU')}`)).toBeOnTheScreen();
  expect(app.getByText(app.t('species.obscuredNotice'))).toBeOnTheScreen();
});

test("a species' page charts its records by life stage and labels its range as derived", async () => {
  const owner = await server.createAccount();
  const observedAt = '2024-03-10T09:00:00+05:30';
  await owner.api.PUT('/observations/{id}', {
    params: { path: { id: crypto.randomUUID() } },
    body: {
      speciesId: 'mangifera-indica',
      lifeStage: 'flowering',
      count: 1,
      observedAt,
      updatedAt: observedAt,
      lat: 12.97,
      lng: 77.59,
      accuracyM: 8,
      sharing: 'open',
    },
  });

  const params = { speciesId: 'mangifera-indica' };
  const app = await renderApp({ server, route: 'SpeciesDetail', params });

  expect(await app.findByLabelText(/February 0; March 1 \(Flowering 1\)/)).toBeOnTheScreen();
  expect(await app.findByText(app.t('map.derivedRange'))).toBeOnTheScreen();
});
