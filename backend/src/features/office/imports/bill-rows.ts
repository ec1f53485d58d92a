// Makes each row of a list of unpaid bills one party's bill, or money on their account.
import * as field from '@pedhi/core/api/fields';
import { formatDay } from '@pedhi/core/rules/calendar';
import { eachInBatches } from '../../../batches.ts';
import type { Scope } from '../../../db/scope.ts';
import { type BillBook, newParty, type Party } from './bill-books.ts';
import type { BillFields } from './bill-columns.ts';
import { wordOf } from './cells.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import type { Upload } from './plan.ts';
import type { Entry, Reading } from './reading.ts';
import { said } from './list-remarks.ts';

export type BillEntry = Entry<BillFields>;

const NO_BILL = /^(onaccount|onac|advance|opening(balance)?|opbal)$/;

/** Money paid ahead, a credit note, or a balance that belongs to no bill. */
export const isOnAccount = ({ amount = 0, number = '' }: BillEntry['given']): boolean =>
  amount < 0 || NO_BILL.test(wordOf(number));

/** Gives every bill its party's name and a number, and leaves out the rows that are no unpaid bill. */
export async function tidyBillRows(reading: Reading<BillFields>): Promise<void> {
  const headings = new Set<BillEntry>();
  const unnumbered = new Map<string, number>();
  let above: BillEntry['given'] = {};
  await eachInBatches(reading.entries, (entry) => {
    const { given, flawed } = entry;
    // A report by party names each one once, above or beside the first of their bills.
    if (given.name) above = given;
    else if (flawed.includes('name')) above = {};
    else if (given.number ?? given.date)
      Object.assign(given, { name: above.name, phone: above.phone, gstin: above.gstin });
    if (given.name && !given.number && !given.date && given.amount === undefined && flawed.length === 0)
      headings.add(entry);
    if (given.number || !given.date || isOnAccount(given)) return;
    const key = keyOf(`${given.name} ${given.date}`);
    const nth = (unnumbered.get(key) ?? 0) + 1;
    unnumbered.set(key, nth);
    given.number = formatDay(given.date) + (nth > 1 ? ` (${nth})` : '');
  });
  reading.leaveOut((entry) => {
    // Such as a subtotal, or the second line of Tally's headings.
    if (
      (['name', 'number', 'date'] as const).every(
        (part) => !entry.given[part] && !entry.flawed.includes(part),
      )
    )
      return said.namesNoBill;
    if (headings.has(entry)) return said.namesTheParty;
    if (entry.given.isOther) return said.notSuchABill;
    return (entry.given.isClosed === true || entry.given.amount === 0) && said.nothingUnpaid;
  });
}

/** A name that no one has is added, unless it could be another spelling of someone whose balance is already in. */
export async function partiesOf(
  scope: Scope,
  book: BillBook,
  upload: Upload,
  reading: Reading<BillFields>,
): Promise<Map<BillEntry, Party>> {
  const { entries } = reading;
  const names = [...new Set(entries.map(({ given }) => given.name))];
  const saved = await book.parties(scope, upload, {
    names,
    ids: entries.flatMap(({ sameAs }) => sameAs ?? []),
  });
  const [withId, namesakesOf] = [await groupedBy(saved, ({ id }) => id), await byName(saved)];
  const identityOf = ({ given }: BillEntry): string =>
    keyOf([given.name, given.phone, given.gstin].join('|'));
  // What a person says of one row holds for the party's other rows.
  const chosen = new Map(
    entries.flatMap((entry) => (entry.sameAs === undefined ? [] : [[identityOf(entry), entry.sameAs]])),
  );
  const parties = new Map<BillEntry, Party>();
  const unknown: BillEntry[] = [];

  await eachInBatches(entries, (entry) => {
    const { name, phone, gstin } = entry.given;
    if (!name) return;
    const choice = entry.sameAs === undefined ? chosen.get(identityOf(entry)) : entry.sameAs;
    const namesakes = namesakesOf(name);
    const narrowed = [
      namesakes.filter((party) => (phone && party.phone === phone) || (gstin && party.gstin === gstin)),
      namesakes.filter(({ archived }) => !archived),
      namesakes,
    ].find((some) => some.length > 0);
    const [party, another] = choice ? withId(choice) : choice === null ? [] : (narrowed ?? []);
    if (namesakes.length > 1) entry.like = namesakes;
    if (another) reading.reject(entry, 'name', said.severalParties);
    else if (party) parties.set(entry, party);
    else if (choice || (choice === null && namesakes.length > 0))
      reading.reject(entry, 'name', said.unknownParty);
    else unknown.push(entry);
  });

  const named = [...new Set(parties.values())].map(({ id }) => id);
  const isRisky = unknown.length > 0 && (await book.othersHaveBareDues(scope, named));
  const added = new Map<string, Party>();
  await eachInBatches(unknown, (entry) => {
    const name = field.name.safeParse(entry.given.name).data;
    if (!name) return;
    if (isRisky && chosen.get(identityOf(entry)) !== null)
      return reading.reject(entry, 'name', said.unknownParty);
    const party = added.get(keyOf(name)) ?? newParty(name);
    if (!added.has(keyOf(name))) reading.remark(entry, said.newParty(name));
    added.set(keyOf(name), party);
    parties.set(entry, party);
  });
  return parties;
}
