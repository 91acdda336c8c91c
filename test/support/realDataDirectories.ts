import { existsSync } from 'node:fs';
import path from 'node:path';

function resolveDirectory(variableName: string, directory: string): string {
  const absolutePath = path.resolve(directory);
  if (!existsSync(absolutePath)) {
    throw new Error(`${variableName} must name an existing directory, received ${absolutePath}`);
  }
  return absolutePath;
}

export function getReferenceDataDirectory(): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must name the directory with species/ and geo/');
  }
  return resolveDirectory('REFERENCE_DATA_DIRECTORY', directory);
}

export function getImportSamplesDirectory(): string {
  const directory =
    process.env.IMPORT_SAMPLES_DIRECTORY ||
    path.join(getReferenceDataDirectory(), '..', 'import-samples');
  return resolveDirectory('IMPORT_SAMPLES_DIRECTORY', directory);
}
