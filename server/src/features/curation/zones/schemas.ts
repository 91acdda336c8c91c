import { z } from 'zod';
import { multiPolygonSchema, polygonSchema } from '../../../geometry/schemas.js';
import { createCursorSchema, createPageSchema } from '../../../http/paging.js';
import { pageLimitSchema } from '../../../http/schemas.js';
import { languageSchema } from '../../../i18n/languages.js';
import { areaSummarySchema, zoneTypeSchema } from '../../areas/schemas.js';

const outlineGeometrySchema = z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]);

const outlineSchema = z
  .object({ name: z.string().nullable(), geometry: outlineGeometrySchema, areaKm2: z.number() })
  .meta({ id: 'ZoneOutline' });
export type Outline = z.infer<typeof outlineSchema>;

export const zoneFileInputSchema = z
  .object({ contentBase64: z.base64().meta({ description: 'A GeoJSON, KML or KMZ file.' }) })
  .meta({ id: 'ZoneFileInput' });

export const zonePreviewSchema = z
  .object({
    whole: outlineSchema,
    parts: z
      .array(outlineSchema)
      .meta({ description: 'Each outline of a file that has 2 to 50. `whole` is their union.' }),
  })
  .meta({ id: 'ZonePreview' });
export type ZonePreview = z.infer<typeof zonePreviewSchema>;

export const MAX_ZONE_NAME_LENGTH = 200;

const nameSchema = z.string().trim().min(1).max(MAX_ZONE_NAME_LENGTH);

export const zoneInputSchema = z
  .object({
    name: nameSchema,
    localNames: z.partialRecord(languageSchema, nameSchema).default({}),
    zoneType: zoneTypeSchema,
    stateName: nameSchema.nullable().default(null),
    source: z.string().trim().min(1).max(500),
    licence: z.string().trim().min(1).max(500).nullable().default(null),
    geometry: outlineGeometrySchema
      .optional()
      .meta({ description: 'Required for a new zone. An edit without it keeps the outline.' }),
  })
  .meta({ id: 'ZoneInput' });
export type ZoneInput = z.infer<typeof zoneInputSchema>;

export const zoneListQuerySchema = z.object({
  q: z.string().trim().max(100).optional(),
  cursor: createCursorSchema(z.tuple([z.string(), z.string()])).optional(),
  limit: pageLimitSchema,
});
export type ZoneListQuery = z.infer<typeof zoneListQuerySchema>;

export const zonePageSchema = createPageSchema(areaSummarySchema);
