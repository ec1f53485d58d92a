// Sets money against what is owed, each in the order given.
import { sumBy } from './exact.ts';

interface Sum {
  amount: number;
}

export function totalOf(sums: readonly Sum[]): number {
  return sumBy(sums, ({ amount }) => amount);
}

/** Each pair carries the fields of its credit and its due, and the `amount` that passes between them. */
export function matchUp<Credit extends Sum, Due extends Sum>(
  credits: readonly Credit[],
  dues: readonly Due[],
): (Credit & Due)[] {
  const open = dues.filter(({ amount }) => amount > 0).map((due) => ({ ...due }));
  const pairs: (Credit & Due)[] = [];
  let next = 0;
  for (const credit of credits) {
    let left = credit.amount;
    for (let due = open[next]; due && left > 0; due = open[next]) {
      const amount = Math.min(left, due.amount);
      pairs.push({ ...credit, ...due, amount });
      left -= amount;
      due.amount -= amount;
      if (due.amount === 0) next += 1;
    }
  }
  return pairs;
}

/** What can be handed back: the advance less all dues, and less what delivered goods will take of it once billed. */
export function refundableOf(
  advanceLessDues: number,
  account: { balance: number; deliveredUnbilled: number },
): number {
  return Math.max(0, Math.min(advanceLessDues, -account.balance - account.deliveredUnbilled));
}
