import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { limits } from '../limits.js';
import type { Route } from './defineRoute.js';
import { problemCatalogue, problemSchema, type ProblemCode } from './problems.js';

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Vanika API', version: '1.0.0' },
    'x-limits': limits,
  });
}

/** Lists the codes that an operation can answer with, besides the 500 and 503 of any operation. */
export function listProblemCodes(route: Route): ProblemCode[] {
  const codes = new Set(route.problems).add('unauthenticated');
  if (route.params || route.query || route.body || route.multipartBody)
    codes.add('invalid_request');
  if (route.body) codes.add('body_too_large');
  if (route.access.level === 'curator') codes.add('forbidden');
  return [...codes];
}

function describeRoute(route: Route): RouteConfig {
  const bodySchema = route.body ?? route.multipartBody;
  const bodyContentType = route.body ? 'application/json' : 'multipart/form-data';
  const problemSummaries = listProblemCodes(route).map(
    (code) => `${problemCatalogue[code].status} \`${code}\``,
  );

  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access.level === 'public' ? [{}, { session: [] }] : [{ session: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: bodySchema && {
        required: true,
        content: { [bodyContentType]: { schema: bodySchema } },
      },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: problemSummaries.sort().join(', '),
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

function describeSuccess({ response, responseContentTypes }: Route): RouteConfig['responses'] {
  if (response) {
    return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
  }
  if (responseContentTypes) {
    const file = { schema: { type: 'string', format: 'binary' } } as const;
    const content = Object.fromEntries(responseContentTypes.map((type) => [type, file]));
    return { 200: { description: 'OK', content } };
  }
  return { 204: { description: 'No content' } };
}
