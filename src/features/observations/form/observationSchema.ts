import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Clock } from '~/adapters/clock/types';
import { apiLimits, fieldLimits } from '~/api/generated/limits';
import { createTextSchema } from '~/components/forms/textSchema';
import { toIndiaInstant } from '~/lib/dates';
import { normalizeDigits } from '~/lib/numbers';

import { pinSchema } from '../location/coordinates';
import { observationValuesSchema } from './observationValues';

export const OBSERVATION_LIMITS = fieldLimits.ObservationInput;

export const EARLIEST_OBSERVED_AT = toIndiaInstant(apiLimits.earliestObservationDay, '00:00');

/** Digits with optional grouping commas, in the Indian or the international pattern. */
const WHOLE_NUMBER = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})$/;

/** Returns null unless `text` is a count within the limits, in any Indian digits. */
export function parseCount(text: string): number | null {
  const normalizedText = normalizeDigits(text).trim();
  if (!WHOLE_NUMBER.test(normalizedText)) return null;
  const count = Number(normalizedText.replaceAll(',', ''));
  const { minimum, maximum } = OBSERVATION_LIMITS.count;
  return count >= minimum && count <= maximum ? count : null;
}

/** Validates the form's values and converts them to what `saveObservation` takes. */
export function createObservationSchema(t: TFunction, clock: Pick<Clock, 'now'>) {
  const { minimum: min, maximum: max } = OBSERVATION_LIMITS.count;

  return observationValuesSchema
    .extend({
      photoOrigin: observationValuesSchema.shape.photoOrigin.refine(
        (origin): boolean => origin === null,
        t('observations.errors.photoUnconfirmed'),
      ),
      freeTextName: createTextSchema(t, OBSERVATION_LIMITS.freeTextName).nullable(),
      pin: pinSchema
        .nullable()
        .pipe(z.object(pinSchema.shape, t('observations.errors.locationRequired'))),
      count: z
        .string()
        .transform(parseCount)
        .pipe(z.number(t('observations.errors.countRange', { min, max }))),
      observedAt: z
        .string()
        .refine(
          (time) => new Date(time) >= EARLIEST_OBSERVED_AT,
          t('observations.errors.dateTooEarly'),
        )
        .refine(
          (time) => Date.parse(time) <= clock.now().getTime() + apiLimits.clockSkewMs,
          t('observations.errors.dateInFuture'),
        ),
      notes: createTextSchema(t, OBSERVATION_LIMITS.notes),
      localKnowledge: createTextSchema(t, OBSERVATION_LIMITS.localKnowledge),
    })
    .refine(({ speciesId, freeTextName }) => Boolean(speciesId ?? freeTextName), {
      path: ['freeTextName'],
      error: t('observations.errors.speciesRequired'),
      // By default an invalid field elsewhere skips this check, and its error would show late.
      when: () => true,
    })
    .transform(({ pin, sharingSettings, photoOrigin, isLibraryOpen, ...values }) => ({
      ...values,
      ...pin,
      ...sharingSettings,
      freeTextName: values.freeTextName || null,
      localKnowledge: values.localKnowledge || null,
    }));
}

export type ObservationOutput = z.output<ReturnType<typeof createObservationSchema>>;
