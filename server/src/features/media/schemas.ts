import { z } from 'zod';
import { uuidSchema } from '../../http/schemas.js';

export const photoSizeSchema = z.enum(['full', 'thumbnail']).meta({ id: 'PhotoSize' });
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const mediaParamsSchema = z.object({ key: uuidSchema });
export const mediaQuerySchema = z.object({ size: photoSizeSchema.default('full') });

export const photoUploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });
export const uploadedPhotoSchema = z.object({ key: uuidSchema }).meta({ id: 'UploadedPhoto' });
