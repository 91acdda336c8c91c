import { z } from 'zod';
import { boundsSchema, multiPolygonSchema } from '../../geometry/schemas.js';

export const rangeParamsSchema = z.object({ id: z.string().max(200) });

export const speciesRangeSchema = z
  .object({
    origin: z.enum(['sourced', 'sample', 'derived', 'none']).meta({
      description: '`derived` is the 0.5° cells that hold open records at their public positions.',
    }),
    geometry: z.union([multiPolygonSchema, z.null()]),
    bbox: boundsSchema.nullable(),
    source: z.string().nullable(),
    licence: z.string().nullable(),
  })
  .meta({ id: 'SpeciesRange' });
export type SpeciesRange = z.infer<typeof speciesRangeSchema>;
