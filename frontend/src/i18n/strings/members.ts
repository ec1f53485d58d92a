// The words of the Team screens.
import type { Wording } from '@pedhi/core/rules/language';

export const members = {
  one: { en: 'Member', hi: 'सदस्य' },
  add: { en: 'Add member', hi: 'सदस्य जोड़ें' },
  search: { en: 'Search by name or email', hi: 'नाम या ईमेल से खोजें' },
  emailHint: {
    en: 'They sign in with this email. There is no password to share.',
    hi: 'वे इसी ईमेल से साइन इन करेंगे। कोई पासवर्ड नहीं देना पड़ता।',
  },
  invite: { en: 'Send invitation', hi: 'न्योता भेजें' },
  invited: { en: 'Invitation sent', hi: 'न्योता भेज दिया' },
  role: { en: 'Role', hi: 'भूमिका' },
  roleSaved: { en: 'Role saved', hi: 'भूमिका सेव हो गई' },
  you: { en: 'You', hi: 'आप' },
  'status.invited': { en: 'Invited', hi: 'न्योता भेजा' },
  'status.removed': { en: 'Removed', hi: 'हटाया गया' },
  'hint.invited': {
    en: 'They join as soon as they sign in to Pedhi with this email.',
    hi: 'इस ईमेल से Pedhi में साइन इन करते ही वे जुड़ जाएँगे।',
  },
  'hint.removed': {
    en: 'They can no longer open this business. Their records keep their name.',
    hi: 'वे अब यह व्यापार नहीं खोल सकते। उनके रिकॉर्ड पर उनका नाम बना रहेगा।',
  },
  'does.owner': { en: 'Everything, including the team, apps and settings', hi: 'सब कुछ, टीम, ऐप और सेटिंग समेत' },
  'does.store_manager': {
    en: 'Products, orders, deliveries, routes and the store',
    hi: 'प्रोडक्ट, ऑर्डर, डिलीवरी, रूट और स्टोर',
  },
  'does.accountant': {
    en: 'Invoices, payments and reports; can read orders',
    hi: 'इनवॉइस, भुगतान और रिपोर्ट; ऑर्डर सिर्फ़ देखना',
  },
  'does.salesperson': {
    en: 'Their own route: takes orders and collects payments',
    hi: 'अपना रूट: ऑर्डर लेना और भुगतान वसूलना',
  },
  'does.delivery': { en: 'Their own deliveries and the cash from them', hi: 'अपनी डिलीवरी और उनका नकद' },
  'left.notice': { en: 'Work is still assigned to {{name}}', hi: '{{name}} के नाम पर अब भी काम है' },
  'left.routes_one': { en: '{{count}} route', hi: '{{count}} रूट' },
  'left.routes_other': { en: '{{count}} routes', hi: '{{count}} रूट' },
  'left.deliveries_one': { en: '{{count}} open delivery', hi: '{{count}} बाकी डिलीवरी' },
  'left.deliveries_other': { en: '{{count}} open deliveries', hi: '{{count}} बाकी डिलीवरी' },
  'left.standingOrders_one': { en: '{{count}} standing order', hi: '{{count}} रोज़ का ऑर्डर' },
  'left.standingOrders_other': { en: '{{count}} standing orders', hi: '{{count}} रोज़ के ऑर्डर' },
  'left.handOn': { en: 'Hand on', hi: 'आगे सौंपें' },
  'left.title': { en: 'Hand on the work of {{name}}', hi: '{{name}} का काम आगे सौंपें' },
  'left.message': {
    en: 'Everything still to be done moves. What they have finished keeps their name.',
    hi: 'जो काम बाकी है वह सौंप दिया जाएगा। पूरे हो चुके काम पर उन्हीं का नाम रहेगा।',
  },
  'left.routesTo': { en: 'Routes go to', hi: 'रूट किसे दें' },
  'left.deliveriesTo': { en: 'Deliveries go to', hi: 'डिलीवरी किसे दें' },
  'left.choose': { en: 'Choose who takes over.', hi: 'चुनें कि काम कौन संभालेगा।' },
  'left.done': { en: 'Work handed on', hi: 'काम सौंप दिया गया' },
  remove: { en: 'Remove from team', hi: 'टीम से हटाएँ' },
  'remove.title': { en: 'Remove {{name}}?', hi: '{{name}} को हटाएँ?' },
  'remove.message': {
    en: 'They lose access at once, so let their phone sync first. Their orders, deliveries and payments stay.',
    hi: 'उनकी पहुँच तुरंत बंद हो जाएगी, इसलिए पहले उनका फ़ोन सिंक होने दें। उनके ऑर्डर, डिलीवरी और भुगतान बने रहेंगे।',
  },
  withdraw: { en: 'Withdraw invitation', hi: 'न्योता वापस लें' },
  'withdraw.title': { en: 'Withdraw the invitation to {{name}}?', hi: '{{name}} का न्योता वापस लें?' },
  'withdraw.message': {
    en: 'They will not be able to join. You can invite them again later.',
    hi: 'वे जुड़ नहीं पाएँगे। आप बाद में फिर न्योता भेज सकते हैं।',
  },
  leave: { en: 'Leave this business', hi: 'यह व्यापार छोड़ें' },
  'leave.title': { en: 'Leave this business?', hi: 'यह व्यापार छोड़ दें?' },
  'leave.message': {
    en: 'You lose access at once. Only another Owner can invite you back.',
    hi: 'आपकी पहुँच तुरंत बंद हो जाएगी। कोई दूसरा मालिक ही आपको वापस बुला सकेगा।',
  },
} satisfies Record<string, Wording>;
