// Reads the quantities that a customer typed beside products.
import * as field from '@pedhi/core/api/fields';
import { type FieldProblem, refuse } from '@pedhi/core/api/refusals';
import type { Business } from '@pedhi/core/api/team/businesses';
import { fromPacks } from '@pedhi/core/rules/packs';
import { fitsUnit, isMeasured, parseQuantity, type Unit } from '@pedhi/core/rules/quantity';
import type { Wanted } from '@pedhi/core/rules/standing-orders';
import type { Typed } from '../storefront/shop.ts';
import type { CustomerVisit } from './visit.ts';

const QTY = 'qty-';

export const qtyField = (productId: string): string => QTY + productId;
export const casesField = (productId: string): string => `cases-${productId}`;

export function packSizeOf(
  { tradeFeatures }: Business,
  { packSize }: { packSize?: number | null },
): number | null {
  return tradeFeatures.includes('packs') && packSize ? packSize : null;
}

/** The products that the form had a box for. */
export function productsTyped(typed: Typed): string[] {
  return Object.keys(typed).flatMap((name) =>
    name.startsWith(QTY) ? (field.id.safeParse(name.slice(QTY.length)).data ?? []) : [],
  );
}

/** A line for each product, where an empty box is 0. It refuses, naming each box that is wrong. */
export function quantitiesTyped(
  { t }: CustomerVisit,
  typed: Typed,
  goods: readonly { id: string; unit: Unit; packSize?: number | null }[],
): Wanted[] {
  const numberIn = (name: string): number => parseQuantity(typed[name]?.trim() || '0');
  const fields: FieldProblem[] = [];
  const lines = goods.map(({ id, unit, packSize }) => {
    const [cases, loose] = [numberIn(casesField(id)), numberIn(qtyField(id))];
    const qty = fromPacks({ cases, loose }, packSize ?? 0);
    const readable =
      Number.isInteger(cases) && cases >= 0 && loose >= 0 && field.level.safeParse(qty).success;
    if (!readable || !fitsUnit(qty, unit))
      fields.push({ path: qtyField(id), message: t(isMeasured(unit) ? 'typeNumber' : 'typeWholeNumber') });
    return { productId: id, qty };
  });
  if (fields.length > 0) throw refuse.bad_input({ fields });
  return lines;
}
