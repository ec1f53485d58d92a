// The columns of a list of customers.
import type { NewCustomer } from '@pedhi/core/api/catalogue/customers';
import * as field from '@pedhi/core/api/fields';
import { cleanGstin, stateOfGstin } from '@pedhi/core/rules/gstin';
import { isPhone } from '@pedhi/core/rules/phone';
import { may } from '@pedhi/core/rules/roles';
import { isStateCode, stateName } from '@pedhi/core/rules/states';
import type { MemberScope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { readAmount, readPhone, readState, required, sideNamed, withSuffix, wordOf } from './cells.ts';
import { type Column, headingWord, textColumn, yesNoColumn } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';

export type CustomerFields = NewCustomer & { archived: boolean; firstName?: string };
type CustomerColumn = Column<CustomerFields, CustomerRow>;

const TOWN = /^(billing|defaultaddress)?(city|town)$/;
const PIN_CODE = /^(billing|defaultaddress)?(pin|pincode|post(al)?code|zip(code)?)$|^billingcode$/;

/** A town or PIN code in its own column is also kept apart, for the portals. One that is not valid stays in the address alone. */
function localityIn(text: string, heading: string): Partial<CustomerFields> {
  const word = headingWord(heading);
  const town = TOWN.test(word) && field.town.safeParse(text).data;
  const pincode = PIN_CODE.test(word) && field.pincode.safeParse(text).data;
  return { ...(town && { town }), ...(pincode && { pincode }) };
}

const IDENTITY: CustomerColumn[] = [
  textColumn('name', 'Name', [
    /^(party|customer|outlet|shop|retailer|client|ledger|account|buyer|dealer|consumer)name$|^name(party|customer|outlet|shop|ledger|firm)$|^नाम$/,
    /^displayname$/,
    /^(firm|company|business|store|trade)name$/,
    /^(party|customers?|outlets?|shop|retailer|client|ledger|particulars|ग्राहक|पार्टी)$/,
  ]),
  // Online stores keep a buyer's name in two parts.
  {
    field: 'name',
    heading: 'First name',
    aliases: [/^billingfirstname$/],
    read: (text, { name }) => (name ? {} : { name: text, firstName: text }),
  },
  {
    field: 'name',
    heading: 'Last name',
    aliases: [/^(billinglastname|surname)$/],
    read: (text, { name, firstName }) => (name && !firstName ? {} : { name: `${name ?? ''} ${text}`.trim() }),
  },
  {
    field: 'phone',
    heading: 'Phone',
    aliases: [
      /^(party|customer|primary)?(mobile|mob|cell|phone|ph)(phone)?(no|number)?1?$|^(मोबाइल|फ़ोन|फोन)$/,
      /^(contact|whatsapp|telephone|tel)(no|number)?$|^(billing|defaultaddress)phone$/,
    ],
    repeats: true,
    read(text, { phone }, _heading, remark) {
      if ((phone && isPhone(phone)) || /^(0|nil)$/i.test(text)) return {};
      const read = readPhone(text, remark);
      return phone && !isPhone(read) ? {} : { phone: read };
    },
    write: ({ phone }) => phone,
  },
  {
    field: 'gstin',
    heading: 'GSTIN',
    aliases: [/^(party|customer)?gst(in|n)?(uin|registration|identification)?(no|number)?(gstin)?$/],
    read(text) {
      if (/^(urp|urd|unregistered|notregistered|consumer|nil|no|0)$/.test(wordOf(text))) return {};
      const gstin = cleanGstin(text.normalize('NFKC'));
      return isStateCode(stateOfGstin(gstin)) ? { gstin, stateCode: stateOfGstin(gstin) } : { gstin };
    },
    write: ({ gstin }) => gstin,
  },
  {
    field: 'stateCode',
    heading: 'State',
    aliases: [
      /^(billing|party|customer)?state(name|ut)?$|^राज्य$/,
      /^(gst)?statecode$/,
      /^place(supply|contact)(withstatecode)?$/,
      /^(defaultaddress)?province(code)?$/,
    ],
    perhaps: { heading: /^region$/, fits: (text) => isStateCode(readState(text)) },
    needed: true,
    read: (text) => ({ stateCode: readState(text) }),
    write: ({ stateCode }) => stateName(stateCode),
  },
  {
    field: 'address',
    heading: 'Address',
    aliases: [
      /^(billing|party|customer|shop|full|mailing|defaultaddress)?(address|addr)(line)?\d?$|^पता$/,
      /^((billing)?street\d?|area|locality|place|location|village)$/,
      TOWN,
      PIN_CODE,
    ],
    repeats: true,
    read: (text, { address }, heading) => ({
      address: address ? `${address}, ${text}` : text,
      ...localityIn(text, heading),
    }),
    write: ({ address }) => address,
  },
];

/** Accounts write an advance as "500 Cr" or "(500)". */
function readBalance(text: string): number {
  const [figure, suffix] = withSuffix(text);
  const side = sideNamed(suffix);
  const amount = readAmount(side ? figure : text);
  if (side && amount < 0) throw new Flaw(flaws.twoDirections);
  return side === 'advance' ? 0 - amount : amount;
}

const OPENING_DUES: CustomerColumn = {
  field: 'openingDues',
  heading: 'Opening dues',
  aliases: [
    /^(opening|op|closing|current|total|old|previous|pending|outstanding|receivable)?(balance|bal|dues?|outstanding|receivables?)(due|amount|amt)?(drcr)?$|^(amountdue|pendingamount|बकाया|बाकी)$/,
    /^(opening|closing)?(balance)?(debit|dr)(amount|balance)?$/,
  ],
  money: true,
  read: (text) => ({ openingDues: readBalance(text) }),
  write: ({ openingDues }) => openingDues / 100,
};

// Other programs give the direction of a balance in a column of its own, or advances in a second column.
const DIRECTIONS: CustomerColumn[] = [
  {
    field: 'openingDues',
    heading: 'Dr/Cr',
    aliases: [/^(crdr|drorcr|debitcredit|(opening)?balancetype)$/],
    read(text, { openingDues }) {
      if (!openingDues) return {};
      const side = required(sideNamed(text), 'Dr, Cr');
      if (openingDues < 0 && side === 'due') throw new Flaw(flaws.twoDirections);
      return side === 'advance' ? { openingDues: -Math.abs(openingDues) } : {};
    },
  },
  {
    field: 'openingDues',
    heading: 'Advance',
    aliases: [/^(opening|closing)?(balance)?(advance|payable|credit|cr)(amount|balance)?$/],
    read(text, { openingDues = 0 }) {
      const advance = readAmount(text);
      if (advance < 0 || (advance > 0 && openingDues !== 0)) throw new Flaw(flaws.twoDirections);
      return { openingDues: openingDues - advance };
    },
  },
];

const CREDIT_LIMIT: CustomerColumn = {
  field: 'creditLimit',
  heading: 'Credit limit',
  aliases: [/^(cr|credit)?limit(amount)?$/],
  money: true,
  read: (text) => ({ creditLimit: readAmount(text) }),
  write: ({ creditLimit }) => creditLimit && creditLimit / 100,
};

const EXPORTED_ONLY: CustomerColumn[] = [
  {
    field: 'lat',
    heading: 'Latitude',
    aliases: [/^lat$/],
    read: (text) => ({ lat: Number(text) }),
    write: ({ lat }) => lat,
  },
  {
    field: 'lng',
    heading: 'Longitude',
    aliases: [/^(lng|long?)$/],
    read: (text) => ({ lng: Number(text) }),
    write: ({ lng }) => lng,
  },
  yesNoColumn('archived', 'Archived'),
  textColumn('id', 'Pedhi ID'),
];

export function customerColumns({ business, actor }: MemberScope): CustomerColumn[] {
  return [
    ...IDENTITY,
    { ...OPENING_DUES, notInTemplate: !may(actor.role, 'payments.manage') },
    ...DIRECTIONS,
    ...(business.tradeFeatures.includes('credit_limits') ? [CREDIT_LIMIT] : []),
    ...EXPORTED_ONLY.map((column) => ({ ...column, notInTemplate: true })),
  ];
}
