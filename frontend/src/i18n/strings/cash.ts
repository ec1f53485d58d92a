// The words of cash.
import type { Wording } from '@pedhi/core/rules/language';

export const cash = {} satisfies Record<string, Wording>;
