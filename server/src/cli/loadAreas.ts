import { parseArgs } from 'node:util';
import { z } from 'zod';
import { readDatabaseUrl } from '../config.js';
import { withConnection } from '../db/administration.js';
import { migrateDatabase } from '../db/migrate.js';
import { areaKindSchema, zoneTypeSchema } from '../features/areas/schemas.js';
import { OperatorError } from '../lib/OperatorError.js';
import {
  loadPublishedAreas,
  type PublishedAreaOptions,
} from '../reference-data/loadPublishedAreas.js';
import { describeLoad } from '../reference-data/loadReferenceGeography.js';
import { resolveUserPath } from './resolveUserPath.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run load:areas -- FILE --kind ${areaKindSchema.options.join('|')} --name-property NAME
  [--id-property NAME] [--state-property NAME] [--source TEXT] [--licence TEXT] [--repair]
  [--zone-type ${zoneTypeSchema.options.join('|')}]`;

const requiredValuesSchema = z.object({
  FILE: z.tuple([z.string()], { error: 'exactly one file is required' }),
  kind: areaKindSchema,
  'name-property': z.string().min(1),
  'zone-type': zoneTypeSchema.optional(),
});

function readOptions(): PublishedAreaOptions {
  const stringOption = { type: 'string' } as const;
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        kind: stringOption,
        'name-property': stringOption,
        'id-property': stringOption,
        'state-property': stringOption,
        'zone-type': stringOption,
        source: stringOption,
        licence: stringOption,
        repair: { type: 'boolean' },
      },
    });
    const validValues = requiredValuesSchema.parse({ ...values, FILE: positionals });
    return {
      filePath: resolveUserPath(validValues.FILE[0]),
      kind: validValues.kind,
      nameProperty: validValues['name-property'],
      zoneType: validValues['zone-type'],
      idProperty: values['id-property'],
      stateProperty: values['state-property'],
      source: values.source,
      licence: values.licence,
      shouldRepair: values.repair,
    };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`${reason}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const options = readOptions();
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const counts = await withConnection(databaseUrl, (client) => loadPublishedAreas(client, options));
  console.log(describeLoad(options.filePath, counts));
});
