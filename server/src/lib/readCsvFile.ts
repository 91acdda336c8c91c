import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { OperatorError } from './OperatorError.js';

export type CsvRow<Values> = Values & {
  /** As a spreadsheet shows it: the header is row 1. */
  rowNumber: number;
};

export function createRowError(filePath: string, rowNumber: number, problem: string) {
  return new OperatorError(`${filePath}, row ${rowNumber}: ${problem}`);
}

/** Reads a UTF-8 CSV file with a header. The first bad row throws an error that names it. */
export async function readCsvFile<Values extends object>(
  filePath: string,
  rowSchema: z.ZodType<Values>,
): Promise<CsvRow<Values>[]> {
  const content = await readFile(filePath).catch((cause: Error) => {
    throw new OperatorError(`${filePath} cannot be read: ${cause.message}`);
  });
  if (!isUtf8(content) || content.includes(0)) {
    throw new OperatorError(`${filePath} must be UTF-8 text`);
  }

  return parseRecords(filePath, content).flatMap((record, index) => {
    if (Object.values(record).every((value) => value === '')) return [];
    const rowNumber = index + 2;
    const result = rowSchema.safeParse(record);
    if (result.success) return [{ ...result.data, rowNumber }];
    const problems = result.error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      const value = record[column];
      if (value === undefined) return `column ${column} is missing`;
      return `column ${column}: ${message}, received ${JSON.stringify(value)}`;
    });
    throw createRowError(filePath, rowNumber, problems.join('; '));
  });
}

function parseRecords(filePath: string, content: Buffer): Record<string, string>[] {
  try {
    // Short rows pass, so that a blank line keeps its row number and the schema names the rest.
    return parse<Record<string, string>>(content.toString().normalize('NFC'), {
      bom: true,
      columns: true,
      relax_column_count_less: true,
      trim: true,
    });
  } catch (error) {
    if (error instanceof CsvError)
      throw createRowError(filePath, Number(error.lines), error.message);
    throw error;
  }
}
