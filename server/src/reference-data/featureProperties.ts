import { z } from 'zod';

const LOCAL_NAME_PATTERN = /^name[_:](hi|bn|ta|te|mr|kn|ml|gu|or)$/;

/** Publishers write codes, and a few names, as numbers. */
export const requiredTextSchema = z
  .union([z.string(), z.number().transform(String)], { error: 'must be text' })
  .pipe(z.string().trim().normalize().min(1, 'must not be blank'))
  .refine((text) => !text.includes('\0'), 'must not contain NUL characters');

export const optionalTextSchema = z.preprocess(
  (value) => (value === null || value === '' ? undefined : value),
  requiredTextSchema.optional(),
);

/** Reads `name_hi` and OpenStreetMap's `name:hi` alike. */
export function getLocalNames(properties: Record<string, unknown>): Record<string, string> {
  const entries = Object.entries(properties).flatMap(([key, value]) => {
    const language = LOCAL_NAME_PATTERN.exec(key)?.[1];
    const name = language && requiredTextSchema.safeParse(value).data;
    return language && name ? [[language, name] as const] : [];
  });
  return Object.fromEntries(entries);
}
