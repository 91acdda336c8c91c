import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import { putServerObservation } from '../support/putServerObservation';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { getResponseBody, setUpTestServer, type TestAccount } from '../support/testServer';

const UNIDENTIFIED = { speciesId: null, freeTextName: 'Blue bird' };

const server = setUpTestServer();

function waitUntilSynced(app: RenderedApp) {
  return act(() => app.services.syncEngine.syncNow());
}

function getObservation({ api }: Pick<TestAccount, 'api'>, id: string) {
  return getResponseBody(api.GET('/observations/{id}', { params: { path: { id } } }));
}

async function suggestPeafowl({ api }: TestAccount, id: string) {
  const params = { path: { id } };
  await api.POST('/observations/{id}/suggestions', {
    params,
    body: { speciesId: 'pavo-cristatus' },
  });
  const { items } = await getResponseBody(api.GET('/observations/{id}/suggestions', { params }));
  return items[0]?.id ?? '';
}

test("a visitor's offline flag waits in the queue and is sent without signing in", async () => {
  const { id } = await putServerObservation(await server.createAccount());
  const app = await renderApp({
    server,
    route: 'ObservationDetail',
    params: { observationId: id },
  });
  await pressButton(app, 'Flag this record');
  await app.setOnline(false);
  await fireEventAsync.press(await app.findByRole('radio', { name: 'Wrong place or date' }));
  await pressButton(app, 'Send flag');
  await app.findByText('Your flag will be sent when you have a signal.');
  await app.navigate('SyncQueue');
  await app.findByText(/^Wrong place or date ·/);

  await app.setOnline(true);
  await waitUntilSynced(app);

  expect(app.adapters.http.requests).toContainEqual(expect.objectContaining({ path: '/flags' }));
  await waitFor(() => expect(app.queryByText(/^Wrong place or date ·/)).toBeNull());
});

test('a flag whose pasted note holds a NUL character is accepted', async () => {
  const { id } = await putServerObservation(await server.createAccount());
  const params = { kind: 'observation', id, title: 'Peafowl', isProjectOnly: false };
  const app = await renderApp({ server, route: 'FlagRecord', params });
  await fireEventAsync.press(await app.findByRole('radio', { name: 'Wrong place or date' }));
  await fillField(app, app.t('moderation.flag.note'), 'In the\0 sea');

  await pressButton(app, 'Send flag');
  await app.findByText(app.t('moderation.flag.saved'));
  await waitUntilSynced(app);

  expect(await server.runSql(`SELECT note FROM flags WHERE note = 'In the sea'`)).toHaveLength(1);
});

test("the owner reads a curator's edit request, and the edit returns to the queue", async () => {
  const owner = await server.createAccount();
  const curator = await server.signIn('curator@example.org');
  const { id } = await putServerObservation(owner);
  await curator.api.POST('/flags', { body: { targetId: id, reason: 'The count is unlikely' } });
  const curatorApp = await renderApp({ server, account: curator, route: 'ReviewQueue' });
  await pressButton(curatorApp, 'Request edit');
  await fillField(curatorApp, 'Message to the owner', 'Please check the count');
  await pressButton(curatorApp, 'Request edit');
  await curatorApp.findByText('Nothing here');

  const ownerApp = await renderApp({ server, account: owner, route: 'Records' });
  await fireEventAsync.press(await ownerApp.findByText('Edit requested'));
  await ownerApp.findByText('Please check the count');
  await ownerApp.navigate('ObservationForm', { observationId: id });
  await fillField(ownerApp, ownerApp.t('observations.count.label'), '7');
  await pressButton(ownerApp, 'Save');

  expect(await ownerApp.findByText('Your change is with a curator.')).toBeOnTheScreen();
});

test('a contributor suggests a species from the list of unidentified records', async () => {
  await putServerObservation(await server.createAccount(), {
    speciesId: null,
    freeTextName: 'Long-tailed bird',
  });
  const account = await server.createAccount();
  const app = await renderApp({ server, account, route: 'NeedsIdentification' });

  await fireEventAsync.press(await app.findByRole('checkbox', { name: 'All' }));
  await pressButton(app, /Long-tailed bird/);
  await pressButton(app, 'Suggest a species');
  await fillField(app, app.t('species.searchPlaceholder'), 'Pavo cristatus');
  await pressButton(app, /Pavo cristatus/);
  await fillField(app, 'How can you tell?', 'The crest');
  await pressButton(app, 'Send suggestion');

  expect(await app.findByText(/^You ·/)).toBeOnTheScreen();
});

test('accepting a common species warns the owner that the exact place becomes public', async () => {
  const owner = await server.createAccount();
  const { id } = await putServerObservation(owner, UNIDENTIFIED);
  await suggestPeafowl(await server.createAccount(), id);
  const app = await renderApp({ server, account: owner, route: 'Records' });

  await pressButton(app, /Blue bird/);
  await pressButton(app, 'Accept');

  expect(await app.findByText('Accepted')).toBeOnTheScreen();
  expect(app.adapters.dialogs.confirmations).toMatchObject([
    { message: app.t('identification.acceptExactMessage') },
  ]);
});

test('a form that was opened before an identification does not undo it', async () => {
  const owner = await server.createAccount();
  const curator = await server.signIn('curator@example.org');
  const { id } = await putServerObservation(owner, UNIDENTIFIED);
  const app = await renderApp({ server, account: owner, route: 'Records' });
  await app.findByText('Blue bird');
  await app.navigate('ObservationForm', { observationId: id });
  await fillField(app, app.t('observations.count.label'), '7');

  const suggestionId = await suggestPeafowl(curator, id);
  await curator.api.POST('/suggestions/{id}/accept', { params: { path: { id: suggestionId } } });
  await waitUntilSynced(app);
  await pressButton(app, 'Save');
  await app.findByText('Accepted');

  expect(await getObservation(owner, id)).toMatchObject({
    count: 7,
    speciesId: 'pavo-cristatus',
    isObscured: true,
  });
});
