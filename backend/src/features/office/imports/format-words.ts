// Tally keeps a balance's Dr or Cr, and a quantity's unit, in the cell's number format, which the parser passes over.
import { digitsOf, unitNamed } from './cells.ts';

/** Such as `""0.00" Cr"`. A format in several parts goes by the figure's own sign, and adds nothing to it. */
const WORD_AFTER_FIGURE = /^(?:"")?[#0,.]+\\? ?" ?([a-z.]{1,12})"$/i;
const NUMBER_CELL =
  /<c (r="\w{2,21}") (?:t="n" )?s="(\d{1,6})"(?: t="n")?>\s*<v>(-?\d[\d.E+-]{0,30})<\/v>\s*<\/c>/g;

const attributeOf = (tag: string, name: string): string =>
  new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1]?.replaceAll('&quot;', '"') ?? '';

/** The word that each of a workbook's cell styles shows after a figure, by the style's number. */
export function formatWordsIn(styles: string): (string | undefined)[] {
  const words = new Map<string, string>();
  for (const [tag] of styles.matchAll(/<numFmt [^<>]{0,199}>/g)) {
    const word = WORD_AFTER_FIGURE.exec(attributeOf(tag, 'formatCode'))?.[1];
    if (word && (/^[dc]r\.?$/i.test(word) || unitNamed(word))) words.set(attributeOf(tag, 'numFmtId'), word);
  }
  if (words.size === 0) return [];
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  return [...cellStyles.matchAll(/<xf\b[^<>]*/g)].map(([tag]) => words.get(attributeOf(tag, 'numFmtId')));
}

/** Makes each such cell of a sheet the text that a person sees in it. */
export function showFormatWords(sheet: string, words: (string | undefined)[]): string {
  if (words.length === 0) return sheet;
  return sheet.replace(NUMBER_CELL, (cell, address: string, style: string, figure: string) => {
    const word = words[Number(style)];
    return word ? `<c ${address} t="str"><v>${digitsOf(Number(figure))} ${word}</v></c>` : cell;
  });
}
