// The columns that reports have, and the words in their cells.
import type { ReportColumn } from '@pedhi/core/api/office/report-tables';
import { LEDGER_KIND_NAMES } from '@pedhi/core/api/billing/ledger';
import { EXPENSE_CATEGORY_NAMES } from '@pedhi/core/rules/expenses';
import type { Language, Wording } from '@pedhi/core/rules/language';
import { RETURN_PART_NAMES } from '@pedhi/core/rules/return-parts';
import { CHANNEL_NAMES, METHOD_WORDS } from '@pedhi/core/rules/state-names';

interface ColumnFacts extends Wording {
  kind: ReportColumn['kind'];
  /** The report shows this column's total. */
  adds?: true;
  /** Its text can be long, so on paper it goes under the name. */
  long?: true;
}

const text = (en: string, hi: string): ColumnFacts => ({ kind: 'text', en, hi });
const money = (en: string, hi: string): ColumnFacts => ({ kind: 'money', adds: true, en, hi });

export const COLUMNS = {
  date: { kind: 'day', en: 'Date', hi: 'तारीख' },
  type: text('Type', 'प्रकार'),
  number: text('Number', 'नंबर'),
  /** The column that names the row: a product, an outlet and so on. A report may give it another heading. */
  name: text('Particulars', 'विवरण'),
  against: { ...text('Against', 'किसके बदले'), long: true },
  detail: { ...text('Details', 'ब्योरा'), long: true },
  gstin: text('GSTIN', 'GSTIN'),
  placeOfSupply: text('Place of supply', 'सप्लाई का स्थान'),
  phone: text('Phone', 'फ़ोन'),
  sku: text('SKU', 'SKU'),
  company: { ...text('Company', 'कंपनी'), long: true },
  salesperson: text('Salesperson', 'सेल्सपर्सन'),
  collectedBy: text('Taken by', 'किसने लिया'),
  method: text('Method', 'तरीका'),
  unit: text('Unit', 'इकाई'),
  qty: { kind: 'number', en: 'Quantity', hi: 'मात्रा' },
  uncostedQty: { kind: 'number', en: 'With no cost', hi: 'बिना लागत' },
  qtyAfter: { kind: 'number', en: 'Stock after', hi: 'बाकी स्टॉक' },
  gstRate: { kind: 'number', en: 'GST %', hi: 'GST %' },
  marginPercent: { kind: 'number', en: 'Margin %', hi: 'मार्जिन %' },
  averageCost: { kind: 'money', en: 'Average cost', hi: 'औसत लागत' },
  valueAfter: { kind: 'money', en: 'Value after', hi: 'बाकी कीमत' },
  amount: { kind: 'money', en: 'Amount', hi: 'रकम' },
  sales: money('Sales before GST', 'GST से पहले बिक्री'),
  cost: money('Cost', 'लागत'),
  margin: money('Margin', 'मार्जिन'),
  invoiced: money('Invoices', 'इनवॉइस'),
  credited: money('Credit notes', 'क्रेडिट नोट'),
  taxable: money('Taxable value', 'टैक्स योग्य रकम'),
  cgst: money('CGST', 'CGST'),
  sgst: money('SGST', 'SGST'),
  igst: money('IGST', 'IGST'),
  tax: money('GST', 'GST'),
  inputCredit: money('Input credit', 'इनपुट क्रेडिट'),
  roundOff: money('Round off', 'राउंड ऑफ़'),
  total: money('Total', 'कुल'),
  received: money('Received', 'मिला'),
  paid: money('Paid', 'दिया'),
  moneyIn: money('Money in', 'पैसा आया'),
  moneyOut: money('Money out', 'पैसा गया'),
  owed: money('Due', 'बकाया'),
  notDue: money('Not yet due', 'समय बाकी'),
  upTo30: money('1–30 days', '1–30 दिन'),
  upTo60: money('31–60 days', '31–60 दिन'),
  upTo90: money('61–90 days', '61–90 दिन'),
  over90: money('90+ days', '90+ दिन'),
  undated: money('No date', 'बिना तारीख'),
  advance: money('Advance', 'एडवांस'),
  value: money('Value', 'कीमत'),
} satisfies Record<string, ColumnFacts>;
export type ColumnKey = keyof typeof COLUMNS;

export const factsOf = (key: ColumnKey): ColumnFacts => COLUMNS[key];

const WORDS = {
  ...LEDGER_KIND_NAMES,
  ...EXPENSE_CATEGORY_NAMES,
  ...CHANNEL_NAMES,
  ...METHOD_WORDS,
  ...RETURN_PART_NAMES,
  'kind.cancelled': { en: 'Cancelled', hi: 'रद्द' },
  'kind.bill': { en: 'Bill', hi: 'बिल' },
  'kind.return': { en: 'Return', hi: 'वापसी' },
  'kind.Sales': { en: 'Sales', hi: 'बिक्री' },
  'kind.Purchase': { en: 'Purchase', hi: 'खरीद' },
  'kind.Credit Note': LEDGER_KIND_NAMES['kind.credit_note'],
  'kind.Debit Note': LEDGER_KIND_NAMES['kind.debit_note'],
  'kind.Receipt': { en: 'Receipt', hi: 'रसीद' },
  'kind.Payment': LEDGER_KIND_NAMES['kind.payment'],
  'kind.Contra': { en: 'Contra', hi: 'कॉन्ट्रा' },
  'kind.Journal': { en: 'Journal', hi: 'जर्नल' },
  'kind.stock_opening': { en: 'Opening stock', hi: 'शुरुआती स्टॉक' },
  'kind.stock_purchase': { en: 'Received', hi: 'माल आया' },
  'kind.stock_found': { en: 'Found over', hi: 'ज़्यादा निकला' },
  'kind.stock_sent_back': { en: 'Sent back', hi: 'वापस भेजा' },
  'kind.stock_write_off': { en: 'Written off', hi: 'खराब या कम' },
  'kind.stock_sale': { en: 'Sold', hi: 'बिका' },
  'kind.stock_came_back': { en: 'Came back', hi: 'वापस आया' },
  'only.invoices': { en: 'Invoices and debit notes', hi: 'इनवॉइस और डेबिट नोट' },
  'only.credit_notes': { en: 'Credit notes', hi: 'क्रेडिट नोट' },
  'only.returns': { en: 'Returns', hi: 'वापसी' },
  'only.bounce_charges': { en: 'Cheque bounce charges', hi: 'चेक बाउंस के शुल्क' },
  'only.losses': { en: 'Stock written off or short', hi: 'खराब या कम निकला माल' },
  month: { en: 'Month', hi: 'महीना' },
  company: COLUMNS.company,
  product: { en: 'Product', hi: 'प्रोडक्ट' },
  outlet: { en: 'Customer', hi: 'ग्राहक' },
  route: { en: 'Route', hi: 'रूट' },
  salesperson: COLUMNS.salesperson,
  supplier: { en: 'Supplier', hi: 'सप्लायर' },
  spentOn: { en: 'Spent on', hi: 'किस पर खर्च' },
  rate: { en: 'Rate', hi: 'दर' },
  shoppers: { en: 'Online shoppers', hi: 'ऑनलाइन खरीदार' },
  noCompany: { en: 'No company', hi: 'बिना कंपनी' },
  noRoute: { en: 'No route', hi: 'बिना रूट' },
  claimed: { en: 'By the month of their GSTR-3B', hi: 'GSTR-3B के महीने के हिसाब से' },
  agesOfDues: {
    en: "Days are counted from each bill's due date.",
    hi: 'दिन हर बिल के भुगतान की आखिरी तारीख से गिने गए हैं।',
  },
  onAccount: {
    en: 'A minus under “No date” is money that is not yet set against a bill.',
    hi: '“बिना तारीख” में घटी रकम अभी किसी बिल में नहीं लगी है।',
  },
  matchingLines: {
    en: 'Amounts are of the matching lines of each document.',
    hi: 'रकम हर दस्तावेज़ की सिर्फ़ मेल खाती लाइनों की है।',
  },
  chargesNoGst: {
    en: 'This business charges no GST, since it has no GSTIN or is a composition dealer.',
    hi: 'यह व्यापार GST नहीं लेता, क्योंकि इसका GSTIN नहीं है या यह कंपोज़िशन डीलर है।',
  },
  marginLacksCost: {
    en: 'Rows with no margin % have sales with no cost, so their margin is too high.',
    hi: 'जिन पंक्तियों में मार्जिन % नहीं है उनकी कुछ बिक्री की लागत नहीं है, इसलिए उनका मार्जिन ज़्यादा दिख रहा है।',
  },
  costOfSales: { en: 'Cost of goods sold', hi: 'बिके माल की लागत' },
  lossOnReturns: { en: 'Difference on purchase returns', hi: 'खरीद वापसी का अंतर' },
  supplierCredits: { en: "Suppliers' credit notes", hi: 'सप्लायरों के क्रेडिट नोट' },
  grossProfit: { en: 'Gross profit', hi: 'खर्च से पहले मुनाफ़ा' },
  foundOver: { en: 'Stock found over', hi: 'गिनती में ज़्यादा निकला माल' },
  expenses: { en: 'Expenses', hi: 'खर्च' },
  netProfit: { en: 'Net profit', hi: 'शुद्ध मुनाफ़ा' },
  netLoss: { en: 'Net loss', hi: 'शुद्ध घाटा' },
} satisfies Record<string, Wording>;
export type Word = keyof typeof WORDS;

export const say = ({ language }: { language: Language }, word: Word): string => WORDS[word][language];
