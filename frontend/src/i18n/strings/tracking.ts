// The words of tracking.
import type { Wording } from '@pedhi/core/rules/language';

export const tracking = {} satisfies Record<string, Wording>;
