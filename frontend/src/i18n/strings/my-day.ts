// The words of my day.
import type { Wording } from '@pedhi/core/rules/language';

export const myDay = {} satisfies Record<string, Wording>;
