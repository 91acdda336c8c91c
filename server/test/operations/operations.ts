import { createOpenApiDocument } from '../../src/http/openApi.js';
import type { Route } from '../../src/http/defineRoute.js';
import { routes } from '../../src/routes.js';

/** The keywords of JSON Schema that the API uses. */
export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  oneOf?: Schema[];
  anyOf?: Schema[];
  allOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

interface OpenApiOperation {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

export interface Operation {
  /** Such as `PUT /observations/{id}`. */
  name: string;
  route: Route;
  /** Describes the whole request as one object with `params`, `query` and `body`. */
  schema: Schema;
}

/** The names and array indexes that lead to a value in a request, such as `body.rows.0.lat`. */
export type FieldPath = string;

// What openapi.json is written from, so a new operation is included before that file is.
const document = JSON.parse(JSON.stringify(createOpenApiDocument(routes))) as {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, Schema> };
};

export const operations: Operation[] = routes.map((route) => {
  const { parameters = [], requestBody } = document.paths[route.path]?.[route.method] ?? {};
  const describeParameters = (location: string, parser: Route['query']): Schema => {
    // The document marks a coerced number as optional, so the route's own schema decides.
    const missingFields = parser?.safeParse({}).error?.issues ?? [];
    const matches = parameters.filter((parameter) => parameter.in === location);
    return {
      properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
      required: missingFields.map(({ path }) => String(path[0])),
    };
  };
  const body = requestBody?.content['application/json']?.schema;
  const properties = {
    params: describeParameters('path', route.params),
    query: describeParameters('query', route.query),
    ...(body && { body }),
  };
  return {
    name: `${route.method.toUpperCase()} ${route.path}`,
    route,
    schema: { properties, required: Object.keys(properties) },
  };
});

export function getOperation(name: string): Operation {
  const operation = operations.find((candidate) => candidate.name === name);
  if (!operation) throw new RangeError(`No operation is named ${name}`);
  return operation;
}

/** Follows references, and lists the alternatives of a union other than null. */
export function listVariants(schema: Schema): Schema[] {
  const target = schema.$ref && document.components.schemas[schema.$ref.split('/').at(-1) ?? ''];
  if (target) return listVariants(target);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf?.slice(0, 1);
  if (alternatives) return alternatives.flatMap(listVariants);
  return schema.type === 'null' ? [] : [schema];
}

export function isGeometry(schema: Schema): boolean {
  return schema.properties?.coordinates !== undefined;
}

export function hasType(schema: Schema, ...types: string[]): boolean {
  return [schema.type].flat().some((type) => type !== undefined && types.includes(type));
}

/** Lists every value below `schema`. An array is represented by its first item. */
export function listFields(schema: Schema, prefix = ''): Map<FieldPath, Schema> {
  const fields = new Map<FieldPath, Schema>();
  for (const variant of listVariants(schema).filter((candidate) => !isGeometry(candidate))) {
    const children = variant.items ? { 0: variant.items } : (variant.properties ?? {});
    for (const [name, child] of Object.entries(children)) {
      fields.set(prefix + name, listVariants(child)[0] ?? child);
      for (const entry of listFields(child, `${prefix}${name}.`)) fields.set(...entry);
    }
  }
  return fields;
}
