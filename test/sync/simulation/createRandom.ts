import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same sequence. */
export function createRandom(seed: number) {
  let drawCount = 0;

  /** Returns an integer from 0 up to, but not including, `limit`. */
  function getInteger(limit: number): number {
    return createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return { getInteger, pickItem };
}
