import { existsSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';
import type { IncomingName } from '../../features/species/loading/types.js';
import { createRowError, readCsvFile, type CsvRow } from '../../lib/readCsvFile.js';
import {
  modelNameRowSchema,
  modelSpeciesRowSchema,
  nameRowSchema,
  sensitiveRowSchema,
  speciesRowSchema,
  synonymRowSchema,
} from './rowSchemas.js';

/** Returns a description of what is wrong with a row, or undefined. */
type RowCheck<Row> = (row: CsvRow<Row>) => string | undefined;

/** `describeKey` returns undefined for a row that the check does not concern. */
function createUniqueCheck<Row>(describeKey: (row: Row) => string | undefined): RowCheck<Row> {
  const rowNumbers = new Map<string, number>();
  return (row) => {
    const key = describeKey(row);
    if (key === undefined) return undefined;
    const earlierRowNumber = rowNumbers.get(key);
    rowNumbers.set(key, row.rowNumber);
    return earlierRowNumber ? `${key} is already in row ${earlierRowNumber}` : undefined;
  };
}

function createSpeciesChecks(): RowCheck<{ scientificName: string }>[] {
  return [createUniqueCheck((row) => row.scientificName)];
}

function createNameChecks(): RowCheck<IncomingName>[] {
  return [
    createUniqueCheck((row) => `${row.language} name "${row.name}" of ${row.scientificName}`),
    createUniqueCheck((row) =>
      row.isPreferred ? `a preferred ${row.language} name of ${row.scientificName}` : undefined,
    ),
  ];
}

/** Reads and cross-checks the files of `speciesDirectory`. Only species.csv is required. */
export async function readSpeciesFiles(speciesDirectory: string) {
  async function readRows<Row extends object>(
    fileName: string,
    rowSchema: z.ZodType<Row>,
    checks: RowCheck<NoInfer<Row>>[],
  ): Promise<Row[]> {
    const filePath = path.join(speciesDirectory, fileName);
    if (fileName !== 'species.csv' && !existsSync(filePath)) return [];
    const rows = await readCsvFile(filePath, rowSchema);
    for (const row of rows) {
      const problem = checks.map((check) => check(row)).find(Boolean);
      if (problem) throw createRowError(filePath, row.rowNumber, problem);
    }
    return rows;
  }

  const species = await readRows('species.csv', speciesRowSchema, createSpeciesChecks());
  const modelSpecies = await readRows(
    'threatened_model_labelled.csv',
    modelSpeciesRowSchema,
    createSpeciesChecks(),
  );

  const listedNames = new Set([...species, ...modelSpecies].map((row) => row.scientificName));
  const checkIsListed: RowCheck<{ scientificName: string }> = ({ scientificName }) =>
    listedNames.has(scientificName) ? undefined : `${scientificName} is not in species.csv`;

  return {
    species,
    modelSpecies,
    sensitiveSpecies: await readRows('sensitive_species.csv', sensitiveRowSchema, [checkIsListed]),
    names: await readRows('vernacular_names.csv', nameRowSchema, [
      checkIsListed,
      ...createNameChecks(),
    ]),
    modelNames: await readRows('vernacular_names_model_labelled.csv', modelNameRowSchema, [
      checkIsListed,
      ...createNameChecks(),
    ]),
    synonyms: await readRows('synonyms.csv', synonymRowSchema, [
      checkIsListed,
      createUniqueCheck((row) => row.synonym),
    ]),
  };
}
