import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { Queryable } from '../../src/db/pool.js';
import { uploadedPhotoSchema } from '../../src/features/media/schemas.js';
import {
  ownObservationSchema,
  type observationInputSchema,
  type OwnObservation,
} from '../../src/features/observations/schemas.js';
import type { ApiClient } from './apiClient.js';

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

/** Every call returns different bytes, with an EXIF position. */
export function createPhoto(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .withExif({
      IFD0: { ImageDescription: randomUUID() },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 20/1 23/1' },
    })
    .jpeg()
    .toBuffer();
}

/** Returns the key. */
export async function uploadPhoto(user: ApiClient, photo?: Buffer): Promise<string> {
  const file = photo ?? (await createPhoto());
  const response = await user.post('/media').attach('file', file, 'photo.jpg').expect(200);
  return uploadedPhotoSchema.parse(response.body).key;
}

/** Inserts a project that `lead` owns, and returns its id. */
export async function insertProject(
  database: Queryable,
  lead: { id: string },
  members: { id: string }[] = [],
): Promise<string> {
  const id = randomUUID();
  const memberIds = [lead, ...members].map((member) => member.id);
  await database.query(
    sql`INSERT INTO projects (id, owner_id, name) VALUES (${id}, ${lead.id}, 'Valparai survey')`,
  );
  await database.query(sql`
    INSERT INTO project_members (project_id, user_id) SELECT ${id}, unnest(${memberIds}::uuid[])`);
  return id;
}
