// Many people at once, each taking one random step after another in any of the businesses.
import { BUYING_STEPS } from './buying-steps.ts';
import { seededChance } from './chance.ts';
import { GOODS_STEPS } from './goods-steps.ts';
import { MONEY_STEPS } from './money-steps.ts';
import { VAN_STEPS } from './van-steps.ts';

const PEOPLE = 16;
const STEPS = Object.values({ ...GOODS_STEPS, ...MONEY_STEPS, ...BUYING_STEPS, ...VAN_STEPS }).flatMap(
  ([weight, step]) => Array(weight).fill(step),
);

class EmptyPile extends Error {}

function pilesOf({ piles }, chance) {
  function peek(name) {
    if (!piles[name]?.length) throw new EmptyPile();
    return chance.pick(piles[name].slice(-4));
  }
  /** Now and then the record stays on its pile, so that two people act on it at once. */
  function take(name) {
    const record = peek(name);
    if (!chance.oneIn(4)) piles[name].splice(piles[name].lastIndexOf(record), 1);
    return record;
  }
  return {
    peek,
    take,
    takeSome: (name) => Array.from({ length: Math.min(4, piles[name]?.length || 1) }, () => take(name)),
    put: (name, record) => void (record && (piles[name] ??= []).push(record)),
  };
}

/** Runs until `isOver(stepsBegun)`, and then lets every step that has begun get its answer. */
export async function runLoad({ seed, firms, traffic, isOver }) {
  let begun = 0;
  async function work(chance) {
    while (!isOver(begun++)) {
      const firm = chance.pick(firms);
      const send = (endpoint, input, person = firm.owner) => traffic.send(chance, person, endpoint, input);
      const turn = { chance, firm, traffic, send, customerId: chance.pick(firm.customerIds) };
      try {
        await chance.pick(STEPS)({ ...turn, ...pilesOf(firm, chance) });
      } catch (fault) {
        if (!(fault instanceof EmptyPile)) throw fault;
      }
    }
  }
  await Promise.all(Array.from({ length: PEOPLE }, (_, person) => work(seededChance(`${seed} ${person}`))));
}
