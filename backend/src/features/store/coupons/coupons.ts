// Finds a shopper's coupon, and counts its uses. Only checkout reads coupons, so no other order can get one.
import type { Refusal } from '@pedhi/core/api/refusals';
import { couponCode, refuseCoupon } from '@pedhi/core/api/store/coupons';
import type { Day } from '@pedhi/core/rules/calendar';
import { couponState, type CouponTerms } from '@pedhi/core/rules/coupons';
import { and, eq, getTableColumns, gte, lte, ne, sql } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import { coupons, storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';

export type CouponRow = CouponTerms & { oncePerPhone: boolean };

const { firstDay, lastDay, ...others } = getTableColumns(coupons);
export const couponColumns = { ...others, from: firstDay, to: lastDay };

/** A coupon that has not begun is unknown, so that tomorrow's cannot be found out today. */
export function objectionTo(coupon: CouponRow, day: Day): Refusal | undefined {
  const { code, to } = coupon;
  const state = couponState(coupon, day);
  if (state === 'coming') return refuseCoupon.unknown_coupon();
  if (state === 'ended') return refuseCoupon.coupon_ended({ code, to });
  return state === 'used_up' ? refuseCoupon.coupon_used_up({ code }) : undefined;
}

/** The coupon with this code, or a refusal that says why it cannot be had. */
export async function requireCoupon({ db, today }: Scope, typed: string): Promise<CouponRow> {
  const { data: code } = couponCode.safeParse(typed);
  const [coupon] = code ? await db.select(couponColumns).from(coupons).where(eq(coupons.code, code)) : [];
  if (!coupon) throw refuseCoupon.unknown_coupon();
  const objection = objectionTo(coupon, today);
  if (objection) throw objection;
  return coupon;
}

export async function couponById({ db }: Scope, id: string): Promise<CouponRow | undefined> {
  const [coupon] = await db.select(couponColumns).from(coupons).where(eq(coupons.id, id));
  return coupon;
}

/** A store with none shows no box for a code, which would send shoppers off to look for one. */
export async function hasRunningCoupons({ db, today }: Scope): Promise<boolean> {
  const running = and(gte(lastDay, today), lte(firstDay, today));
  return (await db.select({ id: coupons.id }).from(coupons).where(running).limit(1)).length > 0;
}

/** Checkouts with one coupon take turns from here on. Lock it after products, and before the counter. */
export async function lockCoupon({ db }: Scope, id: string): Promise<void> {
  await db.select({ id: coupons.id }).from(coupons).where(eq(coupons.id, id)).for('no key update');
}

export async function requireUnusedBy({ db }: Scope, coupon: CouponRow, phone: string): Promise<void> {
  if (!coupon.oncePerPhone) return;
  const earlier = await db
    .select({ id: orders.id })
    .from(storeOrders)
    .innerJoin(orders, eq(orders.id, storeOrders.orderId))
    .where(
      and(eq(storeOrders.phone, phone), eq(storeOrders.couponId, coupon.id), ne(orders.status, 'cancelled')),
    )
    .limit(1);
  if (earlier.length > 0) throw refuseCoupon.coupon_used_by_phone({ code: coupon.code });
}

/** Counts an order's use of its coupon, if it had one, or with -1 gives that use back. */
export async function countCouponUse({ db }: Scope, orderId: string, change: 1 | -1): Promise<void> {
  await db
    .update(coupons)
    .set({ used: sql`${coupons.used} + ${change}` })
    .where(sql`${coupons.id} = (select coupon_id from ${storeOrders} where order_id = ${orderId})`);
}
