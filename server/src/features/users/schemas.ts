import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/languages.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const roleSchema = z.enum(['contributor', 'curator']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    displayName: z.string().nullable().meta({ description: 'null until the user chooses one.' }),
    language: languageSchema,
    roles: z.array(roleSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User', description: 'An account, as only its holder sees it.' });
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z
  .object({
    displayName: z.string().trim().min(1).max(60).nullable().optional(),
    language: languageSchema.optional(),
  })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.infer<typeof profileInputSchema>;
