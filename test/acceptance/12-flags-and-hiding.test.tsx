import { act, fireEventAsync } from '@testing-library/react-native';

import { createDistrict } from '../support/createDistrict';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function flagAsNewAccount(observationId: string) {
  const account = await server.createAccount();
  const app = await renderApp({
    server,
    account,
    route: 'ObservationDetail',
    params: { observationId },
  });
  await pressButton(app, 'Flag this record');
  await fireEventAsync.press(await app.findByRole('radio', { name: 'Wrong species' }));
  await pressButton(app, 'Send flag');
  await app.findByText('Thank you. Your flag is on its way.');
  await act(() => app.services.syncEngine.waitUntilIdle());
  return app;
}

test('12. a record flagged by 3 users is reviewed, hidden and left out of insights', async () => {
  const owner = await server.createAccount();
  const areaId = await createDistrict(server, owner, { name: 'Kolar', lng: 78.1, recordCount: 2 });
  const { id } = await putServerObservation(owner, { lat: 12.97, lng: 78.1, sharing: 'open' });

  await flagAsNewAccount(id);
  await flagAsNewAccount(id);
  const thirdApp = await flagAsNewAccount(id);
  expect(await thirdApp.findByText('Flagged')).toBeOnTheScreen();

  const curator = await server.signIn('curator@example.org');
  const app = await renderApp({ server, account: curator, route: 'Insights', params: { areaId } });
  await app.findByLabelText('Records: 3');
  await app.navigate('ReviewQueue');
  expect(await app.findAllByText('Wrong species')).toHaveLength(3);

  await pressButton(app, 'Hide');
  await fillField(app, 'Message to the owner', 'This is a photo of a toy');
  await pressButton(app, 'Hide');
  await app.findByText('Nothing here');
  await pressButton(app, 'Back');

  expect(await app.findByLabelText('Records: 2')).toBeOnTheScreen();
});
