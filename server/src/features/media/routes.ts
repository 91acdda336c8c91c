import { defineRoute } from '../../http/defineRoute.js';
import { readUpload } from './readUpload.js';
import {
  mediaParamsSchema,
  mediaQuerySchema,
  photoUploadSchema,
  uploadedPhotoSchema,
} from './schemas.js';
import { readVisiblePhoto, storePhoto } from './service.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadPhoto',
    summary: 'Stores a photo without its metadata. The same bytes return the same key',
    access: { level: 'account', rule: 'Only the uploader can attach the returned key.' },
    multipartBody: photoUploadSchema,
    response: uploadedPhotoSchema,
    problems: ['invalid_photo', 'photo_too_large', 'storage_full'],
    async handler({ request, response, viewer, dependencies }) {
      const upload = await readUpload(request, response);
      return { key: await storePhoto(dependencies, viewer.id, upload) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{key}',
    operationId: 'getPhoto',
    summary: 'Returns a photo or its thumbnail',
    access: { level: 'public', rule: 'The uploader, and whoever may see a record that uses it.' },
    params: mediaParamsSchema,
    query: mediaQuerySchema,
    responseContentTypes: ['image/jpeg'],
    problems: ['not_found'],
    async handler({ params, query, viewer, response, dependencies }) {
      const photo = await readVisiblePhoto(dependencies, viewer, params.key, query.size);
      response.type('image/jpeg').set('Cache-Control', 'private, max-age=86400').send(photo);
    },
  }),
];
