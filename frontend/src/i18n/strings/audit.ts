// The words of audit.
import type { Wording } from '@pedhi/core/rules/language';

export const audit = {} satisfies Record<string, Wording>;
