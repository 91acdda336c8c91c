import { act } from '@testing-library/react-native';

import { navigationRef } from '~/navigation/navigationRef';

import { renderApp, type RenderedApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const ID = '3c28382e-67a6-443a-9472-fea7b1277112';

function startApp(launchUrl?: string) {
  return renderApp({
    isOnline: false,
    prepareAdapters({ links }) {
      links.prefixes.push('vanika://');
      if (launchUrl) links.openUrl(launchUrl);
    },
  });
}

function openUrl(app: RenderedApp, url: string) {
  return act(async () => app.adapters.links.openUrl(url));
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map((route) => route.name);
}

test.each([
  [`observations/${ID}`, 'ObservationDetail', { observationId: ID }],
  ['species/pavo-cristatus', 'SpeciesDetail', { speciesId: 'pavo-cristatus' }],
  [`articles/${ID}`, 'Article', { articleId: ID }],
  [`reports/${ID}`, 'Report', { reportId: ID }],
  [`projects/${ID}`, 'ProjectDetail', { projectId: ID }],
])('vanika://%s opens %s', async (path, name, params) => {
  const app = await startApp();

  await openUrl(app, `vanika://${path}`);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test('going back from the link that started the app leads to the tabs', async () => {
  const app = await startApp('vanika://species/pavo-cristatus');
  expect(listRouteNames()).toEqual(['Tabs', 'SpeciesDetail']);

  await pressButton(app, 'Back');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Map');
});

test('a link opens above a form and keeps it', async () => {
  const app = await startApp();
  await app.navigate('ObservationForm');

  await openUrl(app, 'vanika://species/pavo-cristatus');

  expect(listRouteNames()).toEqual(['Tabs', 'ObservationForm', 'SpeciesDetail']);
});

test('a query string adds no route parameters', async () => {
  const app = await startApp();

  await openUrl(app, 'vanika://species/pavo-cristatus?speciesId=%00&screen=DeleteAccount');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ speciesId: 'pavo-cristatus' });
});

test('unknown and malformed links leave the open screen as it is', async () => {
  const app = await startApp();
  await app.navigate('Language');
  const paths = [
    '',
    'DeleteAccount',
    'observations',
    'observations/42',
    'species/%E0%A4',
    `reports/${ID}/edit`,
  ];

  for (const path of paths) await openUrl(app, `vanika://${path}`);
  await openUrl(app, `other://observations/${ID}`);

  expect(listRouteNames()).toEqual(['Tabs', 'Language']);
});
