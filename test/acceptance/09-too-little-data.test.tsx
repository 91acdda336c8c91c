import { createDistrict } from '../support/createDistrict';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('9. insights for an area with 4 records show "Too little data for trends"', async () => {
  await createDistrict(server, await server.createAccount(), {
    name: 'Kolar',
    lng: 78.1,
    recordCount: 4,
  });
  const app = await renderApp({ server, route: 'Insights' });

  await pressButton(app, 'Find a district or zone');
  await fillField(app, app.t('map.searchPlace'), 'Kolar');
  await pressButton(app, /Kolar/);

  expect(await app.findByText('Too little data for trends')).toBeOnTheScreen();
  expect(app.getByLabelText('Records: 4')).toBeOnTheScreen();
  expect(app.queryByText('Monthly trend')).toBeNull();
});
