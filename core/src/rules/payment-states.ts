// The ways money arrives, how far it has got, and where it may go from there.
export const PAYMENT_METHODS = ['cash', 'upi', 'card_link', 'bank'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The methods whose money a member sees for themselves, with no gateway between. */
export const DIRECT_METHODS = ['cash', 'upi', 'bank'] as const;
export type DirectMethod = (typeof DIRECT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'captured', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** Why a payment is failed. All but the first two are about a card link. */
export const PAYMENT_FAILURES = [
  'reversed',
  'not_received',
  'cancelled',
  'expired',
  'declined',
  'gateway_refused',
] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];

export interface PaymentState {
  method: PaymentMethod;
  status: PaymentStatus;
  failure: PaymentFailure | null;
}

/** Money that was given up on may still arrive. Only a reversal is final. */
export function mayStillArrive({ status, failure }: PaymentState): boolean {
  return status !== 'captured' && failure !== 'reversed';
}

// Only the gateway can say that a card link was paid.
const ACTIONS = {
  settle: (payment) => payment.method !== 'card_link' && mayStillArrive(payment),
  fail: ({ method, status }) => method !== 'card_link' && status === 'pending',
  cancelLink: ({ method, status }) => method === 'card_link' && status === 'pending',
  reverse: ({ status }) => status === 'captured',
} satisfies Record<string, (payment: PaymentState) => boolean>;
export type PaymentAction = keyof typeof ACTIONS;

export function paymentAllows(payment: PaymentState, action: PaymentAction): boolean {
  return ACTIONS[action](payment);
}
