// From a spreadsheet's cell to the text that a column reads.
import { digitsOf } from './cells.ts';
import type { Column } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';
import { NO_RESULT, type RawCell } from './read-xlsx.ts';

const LONGEST_CELL = 5000;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const NOTHING = /^([-–—]+|n\.?\/?a\.?|none|null)$/i;
const FORMULA_ERROR = /^#(n\/a|name\?|(ref|value|div\/0|num|null|spill|calc|error)!|#+)$/i;

/** Undoes the two ways in which a file keeps a spreadsheet from reading text as a number or a formula. */
export function textOf(cell: RawCell | undefined): string {
  if (typeof cell === 'number') return digitsOf(cell);
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(cell ?? '')
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/\u00a0/g, ' ')
    .replace(/^="(.*)"\s*$|^'(?=\s*[=+\-@＝＋－＠]|\d+$)/, '$1')
    .trim();
}

/** Empty for a cell that stands for nothing. One that the spreadsheet has spoilt is a flaw. */
export function textFor(
  { verbatim, takesDates }: Pick<Column<unknown, never>, 'verbatim' | 'takesDates'>,
  cell: RawCell | undefined,
): string {
  const text = textOf(cell).slice(0, LONGEST_CELL);
  if (text === '' || (NOTHING.test(text) && !verbatim)) return '';
  if (cell instanceof Date && !takesDates) throw new Flaw(flaws.madeADate);
  if (text === NO_RESULT) throw new Flaw(flaws.formulaWithoutResult);
  if (FORMULA_ERROR.test(text)) throw new Flaw(flaws.formulaError);
  if (/(^|\s)\?{3}/.test(text)) throw new Flaw(flaws.lostLetters);
  // The mark has swallowed the rows up to the next one.
  if (/^"[^"]*\n/.test(text)) throw new Flaw(flaws.openQuote);
  return text;
}

export function shortened(text: string, most: number): string {
  return text.slice(0, most).replace(/\p{C}/gu, ' ') + (text.length > most ? '…' : '');
}
