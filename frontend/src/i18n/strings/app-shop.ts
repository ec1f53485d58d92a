// The words of app shop.
import type { Wording } from '@pedhi/core/rules/language';

export const appShop = {} satisfies Record<string, Wording>;
