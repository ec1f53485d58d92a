// A customer's own standing orders, and the changes that they may make before the cut-off.
import { refuseCustomer } from '@pedhi/core/api/field/customer-pages';
import type {
  ComingDay,
  NamedGoods,
  StandingChange,
  StandingOrderDetail,
} from '@pedhi/core/api/field/standing-orders';
import { Refusal } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { covers, firstOpenDay, type PlanChange } from '@pedhi/core/rules/standing-orders';
import { and, eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { standingOrders } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';
import { addChange, endChange } from '../../features/field/standing-orders/amend.ts';
import { cutOffOf } from '../../features/field/standing-orders/plans.ts';
import { getStandingOrder } from '../../features/field/standing-orders/reads.ts';

export interface OwnPlan extends StandingOrderDetail {
  today: Day;
  cutOff: string;
  firstOpen: Day;
}

/** Those that have not ended. */
export async function plansOf(scope: Scope, customerId: string): Promise<OwnPlan[]> {
  const rows = await scope.db
    .select({ id: standingOrders.id })
    .from(standingOrders)
    .where(and(eq(standingOrders.customerId, customerId), eq(standingOrders.ended, false)))
    .orderBy(standingOrders.seq);
  const plans: OwnPlan[] = [];
  const cutOff = await cutOffOf(scope);
  const clock = { today: scope.today, cutOff, firstOpen: firstOpenDay(scope.now, cutOff) };
  for (const { id } of rows) plans.push({ ...(await getStandingOrder(scope, id)), ...clock });
  return plans;
}

export async function ownPlan(scope: Scope, customerId: string, id: unknown): Promise<OwnPlan> {
  return found((await plansOf(scope, customerId)).filter((plan) => plan.id === id));
}

/** The office may have paused for want of payment or of goods, so only the office ends its pause. */
export function isSellersPause({ byCustomer, lines }: StandingChange): boolean {
  return !byCustomer && lines.length === 0;
}

export function pausedBySeller({ changes }: OwnPlan, day: Day): boolean {
  return changes.some((change) => isSellersPause(change) && covers(change, day));
}

export function isOpen(plan: OwnPlan, { day, order }: ComingDay): boolean {
  if (day < plan.firstOpen || pausedBySeller(plan, day)) return false;
  return !order || order.status === 'draft' || order.status === 'cancelled';
}

/** What a day's form has boxes for: the usual products that are still sold, and any other that the day has. */
export function goodsToChoose({ lines }: OwnPlan, coming: ComingDay | undefined): NamedGoods[] {
  const usual = lines.filter(({ archived }) => !archived).map((line) => ({ ...line, qty: 0 }));
  return [...new Map([...usual, ...(coming?.lines ?? [])].map((line) => [line.productId, line])).values()];
}

export async function askForChange(scope: Scope, plan: OwnPlan, change: PlanChange): Promise<void> {
  const { id, firstOpen } = plan;
  if (pausedBySeller(plan, change.from)) throw refuseCustomer.paused_by_seller();
  if (change.from < firstOpen) throw refuseCustomer.past_cut_off({ firstOpen });
  await addChange(scope, id, { ...change, byCustomer: true }).catch((fault: unknown) => {
    const isConfirmed = fault instanceof Refusal && fault.code === 'day_already_confirmed';
    throw isConfirmed ? refuseCustomer.day_already_packed(fault.details as { day: Day }) : fault;
  });
}

export async function takeBackChange(scope: Scope, plan: OwnPlan, changeId: string): Promise<void> {
  if (plan.changes.some((change) => change.id === changeId && isSellersPause(change)))
    throw refuseCustomer.paused_by_seller();
  await endChange(scope, plan.id, changeId, plan.firstOpen);
}
