import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatRowError } from '~/features/imports/describeRowError';
import { parseImportFile } from '~/features/imports/parser/parseImportFile';
import { createI18n } from '~/i18n/createI18n';

import { formatColumnMapJson, parseColumnMapJson } from './columnMapJson';
import { runCommandLine } from './runCommandLine';

/** npm runs scripts in the package root, and INIT_CWD is where the user typed the command. */
function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** `argument` is JSON text, or the path of a file that holds it. */
async function readColumnMap(argument: string) {
  const isInline = argument.trimStart().startsWith('{');
  const json = isInline ? argument : await readFile(resolveUserPath(argument), 'utf8');
  try {
    return parseColumnMapJson(JSON.parse(json));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new Error(`COLUMN_MAP_JSON is not valid JSON: ${error.message}`);
  }
}

runCommandLine(async () => {
  const [filePath, columnMapArgument] = process.argv.slice(2);
  if (!filePath) throw new Error('Usage: npm run parse:import-file -- FILE [COLUMN_MAP_JSON]');

  const { columnMap, rowsTotal, rows, errors } = parseImportFile(
    await readFile(resolveUserPath(filePath)),
    new Date(),
    columnMapArgument ? await readColumnMap(columnMapArgument) : undefined,
  );
  const { t } = await createI18n('en');
  const output = {
    columnMap: formatColumnMapJson(columnMap),
    rowsTotal,
    rowsAccepted: rows.length,
    rows: rows.map(({ rowNumber, name, date, lat, lng, count }) => {
      return { rowNumber, name, date, lat, lng, count };
    }),
    errors: errors.map((error) => ({
      rowNumber: error.rowNumber,
      message: formatRowError(error, t),
    })),
  };
  console.log(JSON.stringify(output, null, 2));
});
