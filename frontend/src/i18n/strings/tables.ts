// Tables on a wide screen.
import type { Wording } from '@pedhi/core/rules/language';

export const tables = {
  sortBy: { en: 'Sort by {{column}}', hi: '{{column}} के क्रम में लगाएँ' },
  tick: { en: 'Tick {{name}}', hi: '{{name}} चुनें' },
  tickAll: { en: 'Tick all', hi: 'सभी चुनें' },
} satisfies Record<string, Wording>;
