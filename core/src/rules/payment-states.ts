// The ways money arrives, and how far it has got.
export const PAYMENT_METHODS = ['cash', 'upi', 'card_link', 'bank'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'captured', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
