import { randomUUID } from 'node:crypto';
import { buildRectangle } from '../factories/geojson.js';
import { findExample, getOperationExamples } from './examples.js';
import type { Fixtures } from './fixtures.js';
import {
  hasType,
  isGeometry,
  listFields,
  listVariants,
  type FieldPath,
  type Operation,
  type Schema,
} from './operations.js';
import { formatParameters, type ApiRequest } from './sendRequest.js';

/** One field, and the value that replaces its valid one. */
export interface Mutation {
  fieldPath: FieldPath;
  value: unknown;
}

interface BuildOptions {
  operation: Operation;
  fixtures: Fixtures;
  /** The optional fields to include. */
  fieldPaths: FieldPath[];
  mutation?: Mutation;
}

const VALUES_BY_FORMAT: Record<string, () => string> = {
  uuid: randomUUID,
  date: () => '2024-07-15',
  'date-time': () => '2024-07-15T07:02:00+05:30',
  email: () => `${randomUUID()}@example.org`,
};

/**
 * Returns a request with the required fields. Where a rule between fields needs one more, it adds
 * the first optional field with which the route's own schemas accept the request.
 */
export function buildRequest(operation: Operation, fixtures: Fixtures, mutation?: Mutation) {
  const fixedPaths = Object.keys(getOperationExamples(operation, fixtures));
  if (mutation) fixedPaths.push(mutation.fieldPath);
  const buildWithFields = (fieldPaths: FieldPath[]) =>
    buildValue(operation.schema, '', { operation, fixtures, fieldPaths, mutation }) as ApiRequest;

  const request = buildWithFields(fixedPaths);
  const issues = listIssues(operation, request);
  if (issues.length === 0 || issues.some(({ code }) => code !== 'custom')) return request;

  for (const fieldPath of listFields(operation.schema).keys()) {
    if (fieldPath.includes('.0')) continue;
    const extendedRequest = buildWithFields([...fixedPaths, fieldPath]);
    if (passesValidation(operation, extendedRequest)) return extendedRequest;
  }
  return request;
}

export function passesValidation(operation: Operation, request: ApiRequest): boolean {
  return listIssues(operation, request).length === 0;
}

function listIssues({ route }: Operation, { params, query, body }: ApiRequest) {
  return [
    route.params?.safeParse(formatParameters(params)),
    route.query?.safeParse(formatParameters(query)),
    route.body?.safeParse(body),
  ].flatMap((result) => result?.error?.issues ?? []);
}

function buildValue(unionSchema: Schema, fieldPath: FieldPath, options: BuildOptions): unknown {
  const { operation, fixtures, fieldPaths, mutation } = options;
  if (mutation?.fieldPath === fieldPath) return mutation.value;

  const getChildPath = (name: string) => (fieldPath ? `${fieldPath}.${name}` : name);
  const isRequested = (name: string) =>
    fieldPaths.some((requestedPath) => `${requestedPath}.`.startsWith(`${getChildPath(name)}.`));
  const variants = listVariants(unionSchema);
  const schema =
    variants.find(({ properties = {} }) => Object.keys(properties).some(isRequested)) ??
    variants[0] ??
    unionSchema;

  if (isGeometry(schema)) return buildGeometry(variants);
  if (schema.items) return [buildValue(schema.items, getChildPath('0'), options)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties)
        .filter(([name]) => schema.required?.includes(name) || isRequested(name))
        .map(([name, child]) => [name, buildValue(child, getChildPath(name), options)]),
    );
  }
  return findExample(operation, fixtures, fieldPath) ?? buildScalar(schema);
}

function buildGeometry(variants: Schema[]) {
  const polygon = buildRectangle([76, 10, 77, 11]);
  const allowsPolygon = variants.some(({ properties }) =>
    properties?.type?.enum?.includes('Polygon'),
  );
  return allowsPolygon ? polygon : { type: 'MultiPolygon', coordinates: [polygon.coordinates] };
}

function buildScalar(schema: Schema): unknown {
  if (schema.enum) return schema.enum[0];
  if (hasType(schema, 'boolean')) return true;
  if (hasType(schema, 'integer', 'number')) return Math.max(1, schema.minimum ?? 1);
  if (hasType(schema, 'object')) return {};
  return VALUES_BY_FORMAT[schema.format ?? '']?.() ?? 'Pond';
}
