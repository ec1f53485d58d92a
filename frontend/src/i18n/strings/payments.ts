// The words of payments.
import type { Wording } from '@pedhi/core/rules/language';

export const payments = {} satisfies Record<string, Wording>;
