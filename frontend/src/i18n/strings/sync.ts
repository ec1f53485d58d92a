// The words of sync.
import type { Wording } from '@pedhi/core/rules/language';

export const sync = {} satisfies Record<string, Wording>;
