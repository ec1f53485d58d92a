// The words of home.
import type { Wording } from '@pedhi/core/rules/language';

export const home = {} satisfies Record<string, Wording>;
