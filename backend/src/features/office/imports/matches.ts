// Which saved record each row is. No record goes to two rows.
import { flaws } from './flaws.ts';
import type { Entry, Reading } from './reading.ts';

export interface Matches<Fields, Saved> {
  all: Map<Entry<Fields>, Saved>;
  /** Those that no row has taken. */
  free(records: Saved[]): Saved[];
  take(entry: Entry<Fields>, record: Saved | undefined): void;
}

/** Starts with the records that a person has named, since their word comes before any likeness. */
export function chosenMatches<Fields, Saved extends { id: string }>(
  reading: Reading<Fields>,
  saved: Saved[],
): Matches<Fields, Saved> {
  const all = new Map<Entry<Fields>, Saved>();
  const rowOf = new Map<Saved, number>();

  function take(entry: Entry<Fields>, record: Saved | undefined): void {
    if (!record) return;
    all.set(entry, record);
    rowOf.set(record, entry.row);
  }

  for (const entry of reading.entries.filter(({ sameAs }) => sameAs)) {
    const record = saved.find(({ id }) => id === entry.sameAs);
    const firstRow = record && rowOf.get(record);
    if (record) entry.like = [record];
    if (record && !firstRow) take(entry, record);
    else reading.rejectRow(entry, firstRow ? flaws.repeated(firstRow) : flaws.noSuchRecord);
  }
  return { all, take, free: (records) => records.filter((record) => !rowOf.has(record)) };
}
