// The shape of a GSTIN, and its check character.
import { sumBy } from './exact.ts';
import type { Wording } from './language.ts';

export const GSTIN_PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

const DIGIT = { allows: /[0-9]/, en: 'a digit', hi: 'अंक' };
const LETTER = { allows: /[A-Z]/, en: 'a letter', hi: 'अंग्रेज़ी अक्षर' };
/** What each of a GSTIN's 15 characters may be. */
const PLACES = [
  ...Array<typeof DIGIT>(2).fill(DIGIT),
  ...Array<typeof LETTER>(5).fill(LETTER),
  ...Array<typeof DIGIT>(4).fill(DIGIT),
  LETTER,
  { allows: /[1-9A-Z]/, en: 'a letter or a digit from 1 to 9', hi: 'अंग्रेज़ी अक्षर या 1 से 9 तक का अंक' },
  { allows: /Z/, en: 'Z', hi: 'Z' },
  { allows: /[0-9A-Z]/, en: 'a letter or a digit', hi: 'अंग्रेज़ी अक्षर या अंक' },
];

/** Names the first thing that keeps a cleaned GSTIN from fitting the pattern. */
export function faultInGstin(gstin: string): Wording | undefined {
  const characters = [...gstin];
  if (characters.length !== PLACES.length)
    return {
      en: `A GSTIN has 15 characters, such as 29AABCR1718E1ZL. This has ${characters.length}.`,
      hi: `GSTIN में 15 अक्षर होते हैं, जैसे 29AABCR1718E1ZL। इसमें ${characters.length} हैं।`,
    };
  const index = PLACES.findIndex(({ allows }, place) => !allows.test(characters[place] ?? ''));
  const wanted = PLACES[index];
  return (
    wanted && {
      en: `Character ${index + 1} of a GSTIN must be ${wanted.en}, not "${characters[index]}".`,
      hi: `GSTIN में स्थान ${index + 1} पर "${characters[index]}" नहीं, ${wanted.hi} होना चाहिए।`,
    }
  );
}

export function cleanGstin(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function stateOfGstin(gstin: string): string {
  return gstin.slice(0, 2);
}

/** A wrong check character suggests a typing slip. It warns and never blocks a save. */
export function hasRightCheckCharacter(gstin: string): boolean {
  const products = [...gstin].map((character, index) => parseInt(character, 36) * (1 + (index % 2)));
  return sumBy(products, (product) => Math.floor(product / 36) + (product % 36)) % 36 === 0;
}
