import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  reportSchema,
  reportSummarySchema,
  type ReportInput,
} from '../../src/features/reports/schemas.js';
import { createPageSchema } from '../../src/http/paging.js';
import { insertProject } from '../factories/projects.js';
import { createSiteFactory, PERIOD } from '../insights/support.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser({ displayName: 'Planner' });
const otherUser = await context.createUser();
const curator = await context.createUser({ role: 'curator' });
const projectId = await insertProject(database, owner);
const createSite = createSiteFactory();

async function createReport(author: ApiClient, overrides: Partial<ReportInput> = {}) {
  const body = { title: 'Monsoon survey', selection: createSite().input, ...overrides };
  return reportSchema.parse((await author.post('/reports').send(body).expect(200)).body);
}

async function getReport(viewer: ApiClient, id: string) {
  return reportSchema.parse((await viewer.get(`/reports/${id}`).expect(200)).body);
}

async function listReports(viewer: ApiClient, query = '') {
  const response = await viewer.get(`/reports?${query}`).expect(200);
  return createPageSchema(reportSummarySchema).parse(response.body);
}

const publishReport = (id: string, isPublished = true) =>
  owner.patch(`/reports/${id}`).send({ isPublished });

describe('a report', () => {
  it('keeps its figures when records are added and deleted', async () => {
    const site = createSite();
    const [recordId] = await site.addRecords(owner, {});
    const report = await createReport(owner, { selection: site.input });

    await owner.delete(`/observations/${recordId}`).expect(204);
    await site.addRecords(owner, {}, {});

    expect(await getReport(owner, report.id)).toMatchObject({
      ...report,
      insights: { recordCount: 1 },
    });
  });

  it('is created once when the request is repeated', async () => {
    const author = await context.createUser();
    const id = randomUUID();
    await createReport(author, { id });
    await createReport(author, { id });
    expect((await listReports(author, 'scope=own')).items).toHaveLength(1);
  });

  it('is not overwritten by another account that sends its id', async () => {
    const report = await createReport(owner);
    await otherUser
      .post('/reports')
      .send({ id: report.id, title: 'Other', selection: createSite().input })
      .expect(404);
    expect(await getReport(owner, report.id)).toEqual(report);
  });

  it('needs a title', async () => {
    const response = await owner
      .post('/reports')
      .send({ title: ' ', selection: createSite().input });
    expect(response.status).toBe(400);
  });

  it('keeps its notes when it is renamed', async () => {
    const report = await createReport(owner, { notes: 'For the district office' });
    await owner.patch(`/reports/${report.id}`).send({ title: 'Renamed' }).expect(200);
    expect(await getReport(owner, report.id)).toEqual({ ...report, title: 'Renamed' });
  });

  it('is deleted by its owner only', async () => {
    const { id } = await createReport(owner);
    await otherUser.delete(`/reports/${id}`).expect(204);
    const statusAfterOtherUser = (await owner.get(`/reports/${id}`)).status;
    await owner.delete(`/reports/${id}`).expect(204);
    expect([statusAfterOtherUser, (await owner.get(`/reports/${id}`)).status]).toEqual([200, 404]);
  });

  it('is listed once across pages', async () => {
    const author = await context.createUser();
    const reports = [
      await createReport(author),
      await createReport(author),
      await createReport(author),
    ];
    const firstPage = await listReports(author, 'scope=own&limit=2');
    const secondPage = await listReports(author, `scope=own&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
      reports.map(({ id }) => id).sort(),
    );
  });
});

describe('publishing', () => {
  it('shows a report to visitors until its owner unpublishes it', async () => {
    const { id } = await createReport(owner);
    const getVisibility = async () => ({
      status: (await visitor.get(`/reports/${id}`)).status,
      isListed: (await listReports(visitor)).items.some((item) => item.id === id),
    });

    expect(await getVisibility()).toEqual({ status: 404, isListed: false });
    await publishReport(id).expect(200);
    expect(await getVisibility()).toEqual({ status: 200, isListed: true });
    await publishReport(id, false).expect(200);
    expect(await getVisibility()).toEqual({ status: 404, isListed: false });
  });

  it("reveals neither the author's email nor any project data", async () => {
    const site = createSite();
    await site.addRecords(
      owner,
      { projectId },
      { sharing: 'project', projectId, speciesId: 'pavo-cristatus' },
    );
    const { id } = await createReport(owner, { selection: site.input });
    await publishReport(id).expect(200);

    const responses = JSON.stringify([await getReport(visitor, id), await listReports(visitor)]);

    for (const secret of [owner.email, owner.id, projectId, 'Valparai', 'pavo-cristatus']) {
      expect(responses).not.toContain(secret);
    }
    expect((await getReport(visitor, id)).insights.recordCount).toBe(1);
  });

  it('lets nobody else change the report', async () => {
    const { id } = await createReport(owner);
    await publishReport(id).expect(200);
    expect((await otherUser.patch(`/reports/${id}`).send({ title: 'Other' })).status).toBe(403);
  });

  it('is refused for a report that includes project records', async () => {
    const { id } = await createReport(owner, { includesProjectRecords: true });
    expect((await publishReport(id)).body).toMatchObject({ code: 'report_not_open_data' });
  });

  it("is refused for a report of a project's area", async () => {
    await database.query(
      sql`UPDATE projects SET area = ST_Multi(ST_MakeEnvelope(70, 8, 71, 9, 4326)) WHERE id = ${projectId}`,
    );
    const { id } = await createReport(owner, { selection: { projectId, ...PERIOD } });
    expect((await publishReport(id)).body).toMatchObject({ code: 'report_not_open_data' });
  });
});

describe("a curator's withdrawal", () => {
  async function createWithdrawnReport() {
    const { id } = await createReport(owner);
    await publishReport(id).expect(200);
    await curator.delete(`/reports/${id}/publication`).expect(204);
    return id;
  }

  it('leaves the report visible to its owner only', async () => {
    const id = await createWithdrawnReport();

    await visitor.get(`/reports/${id}`).expect(404);
    expect(await getReport(owner, id)).toMatchObject({ isPublished: false, isWithdrawn: true });
  });

  it('stops the owner from publishing the report again', async () => {
    await publishReport(await createWithdrawnReport()).expect(403);
  });

  it('does not affect an unpublished report', async () => {
    const { id } = await createReport(owner);

    await curator.delete(`/reports/${id}/publication`).expect(204);

    expect((await publishReport(id)).body).toMatchObject({ isPublished: true });
  });
});
