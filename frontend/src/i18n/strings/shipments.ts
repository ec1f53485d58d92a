// The words of shipments.
import type { Wording } from '@pedhi/core/rules/language';

export const shipments = {} satisfies Record<string, Wording>;
