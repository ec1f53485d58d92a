// The words of the crash screen.
import type { Wording } from '@pedhi/core/rules/language';

export const crash = {
  title: { en: 'This screen stopped working', hi: 'यह स्क्रीन रुक गई' },
  hint: {
    en: 'Everything you saved is safe, including work that is waiting to sync.',
    hi: 'आपका सेव किया सब कुछ सुरक्षित है, वह काम भी जो सिंक होना बाकी है।',
  },
} satisfies Record<string, Wording>;
