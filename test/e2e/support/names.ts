// Finds a control in Hindi by how its English name begins.
import { createRequire } from 'node:module';

// Playwright loads the app's files as CommonJS.
const { STRINGS } = createRequire(import.meta.url)('../../../frontend/src/i18n/all-strings.ts');
const WORDINGS = Object.values(STRINGS).flatMap(Object.values);

const asPattern = (wording) => wording.replace(/[.?()+]/g, '\\$&').replace(/{{.*?}}/g, '.*');

/** A name that is not the app's own, such as a product's, is the same in both. */
export function nameStarting(english, language = 'en') {
  if (language === 'en') return new RegExp(`^${english}`);
  const whole = WORDINGS.filter(({ en }) => /^\w/.test(en) && new RegExp(`^${asPattern(en)}$`).test(english));
  const begun = WORDINGS.filter(({ en }) => en.startsWith(english));
  const translations = [...whole, ...begun].map((wording) => asPattern(wording[language]));
  return new RegExp(`^(${[english, ...translations].join('|')})`);
}
