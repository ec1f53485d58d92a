// Where a cheque stands between the shop and the bank.
import { addMonths, type Day, dayOf, type Moment, monthOf } from './calendar.ts';
import type { PaymentStatus } from './payment-states.ts';

export type ChequeStage = 'post_dated' | 'to_deposit' | 'deposited' | 'cleared' | 'bounced' | 'void';

interface ChequeState {
  status: PaymentStatus;
  /** Null for a cheque that was recorded without one, which can be banked at once. */
  chequeDate: Day | null;
  depositSlipId: string | null;
  bouncedAt: Moment | null;
}

export function chequeStage(cheque: ChequeState, today: Day): ChequeStage {
  const { status, chequeDate, depositSlipId, bouncedAt } = cheque;
  if (status === 'captured') return 'cleared';
  if (status === 'failed') return bouncedAt ? 'bounced' : 'void';
  if (depositSlipId) return 'deposited';
  return chequeDate && chequeDate > today ? 'post_dated' : 'to_deposit';
}

/** Banks honour a cheque for three months from its date. */
export function isStale(chequeDate: Day, today: Day): boolean {
  return today >= addMonths(monthOf(chequeDate), 3) + chequeDate.slice(-3);
}

/** One that is already at the bank went in time. One with no date goes by the day that it was taken. */
export function isStaleInHand(cheque: ChequeState & { at: Moment }, today: Day): boolean {
  return chequeStage(cheque, today) === 'to_deposit' && isStale(cheque.chequeDate ?? dayOf(cheque.at), today);
}
