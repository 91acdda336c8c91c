/** Parses comma-separated "longitude latitude" pairs. */
export function parsePositions(text: string): number[][] {
  return text.split(',').map((pair) => pair.split(' ').map(Number));
}

export function parseRing(text: string): number[][] {
  const positions = parsePositions(text);
  return [...positions, ...positions.slice(0, 1)];
}
