import { fireEventAsync, userEvent, waitFor } from '@testing-library/react-native';
import { Line } from 'victory-native';

import { createDistrict } from '../support/createDistrict';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressButtons } from '../support/screenActions';
import { getResponseBody, setUpTestServer, type TestAccount } from '../support/testServer';

const DAY_MS = 24 * 60 * 60_000;

const server = setUpTestServer();
let areaId: string;

beforeAll(async () => {
  areaId = await createDistrict(server, await server.createAccount(), {
    name: 'Bengaluru',
    lng: 77.6,
    recordCount: 10,
  });
});

async function openOwnReport(title: string) {
  const author = await server.createAccount();
  const body = { title, selection: { areaId, from: '2025-01-01', to: '2025-07-15' } };
  const report = await getResponseBody(author.api.POST('/reports', { body }));
  return renderApp({ server, account: author, route: 'Report', params: { reportId: report.id } });
}

async function listOwnReports({ api }: TestAccount) {
  const params = { query: { scope: 'own' as const } };
  return (await getResponseBody(api.GET('/reports', { params }))).items;
}

test('"Where I am" shows a visitor the figures of the district', async () => {
  const app = await renderApp({ server, route: 'Insights' });

  await pressButton(app, 'Where I am');

  expect(await app.findByLabelText('Records: 10')).toBeOnTheScreen();
  expect(await app.findByText('Shannon index')).toBeOnTheScreen();
});

test('a month without records lies on the bottom edge of the trend chart', async () => {
  const app = await renderApp({ server, route: 'Insights', params: { areaId } });
  const chart = await app.findByLabelText(/^Records\. /);
  const layout = { width: 300, height: 132 };

  const canvasContainer = chart.find(({ props }) => props.onLayout !== undefined);
  await fireEventAsync(canvasContainer, 'layout', { nativeEvent: { layout } });

  expect(chart.findByType(Line).props.points[0]).toMatchObject({ yValue: 0, y: layout.height });
});

test('after a restart offline on a later day, the last figures show with their date', async () => {
  const app = await renderApp({ server, route: 'Insights', params: { areaId } });
  await app.findByText('Shannon index');
  await app.setOnline(false);
  await app.advanceClock(2 * DAY_MS);
  const restarted = await app.restart();

  await restarted.navigate('Insights');
  await pressButton(restarted, /Bengaluru/);

  expect(await restarted.findByText(/^Showing what was saved on/)).toBeOnTheScreen();
  expect(restarted.getByLabelText('Records: 10')).toBeOnTheScreen();
  expect(await restarted.findByText('Shannon index')).toBeOnTheScreen();
});

test('saving a report again after a lost response creates one report', async () => {
  const author = await server.createAccount();
  const app = await renderApp({ server, account: author, route: 'Insights', params: { areaId } });
  await pressButton(app, 'Create report');
  await fillField(app, 'Title', 'Lake survey');
  app.adapters.http.dropResponse('POST /reports');
  await pressButton(app, 'Save');
  await app.findByText(app.t('errors.unreachable'));

  await pressButton(app, 'Save');

  expect(await app.findByRole('heading', { name: 'Lake survey' })).toBeOnTheScreen();
  expect(await listOwnReports(author)).toHaveLength(1);
  expect(app.adapters.dialogs.confirmations).toEqual([]);
});

test('a renamed and published report is listed for a visitor', async () => {
  const app = await openOwnReport('Draft');
  await pressButtons(app, 'More options', 'Edit title and notes');
  await fillField(app, 'Title', 'Final');
  await pressButtons(app, 'Save', 'More options', 'Publish');
  await app.findByText('Published');

  const visitorApp = await renderApp({ server, route: 'Reports' });

  expect(await visitorApp.findByText('Final')).toBeOnTheScreen();
});

test("a curator withdraws another account's published report", async () => {
  const author = await server.createAccount();
  const body = {
    title: 'Advertisement',
    selection: { areaId, from: '2025-01-01', to: '2025-07-15' },
  };
  const { id } = await getResponseBody(author.api.POST('/reports', { body }));
  await author.api.PATCH('/reports/{id}', {
    params: { path: { id } },
    body: { isPublished: true },
  });
  const account = await server.signIn('curator@example.org');
  const app = await renderApp({ server, account, route: 'Report', params: { reportId: id } });

  await pressButton(app, 'Unpublish');

  await waitFor(async () =>
    expect(await listOwnReports(author)).toMatchObject([{ isWithdrawn: true }]),
  );
});

test('a deleted report leaves the list', async () => {
  const app = await openOwnReport('Old');
  await app.navigate('Reports');
  await pressButtons(app, /Old/, 'More options', 'Delete');

  await app.navigate('Reports');

  expect(await app.findByText('You have no reports yet')).toBeOnTheScreen();
});

test('a report is shared as a PDF in a language other than that of the interface', async () => {
  const app = await openOwnReport('Lakes');
  await pressButton(app, 'Share as a file');
  await userEvent.press(await app.findByRole('checkbox', { name: 'हिन्दी' }));

  await pressButton(app, 'PDF for printing');

  await waitFor(() => expect(app.adapters.sharing.sharedFiles).toHaveLength(1));
  expect(app.adapters.sharing.sharedFiles[0]).toMatchObject({
    fileName: 'Lakes-hi.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining('शैनन सूचकांक'),
  });
});
