import { describe, expect, it } from 'vitest';
import { observationMapSchema } from '../../src/features/map/schemas.js';
import {
  observationStateSchema,
  type OwnObservation,
} from '../../src/features/observations/schemas.js';
import {
  COMMON_SPECIES_ID,
  EXACT_POSITION,
  putObservation,
  ROUNDED_POSITION,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import { insertProject } from '../factories/projects.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const viewers = {
  owner: await context.createUser(),
  member: await context.createUser(),
  nonMember: await context.createUser(),
  curator: await context.createUser({ role: 'curator' }),
  visitor: context.visitor,
};
const projectId = await insertProject(context.database, viewers.owner, [viewers.member]);

const ALL_VIEWERS = ['owner', 'member', 'nonMember', 'curator', 'visitor'] as const;
const AUDIENCES = [
  { sharing: 'open', moderationState: 'visible', audience: ALL_VIEWERS },
  { sharing: 'open', moderationState: 'flagged', audience: ALL_VIEWERS },
  { sharing: 'open', moderationState: 'hidden', audience: ['owner'] },
  { sharing: 'project', moderationState: 'visible', audience: ['owner', 'member'] },
  { sharing: 'project', moderationState: 'hidden', audience: ['owner'] },
  { sharing: 'private', moderationState: 'visible', audience: ['owner'] },
] as const;

/** Each record has a year of its own, by which a list or map request selects it alone. */
function selectYear({ observedOn }: OwnObservation) {
  return { from: `${observedOn.slice(0, 4)}-01-01`, to: `${observedOn.slice(0, 4)}-12-31` };
}

async function readMapPoint(viewer: ApiClient, record: OwnObservation, zoom: number) {
  const query = { bbox: '76.9,10.25,77.05,10.4', zoom, ...selectYear(record) };
  const response = await viewer.get('/map/observations').query(query).expect(200);
  const { points, clusters } = observationMapSchema.parse(response.body);
  return [...points, ...clusters];
}

const positionReaders = {
  async detail(viewer: ApiClient, record: OwnObservation): Promise<unknown> {
    const response = await viewer.get(`/observations/${record.id}`);
    return response.status === 404 ? [] : [response.body];
  },
  async list(viewer: ApiClient, record: OwnObservation): Promise<unknown> {
    return (await viewer.get('/observations').query(selectYear(record))).body.items;
  },
  countryMap: (viewer: ApiClient, record: OwnObservation) => readMapPoint(viewer, record, 4),
  districtMap: (viewer: ApiClient, record: OwnObservation) => readMapPoint(viewer, record, 11),
};

const cases = [];
for (const { sharing, moderationState, audience } of AUDIENCES) {
  for (const isObscured of [false, true]) {
    const record: OwnObservation = await putObservation(viewers.owner, {
      sharing,
      projectId,
      speciesId: isObscured ? THREATENED_SPECIES_ID : COMMON_SPECIES_ID,
      observedAt: `${2000 + cases.length}-07-15T07:02:00+05:30`,
      photoKeys: [await uploadPhoto(viewers.owner)],
    });
    await context.database.query('UPDATE observations SET moderation_state = $1 WHERE id = $2', [
      moderationState,
      record.id,
    ]);
    cases.push({ sharing, moderationState, isObscured, audience, record });
  }
}

describe.each(cases)('a $sharing, $moderationState record, obscured: $isObscured', (testCase) => {
  const { record, isObscured, audience } = testCase;

  describe.each(ALL_VIEWERS)('for the %s', (viewerName) => {
    const viewer = viewers[viewerName];
    const isVisible = audience.some((name) => name === viewerName);
    const position = isObscured && viewerName !== 'owner' ? ROUNDED_POSITION : EXACT_POSITION;
    const outcome = isVisible ? `is at ${position.lat}, ${position.lng}` : 'is absent';

    it.each(Object.entries(positionReaders))(
      `${outcome} in the %s`,
      async (_name, readPosition) => {
        const expectedRecords = isVisible ? [{ id: record.id, ...position }] : [];

        expect(await readPosition(viewer, record)).toMatchObject(expectedRecords);
      },
    );

    // A curator reviews hidden open records, which takes their photos.
    const isPhotoVisible = isVisible || (viewerName === 'curator' && record.sharing === 'open');

    it(`${isPhotoVisible ? 'serves' : 'withholds'} its photo`, async () => {
      await viewer.get(`/media/${record.photoKeys[0]}`).expect(isPhotoVisible ? 200 : 404);
    });

    it(`${isVisible ? 'passes' : 'fails'} revalidation`, async () => {
      const { body } = await viewer.post('/observations/revalidate').send({ ids: [record.id] });
      const { body: detail } = await viewer.get(`/observations/${record.id}`);

      expect(body.items).toEqual(isVisible ? [observationStateSchema.parse(detail)] : []);
    });
  });
});
