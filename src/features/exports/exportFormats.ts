import type { SharedMimeType } from '~/adapters/sharing/types';
import type { paths, Schemas } from '~/api/schemas';
import type { IconName } from '~/components/Icon';

export type ExportFormat = Schemas['ExportFormat'];
export type ExportSelection = paths['/exports/summary']['get']['parameters']['query'];

interface FormatDetails {
  extension: string;
  mimeType: SharedMimeType;
  icon: IconName;
  /** A streamed file has no known length, so progress is estimated from this typical size. */
  bytesPerRecord: number;
}

export const EXPORT_FORMATS: Record<ExportFormat, FormatDetails> = {
  csv: { extension: 'csv', mimeType: 'text/csv', icon: 'grid-outline', bytesPerRecord: 290 },
  geojson: {
    extension: 'geojson',
    mimeType: 'application/geo+json',
    icon: 'map-outline',
    bytesPerRecord: 850,
  },
  dwca: {
    extension: 'zip',
    mimeType: 'application/zip',
    icon: 'earth-outline',
    bytesPerRecord: 55,
  },
};

export function getRecordCount(summary: Schemas['ExportSummary'], format: ExportFormat): number {
  return format === 'dwca' ? summary.archiveRecordCount : summary.recordCount;
}
