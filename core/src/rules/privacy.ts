// What Pedhi keeps about people, in the words that both the app and the server's public pages show.
import type { Wording } from './language.ts';

export const PRIVACY_TOPICS = ['location', 'contact', 'customers', 'work', 'phone', 'crashes'] as const;

export const PRIVACY_WORDS = {
  privacy: { en: 'Privacy', hi: 'प्राइवेसी' },
  'privacy.hint': {
    en: 'What is kept, who sees it and for how long',
    hi: 'क्या रखा जाता है, कौन देखता है और कब तक',
  },
  'privacy.location': { en: 'Your location', hi: 'आपकी लोकेशन' },
  'privacy.location.kept': { en: 'Kept for 90 days', hi: '90 दिन तक रखी जाती है' },
  'privacy.location.use': {
    en: 'Recorded only between Start duty and End duty, and only if you allow it: about every 5 minutes or 200 metres. It is linked to you, and the Owner and store managers can see it. Duty ends by itself at midnight.',
    hi: 'सिर्फ़ ड्यूटी शुरू करने से खत्म करने तक, और आपकी अनुमति से ही दर्ज होती है: लगभग हर 5 मिनट या 200 मीटर पर। यह आपके नाम से जुड़ी होती है और मालिक व स्टोर मैनेजर इसे देख सकते हैं। आधी रात को ड्यूटी अपने आप खत्म हो जाती है।',
  },
  'privacy.contact': { en: 'Your name, email and number', hi: 'आपका नाम, ईमेल और नंबर' },
  'privacy.contact.kept': { en: 'Kept until you delete your account', hi: 'अकाउंट मिटाने तक रखे जाते हैं' },
  'privacy.contact.use': {
    en: 'Your email and number are used to sign you in. Your team sees your name and the Owner sees your email; no one is shown your number. Pedhi does not read the contacts on your phone.',
    hi: 'ईमेल और नंबर साइन इन के काम आते हैं। टीम को आपका नाम और मालिक को ईमेल दिखता है; नंबर किसी को नहीं दिखता। Pedhi आपके फ़ोन के कॉन्टैक्ट नहीं पढ़ता।',
  },
  'privacy.customers': { en: "Customers' details", hi: 'ग्राहकों की जानकारी' },
  'privacy.customers.kept': { en: "Kept with the business's records", hi: 'व्यापार के रिकॉर्ड के साथ रहती है' },
  'privacy.customers.use': {
    en: "A customer's number, address and pin are used only for their orders, deliveries, payment links and invoices. No other business can see them.",
    hi: 'ग्राहक का नंबर, पता और पिन सिर्फ़ उनके ऑर्डर, डिलीवरी, भुगतान लिंक और इनवॉइस के लिए इस्तेमाल होते हैं। कोई दूसरा व्यापार इन्हें नहीं देख सकता।',
  },
  'privacy.work': { en: 'Your work', hi: 'आपका काम' },
  'privacy.work.kept': {
    en: 'Kept by the business after you leave',
    hi: 'आपके जाने के बाद भी व्यापार के पास रहता है',
  },
  'privacy.work.use': {
    en: "Orders, deliveries, payments and changes carry the name of who made them. They are the business's books.",
    hi: 'ऑर्डर, डिलीवरी, भुगतान और बदलावों पर करने वाले का नाम रहता है। ये व्यापार का बही-खाता हैं।',
  },
  'privacy.phone': { en: 'On your phone', hi: 'आपके फ़ोन में' },
  'privacy.phone.kept': { en: 'Cleared when you sign out', hi: 'साइन आउट करने पर मिट जाता है' },
  'privacy.phone.use': {
    en: 'Records are saved on the phone so that you can work with no signal. Only unsent work outlasts a sign-out. A device left unused for 60 days is signed out.',
    hi: 'बिना सिग्नल काम हो सके, इसलिए रिकॉर्ड फ़ोन में सेव रहते हैं। साइन आउट के बाद सिर्फ़ बिना भेजा काम बचता है। 60 दिन इस्तेमाल न होने पर डिवाइस साइन आउट हो जाता है।',
  },
  'privacy.crashes': { en: 'Crash reports', hi: 'क्रैश रिपोर्ट' },
  'privacy.crashes.kept': { en: 'Sent only when the app fails', hi: 'सिर्फ़ ऐप में खराबी आने पर जाती है' },
  'privacy.crashes.use': {
    en: "The error and the phone's model go to Google's Firebase Crashlytics, so that the fault can be fixed. Pedhi attaches neither your name nor your records, and has no advertising.",
    hi: 'खराबी ठीक हो सके, इसलिए गड़बड़ी और फ़ोन का मॉडल Google के Firebase Crashlytics को जाता है। Pedhi इसमें आपका नाम या रिकॉर्ड नहीं जोड़ता, और इसमें कोई विज्ञापन नहीं है।',
  },
  'delete.message': {
    en: 'You leave every business, and your email, number, passkeys and location history are erased. Each business keeps its records, with your name on them. This cannot be undone.',
    hi: 'आप हर व्यापार से हट जाएँगे और आपका ईमेल, नंबर, पासकी और लोकेशन का इतिहास मिट जाएगा। हर व्यापार के रिकॉर्ड आपके नाम के साथ बने रहेंगे। इसे वापस नहीं किया जा सकता।',
  },
} satisfies Record<string, Wording>;
