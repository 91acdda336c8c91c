import { fireEvent } from '@testing-library/react-native';

import { putServerObservation } from '../support/putServerObservation';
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
  await putServerObservation(await server.createAccount(), {
    speciesId: 'mangifera-indica',
    lifeStage: 'flowering',
    observedAt: '2024-03-10T09:00:00+05:30',
  });

  const params = { speciesId: 'mangifera-indica' };
  const app = await renderApp({ server, route: 'SpeciesDetail', params });

  expect(await app.findByLabelText(/February 0; March 1 \(Flowering 1\)/)).toBeOnTheScreen();
  expect(await app.findByText(app.t('map.derivedRange'))).toBeOnTheScreen();
});
