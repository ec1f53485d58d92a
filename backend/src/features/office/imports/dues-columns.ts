// The columns of a party's balance. A customer's dues are a debit in the books, and a supplier's are a credit.
import { readAmount, required, sideNamed, withSuffix, wordOf } from './cells.ts';
import type { Column } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';
import { said } from './list-remarks.ts';
import { type Meant, meaningColumn } from './since-opening.ts';

export type PartyKind = 'customer' | 'supplier';
type Dues = { openingDues?: number };

/** "Due" and "advance" mean the same for either party, and Dr and Cr the opposite. */
function sideFor(party: PartyKind, text: string): 'due' | 'advance' | undefined {
  const side = sideNamed(text);
  if (!side || party === 'customer' || /^(due|adv)/.test(wordOf(text))) return side;
  return side === 'due' ? 'advance' : 'due';
}

/** Below zero for an advance, which accounts write as "500 Cr" or "(500)" for a customer. */
export function readBalance(party: PartyKind, text: string): number {
  const [figure, suffix] = withSuffix(text);
  const side = sideFor(party, suffix);
  const amount = readAmount(side ? figure : text);
  if (side && amount < 0) throw new Flaw(flaws.twoDirections);
  return side === 'advance' ? 0 - amount : amount;
}

/** Other programs give the direction of a balance in a column of its own. */
export function sideColumn<Field extends string>(
  party: PartyKind,
  field: Field,
): Column<Partial<Record<Field, number>>, unknown> {
  return {
    field,
    heading: 'Dr/Cr',
    aliases: [/^(crdr|drorcr|debitcredit|(opening)?balancetype)$/],
    read(text, earlier) {
      const amount = earlier[field];
      if (!amount) return {};
      const side = required(sideFor(party, text), 'Dr, Cr');
      if (amount < 0 && side === 'due') throw new Flaw(flaws.twoDirections);
      return (side === 'advance' ? { [field]: -Math.abs(amount) } : {}) as Record<Field, number>;
    },
  };
}

const SIDES = {
  customer: { own: 'receivable', due: 'debit|dr', advance: 'payable|credit|cr' },
  supplier: { own: 'payable', due: 'credit|cr', advance: 'receivable|debit|dr' },
};

export function duesColumns(party: PartyKind): Column<Dues & Meant, Required<Dues>>[] {
  const { own, due, advance } = SIDES[party];
  return [
    {
      field: 'openingDues',
      heading: 'Opening dues',
      preferred: /^(closing|current)bal(ance)?$/,
      aliases: [
        new RegExp(
          `^(opening|op|closing|current|total|old|previous|pending|outstanding|${own})?(balance|bal|dues?|outstanding|${own}s?)(due|amount|amt)?(drcr)?$|^(amountdue|pendingamount|बकाया|बाकी)$`,
        ),
        new RegExp(`^(opening|closing)?(balance)?(${due})(amount|balance)?$`),
      ],
      money: true,
      read(text, _earlier, _heading, remark) {
        const openingDues = readBalance(party, text);
        if (party === 'supplier' && openingDues < 0) remark(said.paidAhead);
        return { openingDues };
      },
      write: ({ openingDues }) => openingDues / 100,
    },
    sideColumn(party, 'openingDues'),
    {
      field: 'openingDues',
      heading: 'Advance',
      aliases: [new RegExp(`^(opening|closing)?(balance)?(advance|${advance})(amount|balance)?$`)],
      showAfter: (dues, paid) => (Number(paid) === 0 ? dues : `${Number(dues) === 0 ? '' : dues} -${paid}`),
      read(text, { openingDues = 0 }) {
        const [figure, suffix] = withSuffix(text);
        const paid = readAmount(sideFor(party, suffix) === 'advance' ? figure : text);
        if (paid < 0 || (paid > 0 && openingDues !== 0)) throw new Flaw(flaws.twoDirections);
        return { openingDues: openingDues - paid };
      },
    },
    meaningColumn('opening', 'today', 'ignored'),
  ];
}
