// The words of a listing's sizes and colours.
import type { Wording } from '@pedhi/core/rules/language';

export const choices = {
  title: { en: 'Sizes and colours', hi: 'साइज़ और रंग' },
  edit: { en: 'Edit sizes and colours', hi: 'साइज़ और रंग बदलें' },
  start: { en: 'Sell it in sizes or colours', hi: 'इसे साइज़ या रंगों में बेचें' },
  startHint: {
    en: 'One listing, with a price and stock for each choice',
    hi: 'एक लिस्टिंग, हर विकल्प का अपना दाम और स्टॉक',
  },
  sharedPhotos: {
    en: "A choice with no photos shows another's, of the same colour if there is one.",
    hi: 'जिस विकल्प की फ़ोटो नहीं है उस पर दूसरे की दिखती है, हो सके तो उसी रंग की।',
  },
  name: { en: 'Name in the store', hi: 'स्टोर में नाम' },
  nameHint: {
    en: 'Each product is named like “{{example}}”.',
    hi: 'हर प्रोडक्ट का नाम ऐसा होगा: “{{example}}”।',
  },
  aColour: { en: 'Blue', hi: 'नीला' },
  combine: { en: 'Add sizes and colours', hi: 'साइज़ और रंग जोड़ें' },
  addExisting: { en: 'Add a product that you have', hi: 'पहले से बना प्रोडक्ट जोड़ें' },
  addLookalikes: { en: 'Add products with this name ({{total}})', hi: 'इसी नाम के प्रोडक्ट जोड़ें ({{total}})' },
  sizes: { en: 'Sizes', hi: 'साइज़' },
  usualSizes: { en: 'Usual sizes', hi: 'आम साइज़' },
  colours: { en: 'Colours', hi: 'रंग' },
  withCommas: { en: 'With commas between them.', hi: 'बीच में कॉमा लगाएँ।' },
  coloursHint: {
    en: 'Such as Indigo, Rust. Leave it empty if there is only one.',
    hi: 'जैसे नीला, लाल। एक ही रंग हो तो खाली छोड़ें।',
  },
  make: { en: 'Add', hi: 'जोड़ें' },
  makeMany: { en: 'Make {{total}} choices', hi: '{{total}} विकल्प बनाएँ' },
  choices: { en: 'Choices ({{total}})', hi: 'विकल्प ({{total}})' },
  unnamed: { en: 'No size or colour yet', hi: 'अभी साइज़ या रंग नहीं' },
  newProduct: { en: 'New product', hi: 'नया प्रोडक्ट' },
  inStock: { en: '{{qty}} in stock', hi: 'स्टॉक में {{qty}}' },
  size: { en: 'Size', hi: 'साइज़' },
  colour: { en: 'Colour', hi: 'रंग' },
  price: { en: 'Price', hi: 'दाम' },
  stock: { en: 'Stock', hi: 'स्टॉक' },
  pricesWithTax: { en: 'Prices include tax.', hi: 'दाम में टैक्स शामिल है।' },
  pricesBeforeTax: { en: 'Prices are before tax.', hi: 'दाम टैक्स के बिना हैं।' },
  copies: {
    en: "New products take this one's HSN, GST rate, category and description. One that you remove stays on sale by itself.",
    hi: 'नए प्रोडक्ट में इसी का HSN, GST दर, श्रेणी और विवरण आएगा। जिसे हटाएँगे वह अलग से बिकता रहेगा।',
  },
  addedMeanwhile: { en: '{{name}} was added.', hi: '{{name}} जोड़ा गया।' },
  saved: { en: 'Sizes and colours saved', hi: 'साइज़ और रंग सेव हो गए' },
  separate: { en: 'List separately', hi: 'अलग-अलग दिखाएँ' },
  'separate.title': { en: 'List each by itself?', hi: 'हर एक को अलग दिखाएँ?' },
  'separate.message': {
    en: 'The products keep their names, prices and stock.',
    hi: 'प्रोडक्ट के नाम, दाम और स्टॉक वैसे ही रहेंगे।',
  },
  group: { en: 'Group sizes and colours', hi: 'साइज़ और रंग एक साथ करें' },
  'group.none': {
    en: 'Nothing to group by name. Open a product to give it sizes.',
    hi: 'नाम से जोड़ने लायक कुछ नहीं मिला। साइज़ देने के लिए प्रोडक्ट खोलें।',
  },
  'group.title': { en: 'Group {{products}} products?', hi: '{{products}} प्रोडक्ट एक साथ करें?' },
  'group.message': {
    en: 'Their names differ only in a size or colour. Listings to be made: {{listings}}, such as {{examples}}. Names, prices and stock stay as they are.',
    hi: 'इनके नाम में सिर्फ़ साइज़ या रंग का फ़र्क है। बनने वाली लिस्टिंग: {{listings}}, जैसे {{examples}}। नाम, दाम और स्टॉक वैसे ही रहेंगे।',
  },
  'group.confirm': { en: 'Group', hi: 'एक साथ करें' },
  'group.done': { en: 'Listings made: {{listings}}', hi: 'बनी लिस्टिंग: {{listings}}' },
} satisfies Record<string, Wording>;
