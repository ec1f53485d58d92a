// The words of expenses.
import { EXPENSE_CATEGORY_NAMES } from '@pedhi/core/rules/expenses';
import type { Wording } from '@pedhi/core/rules/language';

export const expenses = {
  title: { en: 'Expenses', hi: 'खर्च' },
  one: { en: 'Expense', hi: 'खर्च' },
  new: { en: 'New expense', hi: 'नया खर्च' },
  search: { en: 'Search by payee, note or bill', hi: 'नाम, नोट या बिल से खोजें' },
  none: { en: 'No expenses in this month', hi: 'इस महीने कोई खर्च नहीं' },
  noneHint: {
    en: 'Record wages, rent, fuel and the like, so that your profit and cash are right.',
    hi: 'तनख्वाह, किराया, ईंधन जैसे खर्च लिखें, ताकि मुनाफ़ा और नकद सही रहें।',
  },
  category: { en: 'Spent on', hi: 'किस पर खर्च' },
  ...EXPENSE_CATEGORY_NAMES,
  amountPaid: { en: 'Amount paid', hi: 'चुकाई गई रकम' },
  paidBy: { en: 'Paid by', hi: 'भुगतान का तरीका' },
  paidTo: { en: 'Paid to', hi: 'किसे दिया' },
  saved: { en: 'Expense of {{amount}} saved', hi: '{{amount}} का खर्च सेव हुआ' },
  hasGst: { en: 'It has a GST bill', hi: 'इसका GST बिल है' },
  hasGstHint: {
    en: 'A bill made out to your GSTIN gives input credit.',
    hi: 'आपके GSTIN पर बने बिल से इनपुट क्रेडिट मिलता है।',
  },
  gstBill: { en: 'GST bill', hi: 'GST बिल' },
  theirGstin: { en: 'Their GSTIN', hi: 'उनका GSTIN' },
  billNumber: { en: 'Bill number', hi: 'बिल नंबर' },
  gstRate: { en: 'GST rate', hi: 'GST दर' },
  printedTax: { en: 'GST on the bill', hi: 'बिल पर छपा GST' },
  printedTaxHint: { en: 'Leave it empty if it is {{amount}}.', hi: 'अगर यह {{amount}} है तो खाली छोड़ दें।' },
  blocked: { en: 'No credit is allowed on this', hi: 'इस पर क्रेडिट नहीं मिलता' },
  blockedHint: {
    en: 'As for a car, building work or personal use.',
    hi: 'जैसे कार, इमारत का काम या निजी इस्तेमाल।',
  },
  foodIsBlocked: {
    en: 'The law gives no credit on food and drink, so this GST counts as a cost.',
    hi: 'खाने-पीने पर क्रेडिट नहीं मिलता, इसलिए यह GST खर्च में गिना जाएगा।',
  },
  inputCredit: { en: 'Input credit', hi: 'इनपुट क्रेडिट' },
  'credit.eligible': { en: 'Claimed in {{month}}', hi: '{{month}} में लिया' },
  'credit.blocked': { en: 'Not allowed', hi: 'नहीं मिलता' },
  'credit.none': { en: 'None', hi: 'कुछ नहीं' },
  correct: { en: 'Correct', hi: 'सुधारें' },
  correctTitle: { en: 'Correct expense', hi: 'खर्च सुधारें' },
  cancel: { en: 'Cancel expense', hi: 'खर्च रद्द करें' },
  cancelQuestion: { en: 'Cancel this expense?', hi: 'यह खर्च रद्द करें?' },
  cancelMessage: {
    en: 'It stays in the list, and no longer counts in your books, profit or GST.',
    hi: 'यह सूची में रहेगा, पर खातों, मुनाफ़े और GST में नहीं गिना जाएगा।',
  },
  cancelled: { en: 'Cancelled', hi: 'रद्द' },
  filed: {
    en: '{{month}} is marked as filed, so this can no longer change.',
    hi: '{{month}} का रिटर्न भरा हुआ दर्ज है, इसलिए यह अब बदल नहीं सकता।',
  },
} satisfies Record<string, Wording>;
