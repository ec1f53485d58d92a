// The words of store.
import type { Wording } from '@pedhi/core/rules/language';

export const store = {} satisfies Record<string, Wording>;
