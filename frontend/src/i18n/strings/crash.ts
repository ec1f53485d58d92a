// The words of crash.
import type { Wording } from '@pedhi/core/rules/language';

export const crash = {} satisfies Record<string, Wording>;
