// The words of deliveries.
import type { Wording } from '@pedhi/core/rules/language';

export const deliveries = {} satisfies Record<string, Wording>;
