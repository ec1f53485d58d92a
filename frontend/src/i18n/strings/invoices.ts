// The words of invoices.
import type { Wording } from '@pedhi/core/rules/language';

export const invoices = {} satisfies Record<string, Wording>;
