export function getReferenceDataDirectory(): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must name the directory with species/ and geo/');
  }
  return directory;
}
