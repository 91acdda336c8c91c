import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import { listAlertRules, putAlertRule } from '../support/alertActions';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { getResponseBody, setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const TIGER_RULE = { kind: 'species', speciesId: 'panthera-tigris' } as const;

/** An account with one unread notification, about a tiger. */
async function createAlertedAccount() {
  const account = await server.createAccount();
  await putAlertRule(account, TIGER_RULE);
  const { id } = await putServerObservation(await server.createAccount(), {
    speciesId: TIGER_RULE.speciesId,
    sharing: 'open',
  });
  const notification = await waitFor(async () => {
    const [first] = (await getResponseBody(account.api.GET('/notifications'))).items;
    if (!first) throw new Error('The inbox is empty');
    return first;
  });
  return { account, push: { notificationId: notification.id, kind: 'observation', targetId: id } };
}

async function openRules() {
  const account = await server.createAccount();
  await putAlertRule(account, TIGER_RULE);
  const app = await renderApp({ server, account, route: 'Alerts' });
  await fireEventAsync.press(await app.findByRole('tab', { name: 'My alerts' }));
  return { app, account };
}

test('an inbox row opens its record and is read afterwards', async () => {
  const { account } = await createAlertedAccount();
  const app = await renderApp({ server, account, route: 'Alerts' });

  await fireEventAsync.press(await app.findByLabelText('New'));
  await app.findByText('Panthera tigris');
  await pressButton(app, 'Back');

  await app.findByRole('button', { name: /^Seen on/ });
  await waitFor(() => expect(app.queryByLabelText('New')).toBeNull());
});

test('the inbox follows the interface language', async () => {
  const { account } = await createAlertedAccount();
  const app = await renderApp({ server, account, route: 'Alerts' });
  await app.findByText('Tiger');

  await act(async () => app.settingsStore.setState({ language: 'hi' }));

  expect(await app.findByRole('button', { name: /^बाघ/ })).toBeOnTheScreen();
});

test('a push that launches the app opens its record', async () => {
  const { account, push } = await createAlertedAccount();

  const app = await renderApp({
    server,
    account,
    prepareAdapters: ({ notifications }) => notifications.setLaunchNotification(push),
  });

  expect(await app.findByText('Panthera tigris')).toBeOnTheScreen();
});

test('a push for a missing record shows the not-found state', async () => {
  const app = await renderApp({ server, account: await server.createAccount(), route: 'Alerts' });
  const push = { notificationId: randomUUID(), kind: 'observation', targetId: randomUUID() };

  await act(async () => app.adapters.notifications.openNotification(push));

  expect(await app.findByText(app.t('observations.detail.goneTitle'))).toBeOnTheScreen();
});

test('a rule can be paused from its list', async () => {
  const { app, account } = await openRules();

  await pressButton(app, 'Pause, Tiger');

  await app.findByText('Paused');
  expect(await listAlertRules(account)).toMatchObject([{ active: false }]);
});

test('Undo restores a deleted rule', async () => {
  const { app, account } = await openRules();
  const rules = await listAlertRules(account);
  await fireEventAsync.press(await app.findByText('Anywhere'));
  await pressButton(app, 'Delete alert');
  await app.findByText('No alerts yet');

  await pressButton(app, 'Undo');

  await app.findByText('Tiger');
  expect(await listAlertRules(account)).toEqual(rules);
});

test('a failed save is shown, and saving again stores one rule', async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, route: 'AlertRuleForm' });
  await fireEventAsync.press(await app.findByRole('tab', { name: 'News' }));
  await fireEventAsync.press(app.getByRole('radio', { name: app.t('library.topics.wetlands') }));
  app.adapters.http.dropResponse('PUT /alerts');

  await pressButton(app, 'Save');
  await app.findByText(app.t('errors.unreachable'));
  await pressButton(app, 'Save');

  await app.findByText('Alert saved');
  expect(await listAlertRules(account)).toMatchObject([{ kind: 'news', topic: 'wetlands' }]);
});

test("the toggle follows a permission that was granted in the phone's settings", async () => {
  const app = await renderApp({
    server,
    route: 'Settings',
    prepareAdapters: ({ notifications }) => notifications.setPermission('blocked'),
  });
  await app.findByRole('button', { name: 'Open phone settings' });

  app.adapters.appState.setForeground(false);
  app.adapters.notifications.setPermission('granted');
  await act(async () => app.adapters.appState.setForeground(true));

  expect(await app.findByRole('switch', { name: /Notifications/, checked: true })).toBeEnabled();
});
