import { MINUTE_MS, getIndiaDayStart } from '../../src/lib/dates.js';
import { createRandom, type Random } from '../random.js';
import { flockingSpeciesIds, speciesIdsByCommunity } from './communities.js';
import { pickIllustrations, type SampleObservation } from './illustrations.js';
import type { SampleSpecies, SpeciesLookup } from './sampleSpecies.js';
import { CALM_SEA_MONTHS, getLifeStage, listActiveMonths } from './seasonality.js';
import { sites, type Site } from './sites.js';

/** Recent years are drawn more often, as they would be for a growing community. */
const YEARS_AGO = [0, 0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 2, 3, 3, 4];

const unidentifiedNamesByGroup: Partial<Record<string, string>> = {
  birds: 'Small brown bird',
  butterflies: 'Orange butterfly',
  amphibians: 'Frog calling near the path',
  plants: 'Tree with yellow flowers',
  fungi: 'White mushroom on a log',
  moths: 'Large moth at a lamp',
};

/** A daytime instant in `month` of one of the five years up to `now`. */
function pickTime(random: Random, month: number, now: Date): string {
  const day = random.getInteger(1, 28);
  const minuteOfDay = random.getInteger(6 * 60, 18 * 60);
  const getTime = (year: number) => {
    const isoDay = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
    return new Date(Date.parse(getIndiaDayStart(isoDay)) + minuteOfDay * MINUTE_MS);
  };
  const latestYear = now.getUTCFullYear() - (getTime(now.getUTCFullYear()) > now ? 1 : 0);
  return getTime(latestYear - random.pickItem(YEARS_AGO)).toISOString();
}

/** Denser towards the site's centre. */
export function pickPosition(random: Random, site: Site) {
  const distance = site.radius * random.getFraction();
  const angle = random.getNumber(0, 2 * Math.PI);
  return {
    lat: Number((site.lat + distance * Math.sin(angle)).toFixed(5)),
    lng: Number((site.lng + distance * Math.cos(angle)).toFixed(5)),
    accuracyM: random.getInteger(4, 30),
  };
}

function pickCount(random: Random, species: SampleSpecies): number {
  if (flockingSpeciesIds.includes(species.id)) return random.getInteger(4, 60);
  return random.pickSkewedItem([1, 1, 2, 3]);
}

function generateObservation(
  random: Random,
  site: Site,
  getSpecies: SpeciesLookup,
  now: Date,
): SampleObservation {
  const community = random.pickItem(site.communities);
  const species = getSpecies(random.pickSkewedItem(speciesIdsByCommunity[community]));
  const months = site.landscape === 'reef' ? CALM_SEA_MONTHS : listActiveMonths(species);
  const month = random.pickItem(months);
  const freeTextName = random.getBoolean(0.04) ? unidentifiedNamesByGroup[species.group] : null;
  const photoCount = random.pickItem([0, 0, 1, 1, 1, 2]);
  return {
    id: random.getUuid(),
    ...(freeTextName ? { freeTextName } : { speciesId: species.id }),
    count: pickCount(random, species),
    observedAt: pickTime(random, month, now),
    ...pickPosition(random, site),
    lifeStage: random.getBoolean(0.65) ? getLifeStage(species, month) : null,
    sharing: 'open',
    isSample: true,
    illustrations: pickIllustrations(random, species, site.landscape, photoCount),
  };
}

/** Observations of the five years up to `now`, in the regions and seasons of their species. */
export function generateObservations(getSpecies: SpeciesLookup, now: Date): SampleObservation[] {
  return sites.flatMap((site) => {
    const random = createRandom(site.name);
    return Array.from({ length: site.recordCount }, () =>
      generateObservation(random, site, getSpecies, now),
    );
  });
}
