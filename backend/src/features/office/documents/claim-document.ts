// A claim on a company: a table for each kind, and what its credit notes have settled.
import type { ClaimLine } from '@pedhi/core/api/buying/claims';
import type { Download } from '@pedhi/core/api/fields';
import { formatDay } from '@pedhi/core/rules/calendar';
import type { ClaimKind } from '@pedhi/core/rules/claims';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatAmount } from '@pedhi/core/rules/money';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import type { Scope } from '../../../db/scope.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { readClaim } from '../../buying/claims/claims.ts';
import { requireSupplier } from '../../buying/suppliers/suppliers.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, fixed, type Part, stack, words } from './parts.tsx';
import { partyBox, signature } from './party-parts.ts';
import { amountColumn, quantityOf, serialColumn, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';

const KIND_NAMES: Record<ClaimKind, string> = {
  free_goods: 'Free goods given under schemes',
  scheme_discount: 'Discounts given under schemes',
  expired: 'Expired goods',
  damaged: 'Damaged goods',
};

function tableOf(lines: [ClaimLine, ...ClaimLine[]]): Part {
  const [{ kind }] = lines;
  const ofGoods = kind !== 'scheme_discount';
  return table<ClaimLine>(
    lines,
    [
      serialColumn,
      { head: 'Item', kind: 'wide', cell: ({ description }) => description },
      ofGoods && { head: 'Quantity', kind: 'figures', cell: quantityOf },
      ofGoods && amountColumn('Rate', ({ rate }) => rate),
      amountColumn('Amount', ({ amount }) => amount),
    ],
    KIND_NAMES[kind],
  );
}

export async function claimDocument(scope: Scope, id: string): Promise<Download> {
  const claim = await readClaim(scope, id);
  const claimant = sellerOf(scope.business);
  const kinds = groupsOf(claim.lines, ({ kind }) => kind);
  const period = `${formatDay(claim.from, 'long')} to ${formatDay(claim.to, 'long')}`;
  return printDocument({
    title: 'Claim',
    number: claim.number,
    day: claim.date,
    seller: claimant,
    mark: claim.cancelledAt && 'Cancelled',
    content: [
      beside(
        partyBox('Claimed from', await requireSupplier(scope, claim.supplierId)),
        boxed(stack(fact('Company', claim.company), fact('Period', period))),
      ),
      ...kinds.map(tableOf),
      totalPart('Total claimed', claim.total, {
        above: stack(
          ...kinds.map((lines) =>
            fact(KIND_NAMES[lines[0].kind], formatAmount(sumBy(lines, ({ amount }) => amount))),
          ),
          fixed(6),
        ),
        below: stack(
          fixed(6),
          ...claim.creditNotes.map(({ number, subtotal }) =>
            fact(`Credit note ${number}`, formatAmount(-subtotal)),
          ),
        ),
        remarks: words(claim.note),
      }),
      beside(
        stack(
          words('Values are before GST. This is not a tax invoice. Please settle it by your credit note.'),
        ),
        signature(claimant),
      ),
    ],
  });
}
