import { z } from 'zod';

const positionSchema = z.array(z.number());

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(positionSchema)),
});

export const drawnGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: z.array(positionSchema) }),
  polygonSchema,
]);

export const unfinishedShapeSchema = z.object({
  shape: z.enum(['Point', 'LineString', 'Polygon']),
  vertices: z.array(positionSchema),
});
