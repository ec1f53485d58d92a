// The words of members.
import type { Wording } from '@pedhi/core/rules/language';

export const members = {} satisfies Record<string, Wording>;
