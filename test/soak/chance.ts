// Choices that follow from a seed.
import { createHash } from 'node:crypto';

export function seededChance(seed) {
  let draws = 0;
  const below = (limit) => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() % limit;
  return {
    between: (least, most) => least + below(most - least + 1),
    oneIn: (odds) => below(odds) === 0,
    pick: (items) => items[below(items.length)],
  };
}
