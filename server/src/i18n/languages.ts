import { z } from 'zod';

export const languageSchema = z
  .enum(['en', 'hi', 'bn', 'ta', 'te', 'mr', 'kn', 'ml', 'gu', 'or'])
  .meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;
