// The words of ledger.
import type { Wording } from '@pedhi/core/rules/language';

export const ledger = {} satisfies Record<string, Wording>;
