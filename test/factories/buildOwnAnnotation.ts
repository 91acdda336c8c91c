import { randomUUID } from 'node:crypto';

import type { RecordStore } from '~/sync/createRecordStore';

type AnnotationToSave = Parameters<RecordStore['saveAnnotation']>[0];

/** What the form passes to `saveAnnotation`: a private point in Bengaluru. */
export function buildOwnAnnotation(overrides: Partial<AnnotationToSave> = {}): AnnotationToSave {
  return {
    id: randomUUID(),
    geometry: { type: 'Point', coordinates: [77.59, 12.97] },
    category: 'water_source',
    title: 'Village pond',
    note: '',
    sharing: 'private',
    projectId: null,
    blurLocation: false,
    ...overrides,
  };
}
