// The words of containers.
import type { Wording } from '@pedhi/core/rules/language';

export const containers = {} satisfies Record<string, Wording>;
