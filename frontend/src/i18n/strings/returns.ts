// The words of returns.
import type { Wording } from '@pedhi/core/rules/language';

export const returns = {} satisfies Record<string, Wording>;
