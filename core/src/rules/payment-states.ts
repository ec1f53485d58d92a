// The ways money arrives, and how far it has got.
export const PAYMENT_METHODS = ['cash', 'upi', 'card_link', 'bank'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The methods whose money a member sees for themselves, with no gateway between. */
export const DIRECT_METHODS = ['cash', 'upi', 'bank'] as const;

export const PAYMENT_STATUSES = ['pending', 'captured', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
