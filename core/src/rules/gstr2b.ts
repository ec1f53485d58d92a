// Pairs what suppliers reported to the GST portal with what is in the books, and says how much credit is at risk.
import { billNumberKey, gstYearOf } from './bill-numbers.ts';
import { type Day, daysBetween } from './calendar.ts';
import type { TaxAmounts } from './pricing.ts';
import { allHeads, atLeastNil, HEADS, less } from './set-off.ts';
import { groupsByKey } from './tax-sums.ts';

export const MATCH_STATUSES = ['mismatch', 'not_in_2b', 'suggested', 'not_in_books', 'exact'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const PAPER_KINDS = ['invoice', 'credit_note', 'debit_note'] as const;
/** Why the portal gives no credit on a document. */
export const NO_CREDIT_REASONS = [
  'place_of_supply',
  'too_late',
  'rejected',
  'reverse_charge',
  'other',
] as const;

export interface TaxPaper extends TaxAmounts {
  gstin: string;
  kind: (typeof PAPER_KINDS)[number];
  number: string;
  date: Day;
}

export interface Reported extends TaxPaper {
  noCredit: (typeof NO_CREDIT_REASONS)[number] | null;
}

export interface Booked extends TaxPaper {
  id: string;
  /** The part of its tax that was claimed or, for a credit note, given back. */
  credit: number;
}

/** A person's word on whether a document in GSTR-2B is the same as one in the books. */
export interface Decision {
  reportedKey: string;
  recordId: string;
  same: boolean;
}

export interface Match<R, B> {
  status: MatchStatus;
  confirmed: boolean;
  reported: R | null;
  booked: B | null;
  atRisk: number;
}

const ONE_RUPEE = 1_00;
const NEAR_DAYS = 10;

/** Names a reported document in every file that holds it. */
export function reportedKey({ gstin, kind, number, date }: Omit<TaxPaper, keyof TaxAmounts>): string {
  return [gstin, kind, gstYearOf(date), number.toUpperCase()].join(' ');
}

/** A supplier's debit note is entered as a bill. */
function withKeys<Paper extends TaxPaper>(paper: Paper): Keyed<Paper> {
  const side = paper.kind === 'credit_note' ? 'lowers' : 'raises';
  const numberKey = billNumberKey(paper.number, paper.date);
  const numbered = `${side} ${gstYearOf(paper.date)} ${numberKey}`;
  return {
    paper,
    numberKey,
    supplier: `${paper.gstin} ${side}`,
    supplierAndNumber: `${paper.gstin} ${numbered}`,
    panAndNumber: `${paper.gstin.slice(2, 12)} ${numbered}`,
  };
}
type Group = 'supplier' | 'supplierAndNumber' | 'panAndNumber';
type Keyed<Paper = TaxPaper> = Record<Group | 'numberKey', string> & { paper: Paper };

const amountsWithin = (a: TaxAmounts, b: TaxAmounts, paise: number): boolean =>
  Math.abs(a.taxable - b.taxable) <= paise && HEADS.every((head) => Math.abs(a[head] - b[head]) <= paise);

const nearInSumAndTime = ({ paper: a }: Keyed, { paper: b }: Keyed): boolean =>
  amountsWithin(a, b, ONE_RUPEE) && Math.abs(daysBetween(a.date, b.date)) <= NEAR_DAYS;

/** Two bill numbers are alike if one contains the other, or at most a tenth of their characters differ. */
function alike(a: string, b: string): boolean {
  if (a.includes(b) || b.includes(a)) return true;
  return (
    a.length === b.length && [...a].filter((character, at) => character !== b[at]).length <= a.length / 10
  );
}

const identical = ({ paper: a }: Keyed, { paper: b }: Keyed): boolean =>
  a.number.toUpperCase() === b.number.toUpperCase() && a.date === b.date && amountsWithin(a, b, 0);

/** Surest first. Each pass pairs only what the earlier ones left. */
const PASSES: [MatchStatus, Group, (reported: Keyed, booked: Keyed) => boolean][] = [
  ['exact', 'supplierAndNumber', identical],
  ['suggested', 'supplierAndNumber', (a, b) => amountsWithin(a.paper, b.paper, ONE_RUPEE)],
  ['mismatch', 'supplierAndNumber', () => true],
  ['suggested', 'supplier', (a, b) => nearInSumAndTime(a, b) && alike(a.numberKey, b.numberKey)],
  ['mismatch', 'supplier', nearInSumAndTime],
  ['mismatch', 'panAndNumber', () => true],
];

/** Whether a person's word that the two are one document would settle the pair. */
export function canBeConfirmed(reported: TaxAmounts, booked: TaxAmounts): boolean {
  return amountsWithin(reported, booked, ONE_RUPEE);
}

/** Credit in the books that the portal does not back. */
function riskOf(status: MatchStatus, reported: Reported | null, booked: Booked | null): number {
  const excess = (a: TaxPaper, b: TaxPaper): number => allHeads(atLeastNil(less(a, b)));
  if (reported?.kind === 'credit_note') {
    if (reported.noCredit || status === 'exact' || status === 'suggested') return 0;
    return booked ? excess(reported, booked) : allHeads(reported);
  }
  if (!booked || booked.kind === 'credit_note') return 0;
  if (!reported || reported.noCredit) return booked.credit;
  if (status !== 'mismatch') return 0;
  // The sums agree, so the doubt is whether this is the same bill at all.
  if (canBeConfirmed(reported, booked)) return booked.credit;
  return Math.min(booked.credit, excess(booked, reported));
}

/** Every document is in exactly one match. */
export function matchPapers<R extends Reported, B extends Booked>(
  allReported: readonly R[],
  allBooked: readonly B[],
  decisions: readonly Decision[],
): Match<R, B>[] {
  const matches: Match<R, B>[] = [];
  const reportedLeft = new Map(allReported.map((paper) => [reportedKey(paper), withKeys(paper)]));
  const bookedLeft = new Map(allBooked.map((paper) => [paper.id, withKeys(paper)]));
  function pair(status: MatchStatus, reported: R | null, booked: B | null, confirmed = false): void {
    matches.push({ status, confirmed, reported, booked, atRisk: riskOf(status, reported, booked) });
    if (reported) reportedLeft.delete(reportedKey(reported));
    if (booked) bookedLeft.delete(booked.id);
  }

  const keptApart = new Set<string>();
  for (const { reportedKey: key, recordId, same } of decisions) {
    const [reported, booked] = [reportedLeft.get(key)?.paper, bookedLeft.get(recordId)?.paper];
    if (!same) keptApart.add(`${key} ${recordId}`);
    else if (reported && booked && canBeConfirmed(reported, booked)) pair('exact', reported, booked, true);
  }

  for (const [status, group, fits] of PASSES) {
    const candidates = groupsByKey([...bookedLeft.values()], (booked) => booked[group]);
    for (const [key, reported] of reportedLeft) {
      const booked = candidates.get(reported[group])?.find((each) => {
        const { id } = each.paper;
        return (
          fits(reported, each) && bookedLeft.has(id) && (status === 'exact' || !keptApart.has(`${key} ${id}`))
        );
      });
      if (booked) pair(status, reported.paper, booked.paper);
    }
  }

  for (const { paper } of reportedLeft.values()) pair('not_in_books', paper, null);
  for (const { paper } of bookedLeft.values()) pair('not_in_2b', null, paper);
  return matches;
}
