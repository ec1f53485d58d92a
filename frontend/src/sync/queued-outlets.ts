// Lays what is still in the queue over the phone's outlets: new ones, pins, money taken and a van's sales.
import type { PaymentPart } from '@pedhi/core/api/billing/payments';
import { customerApi, type NewCustomer } from '@pedhi/core/api/catalogue/customers';
import type { Outlet } from '@pedhi/core/api/field/sync';
import { vanApi, type VanSale } from '@pedhi/core/api/field/van-sales';
import { type Day, dayOf } from '@pedhi/core/rules/calendar';
import { isStale } from '@pedhi/core/rules/cheques';
import { sumBy } from '@pedhi/core/rules/exact';
import { totalOf } from '@pedhi/core/rules/allocation';
import { creditedAtOnce } from '@pedhi/core/rules/payment-parts';
import { billsAfter } from '@pedhi/core/rules/unpaid-bills';
import { type Entry, type EntryState, isCallTo } from './entries';
import { holdsMoney, isHandIn, partsOf } from './hand-in';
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
    email: null,
    creditDays: null,
    bills: [],
    chequesPending: 0,
    chequesInHand: [],
    guest: false,
    archived: false,
    pending: state,
  };
}

/** `forSale` is the price of a sale that came with the money, and is met before any bill. */
function afterPayment(
  outlet: PhoneOutlet,
  parts: PaymentPart[],
  takenOn: Day,
  billIds: string[] = [],
  forSale = 0,
): PhoneOutlet {
  // A copy that an earlier release saved has none of these, until its next refresh.
  const { bills = [], chequesPending = 0, chequesInHand = [] } = outlet;
  const cheques = parts.flatMap(({ cheque, chequeDate, amount }) =>
    cheque ? { date: chequeDate ?? takenOn, amount } : [],
  );
  const paid = creditedAtOnce(parts);
  return {
    ...outlet,
    balance: outlet.balance - paid,
    bills: billsAfter(bills, Math.max(0, paid - forSale), billIds),
    chequesPending: chequesPending + totalOf(cheques),
    chequesInHand: [...chequesInHand, ...cheques],
  };
}

/** A cheque goes out of date with no write, so no refresh tells of it. */
function withoutStaleCheques(outlet: PhoneOutlet, today: Day): PhoneOutlet {
  const { chequesPending, chequesInHand = [] } = outlet;
  const stale = totalOf(chequesInHand.filter(({ date }) => isStale(date, today)));
  return stale > 0 ? { ...outlet, chequesPending: chequesPending - stale } : outlet;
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
  // A hand-in lowers no dues until it is settled.
  const unlisted = accepted.filter((entry) => !isHandIn(entry) && !counted(entry));
  const taken = unlisted.filter(holdsMoney);
  const saleIn = (entry: Entry): VanSale | undefined =>
    isCallTo(vanApi.sellFromVan, entry) ? (entry.shown as VanSale) : undefined;
  const sales = unlisted.flatMap((entry) => saleIn(entry) ?? []);

  function current(outlet: PhoneOutlet): PhoneOutlet {
    const pin = pins.find(({ input }) => input.id === outlet.id)?.input;
    const sold = sumBy(sales, ({ customerId, total }) => (customerId === outlet.id ? total : 0));
    const paid = taken
      .filter(({ money }) => money.customerId === outlet.id)
      .reduce(
        (before, entry) =>
          afterPayment(
            before,
            partsOf(entry),
            dayOf(entry.queuedAt),
            entry.input.billIds as string[] | undefined,
            saleIn(entry)?.total,
          ),
        pin || sold > 0 ? { ...outlet, ...pin, balance: outlet.balance + sold } : outlet,
      );
    return withoutStaleCheques(paid, today);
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
