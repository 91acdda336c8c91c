import {
  insertObservations,
  type NewObservation,
} from '../../src/features/observations/bulkInsert.js';
import { DAY_MS, MINUTE_MS, getIndiaDay, getIndiaDayStart } from '../../src/lib/dates.js';
import type { DataContext } from '../loadDataSets.js';
import { createRandom } from '../random.js';
import { ensureAccount, testLogins } from '../testLogins.js';
import { pickPosition } from './generateObservations.js';
import { pickIllustrations, storeIllustrations, type SampleObservation } from './illustrations.js';
import { createSpeciesLookup, type SpeciesLookup } from './sampleSpecies.js';
import { getSite } from './sites.js';

interface Outing {
  siteName: string;
  daysAgo: number;
  records: (Partial<NewObservation> & { photoCount: number })[];
}

const outings: Outing[] = [
  {
    siteName: 'Bengaluru',
    daysAgo: 1,
    records: [
      { speciesId: 'danaus-chrysippus', count: 6, photoCount: 1, notes: 'Feeding on milkweed.' },
      { speciesId: 'azadirachta-indica', photoCount: 1, lifeStage: 'new_leaves' },
      {
        speciesId: 'halcyon-smyrnensis',
        count: 2,
        photoCount: 2,
        notes: 'A pair on the wire above the lake outlet, calling often.',
      },
    ],
  },
  {
    siteName: 'Bandipur',
    daysAgo: 4,
    records: [
      { speciesId: 'pavo-cristatus', count: 3, photoCount: 1 },
      {
        speciesId: 'axis-axis',
        count: 24,
        photoCount: 2,
        lifeStage: 'young',
        notes: 'Herd with five fawns at the edge of the grassland.',
      },
      {
        speciesId: 'elephas-maximus',
        count: 7,
        photoCount: 1,
        notes: 'Crossing towards the waterhole.',
      },
      {
        speciesId: 'panthera-tigris',
        photoCount: 2,
        notes: 'Fresh pugmarks on the track, then a brief view in the lantana.',
      },
    ],
  },
  {
    siteName: 'Wayanad',
    daysAgo: 13,
    records: [
      { speciesId: 'ratufa-indica', photoCount: 0 },
      { speciesId: 'rhacophorus-malabaricus', count: 2, photoCount: 1 },
      {
        speciesId: 'artocarpus-heterophyllus',
        photoCount: 1,
        lifeStage: 'fruiting',
        localKnowledge:
          'The tender fruit is cooked as a vegetable, and the seeds are dried for the rains.',
      },
      { speciesId: 'buceros-bicornis', count: 2, photoCount: 1, sharing: 'private' },
      {
        freeTextName: 'Small green frog',
        photoCount: 1,
        notes: 'On a coffee bush, about the size of a thumbnail.',
      },
    ],
  },
  {
    siteName: 'Vedanthangal',
    daysAgo: 34,
    records: [
      { speciesId: 'mycteria-leucocephala', count: 120, photoCount: 2, lifeStage: 'nesting' },
      { speciesId: 'anastomus-oscitans', count: 45, photoCount: 1 },
      { speciesId: 'rhyothemis-variegata', count: 8, photoCount: 1 },
      { speciesId: 'nelumbo-nucifera', photoCount: 0, lifeStage: 'flowering' },
    ],
  },
  {
    siteName: 'Gulf of Mannar',
    daysAgo: 70,
    records: [
      { speciesId: 'porites-lutea', photoCount: 1 },
      { speciesId: 'holothuria-atra', count: 4, photoCount: 1 },
      { speciesId: 'chelonia-mydas', photoCount: 1, notes: 'Grazing on seagrass.' },
    ],
  },
  {
    siteName: 'Bengaluru',
    daysAgo: 150,
    records: [
      { speciesId: 'passer-domesticus', count: 9, photoCount: 0 },
      {
        speciesId: 'athene-brama',
        count: 2,
        photoCount: 1,
        blurLocation: true,
        lifeStage: 'nesting',
      },
      { speciesId: 'calotes-versicolor', photoCount: 1 },
      { speciesId: 'apis-florea', count: 200, photoCount: 1 },
      { speciesId: 'ficus-benghalensis', photoCount: 1, lifeStage: 'fruiting' },
    ],
  },
];

function buildRecords(outing: Outing, getSpecies: SpeciesLookup, now: Date): SampleObservation[] {
  const site = getSite(outing.siteName);
  const random = createRandom(`contributor:${outing.daysAgo}`);
  const day = getIndiaDay(new Date(now.getTime() - outing.daysAgo * DAY_MS));
  return outing.records.map(({ photoCount, ...fields }, index) => {
    const minuteOfDay = 7 * 60 + 12 + index * 37;
    const species = fields.speciesId ? getSpecies(fields.speciesId) : undefined;
    return {
      id: random.getUuid(),
      observedAt: new Date(
        Date.parse(getIndiaDayStart(day)) + minuteOfDay * MINUTE_MS,
      ).toISOString(),
      ...pickPosition(random, site),
      sharing: 'open',
      isSample: true,
      illustrations: pickIllustrations(random, species, site.landscape, photoCount),
      ...fields,
    };
  });
}

export async function loadContributorRecords({ dependencies, transaction }: DataContext) {
  const now = dependencies.clock.now();
  const ownerId = await ensureAccount(dependencies.database, testLogins.contributor);
  const getSpecies = await createSpeciesLookup(transaction);
  const records = outings.flatMap((outing) => buildRecords(outing, getSpecies, now));
  const observations = await storeIllustrations(dependencies, ownerId, records);
  await insertObservations(transaction, ownerId, observations, now);
}
