// The words of card links.
import type { Wording } from '@pedhi/core/rules/language';

export const cardLinks = {} satisfies Record<string, Wording>;
