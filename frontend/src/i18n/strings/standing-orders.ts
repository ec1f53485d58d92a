// The words of standing orders.
import type { Wording } from '@pedhi/core/rules/language';

export const standingOrders = {} satisfies Record<string, Wording>;
