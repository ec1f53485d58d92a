import { LANGUAGES } from '@pedhi/core/rules/language';
import { expect, test } from 'vitest';
import { STRINGS } from '@/src/i18n/all-strings';

const strings = Object.entries(STRINGS).flatMap(([feature, group]) =>
  Object.entries(group).map(([key, wording]) => ({ name: `${feature}:${key}`, ...wording })),
);
const names = (faulty) => strings.filter(faulty).map(({ name }) => name);
const blanks = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();

test('every string is written in every language', () => {
  expect(names((string) => LANGUAGES.some((language) => !string[language]?.trim()))).toEqual([]);
});

test('no English words are passed off as Hindi', () => {
  expect(
    names(({ hi }) => /[a-z]{3}/.test(hi.replace(/{{\w+}}/g, '')) && !/\p{Script=Devanagari}/u.test(hi)),
  ).toEqual([]);
});

test('a translation fills the same blanks', () => {
  expect(names(({ en, hi }) => blanks(en) !== blanks(hi))).toEqual([]);
});
