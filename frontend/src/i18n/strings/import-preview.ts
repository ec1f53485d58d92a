// The words of an import's preview, where a person chooses columns and mends rows.
import type { Wording } from '@pedhi/core/rules/language';

export const importPreview = {
  wrongRows_one: { en: '{{shown}} row cannot be saved yet', hi: '{{shown}} पंक्ति अभी सेव नहीं हो सकती' },
  wrongRows_other: { en: '{{shown}} rows cannot be saved yet', hi: '{{shown}} पंक्तियाँ अभी सेव नहीं हो सकतीं' },
  mendOrLeave: { en: 'Tap a row to mend it or leave it out.', hi: 'पंक्ति पर टैप करके उसे ठीक करें या छोड़ दें।' },
  giveOrMend: {
    en: 'Give one value for what is missing, say which column it is, or tap a row to mend it.',
    hi: 'जो नहीं है उसके लिए एक मान दें, उसका कॉलम चुनें, या पंक्ति पर टैप करके उसे ठीक करें।',
  },
  leaveOutErrors_one: { en: 'Leave out this row', hi: 'यह पंक्ति छोड़ दें' },
  leaveOutErrors_other: { en: 'Leave out these rows', hi: 'ये पंक्तियाँ छोड़ दें' },
  errorsLeftOut_one: {
    en: '{{shown}} row with errors is left out',
    hi: 'गलती वाली {{shown}} पंक्ति छोड़ी गई है',
  },
  errorsLeftOut_other: {
    en: '{{shown}} rows with errors are left out',
    hi: 'गलती वाली {{shown}} पंक्तियाँ छोड़ी गई हैं',
  },
  notedRows_one: {
    en: '{{shown}} row is worth a look. It is listed first, with the reason.',
    hi: '{{shown}} पंक्ति एक बार देख लें। वह कारण के साथ सबसे ऊपर है।',
  },
  notedRows_other: {
    en: '{{shown}} rows are worth a look. They are listed first, with the reason.',
    hi: '{{shown}} पंक्तियाँ एक बार देख लें। वे कारण के साथ सबसे ऊपर हैं।',
  },
  bringBack: { en: 'Bring back', hi: 'वापस लाएँ' },
  lackingIn_one: { en: 'Missing in {{shown}} row', hi: '{{shown}} पंक्ति में नहीं है' },
  lackingIn_other: { en: 'Missing in {{shown}} rows', hi: '{{shown}} पंक्तियों में नहीं है' },
  tooManyChoices: {
    en: 'No more rows can be changed here. Leave out the rest that have errors, or mend them in the file.',
    hi: 'यहाँ और पंक्तियाँ नहीं बदली जा सकतीं। गलती वाली बाकी पंक्तियाँ छोड़ दें, या उन्हें फ़ाइल में ठीक करें।',
  },

  changeColumns: { en: 'Change columns', hi: 'कॉलम बदलें' },
  unread: { en: 'Not read: {{names}}', hi: 'नहीं पढ़े गए: {{names}}' },
  unreadAndMore: { en: 'Not read: {{names}} and {{more}} more', hi: 'नहीं पढ़े गए: {{names}} और {{more}} अन्य' },
  columnsHint: {
    en: 'Tap a column to say what it is. Your file needs no editing.',
    hi: 'किसी कॉलम पर टैप करके बताएँ कि वह क्या है। फ़ाइल बदलने की ज़रूरत नहीं है।',
  },
  sheet: { en: 'Sheet', hi: 'शीट' },
  headingRow: { en: 'Row of headings', hi: 'शीर्षकों की पंक्ति' },
  noHeadings: { en: 'The list has no headings', hi: 'सूची में शीर्षक नहीं हैं' },
  columnsRead: { en: 'Columns that are read', hi: 'पढ़े जाने वाले कॉलम' },
  columnsUnread: { en: 'Columns that are not read', hi: 'छोड़े गए कॉलम' },
  example: { en: 'Such as {{example}}', hi: 'जैसे {{example}}' },
  emptyColumn: { en: 'Empty', hi: 'खाली' },
  couldBe: { en: 'Could also be {{label}}', hi: '{{label}} भी हो सकता है' },
  whatIs: { en: 'What is in "{{name}}"?', hi: '"{{name}}" में क्या है?' },
  doNotRead: { en: 'Do not read this column', hi: 'यह कॉलम न पढ़ें' },

  oneValue: { en: 'What the file lacks', hi: 'जो फ़ाइल में नहीं है' },
  giveValue: { en: 'Give one value', hi: 'एक मान दें' },
  whichColumn: { en: 'One value for which column?', hi: 'किस कॉलम के लिए एक मान?' },
  oneValueFor: { en: 'One value for {{label}}', hi: '{{label}} के लिए एक मान' },
  oneValueHint: {
    en: 'It goes to the rows that have none. You can still change any single row.',
    hi: 'यह उन पंक्तियों में जाएगा जिनमें कुछ नहीं है। किसी भी एक पंक्ति को फिर भी बदल सकते हैं।',
  },
  useValue: { en: 'Use this value', hi: 'यह मान लगाएँ' },

  searchRows: { en: 'Name, code or row number', hi: 'नाम, कोड या पंक्ति नंबर' },
  show: { en: 'Rows to show', hi: 'कौन सी पंक्तियाँ दिखें' },
  'status.all': { en: 'All', hi: 'सभी' },
  'status.noted': { en: 'Worth a look', hi: 'देख लें' },
  'status.error': { en: 'To mend', hi: 'ठीक करें' },
  'status.new': { en: 'New', hi: 'नया' },
  'status.changed': { en: 'Update', hi: 'बदलाव' },
  'status.same': { en: 'No change', hi: 'कोई बदलाव नहीं' },
  'status.left_out': { en: 'Left out', hi: 'छोड़ी गई' },
  noName: { en: 'No name', hi: 'नाम नहीं है' },
  lacks: { en: 'Missing: {{labels}}', hi: 'नहीं है: {{labels}}' },
  namesake: {
    en: 'You already have {{label}}. Tap if this is the same.',
    hi: 'आपके पास पहले से {{label}} है। यह वही है तो टैप करें।',
  },

  required: { en: 'This is required.', hi: 'यह भरना ज़रूरी है।' },
  was: { en: 'Now in Pedhi: {{value}}', hi: 'Pedhi में अभी: {{value}}' },
  whichRecord: { en: 'Is it already in Pedhi?', hi: 'क्या यह Pedhi में पहले से है?' },
  sameAs: { en: 'Same as {{name}}', hi: 'यह {{name}} ही है' },
  newRecord: { en: 'No, it is a new one', hi: 'नहीं, यह नया है' },
  findRecord: { en: 'Find it under another name', hi: 'किसी और नाम से खोजें' },
  leaveOut: { en: 'Leave out', hi: 'छोड़ दें' },
  keepRow: { en: 'Keep this row', hi: 'यह पंक्ति रखें' },
} satisfies Record<string, Wording>;
