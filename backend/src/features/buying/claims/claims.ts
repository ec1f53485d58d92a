// Makes, reads and lists claims.
import { type Claim, type ListedClaim, type NewClaim, refuseClaim } from '@pedhi/core/api/buying/claims';
import { refuse } from '@pedhi/core/api/refusals';
import { CLAIM_KINDS, claimStatus, isAwaited } from '@pedhi/core/rules/claims';
import { sumBy } from '@pedhi/core/rules/exact';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { and, desc, eq, getTableColumns, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { claimLines, claims } from '../../../db/schema/claims.ts';
import { supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import {
  lockSupplier,
  madeNow,
  requireInUse,
  requireLive,
  requireNotFuture,
} from '../suppliers/suppliers.ts';
import { claimableLines, claimsSomething } from './claimable.ts';

const MOST_NOTES_OFFERED = 5;

const insertLines = insertRows(claimLines);

const settled = sql<number>`(select coalesce(sum(note.subtotal), 0) from ${supplierNotes} note
  where note.claim_id = claims.id and note.cancelled_at is null)`;
const { firstDay, lastDay, ...stored } = getTableColumns(claims);
const columns = { ...stored, from: firstDay, to: lastDay, supplierName, settled };
const itsSupplier = eq(suppliers.id, claims.supplierId);

export const pageOfClaims = pagedList<{ supplierId?: string; awaited?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(claims)
      .innerJoin(suppliers, itsSupplier)
      .$dynamic(),
  where: ({ supplierId, awaited }) =>
    and(
      supplierId && eq(claims.supplierId, supplierId),
      awaited &&
        and(isNull(claims.cancelledAt), sql`${settled} < least(${claims.accepted}, ${claims.total})`),
    ),
  search: bySupplierOr(claims.number, claims.company),
  sort: newestFirst(claims.seq),
});

export function withStatus<Row extends Parameters<typeof claimStatus>[0]>(
  row: Row,
): Row & Pick<ListedClaim, 'status'> {
  return { ...row, status: claimStatus(row) };
}

export async function readClaim({ db }: Scope, id: string): Promise<Claim> {
  const claim = withStatus(
    found(await db.select(columns).from(claims).innerJoin(suppliers, itsSupplier).where(eq(claims.id, id))),
  );
  const { supplierId, claimId, kind, date, subtotal, supplierNumber, cancelledAt, seq } = supplierNotes;
  const notes = (which: SQL | undefined): Promise<Claim['creditNotes']> =>
    db
      .select({ id: supplierNotes.id, number: sql<string>`${supplierNumber}`, date, subtotal })
      .from(supplierNotes)
      .where(and(which, isNull(cancelledAt)))
      .orderBy(desc(seq));
  const unlinked = and(
    eq(supplierId, claim.supplierId),
    eq(kind, 'credit_note'),
    isNull(claimId),
    gte(date, claim.date),
  );
  const lines = await db
    .select()
    .from(claimLines)
    .where(eq(claimLines.claimId, id))
    .orderBy(claimLines.position);
  return {
    ...claim,
    lines: lines.filter(claimsSomething),
    creditNotes: await notes(eq(claimId, id)),
    unlinkedNotes: isAwaited(claim.status) ? (await notes(unlinked)).slice(0, MOST_NOTES_OFFERED) : [],
  };
}

/** Gives the claim's id. */
export async function makeClaim(scope: Scope, fields: NewClaim): Promise<string> {
  const { supplierId, company, from, to, note, kinds = [...CLAIM_KINDS], rates = [] } = fields;
  requireInUse(await lockSupplier(scope, supplierId));
  requireNotFuture(scope, to);
  const rateOf = new Map(rates.map(({ productId, rate }) => [productId, rate]));
  if ((await readProducts(scope, [...rateOf.keys()])).size < rateOf.size) throw refuse.not_found();
  // While the counter is held no other claim is made, even on another supplier, so nothing is claimed twice.
  const number = `CL-${await nextNumber(scope, 'claim')}`;
  const all = await claimableLines(scope, fields, rateOf);
  const lines = all.filter(({ kind }) => kinds.includes(kind));
  const unpriced = lines.find(({ qty, rate }) => qty > 0 && rate === null);
  if (unpriced) throw refuseClaim.claim_rate_needed({ description: unpriced.description });
  const total = sumBy(lines, ({ amount }) => amount);
  if (total === 0) throw refuseClaim.nothing_to_claim();
  if (total > MAX_PAISE) throw refuse.total_too_large();

  const terms = { supplierId, number, company, firstDay: from, lastDay: to, note, total };
  const { id } = found(
    await scope.db
      .insert(claims)
      .values({ ...terms, date: scope.today, ...madeNow(scope) })
      .returning(),
  );
  await insertLines(
    scope.db,
    lines.map((line, position) => ({ ...line, claimId: id, position })),
  );
  return id;
}

/** The caller holds the supplier's lock. A claim that was given up may still be settled. */
export async function requireUnsettledClaim(scope: Scope, id: string, supplierId: string): Promise<void> {
  const claim = await readClaim(scope, id);
  if (claim.supplierId !== supplierId) throw refuse.not_found();
  requireLive(claim);
  if (claim.status === 'settled') throw refuseClaim.claim_already_settled({ number: claim.number });
}
