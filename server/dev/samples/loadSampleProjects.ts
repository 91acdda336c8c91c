import sql from 'sql-template-tag';
import { insertObservations } from '../../src/features/observations/bulkInsert.js';
import { insertProject, updateProjectRow } from '../../src/features/projects/queries.js';
import { projectInputSchema } from '../../src/features/projects/schemas.js';
import { DAY_MS, getIndiaDay } from '../../src/lib/dates.js';
import type { DataContext } from '../loadDataSets.js';
import { createRandom } from '../random.js';
import { ensureAccount, testLogins } from '../testLogins.js';
import { pickPosition } from './generateObservations.js';
import { pickIllustrations, storeIllustrations, type SampleObservation } from './illustrations.js';
import { createSpeciesLookup } from './sampleSpecies.js';
import { getSite } from './sites.js';

const GROVE_PROJECT_ID = '5a3b1e00-0000-4000-8000-000000000001';
const LAKE_PROJECT_ID = '5a3b1e00-0000-4000-8000-000000000002';
const RECORDS_PER_OBSERVER = 14;

const SPECIES_IDS = [
  'pavo-cristatus',
  'azadirachta-indica',
  'axis-axis',
  'elephas-maximus',
  'halcyon-smyrnensis',
  'danaus-chrysippus',
  'acridotheres-tristis',
  'mangifera-indica',
];

const LOCAL_KNOWLEDGE = [
  'Sample note: when the peafowl call through the afternoon, rain is expected within days.',
  'Sample note: dried neem leaves are laid in the grain bins to keep insects away.',
];

const groveProject = {
  name: 'Wayanad groves (sample)',
  description: 'A sample project that follows the plants and animals of village groves.',
  areaGeo: {
    type: 'Polygon',
    // prettier-ignore
    coordinates: [[[75.93, 11.66], [76.04, 11.52], [76.26, 11.55], [76.32, 11.74], [76.2, 11.89], [76, 11.85], [75.93, 11.66]]],
  },
  defaultSharing: 'open',
  consentNote:
    'Sample terms: sightings may be shared openly. Local names and uses may be shown with credit to the community. The places of sacred groves stay hidden.',
  allowsLocalKnowledge: true,
  communityName: 'a sample village',
};

const lakeProject = {
  name: 'Bengaluru lake birds (sample)',
  description: 'A sample project for monthly counts of water birds.',
  consentNote: 'Sample terms: counts stay within the project until its members have checked them.',
};

export async function loadSampleProjects(context: DataContext): Promise<void> {
  const { dependencies, transaction } = context;
  const now = dependencies.clock.now();
  const leadId = await ensureAccount(dependencies.database, testLogins.projectLead);
  const contributorId = await ensureAccount(dependencies.database, testLogins.contributor);
  const observerId = await ensureAccount(dependencies.database, testLogins.secondContributor);

  const consentedOn = getIndiaDay(new Date(now.getTime() - 200 * DAY_MS));
  for (const [id, project] of [
    [GROVE_PROJECT_ID, { ...groveProject, consentedOn }],
    [LAKE_PROJECT_ID, lakeProject],
  ] as const) {
    await insertProject(transaction, leadId, id, now);
    await updateProjectRow(transaction, id, projectInputSchema.parse(project));
  }
  await transaction.query(sql`
    INSERT INTO project_members (project_id, user_id, invited_by)
    SELECT ${GROVE_PROJECT_ID}, unnest(${[contributorId, observerId]}::uuid[]), ${leadId}`);
  await transaction.query(sql`
    INSERT INTO project_invitations (project_id, email, created_at)
    VALUES (${GROVE_PROJECT_ID}, ${testLogins.analyst.email}, ${now}),
           (${LAKE_PROJECT_ID}, ${testLogins.contributor.email}, ${now})`);

  const leadRecords = await buildRecords(context, leadId, 'lead');
  const observerRecords = await buildRecords(context, observerId, 'observer');
  await insertObservations(transaction, leadId, leadRecords, now);
  await insertObservations(transaction, observerId, observerRecords, now);
}

async function buildRecords(
  { dependencies, transaction }: DataContext,
  ownerId: string,
  seed: string,
) {
  const random = createRandom(`project:${seed}`);
  const site = getSite('Wayanad');
  const getSpecies = await createSpeciesLookup(transaction);
  const records = Array.from({ length: RECORDS_PER_OBSERVER }, (_, index): SampleObservation => {
    const speciesId = SPECIES_IDS[index] ?? random.pickSkewedItem(SPECIES_IDS);
    const daysAgo = 2 + index * 7 + random.getInteger(0, 60);
    return {
      id: random.getUuid(),
      speciesId,
      observedAt: new Date(dependencies.clock.now().getTime() - daysAgo * DAY_MS).toISOString(),
      isDateOnly: true,
      ...pickPosition(random, site),
      projectId: GROVE_PROJECT_ID,
      sharing: index % 4 === 3 ? 'project' : 'open',
      localKnowledge: seed === 'observer' ? LOCAL_KNOWLEDGE[index] : null,
      isSample: true,
      illustrations: pickIllustrations(
        random,
        getSpecies(speciesId),
        site.landscape,
        index < 3 ? 1 : 0,
      ),
    };
  });
  return storeIllustrations(dependencies, ownerId, records);
}
