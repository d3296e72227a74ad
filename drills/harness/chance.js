import { createHash } from 'node:crypto';

/** Choices that repeat for the same seed. */
export function chance(seed) {
  let draws = 0;
  const below = (limit) =>
    createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() % limit;
  return {
    below,
    percent: (share) => below(100) < share,
    pick: (items) => items[below(items.length)],
  };
}
