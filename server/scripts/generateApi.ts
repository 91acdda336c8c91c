// Writes openapi.json and the app's src/api/generated/. With --check, only reports stale files.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { format } from 'prettier';
import { z } from 'zod';
import { runCommand } from '../src/cli/runCommand.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { OperatorError } from '../src/lib/OperatorError.js';
import { routes } from '../src/routes.js';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const propertyLimitsSchema = z
  .object({
    minimum: z.number(),
    maximum: z.number(),
    minLength: z.number(),
    maxLength: z.number(),
    minItems: z.number(),
    maxItems: z.number(),
  })
  .partial();

const documentSchema = z.object({
  'x-limits': z.record(z.string(), z.unknown()),
  components: z.object({
    schemas: z.record(
      z.string(),
      z.object({
        enum: z.array(z.unknown()).optional(),
        properties: z.record(z.string(), propertyLimitsSchema).default({}),
      }),
    ),
  }),
});

function omitEmptyValues(entries: [string, object | undefined][]) {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value ?? {}).length > 0));
}

function renderLimits(documentJson: string): string {
  const document = documentSchema.parse(JSON.parse(documentJson));
  const schemas = Object.entries(document.components.schemas);
  const fieldLimits = omitEmptyValues(
    schemas
      .filter(([name]) => name.endsWith('Input'))
      .map(([name, schema]) => [name, omitEmptyValues(Object.entries(schema.properties))]),
  );
  const enumValues = omitEmptyValues(schemas.map(([name, schema]) => [name, schema.enum]));

  return Object.entries({ apiLimits: document['x-limits'], fieldLimits, enumValues })
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)} as const;`)
    .join('\n\n');
}

async function renderTypes(documentJson: string): Promise<string> {
  const options = { defaultNonNullable: false, rootTypes: true, rootTypesNoSchemaPrefix: true };
  return astToString(await openapiTypescript(documentJson, options));
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const documentJson = JSON.stringify(createOpenApiDocument(routes));
  const sources = {
    'server/openapi.json': documentJson,
    'src/api/generated/schema.ts': HEADER + (await renderTypes(documentJson)),
    'src/api/generated/limits.ts': HEADER + renderLimits(documentJson),
  };
  const prettierOptions = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(await readFile(path.join(REPOSITORY_ROOT, '.prettierrc'), 'utf8')));

  for (const [relativePath, source] of Object.entries(sources)) {
    const filepath = path.join(REPOSITORY_ROOT, relativePath);
    // The root configuration's only plugin sorts Tailwind classes, and is not installed here.
    const content = await format(source, { ...prettierOptions, plugins: [], filepath });
    if (content === (await readFile(filepath, 'utf8').catch(() => undefined))) continue;
    if (values.check) {
      throw new OperatorError(`${relativePath} is stale: run \`npm run generate:api\``);
    }
    await mkdir(path.dirname(filepath), { recursive: true });
    await writeFile(filepath, content);
  }
});
