import { z } from 'zod';

import type { ScreenResult } from '~/hooks/screenResults';

export const CHOSEN_AREA_ID: ScreenResult<string> = {
  paramName: 'chosenAreaId',
  schema: z.string(),
};
