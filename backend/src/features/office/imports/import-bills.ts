// Imports the bills that were unpaid when a business came to Pedhi, so that its opening dues age by their dates.
import { MAX_OPENING_BILLS, openingBill, refuseLedger } from '@pedhi/core/api/billing/ledger';
import * as field from '@pedhi/core/api/fields';
import type { DuesImportResult } from '@pedhi/core/api/office/imports';
import { refuse } from '@pedhi/core/api/refusals';
import { totalOf } from '@pedhi/core/rules/allocation';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { openingDuesAfter } from '@pedhi/core/rules/opening-dues';
import { z } from 'zod';
import { eachInBatches } from '../../../batches.ts';
import type { MemberScope } from '../../../db/scope.ts';
import type { Account, Bill, BillBook, Party, SavedBill } from './bill-books.ts';
import { billColumns, type BillFields, EXCESS_HEADING, type ListedBill } from './bill-columns.ts';
import { type BillEntry, isOnAccount, partiesOf, tidyBillRows } from './bill-rows.ts';
import { rejectMonthFirst } from './day-cells.ts';
import { flaws } from './flaws.ts';
import { groupedBy } from './keys.ts';
import { duesTotals } from './parties.ts';
import { awaitTurn, carryOut, type Step, type Upload } from './plan.ts';
import { readEntries, type Reading } from './reading.ts';
import { said } from './list-remarks.ts';
import { askMeaning, sinceOpening } from './since-opening.ts';

type BillStep = Step<ListedBill & { id: string }, ListedBill>;

const onAccount = z.object({ name: field.name, amount: field.signedPaise });
const datedBill = openingBill.safeExtend({ name: field.name });

interface Planning {
  scope: MemberScope;
  book: BillBook;
  reading: Reading<BillFields>;
  steps: Map<BillEntry, BillStep>;
}

/** Plans a step for each of one party's dated rows, and gives the bills that they add or correct. */
function planBills(
  { scope, book, reading, steps }: Planning,
  party: Party,
  rows: BillEntry[],
  saved: SavedBill[],
): Bill[] {
  const known = new Map(saved.map((bill) => [book.keyOf(bill), bill]));
  const firsts = new Map<string, BillEntry>();
  const changed: Bill[] = [];
  let room = MAX_OPENING_BILLS - saved.filter(({ opening }) => opening).length;
  for (const entry of rows) {
    const bill = reading.check(entry, datedBill, undefined);
    if (!bill) continue;
    const key = book.keyOf(bill);
    const [first, stored] = [firsts.get(key), known.get(key)];
    const after = { ...bill, name: party.name };
    if (bill.date > scope.today)
      reading.reject(entry, 'date', refuseLedger.opening_bill_in_future(bill).reason);
    else if (stored && !stored.opening) reading.remark(entry, said.billIsInPedhi);
    else if (first) {
      // Zoho repeats a bill's figures on the row of each of its items.
      if (first.given.date !== bill.date || first.given.amount !== bill.amount)
        reading.reject(entry, 'number', flaws.repeated(first.row));
      else reading.remark(entry, said.sameBillAs(first.row));
    } else if (!stored && --room < 0) reading.reject(entry, 'number', said.tooManyBills(MAX_OPENING_BILLS));
    else {
      firsts.set(key, entry);
      after.dueOn ??= stored?.date === bill.date ? stored.dueOn : undefined;
      const changes =
        !stored ||
        (['number', 'date', 'dueOn', 'amount'] as const).some((part) => stored[part] !== after[part]);
      steps.set(entry, { before: stored && { ...stored, name: party.name }, after, changes });
      if (changes) changed.push({ ...after, id: stored?.id });
    }
  }
  return changed;
}

/** Undefined if the rows change nothing. Bills that the file does not name stay. */
function planAccount(
  planning: Planning,
  party: Party,
  rows: BillEntry[],
  saved: SavedBill[],
): Account | undefined {
  const { reading, steps } = planning;
  const withdrawRows = (): BillEntry[] => rows.filter((row) => steps.delete(row) || isOnAccount(row.given));
  const changed = planBills(
    planning,
    party,
    rows.filter(({ given }) => !isOnAccount(given)),
    saved,
  );
  const loose = rows.flatMap((entry) => {
    const money = isOnAccount(entry.given) && reading.check(entry, onAccount, undefined);
    return money ? { entry, amount: money.amount } : [];
  });
  const earlier = saved.filter(({ opening }) => opening);
  const kept = earlier.filter((bill) => !changed.some(({ id }) => id === bill.id));
  const listed = { billed: totalOf(kept) + totalOf(changed), undated: totalOf(loose) };
  const listedDues = listed.billed + listed.undated;
  const standing = openingDuesAfter(
    { billed: totalOf(earlier), undated: party.openingDues - totalOf(earlier) },
    listed,
  );
  // Tally's bills leave out money paid on account, and Zoho's opening balance leaves out the bills. Only a person knows which.
  const excess = rows.find(({ given }) => given.excess)?.given.excess;
  if (listedDues > standing && changed.length > 0 && !excess) {
    for (const entry of withdrawRows()) {
      reading.rejectRow(entry, said.billsAboveDues(party.name, standing, listedDues));
      reading.findings.at(entry.row).lacks.push(EXCESS_HEADING);
    }
    return undefined;
  }
  const openingDues = listedDues > standing && excess === 'owed' ? listedDues : standing;
  const meaning = rows.find(({ given }) => given.meaning)?.given.meaning;
  if (openingDues !== party.openingDues && sinceOpening(party) !== 0 && meaning !== 'opening') {
    for (const entry of withdrawRows())
      if (meaning) reading.remark(entry, said.duesLeft);
      else askMeaning(reading, entry, party);
    return undefined;
  }
  const changes = changed.length > 0 || openingDues !== party.openingDues;
  for (const { entry, amount } of loose) {
    const after = { name: party.name, number: entry.given.number, date: entry.given.date, amount };
    steps.set(entry, { before: changes ? undefined : { ...after, id: party.id }, after, changes });
  }

  const first = rows.find((entry) => steps.has(entry));
  if (!first) return undefined;
  if (Math.max(listed.billed, Math.abs(openingDues)) > MAX_PAISE) {
    for (const entry of rows) reading.reject(entry, 'amount', refuse.total_too_large().reason);
    return undefined;
  }
  if (openingDues !== listedDues) reading.remark(first, said.duesStay(party.name, openingDues, listedDues));
  else if (party.openingDues !== 0 && openingDues !== party.openingDues)
    reading.remark(first, said.duesChange(party.name, party.openingDues, openingDues));
  return changes ? { party, kept, changed, openingDues, undated: openingDues - listed.billed } : undefined;
}

export async function importBills(
  scope: MemberScope,
  upload: Upload,
  book: BillBook,
): Promise<DuesImportResult> {
  await awaitTurn(scope);
  const reading = await readEntries(upload, billColumns(book.party), scope.language);
  rejectMonthFirst(reading);
  await tidyBillRows(reading);
  const partyOf = await partiesOf(scope, book, upload, reading);
  const parties = [...new Set(partyOf.values())];
  const numbered = reading.entries.flatMap(({ given: { number, date } }) =>
    number && date ? { number, date } : [],
  );
  const saved = await book.bills(
    scope,
    parties.map(({ id }) => id),
    numbered,
  );
  const billsOf = await groupedBy(saved, ({ partyId }) => partyId);
  const rowsOf = await groupedBy(reading.entries, (entry) => partyOf.get(entry)?.id ?? 'none');

  const planning: Planning = { scope, book, reading, steps: new Map() };
  const accounts: Account[] = [];
  await eachInBatches(parties, (party) => {
    const account = planAccount(planning, party, rowsOf(party.id), billsOf(party.id));
    if (account) accounts.push(account);
  });
  for (const entry of rowsOf('none'))
    reading.check(entry, isOnAccount(entry.given) ? onAccount : datedBill, undefined);

  const { steps, ...result } = await carryOut(scope, {
    kind: `${book.party}-bills`,
    dryRun: upload.dryRun,
    reading,
    matches: new Map<BillEntry, ListedBill & { id: string }>(),
    stepOf: (entry) => planning.steps.get(entry),
    saveWhole: () => book.save(scope, accounts),
  });
  return { ...result, ...duesTotals(steps.map(({ after }) => after.amount)) };
}
