// Money that was taken and then refused goes to the accountant as a pending payment.
import type { InputOf } from '@pedhi/core/api/endpoint';
import { paymentApi, type PaymentPart } from '@pedhi/core/api/billing/payments';
import type { Refused } from '@/src/api/client';
import { type Entry, isCallTo } from './entries';

type HandIn = InputOf<typeof paymentApi.handInPayment>;
type MoneyEntry = Entry & Required<Pick<Entry, 'money' | 'amount'>>;

const LONGEST_NOTE = 500;

export function holdsMoney(entry: Entry): entry is MoneyEntry {
  return entry.money !== undefined && (entry.amount ?? 0) > 0;
}

/** The money of an entry, method by method. */
export function partsOf({ input, money, amount }: MoneyEntry): PaymentPart[] {
  const { parts, cheque } = input as Partial<HandIn>;
  return (parts as PaymentPart[] | undefined) ?? [{ amount, method: money.method, cheque }];
}

export function isHandIn(entry: Entry): boolean {
  return isCallTo(paymentApi.handInPayment, entry);
}

export function asHandIn({ creates, dependsOn, mendHref, shown, ...entry }: MoneyEntry): Entry {
  const { method, path } = paymentApi.handInPayment;
  const { cheque, reference, chequeBank, chequeDate, parts } = entry.input as Partial<HandIn>;
  const input: HandIn = {
    ...entry.money,
    cheque,
    reference,
    chequeBank,
    chequeDate,
    parts,
    id: entry.id,
    amount: entry.amount,
    at: entry.queuedAt,
    note: [entry.title, entry.subtitle, entry.problem?.message]
      .filter(Boolean)
      .join(' · ')
      .slice(0, LONGEST_NOTE),
  };
  return { ...entry, endpoint: { method, path }, input };
}

/** Recovers a hand-in that the server refused, where no one has to decide anything. Otherwise null. */
export function recoveredHandIn(entry: Entry, { code }: Refused): Entry | null {
  if (!isHandIn(entry)) return null;
  // A hand-in uses the replay key of the write that was refused. If the server has that key, the write had landed after
  // all.
  if (code === 'replay_key_reused') return { ...entry, state: 'landed' };
  // Its outlet never reached the server, so the accountant goes by the name in the note.
  const { customerId, ...input } = entry.input;
  return code === 'not_found' && customerId ? { ...entry, input } : null;
}
