// Card links that a customer asks for themselves.
import { refuseCustomer } from '@pedhi/core/api/field/customer-pages';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, desc, eq, gt } from 'drizzle-orm';
import { cardLinks } from '../../db/schema/card-links.ts';
import { payments } from '../../db/schema/payments.ts';
import type { Scope } from '../../db/scope.ts';
import { requestCardLink } from '../../features/billing/card-links/card-links.ts';
import type { PaymentRow } from '../../features/billing/payments/payments.ts';
import { lockCustomer } from '../../features/catalogue/balances/balances.ts';
import { CUSTOMER_PATH } from '../../features/catalogue/customers/links.ts';
import { duesOf } from './dues.ts';

export const MINUTES_TO_PAY = 60;
/** Where the gateway sends every customer afterwards. It is never told a private link. */
export const RETURN_PATH = '/paid';

/** `url` is null until the gateway has answered. */
export type CardTry = Pick<PaymentRow, 'id' | 'amount' | 'status'> & { url: string | null };

const returnUrl = ({ services }: Scope): string => services.settings.PUBLIC_URL + CUSTOMER_PATH + RETURN_PATH;

/** The last link that they asked for, unless its time has run out. */
export async function lastCardTry(scope: Scope, customerId: string): Promise<CardTry | undefined> {
  const [last] = await scope.db
    .select({ id: payments.id, amount: payments.amount, status: payments.status, url: cardLinks.url })
    .from(payments)
    .innerJoin(cardLinks, eq(cardLinks.paymentId, payments.id))
    .where(
      and(
        eq(payments.customerId, customerId),
        gt(payments.at, addMinutes(scope.now, -MINUTES_TO_PAY)),
        eq(cardLinks.returnUrl, returnUrl(scope)),
      ),
    )
    .orderBy(desc(payments.seq))
    .limit(1);
  return last;
}

export function requirePayable(amount: number, most: number): number {
  if (!(amount > 0 && amount <= most)) throw refuseCustomer.amount_not_payable({ most });
  return amount;
}

/** Asking twice for one amount gives one link. */
export async function askForCard(scope: Scope, customerId: string, amount: number): Promise<void> {
  await lockCustomer(scope, customerId);
  requirePayable(amount, (await duesOf(scope, customerId)).payable);
  const last = await lastCardTry(scope, customerId);
  if (last?.status === 'pending' && last.amount === amount) return;
  await requestCardLink(scope, { customerId, amount, minutes: MINUTES_TO_PAY, returnUrl: returnUrl(scope) });
}
