// The words of customers.
import type { Wording } from '@pedhi/core/rules/language';

export const customers = {} satisfies Record<string, Wording>;
