// Breaks text into lines on the server, so that its height is known whichever browser prints it.
import { sumBy } from '@pedhi/core/rules/exact';
import { TYPE, type TypeStyle } from './styles.ts';

/** In ems, each a little over the widest of its kind in our fonts. The first that matches counts. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;!'ijlI]/, 0.3],
  [/[ftr()/[\]|]/, 0.39],
  [/[-"*_]/, 0.52],
  [/[mwMW@%]/, 1],
  [/[a-z]/, 0.6],
  [/[0-9₹BEFJLPRSTZ]/, 0.66],
  [/[ -\u024f]/, 0.76],
  [/\p{Mn}|\p{Cf}/u, 0],
  [/[\u093e-\u094c]/, 0.3],
  [/\p{Script=Devanagari}/u, 0.78],
];
/** Other scripts and emoji are left to the phone's own fonts. */
const UNKNOWN_WIDTH = 1.25;
const BOLD_WIDENING = 1.06;

const emsOf = (sign: string): number => WIDTHS.find(([kind]) => kind.test(sign))?.[1] ?? UNKNOWN_WIDTH;
const ASCII_EMS = Array.from({ length: 128 }, (_, code) => emsOf(String.fromCharCode(code)));

export function widthOf(text: string, style: TypeStyle): number {
  const { size, bold } = TYPE[style];
  const ems = sumBy([...text], (sign) => ASCII_EMS[sign.charCodeAt(0)] ?? emsOf(sign));
  return ems * size * (bold ? BOLD_WIDENING : 1);
}

/** Lines break at spaces, and a word that is wider than a line breaks between its letters. */
export function breakLines(text: string, style: TypeStyle, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;

  function add(piece: string, joint: string): void {
    if (line && used + widthOf(joint + piece, style) > width) {
      lines.push(line);
      [line, used] = ['', 0];
    }
    const added = line ? joint + piece : piece;
    line += added;
    used += widthOf(added, style);
  }

  for (const word of text.trim().split(/\s+/)) {
    if (widthOf(word, style) <= width) add(word, ' ');
    else
      for (const { segment, index } of new Intl.Segmenter().segment(word))
        add(segment, index === 0 ? ' ' : '');
  }
  return line ? [...lines, line] : lines;
}
