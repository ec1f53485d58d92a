// The words of routes.
import type { Wording } from '@pedhi/core/rules/language';

export const routes = {} satisfies Record<string, Wording>;
