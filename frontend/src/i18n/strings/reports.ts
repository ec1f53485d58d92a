// The words of reports.
import type { Wording } from '@pedhi/core/rules/language';

export const reports = {} satisfies Record<string, Wording>;
