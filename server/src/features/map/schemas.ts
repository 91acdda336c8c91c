import { z } from 'zod';
import { boundingBoxSchema, uuidSchema, createQueryNumberSchema } from '../../http/schemas.js';
import { observationFilterSchema } from '../observations/schemas.js';
import { taxonGroupSchema } from '../species/schemas.js';

export const mapQuerySchema = observationFilterSchema.extend({
  bbox: boundingBoxSchema,
  zoom: createQueryNumberSchema(z.number().min(0).max(24)).meta({
    description: 'Mapbox zoom (512 px tiles).',
  }),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

const mapClusterSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    count: z.int(),
    bbox: z.array(z.number()).length(4).meta({
      description: 'West, south, east, north. GET /observations with it lists the records.',
    }),
    canSplit: z.boolean().meta({ description: 'false when zooming in cannot separate them.' }),
    isObscured: z.boolean().meta({ description: 'All are obscured, and lie in one 0.1° cell.' }),
  })
  .meta({ id: 'MapCluster', description: 'Several observations, at their mean position.' });

const mapPointSchema = z
  .object({
    id: uuidSchema,
    lat: z.number(),
    lng: z.number(),
    group: z.union([taxonGroupSchema, z.null()]),
    isObscured: z.boolean().meta({ description: 'lat and lng are rounded. false for the owner.' }),
  })
  .meta({ id: 'MapPoint', description: 'One observation.' });
export type MapPoint = z.infer<typeof mapPointSchema>;

export const observationMapSchema = z
  .object({ clusters: z.array(mapClusterSchema), points: z.array(mapPointSchema) })
  .meta({ id: 'ObservationMap' });
export type ObservationMap = z.infer<typeof observationMapSchema>;
