import { z } from 'zod';
import type { BoundingBox } from '../lib/coordinates.js';
import { SEASONS } from '../lib/dates.js';
import { limits } from '../limits.js';

export const uuidSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: uuidSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const seasonSchema = z.enum(SEASONS).meta({ id: 'Season' });
export const sharingSchema = z.enum(['open', 'project', 'private']).meta({ id: 'Sharing' });
export type Sharing = z.infer<typeof sharingSchema>;

/** YYYY-MM-DD. PostgreSQL has no year 0. */
export const daySchema = z.iso.date().refine((day) => day >= '0001', 'year must be 1 or later');

export const timestampSchema = z.iso.datetime({ offset: true });

export const boundingBoxSchema: z.ZodType<BoundingBox, string> = z
  .string()
  .regex(/^[^,\s]+(, ?[^,\s]+){3}$/, 'must be west,south,east,north')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'west must not exceed east, nor south exceed north',
  )
  .meta({ description: '`west,south,east,north` in degrees, edges included.' });

/** A required number in a query string. `z.coerce` would read an empty value as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess((text) => (typeof text === 'string' && text ? Number(text) : text), schema);
}

export const pageLimitSchema = z.coerce.number().int().min(1).max(limits.pageSize).default(50);
