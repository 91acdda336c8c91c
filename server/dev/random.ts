import { computeSha256 } from '../src/lib/hashes.js';

export interface Random {
  /** A number from 0 up to, but not including, 1. */
  getFraction(): number;
  /** A number from `minimum` up to, but not including, `maximum`. */
  getNumber(minimum: number, maximum: number): number;
  /** An integer from `minimum` to `maximum`, inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  getUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Picks early items more often, as a few species make up most real records. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

function getItem<Item>(items: readonly Item[], fraction: number): Item {
  const item = items[Math.floor(fraction * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** The sequence depends only on `seed`, so samples, tests and benchmarks are reproducible. */
export function createRandom(seed: string): Random {
  let drawCount = 0;
  const getBytes = () => computeSha256(`${seed}:${drawCount++}`);
  const getFraction = () => getBytes().readUInt32BE() / 2 ** 32;
  const getNumber = (minimum: number, maximum: number) =>
    minimum + getFraction() * (maximum - minimum);

  return {
    getFraction,
    getNumber,
    getInteger: (minimum, maximum) => Math.floor(getNumber(minimum, maximum + 1)),
    getBoolean: (probability) => getFraction() < probability,
    getUuid: () =>
      getBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    pickItem: (items) => getItem(items, getFraction()),
    pickSkewedItem: (items) => getItem(items, getFraction() ** 1.7),
  };
}
