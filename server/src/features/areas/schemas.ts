import { z } from 'zod';
import { areaGeometrySchema, boundsSchema } from '../../geometry/schemas.js';
import {
  boundingBoxSchema,
  latitudeSchema,
  longitudeSchema,
  createQueryNumberSchema,
} from '../../http/schemas.js';

export const areaKindSchema = z
  .enum(['state', 'district', 'zone', 'habitat'])
  .meta({ id: 'AreaKind' });
export type AreaKind = z.infer<typeof areaKindSchema>;

export const zoneTypeSchema = z.enum(['protected_area', 'community_reserve', 'wetland', 'other']);
export type ZoneType = z.infer<typeof zoneTypeSchema>;

const summaryFields = {
  id: z.string(),
  kind: areaKindSchema,
  name: z.string(),
  localNames: z.record(z.string(), z.string()).meta({ description: 'Names by language code.' }),
  zoneType: zoneTypeSchema.nullable(),
  designation: z
    .string()
    .nullable()
    .meta({ description: "A zone's legal designation or a habitat's biome, in English." }),
  stateName: z.string().nullable(),
  color: z.string().nullable(),
  areaKm2: z.number().nullable().meta({ description: 'Of the outline; null for a point.' }),
  bbox: boundsSchema,
  isSample: z.boolean(),
};

export const areaSummarySchema = z.object(summaryFields).meta({ id: 'AreaSummary' });
export type AreaSummary = z.infer<typeof areaSummarySchema>;

export const areaSchema = z
  .object({
    ...summaryFields,
    geometry: areaGeometrySchema,
    source: z.string(),
    licence: z.string(),
  })
  .meta({ id: 'Area' });
export type Area = z.infer<typeof areaSchema>;

export const areaListSchema = z.object({ items: z.array(areaSchema) });
export const areaSummaryListSchema = z.object({ items: z.array(areaSummarySchema) });

export const areaParamsSchema = z.object({ id: z.string().max(200) });

export const viewportQuerySchema = z.object({
  kind: areaKindSchema,
  bbox: boundingBoxSchema,
  zoom: createQueryNumberSchema(z.number().min(0).max(22)).meta({
    description: 'Detail changes at 6, 8 and 10.',
  }),
});

export const searchQuerySchema = z.object({
  q: z.string().min(1).max(100),
  kind: areaKindSchema.optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export const pointQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
