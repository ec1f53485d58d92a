// The columns that lists of customers and of suppliers share, besides who the party is and what is owed.
import * as field from '@pedhi/core/api/fields';
import { latinDigits } from '@pedhi/core/rules/typed-number';
import { readDigits, ungrouped, wordOf } from './cells.ts';
import type { Column } from './columns.ts';
import type { PartyKind } from './dues-columns.ts';
import { Flaw } from './flaws.ts';
import { keyOf } from './keys.ts';
import type { Reading } from './reading.ts';
import { said } from './list-remarks.ts';

export interface Locality {
  town?: string | null;
  pincode?: string | null;
  /** What the town and PIN code add to the address. */
  addressEnd?: string[];
}

/** A town or PIN code that is not valid is left out of its field, and only added to the address. */
function localityColumn(
  name: 'town' | 'pincode',
  heading: string,
  alias: RegExp,
): Column<Locality, Locality> {
  return {
    field: name,
    heading,
    aliases: [alias],
    read(cell, { addressEnd = [] }) {
      const text = name === 'pincode' ? readDigits(ungrouped(cell)) : cell;
      const valid = field[name].safeParse(text).data;
      return text === '0' ? {} : { addressEnd: [...addressEnd, text], ...(valid && { [name]: valid }) };
    },
    write: (record) => record[name],
  };
}

export const LOCALITY = [
  localityColumn('town', 'Town', /^(billing|defaultaddress)?(city|town)$|^(station|शहर)$/),
  localityColumn(
    'pincode',
    'PIN code',
    /^(billing|defaultaddress)?(pin|pincode|post(al)?code|zip(code)?)$|^billingcode$/,
  ),
];

/** Bills print the address alone, so it takes the town and PIN code that it lacks. */
export function wholeAddress({
  address,
  addressEnd = [],
}: Locality & { address?: string }): string | undefined {
  const parts = (address ?? '').split(',').map((part) => keyOf(part.trim()));
  const lacking = addressEnd.filter((end) => !parts.includes(keyOf(end)));
  return [address ?? [], lacking].flat().join(', ') || undefined;
}

/** Takes Tally's "30 Days", and Zoho's "Net 30" and "Due on Receipt". */
export const CREDIT_DAYS = {
  field: 'creditDays',
  heading: 'Credit days',
  aliases: [
    /^(default)?(credit|cr)(days|period|perioddays|limitdays|terms?)$|^(duedays|उधारदिन)$/,
    /^paymentterms?$/,
  ],
  read(text: string) {
    if (/^(dueonreceipt|immediate|cash|cod)$/.test(wordOf(text))) return { creditDays: 0 };
    const days = /^(net\s*)?(\d+)(\.0+)?\s*(d|days?|दिन)?$/i.exec(latinDigits(text.normalize('NFKC')))?.[2];
    if (days === undefined) throw new Flaw(said.notADayCount);
    return { creditDays: Number(days) };
  },
  write: ({ creditDays }: { creditDays: number | null }) => creditDays,
} satisfies Column<{ creditDays: number }, never>;

export interface Typed {
  partyType?: PartyKind;
}

/** Vyapar, Tally and Zoho can give customers and suppliers in one list. */
export const PARTY_TYPE: Column<Typed, unknown> = {
  field: 'partyType',
  heading: 'Party type',
  aliases: [/^(contact|ledger|account)type$/, /^(under|parent|(party|ledger|account)?group(name)?|type)$/],
  read(text) {
    const [buys, sells] = [
      /customer|debtor|ग्राहक/i.test(text),
      /supplier|vendor|creditor|सप्लायर/i.test(text),
    ];
    return buys === sells ? {} : { partyType: buys ? 'customer' : 'supplier' };
  },
};

export function leaveOutOtherParties<Fields extends Typed & { openingDues?: number }>(
  reading: Reading<Fields>,
  wanted: PartyKind,
): void {
  // Vyapar's list of all parties has no type. Its suppliers are those with something payable.
  const otherSide = wanted === 'customer' ? /payable/i : /receivable/i;
  const isMixed = reading.placed.some(({ heading }) => otherSide.test(heading));
  reading.leaveOut(({ given: { partyType, openingDues = 0 } }) => {
    if (partyType)
      return partyType !== wanted && (wanted === 'customer' ? said.isASupplier : said.isACustomer);
    if (wanted === 'customer') return isMixed && openingDues < 0 && said.somethingPayable;
    return isMixed && openingDues <= 0 && said.nothingPayable;
  });
}
