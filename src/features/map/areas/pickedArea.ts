import { z } from 'zod';

import type { ScreenResult } from '~/hooks/screenResults';

/** The result of the AreaPicker screen. */
export const PICKED_AREA_ID: ScreenResult<string> = {
  paramName: 'pickedAreaId',
  schema: z.string(),
};
