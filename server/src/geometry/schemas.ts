import { z } from 'zod';

const positionSchema = z
  .array(z.number())
  .length(2)
  .refine(([lng = 0, lat = 0]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, {
    params: { isOutOfRange: true },
    error: ({ input }) =>
      `coordinate system must be WGS 84 longitude and latitude, received ${JSON.stringify(input)}`,
  })
  .meta({ description: 'Longitude and latitude in WGS 84' });

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    (ring) => String(ring.at(0)) === String(ring.at(-1)),
    'ring must end at its first position',
  );

const ringsSchema = z.array(ringSchema).min(1);

export const pointSchema = z
  .object({ type: z.literal('Point'), coordinates: positionSchema })
  .meta({ id: 'Point' });

export const lineStringSchema = z
  .object({ type: z.literal('LineString'), coordinates: z.array(positionSchema).min(2) })
  .meta({ id: 'LineString' });

export const polygonSchema = z
  .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
  .meta({ id: 'Polygon' });

export const multiPolygonSchema = z
  .object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) })
  .meta({ id: 'MultiPolygon' });

export const areaGeometrySchema = z.discriminatedUnion(
  'type',
  [pointSchema, polygonSchema, multiPolygonSchema],
  { error: 'geometry must be a Point, Polygon or MultiPolygon' },
);

export type AreaGeometry = z.infer<typeof areaGeometrySchema>;

export const boundsSchema = z
  .array(z.number())
  .length(4)
  .meta({ description: 'West, south, east and north' });

export type Geometry = z.infer<
  typeof pointSchema | typeof lineStringSchema | typeof polygonSchema | typeof multiPolygonSchema
>;
