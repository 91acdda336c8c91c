import { z } from 'zod';
import { languageSchema } from '../../i18n/languages.js';
import { limits } from '../../limits.js';
import { emailSchema, userSchema } from '../users/schemas.js';

export const codeRequestInputSchema = z
  .object({ email: emailSchema, language: languageSchema.default('en') })
  .meta({ id: 'CodeRequestInput', description: '`language` is that of the email.' });
export type CodeRequestInput = z.infer<typeof codeRequestInputSchema>;

export const verificationInputSchema = z
  .object({
    email: emailSchema,
    code: z.string().trim().length(limits.signInCodeLength),
    language: languageSchema.default('en'),
  })
  .meta({ id: 'VerificationInput', description: '`language` applies only to a new account.' });
export type VerificationInput = z.infer<typeof verificationInputSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
