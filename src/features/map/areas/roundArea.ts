/** An outline gives no more than three reliable digits. */
export function roundArea(areaKm2: number): number {
  return Number(areaKm2.toPrecision(3));
}
