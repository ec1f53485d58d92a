// How a list of unpaid bills meets the opening dues that a party already has.

interface Dated {
  /** The total of the dated bills. */
  billed: number;
  /** The rest, which has no date. Below zero for money paid on account. */
  undated: number;
}

/**
 * The party's opening dues after the list. A balance that was entered by itself stands, and the bills only give it dates.
 * Dues that the same kind of list accounted for in full follow their bills.
 */
export function openingDuesAfter(before: Dated, listed: Dated): number {
  const isNew = before.billed === 0 && before.undated === 0;
  const { billed, undated } = isNew || before.undated === listed.undated ? listed : before;
  return billed + undated;
}
