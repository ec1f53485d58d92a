// The words of monthly targets.
import type { Wording } from '@pedhi/core/rules/language';

export const targets = {
  title: { en: 'Targets', hi: 'टारगेट' },
  forMonth: { en: 'Targets for {{month}}', hi: '{{month}} के टारगेट' },
  sales: { en: 'Sales', hi: 'बिक्री' },
  collections: { en: 'Collections', hi: 'वसूली' },
  salesHint: {
    en: 'Invoiced on their orders, less credit notes, before GST.',
    hi: 'उनके ऑर्डर के इनवॉइस, क्रेडिट नोट घटाकर, GST से पहले।',
  },
  collectionsHint: { en: 'A cheque counts once it has cleared.', hi: 'चेक पास होने पर ही गिना जाता है।' },
  progress: { en: '{{done}} of {{goal}} · {{percent}}%', hi: '{{goal}} में से {{done}} · {{percent}}%' },
  noTarget: { en: '{{done}} · no target', hi: '{{done}} · टारगेट नहीं' },
  set: { en: 'Set', hi: 'तय करें' },
  setFor: { en: 'Set targets: {{name}}', hi: 'टारगेट तय करें: {{name}}' },
  none: { en: 'No salespeople yet', hi: 'अभी कोई सेल्सपर्सन नहीं' },
  noneHint: { en: 'The Owner invites them from Team.', hi: 'मालिक उन्हें टीम से न्योता भेजते हैं।' },
} satisfies Record<string, Wording>;
