// The columns of a list of customers.
import type { NewCustomer } from '@pedhi/core/api/catalogue/customers';
import * as field from '@pedhi/core/api/fields';
import { DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import { cleanGstin, stateOfGstin } from '@pedhi/core/rules/gstin';
import { isPhone } from '@pedhi/core/rules/phone';
import { may } from '@pedhi/core/rules/roles';
import { isStateCode, stateName } from '@pedhi/core/rules/states';
import type { MemberScope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { BEAT_COLUMNS, type BeatFields } from './beat-columns.ts';
import { readAmount, readPhone, readState, wordOf } from './cells.ts';
import { type Column, textColumn, yesNoColumn } from './columns.ts';
import { duesColumns } from './dues-columns.ts';
import { CREDIT_DAYS, type Locality, LOCALITY, PARTY_TYPE, type Typed } from './party-columns.ts';
import { type NamedList, PRICE_LIST } from './price-lists.ts';
import { said, withheld } from './list-remarks.ts';
import type { Meant } from './since-opening.ts';

export type CustomerFields = NewCustomer &
  BeatFields &
  Locality &
  Meant &
  Typed & { archived: boolean; firstName?: string; priceList?: string };
export type ListedCustomer = CustomerRow & BeatFields & { priceList?: string };
type CustomerColumn = Column<CustomerFields, ListedCustomer>;

export const NAME = textColumn('name', 'Name', [
  /^(party|customer|outlet|shop|retailer|client|ledger|account|buyer|dealer|consumer)name$|^name(party|customer|outlet|shop|ledger|firm)$|^नाम$/,
  /^displayname$/,
  /^(firm|company|business|store|trade)name$/,
  /^(party|customers?|outlets?|shop|retailer|client|ledger|particulars|ग्राहक|पार्टी)$/,
]);

// Online stores keep a buyer's name in two parts.
const NAME_PARTS: CustomerColumn[] = [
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
];

type Contact = Pick<CustomerRow, 'phone' | 'gstin' | 'stateCode' | 'address'>;

/** A supplier has these too. */
export const CONTACT: Column<Contact & { namesState?: boolean }, Contact>[] = [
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
    preferred: /^(place|source)(supply|contact)(withstatecode)?$/,
    aliases: [
      /^(billing|party|customer)?state(name|ut)?$|^राज्य$/,
      /^(gst)?statecode$/,
      /^(defaultaddress)?province(code)?$/,
    ],
    perhaps: { heading: /^region$/, fits: (text) => isStateCode(readState(text)) },
    needed: true,
    // One row may have only the place of supply, and the next only the state of its address.
    repeats: true,
    read: (text, { namesState }) => (namesState ? {} : { stateCode: readState(text), namesState: true }),
    write: ({ stateCode }) => stateName(stateCode),
  },
  {
    field: 'address',
    heading: 'Address',
    aliases: [
      /^(billing|party|customer|shop|full|mailing|defaultaddress)?(address|addr)(line)?\d?$|^पता$/,
      /^((billing)?street\d?|area|locality|place|location|village)$/,
    ],
    repeats: true,
    read: (text, { address }) => ({ address: address ? `${address}, ${text}` : text }),
    write: ({ address }) => address,
  },
];

const EMAIL: CustomerColumn = {
  field: 'email',
  heading: 'Email',
  aliases: [/^(party|customer|billing|primary)?e?mail(id|address)?$|^ईमेल$/],
  unique: true,
  read(text, _earlier, _heading, remark) {
    const [email] = text.split(/[\s,;/]+/).flatMap((each) => field.email.safeParse(each).data ?? []);
    if (!email) remark(said.notAnEmail);
    return email ? { email } : {};
  },
  write: ({ email }) => email,
};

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

export function customerColumns({ business, actor }: MemberScope, lists: NamedList[]): CustomerColumn[] {
  const { apps, tradeFeatures } = business;
  const plansRoutes = hasApp(apps, DISTRIBUTION) && may(actor.role, 'routes.manage');
  const priceList: CustomerColumn = {
    ...PRICE_LIST,
    write: (customer) => customer.priceList ?? lists.find(({ id }) => id === customer.priceListId)?.name,
    notInTemplate: !tradeFeatures.includes('schemes'),
  };
  return [
    NAME,
    ...NAME_PARTS,
    ...CONTACT,
    ...duesColumns('customer').map((column) => ({
      ...column,
      notInTemplate: !may(actor.role, 'payments.manage'),
    })),
    tradeFeatures.includes('credit_limits') ? CREDIT_LIMIT : withheld(CREDIT_LIMIT, said.limitsAreOff),
    ...EXPORTED_ONLY.map((column) => ({ ...column, notInTemplate: true })),
    EMAIL,
    ...LOCALITY,
    CREDIT_DAYS,
    priceList,
    ...BEAT_COLUMNS.map((column) => (plansRoutes ? column : withheld(column, said.beatsWithheld))),
    PARTY_TYPE,
  ];
}
