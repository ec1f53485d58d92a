// The words of the public pages on privacy and on deleting an account.
import type { Wording } from '@pedhi/core/rules/language';
import { PRIVACY_WORDS } from '@pedhi/core/rules/privacy';

export const WORDS = {
  ...PRIVACY_WORDS,
  otherLanguage: { en: 'हिन्दी', hi: 'English' },
  questions: { en: 'Questions and complaints:', hi: 'सवाल और शिकायतें:' },
  deleteAccount: { en: 'Delete your account', hi: 'अपना अकाउंट मिटाएँ' },
  inApp: {
    en: 'In the Pedhi app, open More → Account → Delete account. Or do it here, with a code sent to your email.',
    hi: 'Pedhi ऐप में अकाउंट खोलकर "अकाउंट मिटाएँ" चुनें। या ईमेल पर आए कोड से यहीं मिटाएँ।',
  },
  lastOwner: {
    en: 'The last Owner of a business must first make someone else an Owner, or close the business. Both are done in the app: see Team, and Close business in Business settings.',
    hi: 'किसी व्यापार के आखिरी मालिक को पहले ऐप में किसी और को मालिक बनाना होगा, या व्यापार बंद करना होगा।',
  },
  email: { en: 'Email', hi: 'ईमेल' },
  sendCode: { en: 'Send code', hi: 'कोड भेजें' },
  code: { en: 'Code', hi: 'कोड' },
  codeSent: { en: 'A 6-digit code was sent to', hi: '6 अंकों का कोड यहाँ भेजा गया:' },
  deleteForGood: { en: 'Delete my account', hi: 'मेरा अकाउंट मिटाएँ' },
  startAgain: { en: 'Ask for a new code', hi: 'नया कोड मँगाएँ' },
  deleted: { en: 'Your account has been deleted.', hi: 'आपका अकाउंट मिटा दिया गया।' },
  noAccount: { en: 'This email has no account.', hi: 'इस ईमेल का कोई अकाउंट नहीं है।' },
} satisfies Record<string, Wording>;
