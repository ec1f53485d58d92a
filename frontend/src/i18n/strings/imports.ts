// The words of imports.
import type { Wording } from '@pedhi/core/rules/language';

export const imports = {} satisfies Record<string, Wording>;
