// The words of signing in.
import type { Wording } from '@pedhi/core/rules/language';

export const accounts = {
  tagline: { en: 'Your whole business, in every pocket', hi: 'आपका पूरा व्यापार, हर जेब में' },
  'pitch.orders': {
    en: 'Orders and deliveries, with or without signal',
    hi: 'ऑर्डर और डिलीवरी, सिग्नल हो या न हो',
  },
  'pitch.money': { en: 'GST invoices, payments and dues', hi: 'GST इनवॉइस, भुगतान और बकाया' },
  'pitch.team': { en: 'A sign-in and a role for everyone', hi: 'हर सदस्य का अपना साइन-इन और भूमिका' },
  createBusiness: { en: 'Create business', hi: 'व्यापार बनाएँ' },
  signIn: { en: 'Sign in', hi: 'साइन इन करें' },
  signOut: { en: 'Sign out', hi: 'साइन आउट करें' },
  emailFirst: { en: 'First, confirm your email', hi: 'पहले अपना ईमेल पक्का करें' },
  emailHint: {
    en: 'We will mail you a 6-digit code. There is no password.',
    hi: 'हम आपको 6 अंकों का कोड मेल करेंगे। पासवर्ड की ज़रूरत नहीं।',
  },
  sendCode: { en: 'Send code', hi: 'कोड भेजें' },
  code: { en: 'Code', hi: 'कोड' },
  codeHint: {
    en: 'Sent to {{email}}. It works for 10 minutes.',
    hi: '{{email}} पर भेजा गया। यह 10 मिनट तक चलेगा।',
  },
  resend: { en: 'Send a new code', hi: 'नया कोड भेजें' },
  resent: { en: 'A new code is on its way', hi: 'नया कोड भेज दिया गया है' },
  otherEmail: { en: 'Use another email', hi: 'दूसरा ईमेल इस्तेमाल करें' },
  enterCode: { en: 'Enter your code', hi: 'अपना कोड लिखें' },
} satisfies Record<string, Wording>;
