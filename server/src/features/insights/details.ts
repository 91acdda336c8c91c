import type { Queryable } from '../../db/pool.js';
import { lifeStageSchema } from '../observations/schemas.js';
import { countRecords } from './counts.js';
import {
  countAttributes,
  countNearbyThreatened,
  countThreatAnnotations,
  measureEffort,
} from './detailQueries.js';
import {
  computeChao1,
  computeRarefactionCurve,
  computeShannonIndex,
  computeSimpsonIndex,
  sum,
} from './diversity.js';
import { getPreviousPeriod } from './periods.js';
import type { InsightDetails } from './schemas.js';
import { compareSeasonYears } from './seasonYears.js';
import type { Selection } from './selection.js';
import { describeSpeciesTotals, type SpeciesTotal } from './species.js';
import { MIN_RECORD_COUNT } from './summary.js';

const MAX_LISTED_CHANGE_COUNT = 25;

function measureDiversity(species: SpeciesTotal[]): InsightDetails['diversity'] {
  // A fixed order keeps the floating-point sums the same from one request to the next.
  const counts = species.map((entry) => entry.recordCount).sort((first, second) => first - second);
  if (sum(counts) < MIN_RECORD_COUNT) return null;
  return {
    shannon: computeShannonIndex(counts),
    simpson: computeSimpsonIndex(counts),
    chao1: computeChao1(counts),
    rarefaction: computeRarefactionCurve(counts),
  };
}

/** The species of `included` that `excluded` lacks. */
async function describeDifference(
  database: Queryable,
  included: SpeciesTotal[],
  excluded: SpeciesTotal[],
) {
  const excludedKeys = new Set(excluded.map((entry) => entry.speciesKey));
  const totals = included.filter((entry) => !excludedKeys.has(entry.speciesKey));
  return {
    speciesCount: totals.length,
    items: await describeSpeciesTotals(database, totals, MAX_LISTED_CHANGE_COUNT),
  };
}

async function comparePreviousPeriod(
  database: Queryable,
  selection: Selection,
  species: SpeciesTotal[],
) {
  const period = getPreviousPeriod(selection);
  const previous = await countRecords(database, { ...selection, ...period });
  return {
    ...period,
    recordCount: previous.recordCount,
    richness: previous.species.length,
    newlyRecorded: await describeDifference(database, species, previous.species),
    notRecordedAgain: await describeDifference(database, previous.species, species),
  };
}

async function summarizeAttributes(database: Queryable, selection: Selection) {
  const { lifeStages, ...attributes } = await countAttributes(database, selection);
  const calendar = lifeStageSchema.options.flatMap((lifeStage) => {
    const rows = lifeStages.filter((row) => row.lifeStage === lifeStage);
    const monthCounts = Array.from(
      { length: 12 },
      (_, index) => rows.find((row) => row.month === index + 1)?.recordCount ?? 0,
    );
    return rows.length > 0 ? [{ lifeStage, monthCounts }] : [];
  });
  return { ...attributes, calendar };
}

/** The queries run one after another, so that a request holds one connection at a time. */
export async function computeInsightDetails(
  database: Queryable,
  selection: Selection,
): Promise<InsightDetails> {
  const { species } = await countRecords(database, selection);
  const nearbyTotals = await countNearbyThreatened(database, selection);
  return {
    effort: await measureEffort(database, selection),
    nearbyThreatened: await describeSpeciesTotals(database, nearbyTotals),
    diversity: measureDiversity(species),
    seasonYears: await compareSeasonYears(database, selection),
    previousPeriod: await comparePreviousPeriod(database, selection, species),
    threatAnnotationCount: await countThreatAnnotations(database, selection),
    ...(await summarizeAttributes(database, selection)),
  };
}
