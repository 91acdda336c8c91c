import { z } from 'zod';

import type { ScreenResult } from '~/hooks/screenResults';

import { pinSchema, type Pin } from './location/coordinates';

export const PICKED_PIN: ScreenResult<Pin> = { paramName: 'pickedPin', schema: pinSchema };

/** The URI of a photo in the cache directory. */
export const CAPTURED_PHOTO: ScreenResult<string> = {
  paramName: 'capturedPhotoUri',
  schema: z.string(),
};
