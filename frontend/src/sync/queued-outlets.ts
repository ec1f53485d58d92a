// Lays what is still in the queue over the phone's outlets: new ones, pins, money taken and a van's sales.
import { customerApi, type NewCustomer } from '@pedhi/core/api/catalogue/customers';
import type { Outlet } from '@pedhi/core/api/field/sync';
import { vanApi, type VanSale } from '@pedhi/core/api/field/van-sales';
import { type Day, dayOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type Entry, type EntryState, isCallTo } from './entries';
import { holdsMoney, isHandIn } from './hand-in';
import { type Records, toRecords } from './record-shelf';
import { outletText, type Work } from './work-copy';

/** `pending` is set on an outlet that so far exists only on this phone. */
export type PhoneOutlet = Outlet & { pending?: EntryState };

export function queuedOutlet({
  input,
  businessId,
  state,
}: Pick<Entry, 'input' | 'businessId' | 'state'>): PhoneOutlet {
  const {
    id = '',
    name,
    stateCode,
    address = '',
    gstin = null,
    phone = null,
    lat = null,
    lng = null,
  } = input as NewCustomer;
  const account = { balance: 0, unbilled: 0, creditLimit: null, prices: {}, lastOrder: null, usual: [] };
  return {
    id,
    businessId,
    name,
    stateCode,
    address,
    gstin,
    phone,
    lat,
    lng,
    ...account,
    groupId: null,
    priceListId: null,
    guest: false,
    archived: false,
    pending: state,
  };
}

export function outletsWithQueue(
  { outlets, visits }: Pick<Work, 'outlets' | 'visits'>,
  entries: Entry[],
  today: Day,
): Records<PhoneOutlet> {
  const queued = entries
    .filter((entry) => isCallTo(customerApi.createCustomer, entry))
    .map(queuedOutlet)
    .filter(({ id }) => !outlets.get(id));
  const added = toRecords(queued, outletText);
  const accepted = entries.filter(({ state }) => state !== 'attention');
  const pins = accepted.filter((entry) => isCallTo(customerApi.setCustomerPin, entry));
  // The copy's dues count a payment once its visits list it. Those of earlier days are never listed.
  const counted = ({ input, state, queuedAt }: Entry): boolean =>
    visits.some(({ id }) => id === input.id) || (state === 'landed' && dayOf(queuedAt) !== today);
  // A bank payment may be a cheque, which like a hand-in lowers no dues until it is settled.
  const taken = accepted
    .filter(holdsMoney)
    .filter((entry) => entry.money.method !== 'bank' && !isHandIn(entry) && !counted(entry));
  const sales = accepted
    .filter((entry) => isCallTo(vanApi.sellFromVan, entry) && !counted(entry))
    .map(({ shown }) => shown as VanSale);

  function current(outlet: PhoneOutlet): PhoneOutlet {
    const pin = pins.find(({ input }) => input.id === outlet.id)?.input;
    const paid = sumBy(taken, ({ money, amount }) => (money.customerId === outlet.id ? amount : 0));
    const sold = sumBy(sales, ({ customerId, total }) => (customerId === outlet.id ? total : 0));
    return pin || paid !== sold ? { ...outlet, ...pin, balance: outlet.balance + sold - paid } : outlet;
  }

  return {
    count: outlets.count + added.count,
    get(id) {
      const outlet = outlets.get(id) ?? added.get(id);
      return outlet && current(outlet);
    },
    search(q, limit, where) {
      const wanted = (outlet: PhoneOutlet): boolean => !outlet.archived && (!where || where(current(outlet)));
      return [...added.search(q, limit, wanted), ...outlets.search(q, limit, wanted)]
        .slice(0, limit)
        .map(current);
    },
  };
}
