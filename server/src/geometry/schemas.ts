import { z } from 'zod';

const MAX_FULLY_REPORTED_LENGTH = 10;

/**
 * A long array is validated only up to its first invalid item. Reporting each of the 500,000 that
 * fit in a request would block the process for seconds.
 */
function createListSchema<Item extends z.ZodType>(itemSchema: Item, minLength: number) {
  const listSchema = z.array(itemSchema).min(minLength);
  const isValid = (items: unknown): boolean => listSchema.validate(items);
  return z.preprocess((items: z.input<Item>[]) => {
    const isLong = Array.isArray(items) && items.length > MAX_FULLY_REPORTED_LENGTH;
    if (!isLong || isValid(items)) return items;
    const invalidIndex = items.findIndex((item) => !itemSchema.validate(item));
    return items.slice(0, Math.max(invalidIndex + 1, minLength));
  }, listSchema);
}

const positionSchema = z
  .array(z.number())
  .length(2)
  .refine(([lng = 0, lat = 0]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, {
    abort: true,
    params: { isOutOfRange: true },
    error: ({ input }) =>
      `coordinate system must be WGS 84 longitude and latitude, received ${JSON.stringify(input)}`,
  })
  .meta({ description: 'Longitude and latitude in WGS 84' });

const ringSchema = createListSchema(positionSchema, 4).refine(
  (ring) => String(ring.at(0)) === String(ring.at(-1)),
  'ring must end at its first position',
);

const ringsSchema = createListSchema(ringSchema, 1);

export const pointSchema = z
  .object({ type: z.literal('Point'), coordinates: positionSchema })
  .meta({ id: 'Point' });

export const lineStringSchema = z
  .object({ type: z.literal('LineString'), coordinates: createListSchema(positionSchema, 2) })
  .meta({ id: 'LineString' });

export const polygonSchema = z
  .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
  .meta({ id: 'Polygon' });

export const multiPolygonSchema = z
  .object({ type: z.literal('MultiPolygon'), coordinates: createListSchema(ringsSchema, 1) })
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
