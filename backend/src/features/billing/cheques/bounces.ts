// A cheque that the bank returns, and the charge for it.
import type { chequeApi } from '@pedhi/core/api/billing/cheques';
import { refusePayment } from '@pedhi/core/api/billing/payments';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { and, eq, isNull } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { allocations, bounceCharges } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { postEntry } from '../../catalogue/balances/balances.ts';
import { audit } from '../../team/audit/audit.ts';
import { standingAllocations, takeBack } from '../payments/allocations.ts';
import { decide, markFailed } from '../payments/decisions.ts';
import { payerOf, requireBankable, reversePayment } from '../payments/outcomes.ts';
import type { PaymentRow } from '../payments/payments.ts';
import { voidExcessLinks } from '../payments/void-links.ts';
import { lockCheques, nameOf } from './register.ts';

export async function bounceCheque(
  scope: Scope,
  { id, reason, charge }: CheckedInputOf<typeof chequeApi.bounceCheque>,
): Promise<PaymentRow> {
  const cheque = found(await lockCheques(scope, [id]));
  const { status, amount } = cheque;
  if (status === 'failed') throw refusePayment.wrong_payment_state();
  requireBankable(scope, cheque);
  const customerId = payerOf(cheque);
  const entry = { customerId, recordId: id, reference: cheque.reference ?? undefined };

  if (status === 'captured')
    await reversePayment(scope, id, reason, { kind: 'cheque_bounced', reference: entry.reference });
  else {
    // The customer's own books show the cheque as paid, so the statement shows it both come and go.
    await postEntry(scope, { ...entry, kind: 'cheque_presented', amount: -amount });
    await postEntry(scope, { ...entry, kind: 'cheque_bounced', amount });
    await markFailed(scope, id, 'not_received', reason);
  }
  if (charge > 0) {
    await scope.db
      .insert(bounceCharges)
      .values({ customerId, paymentId: id, amount: charge, unpaid: charge, date: scope.today });
    await postEntry(scope, { ...entry, kind: 'bounce_charge', amount: charge });
  }
  return decide(scope, id, { bouncedAt: scope.now });
}

export async function waiveBounceCharge(scope: Scope, id: string): Promise<PaymentRow> {
  const { db, now } = scope;
  const cheque = found(await lockCheques(scope, [id]));
  const standing = and(eq(bounceCharges.paymentId, id), isNull(bounceCharges.waivedAt));
  const charges = await db.select().from(bounceCharges).where(standing);
  if (charges.length === 0) throw refusePayment.wrong_payment_state();
  for (const { id: chargeId, customerId, amount } of charges) {
    await takeBack(scope, customerId, await standingAllocations(scope, eq(allocations.chargeId, chargeId)));
    await postEntry(scope, {
      customerId,
      kind: 'bounce_charge_waived',
      amount: -amount,
      recordId: id,
      reference: cheque.reference ?? undefined,
    });
    await audit(scope, {
      action: 'bounce_charge_waived',
      recordId: id,
      subject: nameOf(cheque),
      before: amount,
    });
  }
  await db.update(bounceCharges).set({ unpaid: 0, waivedAt: now }).where(standing);
  await voidExcessLinks(scope, [payerOf(cheque)]);
  return cheque;
}
