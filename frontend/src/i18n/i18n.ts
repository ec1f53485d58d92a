// Sets i18next up with every feature's strings, each of which is written in all languages side by side.
import 'intl-pluralrules';
import { type Language, LANGUAGES, type Wording } from '@pedhi/core/rules/language';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { STRINGS } from './all-strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    keySeparator: false;
    resources: { [Feature in keyof typeof STRINGS]: Record<keyof (typeof STRINGS)[Feature], string> };
  }
}

function stringsIn(language: Language): ResourceLanguage {
  const translate = (strings: Record<string, Wording>): Record<string, string> =>
    Object.fromEntries(Object.entries(strings).map(([key, wording]) => [key, wording[language]]));
  return Object.fromEntries(
    Object.entries(STRINGS).map(([feature, strings]) => [feature, translate(strings)]),
  );
}

export function createI18n(): i18n {
  const instance = createInstance().use(initReactI18next);
  void instance.init({
    lng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, stringsIn(language)])),
    defaultNS: 'common',
    keySeparator: false,
    nsSeparator: ':',
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
