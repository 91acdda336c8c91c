import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import {
  ownObservationSchema,
  type observationInputSchema,
  type OwnObservation,
} from '../../src/features/observations/schemas.js';
import type { ApiClient } from '../support/apiClient.js';

/** The common myna: least concern and not sensitive. */
export const COMMON_SPECIES_ID = 'acridotheres-tristis';
/** The tiger: endangered. */
export const THREATENED_SPECIES_ID = 'panthera-tigris';

export const EXACT_POSITION = { lat: 10.3397, lng: 76.9701 };
export const ROUNDED_POSITION = { lat: 10.3, lng: 77 };

export type ObservationBody = z.input<typeof observationInputSchema>;

export function buildObservation(overrides: Partial<ObservationBody> = {}): ObservationBody {
  return {
    speciesId: COMMON_SPECIES_ID,
    count: 1,
    observedAt: '2024-07-15T07:02:00+05:30',
    ...EXACT_POSITION,
    accuracyM: 8,
    sharing: 'open',
    updatedAt: '2024-07-15T07:05:00+05:30',
    ...overrides,
  };
}

export async function putObservation(
  owner: ApiClient,
  { id = randomUUID(), ...overrides }: Partial<ObservationBody> & { id?: string } = {},
): Promise<OwnObservation> {
  const body = buildObservation(overrides);
  const response = await owner.put(`/observations/${id}`).send(body).expect(200);
  return ownObservationSchema.parse(response.body);
}
