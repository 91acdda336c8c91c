import type { Schemas } from '~/api/schemas';

import type { AppDriver } from '../browser/AppDriver';
import { getResponseBody } from '../serverClient';

export async function chooseSpecies(app: AppDriver, scientificName: string) {
  await app.tap('observations.species.search');
  await app.fill('species.searchPlaceholder', scientificName);
  await app.tapText(new RegExp(`^${scientificName}$`));
}

export async function openObservation(
  app: AppDriver,
  taxon: string,
  isMatch: (observation: Schemas['Observation']) => boolean,
) {
  const { items } = await getResponseBody(
    app.api.GET('/observations', { params: { query: { taxon, limit: 200 } } }),
  );
  const observation = items.find(isMatch);
  if (!observation) throw new Error(`No sample observation of taxon ${taxon} matches`);
  await app.navigate('ObservationDetail', { observationId: observation.id });
}
