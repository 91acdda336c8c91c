import type { AppDriver } from '../../browser/AppDriver';
import { getResponseBody } from '../../serverClient';
import type { Scene } from '../scene';
import { stubResponse } from '../stubResponse';

const LIST = { route: 'NeedsIdentification' };
const LIST_PATH = '/observations/unidentified';

async function findSuggestedRecord(app: AppDriver) {
  const { items } = await getResponseBody(
    app.api.GET(LIST_PATH, { params: { query: { limit: 200 } } }),
  );
  const item = items.find(({ suggestionCount }) => suggestionCount > 0);
  if (!item) throw new Error('No sample observation has a suggestion');
  return item.observation;
}

async function openSuggestedRecord(app: AppDriver) {
  const { id } = await findSuggestedRecord(app);
  await app.navigate('ObservationDetail', { observationId: id });
  await app.scrollTo('identification.section');
}

async function openAcceptedSuggestion(app: AppDriver) {
  const observation = await findSuggestedRecord(app);
  const { id } = observation;
  const { items } = await getResponseBody(
    app.api.GET('/observations/{id}/suggestions', { params: { path: { id } } }),
  );
  const [suggestion, ...others] = items;
  const species = suggestion?.species;
  const acceptances = [{ role: 'curator', day: suggestion?.day, replacedScientificName: null }];
  await stubResponse(app, `/observations/${id}`, {
    ...observation,
    species,
    speciesId: species?.id,
  });
  await stubResponse(app, `/observations/${id}/suggestions`, {
    items: [{ ...suggestion, acceptances }, ...others],
  });
  await openSuggestedRecord(app);
}

async function openSuggestionForm(app: AppDriver) {
  await openSuggestedRecord(app);
  await app.tap('identification.suggest');
}

export const scenes: Scene[] = [
  { name: 'list', ...LIST },
  { name: 'list-all', ...LIST, steps: (app) => app.tap('common.all') },
  {
    name: 'list-empty',
    async steps(app) {
      await stubResponse(app, LIST_PATH, { items: [], nextCursor: null });
      await app.navigate('NeedsIdentification');
    },
  },
  { name: 'list-failed', ...LIST, apiFault: { mode: 'failing', path: LIST_PATH } },
  { name: 'list-offline', ...LIST, isOffline: true },
  { name: 'suggestions', user: 'newcomer', steps: openSuggestedRecord },
  { name: 'suggestions-owner', user: 'contributor', steps: openSuggestedRecord },
  {
    name: 'accept',
    user: 'contributor',
    isTransient: true,
    async steps(app) {
      await openSuggestedRecord(app);
      await app.tap('identification.accept');
    },
  },
  { name: 'accepted', user: 'newcomer', steps: openAcceptedSuggestion },
  { name: 'suggest-search', user: 'newcomer', steps: openSuggestionForm },
  {
    name: 'suggest-note',
    user: 'newcomer',
    async steps(app) {
      await openSuggestionForm(app);
      await app.fill('species.searchPlaceholder', 'Duttaphrynus');
      await app.tapText('Duttaphrynus melanostictus');
    },
  },
  { name: 'suggest-signed-out', steps: openSuggestionForm },
];
