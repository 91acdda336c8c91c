import { randomUUID } from 'node:crypto';

import type { RecordStore } from '~/sync/createRecordStore';

export type ObservationToSave = Parameters<RecordStore['saveObservation']>[0];

/** What the form passes to `saveObservation`: an open sighting of a myna in Bengaluru. */
export function buildOwnObservation(overrides: Partial<ObservationToSave> = {}): ObservationToSave {
  return {
    id: randomUUID(),
    speciesId: 'acridotheres-tristis',
    freeTextName: null,
    count: 1,
    observedAt: '2025-07-15T03:00:00.000Z',
    isDateOnly: false,
    lat: 12.9716,
    lng: 77.5946,
    accuracyM: 8,
    lifeStage: null,
    notes: '',
    localKnowledge: null,
    photos: [],
    projectId: null,
    sharing: 'open',
    blurLocation: false,
    ...overrides,
  };
}
