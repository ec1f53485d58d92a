// The words of orders.
import type { Wording } from '@pedhi/core/rules/language';

export const orders = {} satisfies Record<string, Wording>;
