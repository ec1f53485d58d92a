// Printing, paper and the letterhead.
import type { Wording } from '@pedhi/core/rules/language';

export const printing = {
  paper: { en: 'Paper for bills', hi: 'बिल का काग़ज़' },
  'paper.a4': { en: 'A4', hi: 'A4' },
  'paper.a5': { en: 'A5', hi: 'A5' },
  'paper.roll80': { en: '80 mm roll', hi: '80 mm रोल' },
  'paper.roll58': { en: '58 mm roll', hi: '58 mm रोल' },
  bills_one: { en: 'Print {{count}} bill', hi: '{{count}} बिल प्रिंट करें' },
  bills_other: { en: 'Print {{count}} bills', hi: '{{count}} बिल प्रिंट करें' },
  todaysBills: { en: "Print today's bills", hi: 'आज के बिल प्रिंट करें' },
  vanBills: { en: 'Print bills', hi: 'बिल प्रिंट करें' },
  loadSheet: { en: 'Print load sheet', hi: 'लोड शीट प्रिंट करें' },
  slips_one: { en: 'Print {{count}} packing slip', hi: '{{count}} पैकिंग स्लिप प्रिंट करें' },
  slips_other: { en: 'Print {{count}} packing slips', hi: '{{count}} पैकिंग स्लिप प्रिंट करें' },
  letterhead: { en: 'Logo and signature', hi: 'लोगो और हस्ताक्षर' },
  letterheadHint: {
    en: 'These are saved at once, and print on earlier bills too. Sign in dark ink on white paper.',
    hi: 'ये तुरंत सेव होते हैं और पुराने बिलों पर भी छपते हैं। सफ़ेद काग़ज़ पर गहरी स्याही से हस्ताक्षर करें।',
  },
  'choose.logo': { en: 'Choose logo', hi: 'लोगो चुनें' },
  'choose.signature': { en: 'Choose signature', hi: 'हस्ताक्षर चुनें' },
  'remove.logo': { en: 'Remove logo', hi: 'लोगो हटाएँ' },
  'remove.signature': { en: 'Remove signature', hi: 'हस्ताक्षर हटाएँ' },
} satisfies Record<string, Wording>;
