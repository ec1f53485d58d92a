// What can be wrong in a spreadsheet beyond the forms' own checks, in words that say how to mend it.
import type { Wording } from '@pedhi/core/rules/language';

/** Thrown by whatever reads a cell, a row or the headings, and listed against the row. */
export class Flaw extends Error {
  readonly wording: Wording;
  readonly row: number | undefined;

  constructor(wording: Wording, row?: number) {
    super(wording.en);
    this.wording = wording;
    this.row = row;
  }
}

export const flaws = {
  openQuote: {
    en: 'A quotation mark (") in this row is never closed. Remove it or save the file again from a spreadsheet.',
    hi: 'इस पंक्ति में उद्धरण चिह्न (") ठीक से बंद नहीं हुआ है। उसे हटाएँ या फ़ाइल को स्प्रेडशीट से फिर सेव करें।',
  },
  noHeadings: (examples: string) => ({
    en: `No row of headings such as ${examples} was found. Each column needs its heading.`,
    hi: `${examples} जैसे शीर्षकों की पंक्ति नहीं मिली। हर कॉलम का शीर्षक होना चाहिए।`,
  }),
  noRows: { en: 'There are no rows under the headings.', hi: 'शीर्षकों के नीचे कोई पंक्ति नहीं है।' },
  twoSheets: (first: string, second: string) => ({
    en: `The sheets "${first}" and "${second}" both hold such a list. Only one can be read at a time.`,
    hi: `"${first}" और "${second}" दोनों शीट में ऐसी सूची है। एक बार में एक ही पढ़ी जा सकती है।`,
  }),
  noSuchSheet: (name: string) => ({
    en: `There is no sheet "${name}".`,
    hi: `"${name}" नाम की कोई शीट नहीं है।`,
  }),
  twoColumns: (first: string, second: string, heading: string) => ({
    en: `The columns "${first}" and "${second}" could both be the ${heading}. Only one can be read.`,
    hi: `"${first}" और "${second}" दोनों कॉलम ${heading} हो सकते हैं। इनमें से एक ही पढ़ा जा सकता है।`,
  }),
  missingColumn: (heading: string) => ({
    en: `There is no "${heading}" column, which these rows need.`,
    hi: `"${heading}" का कॉलम नहीं है, जो इन पंक्तियों के लिए ज़रूरी है।`,
  }),
  noSuchColumn: (heading: string, known: string) => ({
    en: `This list has no column "${heading}". Its columns are: ${known}.`,
    hi: `इस सूची में "${heading}" कॉलम नहीं होता। इसके कॉलम ये हैं: ${known}।`,
  }),
  noSuchRecord: {
    en: 'The record that was chosen for this row is not there. Choose again.',
    hi: 'इस पंक्ति के लिए चुना गया रिकॉर्ड मौजूद नहीं है। फिर से चुनें।',
  },
  extraCells: {
    en: 'This row has more cells than there are headings. A value with a comma in it needs quotation marks around it.',
    hi: 'इस पंक्ति में शीर्षकों से ज़्यादा खाने हैं। जिस मान में कॉमा हो उसे उद्धरण चिह्नों में रखें।',
  },
  strayNote: {
    en: 'This looks like a note or a group heading, since only one cell is filled. Leave it out, or keep it if it belongs in the list.',
    hi: 'सिर्फ़ एक खाना भरा है, इसलिए यह कोई नोट या समूह का शीर्षक लगता है। इसे छोड़ दें, या सूची का हिस्सा हो तो रखें।',
  },
  unnamedTotal: {
    en: 'This last row is the sum of the rows above, so it looks like a total. Leave it out, or keep it if it belongs in the list.',
    hi: 'यह आखिरी पंक्ति ऊपर की पंक्तियों का जोड़ है, इसलिए कुल योग लगती है। इसे छोड़ दें, या सूची का हिस्सा हो तो रखें।',
  },
  repeated: (row: number) => ({
    en: `Row ${row} has the same. Keep one of the two, or tell them apart.`,
    hi: `पंक्ति ${row} में भी यही है। दोनों में से एक रखें, या उनमें फ़र्क करें।`,
  }),
  severalProducts: {
    en: 'More than one product has this name. Choose which is meant, or give its SKU.',
    hi: 'इस नाम के एक से ज़्यादा प्रोडक्ट हैं। चुनें कि कौन सा है, या उसका SKU लिखें।',
  },
  lostZeros: (sku: string) => ({
    en: `This may be the product with SKU ${sku}, since spreadsheets drop leading zeros. Choose whether it is that one or a new one.`,
    hi: `यह SKU ${sku} वाला प्रोडक्ट हो सकता है, क्योंकि स्प्रेडशीट आगे के शून्य हटा देती है। चुनें कि यह वही है या नया।`,
  }),
  severalCustomers: {
    en: 'More than one customer fits this row. Choose which is meant, or give the phone number.',
    hi: 'इस पंक्ति से एक से ज़्यादा ग्राहक मिलते हैं। चुनें कि कौन सा है, या फ़ोन नंबर लिखें।',
  },
  formulaError: {
    en: "This is a spreadsheet's error. Mend the formula or type the value.",
    hi: 'यह स्प्रेडशीट की गड़बड़ी है। फ़ॉर्मूला ठीक करें या मान खुद लिखें।',
  },
  formulaWithoutResult: {
    en: 'This formula was saved without its result. Open the file in a spreadsheet and save it again.',
    hi: 'इस फ़ॉर्मूले का नतीजा फ़ाइल में सेव नहीं है। फ़ाइल को स्प्रेडशीट में खोलकर फिर से सेव करें।',
  },
  madeADate: {
    en: 'The spreadsheet has turned this into a date. Format the column as Text and type it again.',
    hi: 'स्प्रेडशीट ने इसे तारीख बना दिया है। कॉलम को Text फ़ॉर्मैट देकर फिर से लिखें।',
  },
  shortened: {
    en: 'The spreadsheet has shortened this long number and lost its last digits. Format the column as Text and type it again.',
    hi: 'स्प्रेडशीट ने इस लंबे नंबर को छोटा कर दिया है और आखिरी अंक खो गए हैं। कॉलम को Text फ़ॉर्मैट देकर फिर से लिखें।',
  },
  lostZero: (code: string) => ({
    en: `An HSN code has 4, 6 or 8 digits and this has ${code.length}. The spreadsheet probably dropped the leading zero of 0${code}. Format the column as Text and type it again.`,
    hi: `HSN कोड में 4, 6 या 8 अंक होते हैं, इसमें ${code.length} हैं। शायद स्प्रेडशीट ने 0${code} का पहला शून्य हटा दिया है। कॉलम को Text फ़ॉर्मैट देकर फिर से लिखें।`,
  }),
  lostLetters: {
    en: 'The letters became question marks when the file was saved. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
    hi: 'फ़ाइल सेव करते समय अक्षर प्रश्न चिह्न बन गए। उसे "Excel Workbook (.xlsx)" या "CSV UTF-8" में सेव करें।',
  },
  notAnAmount: {
    en: 'Write an amount in rupees such as 1250 or 1,250.50, with a decimal point and at most 2 decimals.',
    hi: 'रकम रुपये में लिखें, जैसे 1250 या 1,250.50। दशमलव बिंदु के बाद अधिकतम 2 अंक हों।',
  },
  notAQuantity: {
    en: 'Write a number such as 1200 or 12.5, with a decimal point and at most 3 decimals.',
    hi: 'संख्या लिखें, जैसे 1200 या 12.5। दशमलव बिंदु के बाद अधिकतम 3 अंक हों।',
  },
  notARate: { en: 'Write a GST rate such as 18 or 18%.', hi: 'GST दर लिखें, जैसे 18 या 18%।' },
  rateOrFraction: (small: number, large: number) => ({
    en: `This could mean ${small}% or ${large}%. Write it as text with a % sign.`,
    hi: `इसका मतलब ${small}% या ${large}% हो सकता है। इसे % चिह्न के साथ टेक्स्ट में लिखें।`,
  }),
  notOneOf: (choices: string) => ({ en: `Write one of: ${choices}.`, hi: `इनमें से एक लिखें: ${choices}।` }),
  otherUnit: { en: "This is not in the product's own unit.", hi: 'यह प्रोडक्ट की अपनी इकाई में नहीं है।' },
  unknownContainer: {
    en: 'There is no container of this name. Add it under Empties first.',
    hi: 'इस नाम का कोई कंटेनर नहीं है। पहले उसे खाली कंटेनरों की सूची में जोड़ें।',
  },
  twoDirections: {
    en: 'It is not clear who owes whom. Write dues as a plain amount and an advance with a minus sign or Cr, not both.',
    hi: 'साफ़ नहीं है कि किसे किससे लेना है। बकाया सीधी रकम में लिखें, और एडवांस माइनस या Cr में से किसी एक के साथ।',
  },
} satisfies Record<string, Wording | ((...details: never[]) => Wording)>;

/** What a person should know of a row, though nothing is wrong with the file. */
export const remarks = {
  total: { en: 'This row is a total.', hi: 'यह पंक्ति कुल योग है।' },
  group: {
    en: 'This row is the total of the group below it.',
    hi: 'यह पंक्ति अपने नीचे के समूह का कुल योग है।',
  },
  onlyAPicture: { en: 'This row only adds a picture.', hi: 'इस पंक्ति में सिर्फ़ एक तस्वीर है।' },
  onlyAListing: {
    en: 'This row only groups other rows, each of which is a product.',
    hi: 'यह पंक्ति सिर्फ़ दूसरी पंक्तियों का समूह है। उनमें से हर एक अलग प्रोडक्ट है।',
  },
  datedOffer: (typed: string) => ({
    en: `The sale price of ${typed} is only for some days, so the regular price is taken.`,
    hi: `${typed} का सेल दाम कुछ ही दिनों के लिए है, इसलिए सामान्य दाम लिया गया है।`,
  }),
  sharedStock: (stock: number) => ({
    en: `The listing's stock of ${stock} is not split among its sizes and colours. Type this one's own stock here, or count it later.`,
    hi: `लिस्टिंग का ${stock} का स्टॉक उसके साइज़ और रंगों में बँटा नहीं है। इसका अपना स्टॉक यहाँ लिखें, या बाद में गिनें।`,
  }),
  belowZero: (typed: string) => ({
    en: `The stock of ${typed} is below zero, so it is taken as 0.`,
    hi: `स्टॉक ${typed} शून्य से कम है, इसलिए 0 लिया गया है।`,
  }),
  secondPhone: (typed: string, kept: string) => ({
    en: `Of the numbers "${typed}", only ${kept} is kept.`,
    hi: `"${typed}" में से सिर्फ़ ${kept} रखा गया है।`,
  }),
} satisfies Record<string, Wording | ((...details: never[]) => Wording)>;
