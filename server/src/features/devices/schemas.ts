import { z } from 'zod';

export const deviceInputSchema = z
  .object({
    token: z
      .string()
      .max(200)
      .regex(/^Expo(nent)?PushToken\[[^\s\]]+\]$/, 'must be an Expo push token'),
  })
  .meta({ id: 'DeviceInput' });
