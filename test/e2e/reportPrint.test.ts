// With REPORT_PDF_DIRECTORY set, this also writes every document there as a PDF, to be looked at.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { Browser } from 'playwright-core';

import type { Schemas } from '~/api/schemas';
import { buildRegisterDocument } from '~/features/reports/document/buildRegisterDocument';
import { buildReportDocument } from '~/features/reports/document/buildReportDocument';
import { renderHtml } from '~/features/reports/export/renderHtml';
import { createI18n } from '~/i18n/createI18n';
import { LANGUAGES } from '~/lib/languages';

import { launchChromium } from '../../dev/browser/launchChromium';
import { putServerObservation } from '../support/putServerObservation';
import { getResponseBody, setUpTestServer, type TestAccount } from '../support/testServer';

/** A4 within its 15 mm margins, at 96 dpi. */
const PRINT_AREA = { width: 680, height: 1009 };
const RECORD_COUNT = 160;
const DAY_MS = 24 * 60 * 60_000;

const NILGIRIS: Schemas['Polygon'] = {
  type: 'Polygon',
  coordinates: [
    [
      [76.24, 11.55],
      [76.43, 11.46],
      [76.45, 11.21],
      [76.72, 11.22],
      [76.93, 11.36],
      [77.01, 11.55],
      [76.84, 11.6],
      [76.56, 11.63],
      [76.5, 11.71],
      [76.24, 11.55],
    ],
  ],
};

const server = setUpTestServer();
let browser: Browser;
let report: Schemas['Report'];
let register: Schemas['SpeciesRegister'];

/** Spreads a few common and many rare species over four years. */
async function addRecords(author: TestAccount, projectId: string) {
  const params = { query: { limit: 60 } };
  const { items } = await getResponseBody(author.api.GET('/species', { params }));
  for (let index = 0; index < RECORD_COUNT; index++) {
    const rank = Math.floor(items.length * (((index * 37) % RECORD_COUNT) / RECORD_COUNT) ** 3);
    const species = items[rank];
    const stages =
      species?.kingdom === 'plant'
        ? (['flowering', 'fruiting'] as const)
        : (['nesting', 'arrival'] as const);
    await putServerObservation(author, {
      speciesId: species?.id,
      observedAt: new Date(Date.UTC(2025, 5, 1) - index ** 1.42 * DAY_MS).toISOString(),
      lifeStage: stages[index % 3] ?? null,
      lng: 76.7,
      lat: 11.4,
      sharing: 'open',
      projectId,
    });
  }
}

beforeAll(async () => {
  const author = await server.createAccount();
  const id = randomUUID();
  await server.runSql(
    `WITH project AS (
       INSERT INTO projects (id, owner_id, name, community_name, area)
       VALUES ($1, $2, 'கோத்தகிரி பல்லுயிர்க் குழு', 'கோத்தகிரி', ST_Multi(ST_GeomFromGeoJSON($3::text))))
     INSERT INTO project_members (project_id, user_id) VALUES ($1, $2)`,
    [id, author.user.id, JSON.stringify(NILGIRIS)],
  );
  await addRecords(author, id);
  const body = {
    title: 'நீலகிரி பல்லுயிர் அறிக்கை <b>=1+1</b>',
    notes: `மாவட்டத் திட்டக் குழுவிற்காகத் தயாரிக்கப்பட்டது.\nज़िला योजना समिति के लिए। ${'x'.repeat(150)}`,
    selection: { areaGeo: NILGIRIS, from: '2023-07-01', to: '2025-06-30' },
  };
  report = await getResponseBody(author.api.POST('/reports', { body }));
  register = await getResponseBody(
    author.api.GET('/projects/{id}/species-register', { params: { path: { id } } }),
  );
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Runs in the page. */
function listClippedTexts(): string[] {
  const isClipped = (element: Element) => {
    const frame = element.closest('svg')?.getBoundingClientRect();
    if (!frame) return element.scrollWidth > element.clientWidth + 1;
    const box = element.getBoundingClientRect();
    return box.left < frame.left - 1 || box.right > frame.right + 1;
  };
  const elements = Array.from(document.querySelectorAll('body, h1, h2, p, div, td, th, text'));
  return elements.filter(isClipped).map((element) => element.textContent.slice(0, 80));
}

describe.each(['report', 'register'])('the printed %s', (kind) => {
  test.each(LANGUAGES)('clips nothing in %s', async (language) => {
    const locale = { t: (await createI18n(language)).t, language };
    const content =
      kind === 'report'
        ? buildReportDocument(report, locale)
        : buildRegisterDocument(register, locale);
    const page = await browser.newPage({ viewport: PRINT_AREA });
    await page.setContent(renderHtml(content, locale));

    const outputDirectory = process.env.REPORT_PDF_DIRECTORY;
    if (outputDirectory) {
      await page.pdf({
        path: join(outputDirectory, `${kind}-${language}.pdf`),
        preferCSSPageSize: true,
      });
    }
    const clippedTexts = await page.evaluate(listClippedTexts);
    await page.close();

    expect(clippedTexts).toEqual([]);
  });
});
