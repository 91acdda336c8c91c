import {
  insightDetailsSchema,
  insightsSchema,
  type InsightsInput,
} from '../../src/features/insights/schemas.js';
import type { BoundingBox } from '../../src/lib/coordinates.js';
import { buildRectangle } from '../factories/geojson.js';
import { putObservation, type ObservationBody } from '../factories/observations.js';
import type { ApiClient } from '../support/apiClient.js';

export const PERIOD = { from: '2024-01-01', to: '2024-07-20' };

export function buildInput(
  bbox: BoundingBox,
  overrides: Partial<InsightsInput> = {},
): InsightsInput {
  return { areaGeo: buildRectangle(bbox), ...PERIOD, ...overrides };
}

export async function getInsights(client: ApiClient, input: InsightsInput) {
  return insightsSchema.parse((await client.post('/insights').send(input).expect(200)).body);
}

export async function getDetails(client: ApiClient, input: InsightsInput) {
  const response = await client.post('/insights/details').send(input).expect(200);
  return insightDetailsSchema.parse(response.body);
}

/** Returns a function that gives each test an area of its own in a shared database. */
export function createSiteFactory() {
  let siteCount = 0;
  return function createSite() {
    const lng = 70 + (siteCount % 20);
    const lat = 15 + Math.floor(siteCount / 20);
    siteCount += 1;
    const bbox: BoundingBox = [lng - 0.3, lat - 0.3, lng + 0.3, lat + 0.3];
    return {
      lng,
      lat,
      input: buildInput(bbox),
      addRecords: async (owner: ApiClient, ...records: Partial<ObservationBody>[]) => {
        const ids = [];
        for (const record of records)
          ids.push((await putObservation(owner, { lng, lat, ...record })).id);
        return ids;
      },
    };
  };
}

export const onDay = (day: string) => ({ observedAt: `${day}T12:00:00+05:30` });
