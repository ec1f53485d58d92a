// The words of profit and costs.
import type { Wording } from '@pedhi/core/rules/language';

export const profit = {
  title: { en: 'Profit', hi: 'मुनाफ़ा' },
  loss: { en: 'Loss', hi: 'घाटा' },
  'profit.today': { en: 'Profit today', hi: 'आज का मुनाफ़ा' },
  'profit.month': { en: 'Profit this month', hi: 'इस महीने का मुनाफ़ा' },
  'loss.today': { en: 'Loss today', hi: 'आज का घाटा' },
  'loss.month': { en: 'Loss this month', hi: 'इस महीने का घाटा' },
  lacksCost: { en: 'Some sales have no cost', hi: 'कुछ बिक्री की लागत नहीं है' },
  ofSales: { en: 'On sales of {{amount}}', hi: '{{amount}} की बिक्री पर' },
  nothing: { en: 'Nothing was billed or spent in these days', hi: 'इन दिनों में कोई बिल या खर्च नहीं है' },
  nothingHint: { en: 'A sale counts on the day of its invoice.', hi: 'बिक्री उसके इनवॉइस के दिन गिनी जाती है।' },

  margin: { en: 'All margins', hi: 'सभी मार्जिन' },
  leadingMargins: { en: 'Margin by company', hi: 'कंपनी के हिसाब से मार्जिन' },
  noCompany: { en: 'No company', hi: 'बिना कंपनी' },
  marginHint: { en: 'By company, product, customer and more', hi: 'कंपनी, प्रोडक्ट, ग्राहक आदि के हिसाब से' },

  noCostFor: { en: 'No cost for {{quantity}}', hi: '{{quantity}} की लागत नहीं' },
  costs: { en: 'Costs', hi: 'लागत' },
  giveCosts: { en: 'Give costs', hi: 'लागत लिखें' },
  lacking: { en: 'No cost yet', hi: 'लागत बाकी' },
  given: { en: 'Given earlier', hi: 'पहले लिखी' },
  lackingHint: {
    en: 'Type what one unit cost you, without any GST that you claim back. If its bill comes later, the bill replaces this.',
    hi: 'एक इकाई की लागत लिखें, उस GST के बिना जिसका क्रेडिट आप लेते हैं। बाद में बिल आए तो बिल की लागत लगेगी।',
  },
  givenHint: {
    en: 'Type a new cost to correct one. Past profit changes with it.',
    hi: 'सुधारने के लिए नई लागत लिखें। पिछला मुनाफ़ा भी उसी हिसाब से बदलेगा।',
  },
  sellsAt: { en: 'Sells at {{price}}', hi: 'बिक्री का दाम {{price}}' },
  lastBought: { en: 'Last bought at {{cost}}', hi: 'पिछली खरीद {{cost}}' },
  givenOn: { en: '{{cost}}, given {{time}}', hi: '{{cost}}, {{time}} को लिखी' },
  fromBills: { en: 'Fill in from last bills', hi: 'पिछले बिलों से भरें' },
  fromPrice: { en: 'Fill in from prices', hi: 'दाम से भरें' },
  fillIn: { en: 'Fill in', hi: 'भरें' },
  usualMargin: { en: 'Your usual margin, %', hi: 'आपका आम मार्जिन, %' },
  usualMarginHint: {
    en: 'Each empty cost becomes the selling price less this. Check them before you save.',
    hi: 'हर खाली लागत बिक्री के दाम से इतनी कम भरी जाएगी। सेव करने से पहले जाँच लें।',
  },
  saveCosts: { en: 'Save costs', hi: 'लागत सेव करें' },
  costsSaved_one: { en: '1 cost saved', hi: '1 लागत सेव हो गई' },
  costsSaved_other: { en: '{{count}} costs saved', hi: '{{count}} लागतें सेव हो गईं' },
  typeACost: { en: 'Type a cost first', hi: 'पहले कोई लागत लिखें' },
  saveForMore: { en: 'More products follow once these are saved.', hi: 'इन्हें सेव करने पर आगे के प्रोडक्ट दिखेंगे।' },
  searchForMore: { en: 'Search to find the others.', hi: 'बाकी प्रोडक्ट खोज कर देखें।' },
  noSuchProduct: { en: 'No product here matches', hi: 'यहाँ ऐसा कोई प्रोडक्ट नहीं' },
  noneLacking: { en: 'All your stock has a cost', hi: 'सारे स्टॉक की लागत दर्ज है' },
  noneGiven: { en: 'No cost has been given by hand', hi: 'हाथ से कोई लागत नहीं लिखी गई' },
  costsComeFrom: {
    en: 'Costs come from purchase bills. Goods that came without one are given a cost here.',
    hi: 'लागत खरीद के बिल से आती है। बिना बिल आए माल की लागत यहाँ लिखी जाती है।',
  },
} satisfies Record<string, Wording>;
