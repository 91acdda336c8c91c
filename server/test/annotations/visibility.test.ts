import { beforeEach, describe, expect, it } from 'vitest';
import { annotationSchema } from '../../src/features/annotations/schemas.js';
import { createPageSchema } from '../../src/http/paging.js';
import { EXACT_OUTLINE, putAnnotation } from '../factories/annotations.js';
import { insertProject } from '../factories/projects.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database } = context;
const owner = await context.createUser({ displayName: 'Owner' });
const member = await context.createUser();
const nonMember = await context.createUser();
const curator = await context.createUser({ role: 'curator' });
const projectId = await insertProject(database, owner, [member]);
const viewers = { owner, member, nonMember, curator, visitor };

async function getPage(viewer: ApiClient, query = '') {
  const response = await viewer.get(`/annotations?${query}`).expect(200);
  return createPageSchema(annotationSchema).parse(response.body);
}

beforeEach(() => database.query('DELETE FROM annotations'));

describe.each([
  ['open', ['owner', 'member', 'nonMember', 'curator', 'visitor']],
  ['project', ['owner', 'member']],
  ['private', ['owner']],
] as const)('an annotation with the sharing %s', (sharing, expectedViewerNames) => {
  it.each(Object.entries(viewers))(
    'is visible or not to %s, by id and in lists',
    async (name, viewer) => {
      const { id } = await putAnnotation(owner, { sharing, projectId });
      const isVisible = expectedViewerNames.some((expectedName) => expectedName === name);

      await viewer.get(`/annotations/${id}`).expect(isVisible ? 200 : 404);
      expect((await getPage(viewer, 'bbox=76,10,78,11')).items).toHaveLength(isVisible ? 1 : 0);
    },
  );
});

describe('an obscured annotation', () => {
  const putGrove = () =>
    putAnnotation(owner, { category: 'sacred_grove', sharing: 'open', projectId });
  const EXACT_BOX = 'bbox=76.969,10.338,76.972,10.341';

  it.each(Object.entries({ member, nonMember, curator, visitor }))(
    'shows %s only its category and rounded centre',
    async (_name, viewer) => {
      const { id } = await putGrove();
      const expectedView = {
        id,
        category: 'sacred_grove',
        geometry: { type: 'Point', coordinates: [77, 10.3] },
        isObscured: true,
        isOwner: false,
        isSample: false,
        sharing: 'open',
        status: 'synced',
        title: null,
        note: null,
        projectId: null,
        userId: null,
        authorName: null,
        blurLocation: null,
        updatedAt: null,
      };

      await viewer.get(`/annotations/${id}`).expect(200, expectedView);
      expect((await getPage(viewer)).items).toEqual([expectedView]);
    },
  );

  it('cannot be located by a small box', async () => {
    await putGrove();

    expect((await getPage(visitor, EXACT_BOX)).items).toEqual([]);
    expect((await getPage(member, EXACT_BOX)).items).toEqual([]);
    expect((await getPage(member, 'bbox=77,10.3,77,10.3')).items).toHaveLength(1);
  });

  it('is exact for its owner', async () => {
    await putGrove();

    expect((await getPage(owner, EXACT_BOX)).items).toMatchObject([
      { geometry: EXACT_OUTLINE, title: 'Temple pond', isOwner: true },
    ]);
  });
});

it('pages through every annotation once', async () => {
  const annotations = await Promise.all([1, 2, 3].map(() => putAnnotation(owner)));

  const firstPage = await getPage(owner, 'limit=2');
  const secondPage = await getPage(owner, `limit=2&cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds).toEqual(annotations.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});
