import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { queryRows } from '../../src/db/queries.js';
import { importSummarySchema, type ImportRow } from '../../src/features/imports/schemas.js';
import { ownObservationSchema } from '../../src/features/observations/schemas.js';
import { COMMON_SPECIES_ID, EXACT_POSITION, putObservation } from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const otherUser = await context.createUser();
let owner = otherUser;

beforeEach(async () => {
  owner = await context.createUser();
});

function buildRow(overrides: Partial<ImportRow> = {}): ImportRow {
  const row = { rowNumber: 2, name: 'Pavo cristatus', date: '2024-07-01', count: 1 };
  return { ...row, ...EXACT_POSITION, ...overrides };
}

function sendImport(rows: ImportRow[], overrides: object = {}) {
  const file = { id: randomUUID(), fileName: 'survey.csv', fileFingerprint: '1', sharing: 'open' };
  return owner.post('/imports').send({ ...file, rows, ...overrides });
}

const feedSchema = z.object({
  items: z.array(z.object({ record: ownObservationSchema.nullable() })),
});

/** A deleted record is null. */
async function listChangedRecords() {
  const response = await owner.get('/changes?since=0').expect(200);
  return feedSchema.parse(response.body).items.map(({ record }) => record);
}

async function importRow(row: Partial<ImportRow>, overrides: object = {}) {
  await sendImport([buildRow(row)], overrides).expect(200);
  return (await listChangedRecords())[0];
}

describe('committing', () => {
  it('requires an account', async () => {
    await context.visitor.post('/imports').send({}).expect(401);
  });

  it("stores a row with its source's credit", async () => {
    const record = await importRow({
      count: 3,
      notes: 'pair',
      credit: 'NCF',
      datasetName: 'Anamalai',
    });
    expect(record).toMatchObject({
      speciesId: 'pavo-cristatus',
      observedOn: '2024-07-01',
      isDateOnly: true,
      count: 3,
      notes: 'pair',
      source: 'import',
      sourceDataset: { name: 'Anamalai', credit: 'NCF' },
    });
  });

  it.each([
    ['asha.k@example.org', null],
    ['Asha K <asha.k@example.org>', 'Asha K'],
  ])('removes the email address from the credit %s', async (credit, expectedCredit) => {
    const record = await importRow({ credit, datasetName: 'Anamalai' });
    expect(record?.sourceDataset?.credit).toBe(expectedCredit);
  });

  it('stores concurrent retries once', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => sendImport([buildRow()], { id }).expect(200)));
    expect(await listChangedRecords()).toHaveLength(1);
  });

  it.each([
    [{ lat: 91 }, 'rows.1.lat'],
    [{ lat: 0, lng: 0 }, 'rows.1.lat'],
    [{ count: 0 }, 'rows.1.count'],
    [{ name: ' ' }, 'rows.1.name'],
    [{ date: '1899-12-31' }, 'rows.1.date'],
    [{ observedAt: '2024-07-01T20:00:00Z' }, 'rows.1.observedAt'],
    [{ observedAt: 'noon' }, 'rows.1.observedAt'],
    [{ sourceUrl: 'javascript:void(0)' }, 'rows.1.sourceUrl'],
    [{ date: '2024-07-21', rowNumber: 9 }, 'Row 9'],
  ])('stores nothing when one row has %j', async (row, expectedDetail) => {
    const response = await sendImport([buildRow(), buildRow(row)]).expect(400);
    expect(response.text).toContain(expectedDetail);
    expect(await listChangedRecords()).toEqual([]);
  });

  it('lists no import after a failure in the transaction', async () => {
    const speciesChoices = [{ name: 'PC', speciesId: 'no-such' }];
    await sendImport([buildRow({ name: 'PC' })], { speciesChoices }).expect(422);
    await owner.get('/imports').expect(200, { items: [], nextCursor: null });
  });

  it('accepts 5,000 rows in a body above the usual limit', async () => {
    const rows = Array.from({ length: 5000 }, () => buildRow({ notes: 'a'.repeat(200) }));
    expect((await sendImport(rows).expect(200)).body).toMatchObject({ rowsAccepted: 5000 });
  });

  it('refuses 5,001 rows with their count', async () => {
    const response = await sendImport(Array.from({ length: 5001 }, () => buildRow())).expect(400);
    expect(response.text).toContain('at most 5000 rows, received 5001');
  });
});

describe('names and positions', () => {
  it('keeps an unmatched name as obscured free text', async () => {
    expect(await importRow({ name: 'HC' })).toMatchObject({ freeTextName: 'HC', isObscured: true });
  });

  it('blurs a threatened name that the user gave another species', async () => {
    const name = 'Macaca silenus';
    const speciesChoices = [{ name, speciesId: COMMON_SPECIES_ID }];
    expect(await importRow({ name }, { speciesChoices })).toMatchObject({
      speciesId: COMMON_SPECIES_ID,
      blurLocation: true,
    });
  });

  it('blurs a row that its source obscured', async () => {
    expect(await importRow({ isObscuredBySource: true })).toMatchObject({ blurLocation: true });
  });
});

describe('sharing', () => {
  it.each([
    ['open', undefined, 'open'],
    ['open', 'CC0_1_0', 'open'],
    ['open', 'CC-BY-NC', 'project'],
    ['project', 'CC-BY', 'project'],
    ['private', 'CC-BY-NC', 'private'],
  ])(
    'in a project that defaults to %s, licence %s is %s',
    async (defaultSharing, licence, sharing) => {
      const projectId = await insertProject(context.database, owner);
      await context.database.query(
        sql`UPDATE projects SET default_sharing = ${defaultSharing} WHERE id = ${projectId}`,
      );
      expect(await importRow({ licence }, { projectId })).toMatchObject({ projectId, sharing });
    },
  );

  it('keeps a restricted row private without a project', async () => {
    expect(await importRow({ licence: 'CC_BY_NC_4_0' })).toMatchObject({
      licence: 'CC-BY-NC-4.0',
      sharing: 'private',
    });
  });

  it('does not let an edit make a restricted row open', async () => {
    const record = await importRow({ licence: 'CC-BY-NC' });
    const edit = { id: record?.id, sharing: 'open', updatedAt: '2030-01-01T00:00:00Z' } as const;
    expect(await putObservation(owner, edit)).toMatchObject({ sharing: 'private' });
  });

  it('keeps rows private for a project that the owner is not in', async () => {
    const projectId = await insertProject(context.database, otherUser);
    expect(await importRow({}, { projectId })).toMatchObject({
      projectId: null,
      sharing: 'private',
    });
  });
});

describe('reading', () => {
  it('returns the skipped rows to the owner only', async () => {
    const id = randomUUID();
    const errors = [{ rowNumber: 3, code: 'date_missing', column: 'date', value: '' }];
    await sendImport([buildRow()], { id, errors }).expect(200);
    expect((await owner.get(`/imports/${id}`)).body).toMatchObject({ rowsTotal: 2, errors });
    await otherUser.get(`/imports/${id}`).expect(404);
  });

  it('pages through imports', async () => {
    const ids = [randomUUID(), randomUUID()].sort();
    for (const id of ids) await sendImport([buildRow()], { id }).expect(200);
    const pageSchema = z.object({ items: z.array(importSummarySchema), nextCursor: z.string() });
    const { nextCursor } = pageSchema.parse((await owner.get('/imports?limit=1')).body);
    const response = await owner.get(`/imports?limit=1&cursor=${nextCursor}`);
    expect(response.body).toMatchObject({ items: [{ id: ids[0] }], nextCursor: null });
  });
});

describe('undoing', () => {
  it("turns only the import's records into tombstones", async () => {
    const id = randomUUID();
    const fieldRecord = await putObservation(owner);
    await sendImport([buildRow(), buildRow()], { id }).expect(200);
    await owner.delete(`/imports/${id}`).expect(204);
    expect(await listChangedRecords()).toEqual([fieldRecord, null, null]);
  });

  it('removes photos that were added to the records', async () => {
    const id = randomUUID();
    const record = await importRow({}, { id });
    const key = await uploadPhoto(owner);
    await putObservation(owner, {
      id: record?.id,
      photoKeys: [key],
      updatedAt: '2030-01-01T00:00:00Z',
    });
    await owner.delete(`/imports/${id}`).expect(204);
    expect(
      await queryRows(context.database, sql`SELECT key FROM media WHERE key = ${key}`),
    ).toEqual([]);
  });

  it('ignores an import that arrives after its undo', async () => {
    const id = randomUUID();
    await owner.delete(`/imports/${id}`).expect(204);
    expect((await sendImport([buildRow()], { id })).body).toMatchObject({ state: 'undone' });
    expect(await listChangedRecords()).toEqual([]);
  });

  it("leaves another account's import alone", async () => {
    const id = randomUUID();
    const record = await importRow({}, { id });
    await otherUser.delete(`/imports/${id}`).expect(204);
    expect(await listChangedRecords()).toEqual([record]);
  });
});
