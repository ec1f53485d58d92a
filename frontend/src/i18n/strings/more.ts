// The words of the More screen.
import type { Wording } from '@pedhi/core/rules/language';

export const more = {
  preferences: { en: 'This app', hi: 'यह ऐप' },
  language: { en: 'Language', hi: 'भाषा' },
  theme: { en: 'Theme', hi: 'थीम' },
  'theme.dark': { en: 'Dark', hi: 'डार्क' },
  'theme.daylight': { en: 'Daylight', hi: 'दिन की रोशनी' },
} satisfies Record<string, Wording>;
