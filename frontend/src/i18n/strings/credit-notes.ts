// The words of credit notes.
import type { Wording } from '@pedhi/core/rules/language';

export const creditNotes = {} satisfies Record<string, Wording>;
