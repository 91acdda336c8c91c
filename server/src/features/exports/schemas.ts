import { z } from 'zod';
import { observationFilterSchema } from '../observations/schemas.js';

const exportFormatSchema = z.enum(['csv', 'geojson', 'dwca']).meta({ id: 'ExportFormat' });
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const exportSelectionSchema = observationFilterSchema.extend({
  scope: z.enum(['open', 'own', 'project']).meta({ description: '`project` requires projectId.' }),
  areaId: z.string().min(1).max(200).optional(),
});
export type ExportSelection = z.infer<typeof exportSelectionSchema>;

export const exportQuerySchema = exportSelectionSchema.extend({ format: exportFormatSchema });

export const exportSummarySchema = z
  .object({
    recordCount: z.int().meta({ description: 'In CSV and GeoJSON.' }),
    archiveRecordCount: z.int().meta({ description: 'In a Darwin Core Archive.' }),
  })
  .meta({ id: 'ExportSummary' });
