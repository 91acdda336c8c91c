import { fireEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listOfflineObservationIds } from '~/db/offlineAreaData';

import { chooseSpecies, listStoredObservations, saveForm } from '../support/observationForm';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import {
  CONSENT,
  createServerProject,
  getServerProject,
  inviteAccount,
} from '../support/serverProjects';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const LOCAL_KNOWLEDGE = 'It calls before the first rain.';

async function createTeam(overrides: Parameters<typeof createServerProject>[2] = {}) {
  const [lead, member] = [await server.createAccount(), await server.createAccount()];
  return { lead, member, projectId: await createServerProject(lead, [member], overrides) };
}

/** Searches the saved responses and the offline areas. */
async function isStored({ services }: RenderedApp, text: string): Promise<boolean> {
  const rows = await services.database.getAll(
    `SELECT 1 FROM cached_queries WHERE instr(value, ?1)
     UNION ALL SELECT 1 FROM offline_observations WHERE instr(observation_json, ?1)`,
    [text],
  );
  return rows.length > 0;
}

async function downloadArea({ services }: RenderedApp, accountId: string, expectedId: string) {
  await services.offlineAreas.startDownload('Bengaluru', [77.5, 12.9, 77.7, 13.1]);
  await waitFor(async () =>
    expect(await listOfflineObservationIds(services.database, accountId)).toContain(expectedId),
  );
}

test('a new project opens with its creator as the lead', async () => {
  const app = await renderApp({ server, account: await server.createAccount(), route: 'Projects' });

  await pressButton(app, 'New project');
  await fillField(app, 'Project name', 'Grove watch');
  await pressButton(app, 'Save');

  expect(await app.findByRole('button', { name: 'Edit project' })).toBeOnTheScreen();
  expect(app.adapters.dialogs.confirmations).toEqual([]);
});

test('pulling the list down shows the spinner until the response arrives', async () => {
  const app = await renderApp({ server, account: await server.createAccount(), route: 'Projects' });
  await app.findByText(app.t('projects.emptyTitle'));
  const { held } = app.adapters.http.holdResponse('GET /projects');

  fireEvent(app.UNSAFE_getByType(RefreshControl), 'refresh');
  await held;

  expect(app.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
});

test('an invitee reads the consent note and joins', async () => {
  const [lead, invitee] = [await server.createAccount(), await server.createAccount()];
  const projectId = await createServerProject(lead, [], { consentNote: 'The council has agreed.' });
  await inviteAccount(lead, projectId, invitee);
  const app = await renderApp({ server, account: invitee, route: 'Projects' });

  await app.findByText('The council has agreed.');
  await pressButton(app, 'Agree and join');

  expect(await app.findByText('2 members')).toBeOnTheScreen();
});

test("inviting a member's address is refused beside the field", async () => {
  const { lead, member, projectId } = await createTeam();
  const app = await renderApp({
    server,
    account: lead,
    route: 'ProjectMembers',
    params: { projectId },
  });

  await pressButton(app, 'Invite someone');
  await fillField(app, 'Email address', member.email.toUpperCase());
  await pressButton(app, 'Send invitation');

  expect(await app.findByText('This person is already a member.')).toBeOnTheScreen();
});

test("a record outside India does not move the project's map", async () => {
  const lead = await server.createAccount();
  const projectId = await createServerProject(lead);
  await putServerObservation(lead, { projectId, lat: 10.3, lng: 76.9 });
  await putServerObservation(lead, { projectId, lat: 76.9, lng: 10.3 });

  const app = await renderApp({
    server,
    account: lead,
    route: 'ProjectDetail',
    params: { projectId },
  });

  const map = await app.findByLabelText('Project area');
  expect(map.props.camera.center).toEqual([expect.closeTo(76.9), expect.closeTo(10.3)]);
});

test('a sighting started from a project has that project and its default sharing', async () => {
  const { member, projectId } = await createTeam({ defaultSharing: 'project' });
  const app = await renderApp({
    server,
    account: member,
    route: 'ProjectDetail',
    params: { projectId },
  });

  await pressButton(app, 'Record a sighting');
  await chooseSpecies(app, 'Pavo cristatus');
  await saveForm(app);

  expect(await listStoredObservations(app)).toMatchObject([{ projectId, sharing: 'project' }]);
});

test('turning consent on states how many notes become public, and can be declined', async () => {
  const { lead, member, projectId } = await createTeam();
  await putServerObservation(member, { projectId, localKnowledge: LOCAL_KNOWLEDGE });
  await putServerObservation(lead, { projectId, localKnowledge: LOCAL_KNOWLEDGE });
  const app = await renderApp({
    server,
    account: lead,
    route: 'ProjectForm',
    params: { projectId },
  });
  app.adapters.dialogs.queueAnswer(false);

  fireEvent.press(await app.findByRole('switch', { name: /Show local knowledge/ }));
  await fillField(app, 'Name of the community', 'Kadar');
  await pressButton(app, 'Save');

  await waitFor(() =>
    expect(app.adapters.dialogs.confirmations).toMatchObject([{ title: '2 notes become public' }]),
  );
  await app.findByRole('button', { name: 'Save', busy: false });
  expect((await getServerProject(lead, projectId)).allowsLocalKnowledge).toBe(false);
});

test("withdrawn consent removes the note from another phone's caches", async () => {
  const { lead, member, projectId } = await createTeam(CONSENT);
  const { id } = await putServerObservation(lead, { projectId, localKnowledge: LOCAL_KNOWLEDGE });
  const params = { observationId: id };
  const app = await renderApp({ server, account: member, route: 'ObservationDetail', params });
  await app.findByText(LOCAL_KNOWLEDGE);
  await downloadArea(app, member.user.id, id);
  await app.setOnline(false);

  await lead.api.PUT('/projects/{id}', {
    params: { path: { id: projectId } },
    body: { name: 'Survey' },
  });
  const restarted = await app.restart();
  await restarted.setOnline(true);

  await waitFor(async () => expect(await isStored(restarted, LOCAL_KNOWLEDGE)).toBe(false));
});

test("leaving removes the others' records from the phone and keeps one's own as private", async () => {
  const { lead, member, projectId } = await createTeam();
  const othersRecord = await putServerObservation(lead, { projectId, sharing: 'project' });
  const ownRecord = await putServerObservation(member, { projectId, sharing: 'project' });
  const params = { projectId };
  const app = await renderApp({ server, account: member, route: 'ProjectDetail', params });
  await downloadArea(app, member.user.id, othersRecord.id);

  await pressButton(app, 'Leave project');

  await waitFor(async () => {
    expect(await isStored(app, projectId)).toBe(false);
    expect(await app.services.records.getObservation(ownRecord.id)).toMatchObject({
      sharing: 'private',
      projectId: null,
    });
  });
});

test('the project list is saved for offline forms without opening any project screen', async () => {
  const { member, projectId } = await createTeam();

  const app = await renderApp({ server, account: member });

  await waitFor(async () => expect(await isStored(app, projectId)).toBe(true));
});
