// The words of credit notes.
import type { Wording } from '@pedhi/core/rules/language';

export const creditNotes = {
  title: { en: 'Credit notes', hi: 'क्रेडिट नोट' },
  one: { en: 'Credit note', hi: 'क्रेडिट नोट' },
  tooLateForTax: {
    en: "It came after the 30 November that follows its invoice's financial year. The customer is credited in full, but your GST is not lowered.",
    hi: 'यह इनवॉइस के वित्त वर्ष के बाद वाले 30 नवंबर के बाद बना है। ग्राहक को पूरा क्रेडिट मिलेगा, पर आपका GST नहीं घटेगा।',
  },
  new: { en: 'New credit note', hi: 'नया क्रेडिट नोट' },
  none: { en: 'No credit notes yet', hi: 'अभी कोई क्रेडिट नोट नहीं' },
  noneHint: {
    en: 'When billed goods come back, open their invoice and tap Credit note.',
    hi: 'बिल किया हुआ माल लौटे तो उसका इनवॉइस खोलकर “क्रेडिट नोट” दबाएँ।',
  },
  against: { en: 'Against {{number}}', hi: '{{number}} पर' },
  howMuch: { en: 'Quantity to credit', hi: 'कितना क्रेडिट करना है' },
  everything: { en: 'Everything', hi: 'सब कुछ' },
  upTo: { en: 'Up to {{quantity}}, billed at {{price}}', hi: 'अधिकतम {{quantity}}, बिल में दाम {{price}}' },
  'reason.returned': { en: 'Goods returned', hi: 'माल वापस आया' },
  'reason.damaged': { en: 'Damaged or expired', hi: 'खराब या एक्सपायर' },
  'reason.notDelivered': { en: 'Not delivered', hi: 'माल पहुँचा नहीं' },
  'reason.orderCancelled': { en: 'Order cancelled', hi: 'ऑर्डर रद्द हुआ' },
  comesOff: { en: 'Comes off what is due', hi: 'बकाया में से घटेगा' },
  becomesAdvance: { en: '{{amount}} of it becomes an advance', hi: 'इसमें से {{amount}} एडवांस बनेगा' },
  final: {
    en: 'A credit note cannot be undone, and its invoice can no longer be cancelled.',
    hi: 'क्रेडिट नोट वापस नहीं लिया जा सकता, और उसके बाद इनवॉइस रद्द नहीं हो सकता।',
  },
  movesNoStock: { en: 'It moves no stock.', hi: 'इससे स्टॉक नहीं बदलता।' },
  issue: { en: 'Issue credit note', hi: 'क्रेडिट नोट जारी करें' },
  issued: { en: 'Credit note issued', hi: 'क्रेडिट नोट जारी हो गया' },
} satisfies Record<string, Wording>;
