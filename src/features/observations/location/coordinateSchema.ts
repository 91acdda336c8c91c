import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isZeroPosition, parseDegrees } from './coordinates';

function createDegreesSchema(maxDegrees: number, error: string) {
  return z
    .string()
    .transform((text) => parseDegrees(text, maxDegrees))
    .pipe(z.number({ error }));
}

/** Validates typed coordinates, with error messages in the user's language. */
export function createCoordinateSchema(t: TFunction) {
  return z
    .object({
      lat: createDegreesSchema(90, t('observations.errors.latitude')),
      lng: createDegreesSchema(180, t('observations.errors.longitude')),
    })
    .refine((position) => !isZeroPosition(position), {
      path: ['lat'],
      error: t('observations.errors.zeroCoordinates'),
    });
}
