// Tables on a wide screen.
import type { Wording } from '@pedhi/core/rules/language';

export const tables = {
  sortBy: { en: 'Sort by {{column}}', hi: '{{column}} के क्रम में लगाएँ' },
  tick: { en: 'Tick {{name}}', hi: '{{name}} चुनें' },
  tickAll: { en: 'Tick all', hi: 'सभी चुनें' },
  ticked: { en: '{{number}} ticked', hi: '{{number}} चुने' },
  mostTicked: { en: 'At most {{number}} at once', hi: 'एक बार में अधिकतम {{number}}' },
  untick: { en: 'Untick', hi: 'चुनाव हटाएँ' },
  excel: { en: 'Excel', hi: 'एक्सेल' },
  export: { en: 'Export to Excel', hi: 'एक्सेल में एक्सपोर्ट करें' },
  exportTicked: { en: 'Export the ticked', hi: 'चुने हुए एक्सपोर्ट करें' },
  rows_one: { en: '{{number}} row', hi: '{{number}} पंक्ति' },
  rows_other: { en: '{{number}} rows', hi: '{{number}} पंक्तियाँ' },
  notAdded: { en: '{{what}}, and not in the total: {{number}}', hi: '{{what}}, जो कुल में नहीं हैं: {{number}}' },
  since: { en: 'From {{day}}', hi: '{{day}} से' },
  until: { en: 'Up to {{day}}', hi: '{{day}} तक' },
  openRecord: { en: 'The open record', hi: 'खुला हुआ रिकॉर्ड' },
  closeRecord: { en: 'Close the record', hi: 'रिकॉर्ड बंद करें' },
  waiting_one: { en: '{{count}} more has not been sent yet.', hi: '{{count}} और अभी भेजा नहीं गया है।' },
  waiting_other: { en: '{{count}} more have not been sent yet.', hi: '{{count}} और अभी भेजे नहीं गए हैं।' },
  seeWaiting: { en: 'See them', hi: 'देखें' },
  ageing: { en: 'Age of dues', hi: 'बकाया कितना पुराना' },
} satisfies Record<string, Wording>;
