import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { enumValues } from '~/api/generated/limits';
import type { OwnObservation } from '~/db/recordTypes';
import { sharingSettingsSchema } from '~/features/sharing/sharingSettings';

import { coordinatesSchema, isMeasuredPin, pinSchema } from '../location/coordinates';

/** What the form holds, valid or not. It is plain JSON, and a draft stores it unchanged. */
export const observationValuesSchema = z.object({
  /** Part of the draft, so that saving a restored draft cannot create a second record. */
  id: z.string(),
  photos: z.array(z.object({ path: z.string().nullable(), key: z.string().nullable() })),
  /** True in a restored draft when the process ended while the library was open. */
  isLibraryOpen: z.boolean(),
  /** A library photo's EXIF place and date, until the user has answered the question about them. */
  photoOrigin: z
    .object({ position: coordinatesSchema.nullable(), takenAt: z.string().nullable() })
    .nullable(),
  speciesId: z.string().nullable(),
  /** Null hides the text field. */
  freeTextName: z.string().nullable(),
  pin: pinSchema.nullable(),
  count: z.string(),
  observedAt: z.string(),
  isDateOnly: z.boolean(),
  lifeStage: z.enum(enumValues.LifeStage).nullable(),
  notes: z.string(),
  localKnowledge: z.string(),
  sharingSettings: sharingSettingsSchema,
  /** Tells the server which accepted suggestions the edited copy already had. */
  identificationCount: z.number().optional(),
});

export type ObservationValues = z.infer<typeof observationValuesSchema>;

export function createBlankValues(id: string, now: Date): ObservationValues {
  return {
    id,
    photos: [],
    isLibraryOpen: false,
    photoOrigin: null,
    speciesId: null,
    freeTextName: null,
    pin: null,
    count: '1',
    observedAt: now.toISOString(),
    isDateOnly: false,
    lifeStage: null,
    notes: '',
    localKnowledge: '',
    sharingSettings: { projectId: null, sharing: 'open', blurLocation: false },
  };
}

/** The values that "Record again here" repeats. The sharing settings protect the same place. */
export function getRepeatedValues(record: OwnObservation) {
  const { speciesId, freeTextName, lat, lng, accuracyM } = record;
  const pin = { lat, lng, accuracyM };
  return { speciesId, freeTextName, pin, sharingSettings: sharingSettingsSchema.parse(record) };
}

export function toObservationValues(record: OwnObservation): ObservationValues {
  return {
    ...createBlankValues(record.id, new Date(record.observedAt)),
    ...getRepeatedValues(record),
    photos: record.photos,
    count: String(record.count),
    isDateOnly: record.isDateOnly,
    lifeStage: record.lifeStage,
    notes: record.notes,
    localKnowledge: record.localKnowledge ?? '',
    identificationCount: record.identificationCount ?? 0,
  };
}

/** The position that GPS fills into a blank form is not the user's input. */
export function hasUserInput(values: ObservationValues, initialValues: ObservationValues): boolean {
  const isAutomaticPin =
    initialValues.pin === null && values.pin !== null && isMeasuredPin(values.pin);
  return !isEqual(isAutomaticPin ? { ...values, pin: null } : values, initialValues);
}

export function listPhotoPaths({ photos }: ObservationValues): string[] {
  return photos.flatMap(({ path }) => path ?? []);
}
