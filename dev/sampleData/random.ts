import { randomInt, randomLcg } from 'd3-random';

export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat: () => number;
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an id in the format of a UUID. */
  createId: () => string;
}

const UUID_GROUP_LENGTHS = [8, 4, 4, 4, 12];

export function createRandom(seed: number): Random {
  const nextFloat = randomLcg(seed);
  const createIntegerSource = randomInt.source(nextFloat);
  return {
    nextFloat,
    nextInteger: (min, max) => createIntegerSource(min, max + 1)(),
    pickItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(nextFloat() * items.length)] as Item,
    createId: () =>
      UUID_GROUP_LENGTHS.map((length) =>
        Math.floor(nextFloat() * 16 ** length)
          .toString(16)
          .padStart(length, '0'),
      ).join('-'),
  };
}
