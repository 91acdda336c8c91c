import { fireEvent, waitFor } from '@testing-library/react-native';

import { getSpecies } from '~/db/species/queries';
import { DRAFT_WRITE_DELAY_MS } from '~/features/drafts/createDraftWriter';

import { startHeadlessDevice } from '../support/headlessDevice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const signInCurator = () => server.signIn('curator@example.org');

test('a contributor is told that the editor is for curators', async () => {
  const account = await server.createAccount();

  const app = await renderApp({ server, account, route: 'ContentEditor' });

  expect(await app.findByText(app.t('curation.curatorsOnlyTitle'))).toBeOnTheScreen();
});

test('an article that was being typed when the app was killed can be published', async () => {
  const app = await renderApp({ server, account: await signInCurator(), route: 'ArticleEditor' });
  const { t } = app;
  fireEvent.changeText(await app.findByLabelText(t('curation.articles.headline')), 'Pelicans');
  fireEvent.changeText(app.getByLabelText(t('curation.articles.body')), 'Arrival');
  fireEvent.press(app.getByLabelText(t('curation.articles.formats.heading')));
  await app.advanceClock(DRAFT_WRITE_DELAY_MS);
  await waitFor(async () => expect(await app.services.drafts.get('article:new')).not.toBeNull());

  const restarted = await app.restart();
  await restarted.navigate('ArticleEditor');
  await restarted.findByDisplayValue('Pelicans');
  fireEvent.press(restarted.getByLabelText(t('curation.articles.publish')));
  await restarted.findByText(t('curation.articles.published'));

  expect(
    await server.runSql(`SELECT body_rich, is_published FROM articles WHERE title = 'Pelicans'`),
  ).toEqual([{ body_rich: '## Arrival', is_published: true }]);
  expect(await restarted.services.drafts.get('article:new')).toBeNull();
});

describe('a zone file', () => {
  async function pickZoneFile(ring: string) {
    const app = await renderApp({ server, account: await signInCurator(), route: 'ZoneEditor' });
    app.adapters.documentPicker.queueDocument(
      'zone.kml',
      `<kml><Placemark><name>Kabini tank</name><Polygon><outerBoundaryIs><LinearRing>
        <coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`,
    );
    fireEvent.press(await app.findByLabelText(app.t('curation.zones.chooseFile')));
    return app;
  }

  test('is previewed and saved under the name that it holds', async () => {
    const app = await pickZoneFile('76,11 76.1,11 76.1,11.1 76,11');
    await app.findByDisplayValue('Kabini tank');

    fireEvent.changeText(app.getByLabelText(app.t('curation.zones.source')), 'Village survey');
    fireEvent.press(app.getByLabelText(app.t('common.save')));
    await app.findByText(app.t('curation.saved'));

    const query = { lat: 11.01, lng: 76.09 };
    const { data } = await server.visitorApi.GET('/areas/at-point', { params: { query } });
    expect(data?.items).toMatchObject([{ name: 'Kabini tank' }]);
    expect(app.adapters.dialogs.confirmations).toEqual([]);
  });

  test('in metres is refused with its coordinate system as the cause', async () => {
    const app = await pickZoneFile('780000,1400000 781000,1400000 781000,1401000');

    expect(await app.findByText(app.t('errors.wrong_coordinate_system'))).toBeOnTheScreen();
  });
});

test("a sensitive mark and a local name reach another person's phone", async () => {
  const params = { speciesId: 'pavo-cristatus' };
  const account = await signInCurator();
  const app = await renderApp({ server, account, route: 'SpeciesEditor', params });
  fireEvent.press(await app.findByText(app.t('curation.species.sensitive')));
  fireEvent.changeText(app.getByLabelText('English'), 'Blue peafowl');
  fireEvent.press(app.getByLabelText(app.t('common.save')));
  await app.findByText(app.t('curation.saved'));

  const { services } = await startHeadlessDevice({ server });
  await services.catalogueUpdater.updateNow();

  expect(await getSpecies(services.database, params.speciesId)).toMatchObject({
    isSensitive: true,
    localNames: { en: 'Blue peafowl' },
  });
});
