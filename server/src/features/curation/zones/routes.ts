import { assertValidGeometry, GEOMETRY_PROBLEMS } from '../../../geometry/assertValidGeometry.js';
import { defineRoute } from '../../../http/defineRoute.js';
import { ApiError } from '../../../http/problems.js';
import { limits } from '../../../limits.js';
import { findArea } from '../../areas/queries.js';
import { areaParamsSchema, areaSchema } from '../../areas/schemas.js';
import { assertZoneExtent } from './assertZoneExtent.js';
import { previewZoneFile } from './previewZoneFile.js';
import { deleteZone, insertZoneIfMissing, listZones, updateZone } from './queries.js';
import {
  zoneFileInputSchema,
  zoneInputSchema,
  zoneListQuerySchema,
  zonePageSchema,
  zonePreviewSchema,
} from './schemas.js';

/** Base64 takes four bytes for three, and the JSON around it a few more. */
const MAX_ENCODED_FILE_BYTES = Math.ceil(limits.zoneFileBytes / 3) * 4 + 1024;

const access = { level: 'curator', rule: 'Every zone, and no other kind of area.' } as const;

export const zoneRoutes = [
  defineRoute({
    method: 'get',
    path: '/zones',
    operationId: 'listZones',
    summary: 'Lists and searches conservation zones by name',
    access,
    query: zoneListQuerySchema,
    response: zonePageSchema,
    handler: ({ query, dependencies }) => listZones(dependencies.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/zone-previews',
    operationId: 'previewZoneFile',
    summary: 'Returns the outlines of a GeoJSON, KML or KMZ file without storing them',
    access,
    body: zoneFileInputSchema,
    bodyLimitBytes: MAX_ENCODED_FILE_BYTES,
    response: zonePreviewSchema,
    problems: [
      'unreadable_zone_file',
      'missing_outline',
      'wrong_coordinate_system',
      ...GEOMETRY_PROBLEMS,
    ],
    handler: ({ body, dependencies }) =>
      previewZoneFile(dependencies.database, Buffer.from(body.contentBase64, 'base64')),
  }),
  defineRoute({
    method: 'put',
    path: '/zones/{id}',
    operationId: 'saveZone',
    summary: 'Creates or edits a zone. Reference loads leave it alone from then on',
    access,
    params: areaParamsSchema,
    body: zoneInputSchema,
    bodyLimitBytes: limits.zoneFileBytes,
    response: areaSchema,
    problems: ['not_found', ...GEOMETRY_PROBLEMS],
    async handler({ params: { id }, body, dependencies: { database } }) {
      if (body.geometry) {
        assertZoneExtent([body.geometry]);
        await assertValidGeometry(database, body.geometry, limits.zoneVertices);
      }
      const isUpdated = await updateZone(database, id, body);
      if (!isUpdated && body.geometry) await insertZoneIfMissing(database, id, body);

      const area = await findArea(database, id);
      if (area?.kind !== 'zone') throw new ApiError('not_found', `No zone has the id ${id}`);
      return area;
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/zones/{id}',
    operationId: 'deleteZone',
    summary: 'Deletes a zone. Reference loads do not restore it',
    access,
    params: areaParamsSchema,
    handler: ({ params, dependencies }) => deleteZone(dependencies.database, params.id),
  }),
];
