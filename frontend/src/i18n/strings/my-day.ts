// The words of a salesperson's day.
import type { Wording } from '@pedhi/core/rules/language';

export const myDay = {
  search: { en: "Search today's outlets", hi: 'आज की दुकानों में खोजें' },
  none: { en: 'No route today', hi: 'आज कोई रूट नहीं' },
  noneHint: {
    en: 'Ask your manager for a route, or add an outlet as you visit it.',
    hi: 'मैनेजर से रूट माँगें, या जिस दुकान पर जाएँ उसे जोड़ लें।',
  },
  noneHintOwner: {
    en: 'To go out yourself, assign yourself a route under Routes.',
    hi: 'खुद फ़ील्ड में जाना हो तो रूट में जाकर अपने नाम रूट बनाएँ।',
  },
  outlet: { en: 'Outlet', hi: 'दुकान' },
  addOutlet: { en: 'Add an outlet', hi: 'दुकान जोड़ें' },
  showMap: { en: 'Show the map', hi: 'नक्शा दिखाएँ' },
  hideMap: { en: 'Hide the map', hi: 'नक्शा छिपाएँ' },
  startDuty: { en: 'Start duty', hi: 'ड्यूटी शुरू करें' },
  endDuty: { en: 'End duty', hi: 'ड्यूटी खत्म करें' },
  offDuty: { en: 'Off duty', hi: 'ड्यूटी पर नहीं' },
  notSharing: { en: 'Your location is not being shared.', hi: 'आपकी लोकेशन नहीं भेजी जा रही।' },
  since: { en: 'Since {{time}}', hi: '{{time}} से' },
  sharing: { en: 'Sharing location', hi: 'लोकेशन चालू है' },
  endedAt: { en: 'Duty ended at {{time}}', hi: 'ड्यूटी {{time}} पर खत्म हुई' },
  endTitle: { en: 'End your duty?', hi: 'ड्यूटी खत्म करें?' },
  endMessage: {
    en: 'Your location stops being shared. You can start again at any time.',
    hi: 'आपकी लोकेशन जाना बंद हो जाएगी। आप कभी भी फिर शुरू कर सकते हैं।',
  },
  unsentWork: {
    en: 'Open Pedhi where there is signal, and it will all be sent.',
    hi: 'जहाँ सिग्नल हो वहाँ Pedhi खोलें, सब भेज दिया जाएगा।',
  },
  unsentMoney: {
    en: 'That includes {{amount}} that you collected. Open Pedhi where there is signal before you hand over the cash.',
    hi: 'इसमें आपकी {{amount}} की वसूली भी है। नकद जमा करने से पहले सिग्नल में Pedhi खोलें।',
  },
  locationOff: { en: 'Location is off', hi: 'लोकेशन बंद है' },
  locationOffHint: { en: 'Your manager cannot see where you are.', hi: 'मैनेजर को आपकी लोकेशन नहीं दिख रही।' },
  turnOn: { en: 'Turn on', hi: 'चालू करें' },
  'why.title': { en: 'Your location while on duty', hi: 'ड्यूटी के दौरान आपकी लोकेशन' },
  'why.what': {
    en: 'Your managers see where you are every 5 minutes or 200 m, even with the screen off.',
    hi: 'हर 5 मिनट या 200 मीटर पर मैनेजर को आपकी लोकेशन दिखती है, स्क्रीन बंद हो तब भी।',
  },
  'why.when': {
    en: 'It stops when you end duty, or at midnight. Off duty, nothing is recorded.',
    hi: 'ड्यूटी खत्म करने पर या आधी रात को यह रुक जाता है। ड्यूटी के बाहर कुछ दर्ज नहीं होता।',
  },
  'why.kept': {
    en: 'Each location is deleted after {{days}} days.',
    hi: 'हर लोकेशन {{days}} दिन बाद मिटा दी जाती है।',
  },
  'why.choice': {
    en: 'Your phone will ask you next. If you say no, you can still work, and managers see "location off".',
    hi: 'अब फ़ोन आपसे अनुमति माँगेगा। मना करने पर भी आप काम कर सकते हैं, और मैनेजर को "लोकेशन बंद" दिखेगा।',
  },
  dues: { en: 'Dues', hi: 'बकाया' },
  advance: { en: 'Advance', hi: 'एडवांस' },
  creditLeft: { en: 'Credit left', hi: 'बची उधार सीमा' },
  overLimit: { en: 'Over the limit by', hi: 'सीमा से ऊपर' },
  limit: { en: 'Limit {{amount}}', hi: 'सीमा {{amount}}' },
  noPin: {
    en: 'This outlet is not on the map yet. Set its pin while you are there.',
    hi: 'यह दुकान अभी नक्शे पर नहीं है। दुकान पर रहते हुए पिन लगा दें।',
  },
  lastOrder: { en: 'Last order · {{day}}', hi: 'पिछला ऑर्डर · {{day}}' },
  newOrder: { en: 'New order', hi: 'नया ऑर्डर' },
  repeat: { en: 'Repeat last order', hi: 'पिछला ऑर्डर दोहराएँ' },
  collect: { en: 'Collect payment', hi: 'भुगतान लें' },
  noOrder: { en: 'No order', hi: 'ऑर्डर नहीं' },
  noOrderTitle: { en: 'Why no order?', hi: 'ऑर्डर क्यों नहीं मिला?' },
  'reason.stocked': { en: 'Has enough stock', hi: 'माल पहले से है' },
  'reason.closed': { en: 'Shop closed', hi: 'दुकान बंद थी' },
  'reason.away': { en: 'Owner not there', hi: 'मालिक नहीं मिले' },
  'reason.dues': { en: 'Dues not cleared', hi: 'बकाया बाकी है' },
  'reason.price': { en: 'Cheaper elsewhere', hi: 'दूसरी जगह सस्ता है' },
} satisfies Record<string, Wording>;
