// The words of the offline queue and the Sync screen.
import type { Wording } from '@pedhi/core/rules/language';

export const sync = {
  waiting: { en: 'Pending sync', hi: 'सिंक बाकी' },
  attention: { en: 'Needs attention', hi: 'ध्यान दें' },
  waitingCount_one: { en: '{{count}} entry has not been sent yet', hi: '{{count}} एंट्री भेजना बाकी है' },
  waitingCount_other: { en: '{{count}} entries have not been sent yet', hi: '{{count}} एंट्री भेजना बाकी हैं' },
  waitingHint: {
    en: 'Saved on this phone, to be sent when there is signal.',
    hi: 'इस फ़ोन में सेव है। सिग्नल आते ही भेज दी जाएगी।',
  },
  attentionCount_one: { en: '{{count}} entry needs attention', hi: '{{count}} एंट्री पर ध्यान देना है' },
  attentionCount_other: { en: '{{count}} entries need attention', hi: '{{count}} एंट्री पर ध्यान देना है' },
  attentionHint: {
    en: 'The server said no. See why, and put it right.',
    hi: 'सर्वर ने मना किया है। कारण देखें और ठीक करें।',
  },
  allSent: { en: 'Everything has been sent', hi: 'सब कुछ भेजा जा चुका है' },
  online: { en: 'Online', hi: 'ऑनलाइन' },
  offline: { en: 'Offline', hi: 'ऑफ़लाइन' },
  productsHeld: { en: 'Products on this phone', hi: 'इस फ़ोन में प्रोडक्ट' },
  outletsHeld: { en: 'Outlets on this phone', hi: 'इस फ़ोन में दुकानें' },
  deliveriesHeld: { en: 'Your deliveries on this phone', hi: 'इस फ़ोन में आपकी डिलीवरी' },
  refreshed: { en: 'Last refreshed', hi: 'आखिरी रीफ़्रेश' },
  none: { en: 'Nothing is waiting', hi: 'कुछ बाकी नहीं है' },
  noneHint: {
    en: 'Orders, payments and deliveries saved with no signal wait here, and are sent by themselves.',
    hi: 'बिना सिग्नल के सेव किए ऑर्डर, भुगतान और डिलीवरी यहाँ रुकते हैं और अपने आप भेजे जाते हैं।',
  },
  syncNow: { en: 'Sync now', hi: 'अभी सिंक करें' },
  synced: { en: 'This phone is up to date.', hi: 'यह फ़ोन अप-टू-डेट है।' },
  notSynced: {
    en: 'The server could not be reached. Your work is safe on this phone.',
    hi: 'सर्वर से संपर्क नहीं हुआ। आपका काम इस फ़ोन में सुरक्षित है।',
  },
  heldBack: {
    en: 'This waits for an entry above. Put that one right and this follows.',
    hi: 'यह ऊपर की एक एंट्री पर रुकी है। उसे ठीक करें, यह अपने आप चली जाएगी।',
  },
  notFoundHint: {
    en: 'It may no longer be on your route or list. Ask your manager, then try again.',
    hi: 'हो सकता है यह अब आपके रूट या सूची में न हो। मैनेजर से पूछें, फिर कोशिश करें।',
  },
  mend: { en: 'Fix', hi: 'ठीक करें' },
  shareText: { en: 'Share as text', hi: 'टेक्स्ट शेयर करें' },
  discard: { en: 'Discard', hi: 'हटा दें' },
  'discard.title': { en: 'Discard this entry?', hi: 'यह एंट्री हटा दें?' },
  'discard.message': {
    en: 'It will be removed from this phone and never sent.',
    hi: 'यह इस फ़ोन से हट जाएगी और कभी नहीं भेजी जाएगी।',
  },
  handIn: { en: 'Hand in', hi: 'जमा करें' },
  'handIn.title': { en: 'Hand in {{amount}}?', hi: '{{amount}} जमा करें?' },
  'handIn.message': {
    en: 'Money that was taken cannot be discarded. It goes to the accountant as a pending payment, to be settled.',
    hi: 'ली हुई रकम हटाई नहीं जा सकती। यह बाकी भुगतान के रूप में अकाउंटेंट के पास निपटाने के लिए जाएगी।',
  },
  retryAll: { en: 'Try all again', hi: 'सब फिर से भेजें' },
  elsewhere: { en: 'From another business', hi: 'दूसरे व्यापार की' },
  seeOrShare: { en: 'See or share what is on this phone', hi: 'इस फ़ोन में जो है उसे देखें या शेयर करें' },
  elsewhereHint: {
    en: 'Open their business to send them. If you are no longer on its team, share them with its office, and hand over any money.',
    hi: 'भेजने के लिए इनका व्यापार खोलें। अगर आप अब उसकी टीम में नहीं हैं, तो इन्हें उसके ऑफ़िस से शेयर करें और ली हुई रकम जमा कर दें।',
  },
} satisfies Record<string, Wording>;
