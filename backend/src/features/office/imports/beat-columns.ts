// The columns that put an outlet on its routes. An outlet on several has them in order, parted by semicolons.
import type { Beat } from '../../field/routes/beats.ts';
import type { Column } from './columns.ts';
import { readWeekdays, WEEKDAYS } from './day-cells.ts';

export interface BeatFields {
  beat?: string;
  beatDays?: string;
  salesperson?: string;
}

export const partsOf = (text = ''): string[] =>
  text.split(';').map((part) => part.replace(/\s+/g, ' ').trim());
export const daysInWords = (weekdays: number[]): string => weekdays.map((day) => WEEKDAYS[day]).join(', ');

export function beatCells(beats: Beat[], staff: { userId: string | null; name: string }[]): BeatFields {
  const joined = (partOf: (beat: Beat) => string | undefined): string | undefined =>
    beats.some(partOf) ? beats.map(partOf).join('; ').trim() : undefined;
  return {
    beat: joined(({ name }) => name),
    beatDays: joined(({ weekdays }) => daysInWords(weekdays)),
    salesperson: joined(
      ({ assignedTo }) => staff.find(({ userId }) => assignedTo && userId === assignedTo)?.name,
    ),
  };
}

export const BEAT_COLUMNS: Column<BeatFields, BeatFields>[] = [
  {
    field: 'beat',
    heading: 'Beat',
    aliases: [/^(beat|route)(s|name|plan)?$|^(बीट|रूट)$/, /^(beat|route)(no|number|code)$/],
    read: (beat) => ({ beat }),
    write: ({ beat }) => beat,
  },
  {
    field: 'beatDays',
    heading: 'Beat days',
    aliases: [/^(beat|route|visit|visiting|call|pjp|week)days?$|^(day|dayweek|दिन|वार)$/],
    read: (text) => ({ beatDays: partsOf(text).map(readWeekdays).map(daysInWords).join('; ').trim() }),
    write: ({ beatDays }) => beatDays,
  },
  {
    field: 'salesperson',
    heading: 'Salesperson',
    aliases: [/^(sales(person|man|rep|executive|officer)|dsr|dse)(name)?$|^सेल्समैन$/],
    read: (salesperson) => ({ salesperson }),
    write: ({ salesperson }) => salesperson,
  },
];
