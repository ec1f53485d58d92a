// The endpoints of the Coupons screens.
import { DONE } from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { coupon, couponApi, newCoupon, refuseCoupon } from '@pedhi/core/api/store/coupons';
import { requireVersion } from '@pedhi/core/api/versions';
import { cleanCouponCode } from '@pedhi/core/rules/coupons';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { databaseError } from '../../../db/connection.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { coupons } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { couponById, couponColumns, type CouponRow, lockCoupon } from './coupons.ts';

const pageOfCoupons = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...couponColumns, ...sortColumns })
      .from(coupons)
      .$dynamic(),
  search: sql`lower(${coupons.code})`,
  sort: newestFirst(coupons.seq),
});

/** Changes the coupon with this id, or adds one. */
async function saveCoupon(scope: Scope, given: z.output<typeof newCoupon>, id?: string): Promise<CouponRow> {
  const { from: firstDay, to: lastDay, ...terms } = given;
  const row = { ...terms, firstDay, lastDay };
  const write = id
    ? scope.db.update(coupons).set(row).where(eq(coupons.id, id)).returning(couponColumns)
    : scope.db.insert(coupons).values(row).returning(couponColumns);
  const saved = found(
    await write.catch((fault: unknown) => {
      const isTaken = databaseError(fault)?.constraint === 'coupons_by_code';
      throw isTaken ? refuseCoupon.coupon_code_taken({ code: row.code }) : fault;
    }),
  );
  await audit(scope, { action: 'coupon_saved', recordId: saved.id, subject: saved.code });
  return saved;
}

export const couponHandlers = implement(couponApi, {
  listCoupons: ({ db }, { q, ...page }) => pageOfCoupons(db, { ...page, q: q && cleanCouponCode(q) }),

  getCoupon: async (scope, { id }) => found([await couponById(scope, id)]),

  createCoupon: (scope, input) => saveCoupon(scope, input),

  async updateCoupon(scope, { id, version, ...changes }) {
    await lockCoupon(scope, id);
    const before = found([await couponById(scope, id)]);
    requireVersion(coupon, before, version);
    return saveCoupon(scope, check(newCoupon, { ...before, ...changes }, scope.language), id);
  },

  async removeCoupon(scope, { id }) {
    const { code } = found(await scope.db.delete(coupons).where(eq(coupons.id, id)).returning());
    await audit(scope, { action: 'coupon_removed', subject: code });
    return DONE;
  },
});
