import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import { buildCredentials } from '../factories/buildCredentials';
import { buildOwnObservation, type ObservationToSave } from '../factories/buildOwnObservation';
import { acceptEdits } from '../fakes/acceptEdits';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';

const PEAFOWL = { speciesId: 'pavo-cristatus' };

function saveObservation(app: RenderedApp, overrides: Partial<ObservationToSave> = {}) {
  return act(() => app.services.records.saveObservation(buildOwnObservation(overrides)));
}

/** Opens the Sync Queue from the banner, after the server has refused a record once. */
async function openQueueAfterRefusal(status: number, code: string) {
  const app = await renderApp({
    account: buildCredentials(),
    route: 'Records',
    prepareAdapters({ http }) {
      http.intercept('PUT /observations', async () => Response.json({ code }, { status }));
      http.intercept(() => true, acceptEdits, Infinity);
    },
  });
  await saveObservation(app);
  await pressButton(app, '1 record could not be sent');
  return app;
}

describe('My Records', () => {
  test('a visitor’s record says that it needs a sign-in, and so does the banner', async () => {
    const app = await renderApp({ route: 'Records' });

    await saveObservation(app);

    expect(await app.findByText('Sign in to send')).toBeOnTheScreen();
    expect(await app.findByRole('button', { name: 'Sign in to send 1 record' })).toBeOnTheScreen();
  });

  test('the choice of the grid persists across a restart', async () => {
    const app = await renderApp({ route: 'Records' });
    await saveObservation(app);
    await pressButton(app, app.t('records.showGrid'));

    const restartedApp = await app.restart();
    await restartedApp.navigate('Records');

    expect(
      await restartedApp.findByRole('button', { name: app.t('records.showList') }),
    ).toBeOnTheScreen();
  });

  test('a search leaves only the matching records', async () => {
    const app = await renderApp({ route: 'Records' });
    await saveObservation(app);
    await saveObservation(app, PEAFOWL);
    await app.findByText('Pavo cristatus');

    await pressButton(app, 'Search my records');
    await fillField(app, 'Search my records', 'myna');

    await waitFor(() => expect(app.queryByText('Pavo cristatus')).toBeNull());
    expect(app.getByText('Acridotheres tristis')).toBeOnTheScreen();
  });

  test('the Draft chip shows only drafts', async () => {
    const app = await renderApp({ route: 'Records' });
    await saveObservation(app, PEAFOWL);
    await act(() => app.services.drafts.save('observation:new', {}));

    await fireEventAsync.press(await app.findByRole('checkbox', { name: 'Draft' }));

    await waitFor(() => expect(app.queryByText('Pavo cristatus')).toBeNull());
    expect(app.getByText('Unfinished sighting')).toBeOnTheScreen();
  });

  test('Undo restores a record that the swipe action deleted', async () => {
    const app = await renderApp({ route: 'Records' });
    await saveObservation(app, PEAFOWL);
    await fireEventAsync.press(await app.findByText('Delete', { includeHiddenElements: true }));
    await app.findByText('No records yet — add your first sighting.');

    await pressButton(app, 'Undo');

    expect(await app.findByText('Pavo cristatus')).toBeOnTheScreen();
  });
});

describe('the Sync Queue', () => {
  test('shows why an item failed, and Retry all sends it', async () => {
    const app = await openQueueAfterRefusal(403, 'forbidden');
    expect(await app.findByText('Your account is not allowed to do this.')).toBeOnTheScreen();

    await pressButton(app, 'Retry all');

    expect(await app.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('offers to save an edit of a deleted record as a new one', async () => {
    const app = await openQueueAfterRefusal(410, 'record_deleted');

    await pressButton(app, 'Save as a new record');
    await app.findByText('Everything is sent');
    await app.navigate('Records');

    expect(await app.findByText('Acridotheres tristis')).toBeOnTheScreen();
  });

  test('asks before it discards a record', async () => {
    const app = await openQueueAfterRefusal(400, 'invalid_request');

    await pressButton(app, 'Discard');

    expect(await app.findByText('Everything is sent')).toBeOnTheScreen();
    expect(app.adapters.dialogs.confirmations).toMatchObject([{ title: 'Discard this record?' }]);
  });
});
