// A change that a person makes to stock by hand, which the Owner therefore sees in the audit trail.
import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@pedhi/core/api/team/audit';
import { addQuantities } from '@pedhi/core/rules/quantity';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { levelsOf, lockStock, type Source, type StockBook } from './book.ts';
import { productIn, type ProductRow } from './stock.ts';

const AUDITED_AS = {
  goods_receipt: 'stock_received',
  count: 'stock_counted',
  write_off: 'stock_written_off',
  damage: 'stock_set_aside',
  transfer: 'stock_transferred',
} satisfies Record<string, AuditAction>;

interface Entry {
  sourceKind: keyof typeof AUDITED_AS;
  reason: string | null | undefined;
  lines: readonly { productId: string; qty?: number }[];
}

/** Everything that no order holds, in every place and condition. With one godown and sound goods it is `stock`. */
function unreserved(book: StockBook, productId: string): number {
  return addQuantities(...levelsOf(book, productId).flatMap(({ onHand, reserved }) => [onHand, -reserved]));
}

/** Gives the products as they are afterwards. */
export async function changeByHand(
  scope: Scope,
  { sourceKind, reason, lines }: Entry,
  change: (book: StockBook, source: Source) => Promise<unknown>,
): Promise<ProductRow[]> {
  const ids = [...new Set(lines.map(({ productId }) => productId))];
  const book = await lockStock(scope, ids);
  const before = new Map(ids.map((id) => [id, unreserved(book, id)]));
  await change(book, { sourceKind, sourceId: randomUUID(), reason });

  const about = (
    id: string,
  ): { action: AuditAction; recordId: string; subject: string; reason: typeof reason } => ({
    action: AUDITED_AS[sourceKind],
    recordId: id,
    subject: productIn(book.products, id).name,
    reason,
  });
  const keepsTotal = sourceKind === 'transfer' || sourceKind === 'damage';
  await audit(
    scope,
    ...(keepsTotal
      ? lines.map(({ productId, qty }) => ({ ...about(productId), after: qty }))
      : ids.map((id) => ({ ...about(id), before: before.get(id), after: unreserved(book, id) }))),
  );
  return ids.map((id) => productIn(book.products, id));
}
