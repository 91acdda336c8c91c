const SPECIES_NAMES = ['Pavo cristatus', 'Acridotheres tristis', 'Macaca silenus (Linnaeus, 1758)'];

/** A CSV of valid rows, except that those in `rowNumbersWithoutLat` have no latitude. */
export function buildSurveyCsv(rowCount: number, rowNumbersWithoutLat: number[] = []): string {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const name = SPECIES_NAMES[index % SPECIES_NAMES.length];
    const lat = rowNumbersWithoutLat.includes(index + 2) ? '' : (10.3 + index / 1e4).toFixed(4);
    return `"${name}",${(index % 28) + 1}/06/2024,${lat},76.9701,${(index % 5) + 1}`;
  });
  return ['Species,Date,Latitude,Longitude,Count', ...lines].join('\n');
}
