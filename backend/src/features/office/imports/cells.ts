// Reads values as people and other programs write them. What is unclear is a flaw, never a guess.
import { parseRupees } from '@pedhi/core/rules/money';
import type { Wording } from '@pedhi/core/rules/language';
import { cleanPhone, isPhone } from '@pedhi/core/rules/phone';
import type { UntaxedKind } from '@pedhi/core/rules/pricing';
import { parseQuantity, type Unit } from '@pedhi/core/rules/quantity';
import { STATES } from '@pedhi/core/rules/states';
import { latinDigits, parseRate } from '@pedhi/core/rules/typed-number';
import { Flaw, flaws, remarks } from './flaws.ts';

/** Letters and digits alone, in lower case: "Ltr." and "ltr" are the same word. */
export function wordOf(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function meaningIn<Meaning extends string>(
  words: Record<Meaning, RegExp>,
): (text: string) => Meaning | undefined {
  const meanings = Object.keys(words) as Meaning[];
  return (text) => {
    const word = wordOf(text);
    return meanings.find((meaning) => words[meaning].test(word));
  };
}

export function required<Value>(value: Value | undefined, choices: string): Value {
  if (value === undefined) throw new Flaw(flaws.notOneOf(choices));
  return value;
}

// The optional endings are the GST portal's own spellings, such as "KGS-KILOGRAMS".
const unitCalled = meaningIn<Unit>({
  pcs: /^(pcs?|pieces?|nos?|numbers?|units?|unt|each|ea|नग|पीस)(pieces|numbers|units)?$/,
  kg: /^(kgs?|kilos?|kilograms?|किलो|किलोग्राम)(kilograms)?$/,
  litre: /^(l|lts?|ltrs?|lit|litres?|liters?|लीटर)(litres)?$/,
  cylinder: /^(cyls?|cylinders?|सिलेंडर)$/,
  crate: /^(crts?|crates?|क्रेट)$/,
  box: /^(box(es)?|boxbox|bx|डिब्बा)$/,
  carton: /^(ctns?|cartons?|cases?|कार्टन|पेटी)(cartons)?$/,
  dozen: /^(dz|dzn|doz|dozens?|दर्जन)(dozens)?$/,
  bag: /^(bags?|sacks?|bori|बोरी|बैग)(bags)?$/,
  packet: /^(pkts?|packets?|pac|packs?|pouch(es)?|पैकेट)(packs)?$/,
  tin: /^(tins?|cans?|टिन)(cans)?$/,
  bottle: /^(btls?|bottles?|बोतल)(bottles)?$/,
  jar: /^(jars?|जार)$/,
  drum: /^(drm|drums?|ड्रम)(drums)?$/,
  bundle: /^(bdl|bndl|bundles?|बंडल)(bundles)?$/,
  roll: /^(rol|rolls?|रोल)(rolls)?$/,
  pair: /^(prs?|pairs?|जोड़ी)(pairs)?$/,
  set: /^(sets?|सेट)(sets)?$/,
  metre: /^(m|mtrs?|metres?|meters?|मीटर)(meters)?$/,
  gram: /^(g|gms?|grams?|grammes?|ग्राम)(grammes)?$/,
  ml: /^(ml|mlt|mill?ilit(re|er)s?|मिलीलीटर)(mililitre)?$/,
  quintal: /^(qtls?|quintals?|क्विंटल)(quintal)?$/,
  tonne: /^(tons?|tonnes?|mts|टन)(tonnes|metricton)?$/,
  foot: /^(ft|rft|foot|feet|फ़ुट|फुट|फीट)$/,
  sqft: /^(sqf|sft|sq(uare)?(ft|foot|feet))(squarefeet)?$|^वर्गफ़?ुट$/,
  sqm: /^(sqm|sq(uare)?(mtrs?|metres?|meters?))(squaremeters)?$|^वर्गमीटर$/,
  tablet: /^(tbs|tabs?|tablets?|गोली)(tablets)?$/,
});

/** Also takes "BOTTLES (Btl)". */
export function unitNamed(text: string): Unit | undefined {
  return unitCalled(text) ?? unitCalled(text.split('(')[0] ?? '');
}

/** Goods that are kept in pieces may be written as packets or bottles. */
export function namesUnit(text: string, unit: Unit | undefined): boolean {
  const named = unitNamed(text);
  return !!unit && (named === unit || (unit === 'pcs' && (named === 'packet' || named === 'bottle')));
}

export const untaxedKindNamed = meaningIn<UntaxedKind>({
  exempt: /^exempt(ed)?$/,
  nil_rated: /^nil(rated)?$/,
  non_gst: /^nongst$/,
});

export const sideNamed = meaningIn({
  due: /^(dr|debit|due|receivable|toreceive|tocollect)$/,
  advance: /^(cr|credit|adv|advance|payable|topay)$/,
});

const answerNamed = meaningIn({
  yes: /^(y|yes|true|1|incl|inclusive|included|withtax|हाँ|हां)$/,
  no: /^(n|no|false|0|excl|exclusive|excluded|withouttax|नहीं)$/,
});

export function readYesNo(text: string): boolean {
  return required(answerNamed(text), 'Yes, No') === 'yes';
}

/** With its country code. */
const LONGEST_PHONE = 12;
const EXPONENT = /^-?\d(?:\.(\d+))?e([+-]?\d+)$/i;

/** As many digits as a spreadsheet shows, so that its 42.499999999999996 is 42.5. */
export function digitsOf(number: number): string {
  return String(Number(number.toPrecision(15)));
}

// A space between digits is held to the rule for commas, so that "12 50" is not read as 1250.
function plainNumber(text: string): string {
  // Accounts programs write a figure below zero as "300-", "(300)" or "(-)300".
  const typed = text
    .normalize('NFKC')
    .trim()
    .replace(/^\(-\)(.*)$|^\((.*)\)$|^(.*\d) ?-$/, '-$1$2$3');
  return EXPONENT.test(typed) ? digitsOf(Number(typed)) : typed.replace(/(?<=\d)\s+(?=\d)/g, ',');
}

export function readAmount(text: string): number {
  const paise = parseRupees(plainNumber(text));
  // "12.500" is twelve thousand five hundred to a spreadsheet with European settings.
  if (Number.isNaN(paise) || /^\D*[1-9]\d{0,2}\.\d{3}\D*$/.test(text)) throw new Flaw(flaws.notAnAmount);
  return paise;
}

/** Splits "1,200 Dr" or "12.5 kg" into the figure and the word after it. */
export function withSuffix(text: string): [figure: string, suffix: string] {
  const suffix = /\p{L}[\p{L}\p{M}]{0,11}\.?$/u.exec(text)?.[0] ?? '';
  return [text.slice(0, text.length - suffix.length), suffix];
}

/** A unit may follow the figure, if it is the product's own. */
export function readQuantity(text: string, unit: Unit | undefined): number {
  const [figure, suffix] = withSuffix(text);
  const qty = parseQuantity(plainNumber(figure));
  if (Number.isNaN(qty)) throw new Flaw(flaws.notAQuantity);
  if (suffix && !namesUnit(suffix, unit)) throw new Flaw(flaws.otherUnit);
  return qty;
}

/** A cell formatted as a percentage holds 18% as 0.18. The business's own rates tell that from a rate of 0.25%. */
export function readRate(text: string, offered: number[]): number {
  const figure = plainNumber(text.replace(/^i?gst\s*@?|i?gst$/i, ''));
  const rate = parseRate(figure);
  const fraction = Number(figure);
  const hundredfold = Number(digitsOf(fraction * 100));
  if (fraction > 0 && fraction < 1 && offered.includes(hundredfold)) {
    if (offered.includes(rate)) throw new Flaw(flaws.rateOrFraction(rate, hundredfold));
    return hundredfold;
  }
  if (Number.isNaN(rate)) throw new Flaw(flaws.notARate);
  return rate;
}

/** A code that a spreadsheet may have taken for a number, or been stopped from doing so by an apostrophe. */
export function readCode(text: string): string {
  const [, decimals, power] = EXPONENT.exec(text) ?? [];
  if (!decimals && !power?.startsWith('+')) return text.replace(/^'(?=\d)/, '');
  if ((decimals?.length ?? 0) < Number(power)) throw new Flaw(flaws.shortened);
  return digitsOf(Number(text));
}

/** A code of digits alone, such as a phone number. */
export function readDigits(text: string): string {
  return readCode(latinDigits(text.normalize('NFKC'))).replace(/^(\d+)\.0$|^(\d{5,})\.00$/, '$1$2');
}

/** Of several numbers in a cell, the first that is whole. Anything else is left for the form's check to refuse. */
export function readPhone(text: string, remark: (wording: Wording) => void): string {
  const whole = cleanPhone(readDigits(text));
  if (isPhone(whole)) return whole;
  const typed = latinDigits(text);
  const kept = [...typed.split(/[^\d +().-]+/), ...typed.split(/[^\d+]+/)].map(cleanPhone).find(isPhone);
  if (!kept) return whole;
  if (typed.replace(/\D/g, '').length > LONGEST_PHONE) remark(remarks.secondPhone(text.slice(0, 60), kept));
  return kept;
}

/** A spreadsheet may group the digits of a long code, as it does an amount's. */
export const ungrouped = (text: string): string =>
  /^\d{1,3}(,\d{2,3})+$/.test(text) ? text.replaceAll(',', '') : text;

export function readHsn(text: string): string {
  const typed = readDigits(ungrouped(text)).replace(/\s/g, '');
  const code = /^\d{4}(\.\d\d){2}$|^\d{4}\.(?!00)\d\d$/.test(typed) ? typed.replaceAll('.', '') : typed;
  if (/^[1-9](\d\d){1,3}$/.test(code)) throw new Flaw(flaws.lostZero(code));
  return code;
}

// Vehicle-plate letters, former names and common spellings.
const OTHER_STATE_NAMES =
  '01 jk jandk,02 hp,03 pb,04 ch,05 uk ut uttaranchal,06 hr,07 dl newdelhi nctofdelhi,08 rj,09 up,10 br,11 sk,12 ar,13 nl,14 mn,15 mz,' +
  '16 tr,17 ml,18 as,19 wb,20 jh,21 od or orissa,22 cg ct chattisgarh,23 mp,24 gj,26 dn dd dh damananddiu dadraandnagarhaveli,27 mh,' +
  '29 ka,30 ga,31 ld,32 kl,33 tn,34 py pondicherry,35 an andamanandnicobar,36 ts tg,37 ap ad,38 la';

const STATE_CODES = new Map([
  ...STATES.flatMap(({ code, en, hi }) => [en, hi].map((name) => [wordOf(name), code] as const)),
  ...OTHER_STATE_NAMES.split(',').flatMap((entry) =>
    entry.split(' ').map((name) => [name, entry.slice(0, 2)] as const),
  ),
]);

/** Takes "Karnataka", "KA", "29" and "29-Karnataka". Anything else is left for the form's check to refuse. */
export function readState(text: string): string {
  const word = wordOf(readDigits(text));
  const [name, digits] = [word.replace(/\d/g, ''), word.replace(/\D/g, '')];
  const code = name ? STATE_CODES.get(name) : digits;
  return code && (!digits || Number(digits) === Number(code)) ? code.padStart(2, '0') : text;
}
