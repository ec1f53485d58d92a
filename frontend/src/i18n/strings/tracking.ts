// The words of location and Live tracking.
import type { Wording } from '@pedhi/core/rules/language';

export const tracking = {
  noticeTitle: { en: 'You are on duty', hi: 'आप ड्यूटी पर हैं' },
  noticeBody: {
    en: 'Pedhi shares your location until you end duty.',
    hi: 'ड्यूटी खत्म करने तक Pedhi आपकी लोकेशन भेजता है।',
  },
  continue: { en: 'Continue', hi: 'आगे बढ़ें' },
  openSettings: { en: 'Open settings', hi: 'सेटिंग खोलें' },
  pinTitle: { en: 'Pin from where you stand', hi: 'जहाँ खड़े हैं वहीं पिन लगाएँ' },
  pinWhy: {
    en: 'Pedhi reads your location once, to put this outlet on the map. Your phone will ask you next.',
    hi: 'इस दुकान को नक्शे पर लगाने के लिए Pedhi एक बार आपकी लोकेशन लेगा। अब फ़ोन आपसे अनुमति माँगेगा।',
  },
  'access.askable': {
    en: 'Pedhi was not allowed to read your location.',
    hi: 'Pedhi को लोकेशन लेने की अनुमति नहीं मिली।',
  },
  'access.denied': {
    en: "Allow location for Pedhi in your phone's settings, then try again.",
    hi: 'फ़ोन की सेटिंग में Pedhi को लोकेशन की अनुमति दें, फिर कोशिश करें।',
  },
  'access.switched_off': {
    en: "Your phone's location is switched off. Turn it on, then try again.",
    hi: 'फ़ोन की लोकेशन बंद है। उसे चालू करें, फिर कोशिश करें।',
  },
  noFix: {
    en: 'Your location could not be found. Step outside and try again.',
    hi: 'लोकेशन नहीं मिली। खुले में आकर फिर कोशिश करें।',
  },
  roughFix: {
    en: 'This location is too rough for a pin. Step outside, or allow precise location, and try again.',
    hi: 'यह लोकेशन पिन के लिए सटीक नहीं है। खुले में आएँ या सटीक लोकेशन की अनुमति दें, फिर कोशिश करें।',
  },
  search: { en: 'Search by name', hi: 'नाम से खोजें' },
  onDutyCount: { en: '{{onDuty}} of {{all}} on duty', hi: '{{all}} में से {{onDuty}} ड्यूटी पर' },
  none: { en: 'No salespeople yet', hi: 'अभी कोई सेल्सपर्सन नहीं' },
  noneHint: {
    en: 'Once the Owner adds a salesperson to the team, their duty and location show here.',
    hi: 'मालिक टीम में सेल्सपर्सन जोड़ेंगे तो उनकी ड्यूटी और लोकेशन यहाँ दिखेगी।',
  },
  teamMap: { en: 'Map of the field team', hi: 'फ़ील्ड टीम का नक्शा' },
  onDuty: { en: 'On duty', hi: 'ड्यूटी पर' },
  notOnDuty: { en: 'Not on duty', hi: 'ड्यूटी पर नहीं' },
  dutyStarted: { en: 'Duty started', hi: 'ड्यूटी शुरू' },
  dutyEnded: { en: 'Duty ended', hi: 'ड्यूटी खत्म' },
  locationOff: { en: 'Location off', hi: 'लोकेशन बंद' },
  stale: { en: 'Stale', hi: 'पुरानी लोकेशन' },
  noPoint: { en: 'No location yet', hi: 'अभी कोई लोकेशन नहीं' },
  lastPoint: { en: 'Last seen {{time}}', hi: 'आखिरी लोकेशन {{time}}' },
  justNow: { en: 'just now', hi: 'अभी-अभी' },
  minutesAgo: { en: '{{minutes}} min ago', hi: '{{minutes}} मिनट पहले' },
  hoursAgo: { en: 'over {{hours}} h ago', hi: '{{hours}} घंटे से ज़्यादा पहले' },
  trail: { en: "Day's trail", hi: 'दिन का सफ़र' },
  trailMap: { en: "Map of the day's trail", hi: 'दिन के सफ़र का नक्शा' },
  visited: { en: 'Outlets visited', hi: 'दुकानें देखीं' },
  planned: { en: '{{planned}} planned', hi: '{{planned}} तय थीं' },
  travelled: { en: 'Travelled', hi: 'दूरी' },
  km: { en: '{{km}} km', hi: '{{km}} किमी' },
  pointToPoint: { en: 'Point to point', hi: 'पॉइंट से पॉइंट तक' },
  timeline: { en: 'Through the day', hi: 'दिन भर में' },
  quietDay: { en: 'Nothing on this day', hi: 'इस दिन कुछ नहीं' },
  quietDayHint: {
    en: 'Duty, visits, orders and collections show here as they reach the server.',
    hi: 'ड्यूटी, विज़िट, ऑर्डर और वसूली सर्वर पर पहुँचते ही यहाँ दिखती हैं।',
  },
} satisfies Record<string, Wording>;
