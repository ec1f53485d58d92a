// The limit on any Excel workbook that Pedhi writes.
import { groupDigits } from '../rules/money.ts';
import { refusals } from './refusals.ts';

export const MAX_WORKBOOK_ROWS = 100_000;

export const refuseWorkbook = refusals({
  workbook_too_long: () => ({
    status: 413,
    en: `A workbook can have at most ${groupDigits(MAX_WORKBOOK_ROWS)} rows. Choose fewer days or records.`,
    hi: `एक वर्कबुक में अधिकतम ${groupDigits(MAX_WORKBOOK_ROWS)} पंक्तियाँ हो सकती हैं। कम दिन या कम रिकॉर्ड चुनें।`,
  }),
  workbook_too_large: () => ({
    status: 413,
    en: 'This is too much for one workbook. Choose fewer days or records.',
    hi: 'यह एक वर्कबुक के लिए बहुत ज़्यादा है। कम दिन या कम रिकॉर्ड चुनें।',
  }),
});
