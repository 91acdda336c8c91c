import { GEOMETRY_PROBLEMS } from '../../geometry/assertValidGeometry.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { ApiError } from '../../http/problems.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findVisibleAnnotation, listVisibleAnnotations } from './queries.js';
import {
  annotationInputSchema,
  annotationListQuerySchema,
  annotationSchema,
  ownAnnotationSchema,
} from './schemas.js';
import { deleteAnnotation, saveAnnotation } from './service.js';

const readAccess = {
  level: 'public',
  rule: "Open annotations, the caller's own, and those of the caller's projects. Of a blurred one, everyone but its owner gets only the category and rounded centre.",
} as const;

const writeAccess = {
  level: 'account',
  rule: 'Only the owner of an existing annotation.',
} as const;

export const annotationsRoutes = [
  defineRoute({
    method: 'get',
    path: '/annotations',
    operationId: 'listAnnotations',
    summary: 'Lists annotations',
    access: readAccess,
    query: annotationListQuerySchema,
    response: createPageSchema(annotationSchema),
    handler: ({ query, viewer, dependencies }) =>
      listVisibleAnnotations(dependencies.database, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/annotations/{id}',
    operationId: 'getAnnotation',
    summary: 'Returns one annotation',
    access: readAccess,
    params: idParamsSchema,
    response: annotationSchema,
    problems: ['not_found'],
    async handler({ params: { id }, viewer, dependencies }) {
      const annotation = await findVisibleAnnotation(dependencies.database, viewer, id);
      if (!annotation) throw new ApiError('not_found', `No visible annotation has the id ${id}`);
      return annotation;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/annotations/{id}',
    operationId: 'saveAnnotation',
    summary: "Creates or edits an annotation, and returns the server's current version",
    access: writeAccess,
    params: idParamsSchema,
    body: annotationInputSchema,
    response: ownAnnotationSchema,
    problems: ['forbidden', 'not_found', 'edit_conflict', 'record_deleted', ...GEOMETRY_PROBLEMS],
    handler: ({ params, body, viewer, dependencies }) =>
      saveAnnotation(dependencies, viewer, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/annotations/{id}',
    operationId: 'deleteAnnotation',
    summary: 'Deletes an annotation permanently',
    access: writeAccess,
    params: idParamsSchema,
    problems: ['forbidden', 'not_found'],
    handler: ({ params, viewer, dependencies }) =>
      deleteAnnotation(dependencies, viewer, params.id),
  }),
];
