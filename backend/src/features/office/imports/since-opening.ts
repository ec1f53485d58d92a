// Once a party has dealings in Pedhi, a file's figure may already count them. Only a person knows whether it does.
import { required, wordOf } from './cells.ts';
import type { Column } from './columns.ts';
import { said } from './list-remarks.ts';
import type { Entry, Reading } from './reading.ts';

const HEADING = 'Figures stand for';
const MEANINGS = { opening: 'Before Pedhi', today: "Today's balance", ignored: 'Leave the dues' };
type Meaning = keyof typeof MEANINGS;

export interface Meant {
  meaning?: Meaning;
}

interface Standing {
  name: string;
  openingDues: number;
  balance: number;
}

export function meaningColumn(...offered: Meaning[]): Column<Meant, unknown> {
  const options = offered.map((each) => MEANINGS[each]);
  return {
    field: 'meaning',
    heading: HEADING,
    options,
    read(text) {
      const meaning = offered.find((each) => wordOf(MEANINGS[each]) === wordOf(text));
      return { meaning: required(meaning, options.join(', ')) };
    },
  };
}

/** What Pedhi's own bills, payments and notes have added to the opening dues. */
export const sinceOpening = ({ balance, openingDues }: Standing): number => balance - openingDues;

export function askMeaning<Fields>(reading: Reading<Fields>, entry: Entry<Fields>, party: Standing): void {
  reading.rejectRow(entry, said.mayCountTwice(party.name, party.openingDues, party.balance));
  reading.findings.at(entry.row).lacks.push(HEADING);
}

/** The opening dues that a row of a list of parties means. Undefined if a person has to say. */
export function openingDuesMeant<Fields extends Meant & { id?: string; openingDues?: number }>(
  reading: Reading<Fields>,
  entry: Entry<Fields>,
  saved: (Standing & { id: string }) | undefined,
): number | undefined {
  const { id, meaning, openingDues: figure } = entry.given;
  if (!saved) return figure ?? 0;
  if (figure === undefined || meaning === 'ignored') return saved.openingDues;
  if (meaning === 'today') return figure - sinceOpening(saved);
  const isOwnExport =
    id?.toLowerCase() === saved.id &&
    reading.placed.every(
      ({ column, heading }) => column.field !== 'openingDues' || wordOf(heading) === wordOf(column.heading),
    );
  if (meaning || isOwnExport || figure === saved.openingDues || sinceOpening(saved) === 0) return figure;
  askMeaning(reading, entry, saved);
  return undefined;
}
