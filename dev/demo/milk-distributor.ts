// A demo milk distributor: standing orders make each morning's round, and the week is billed at its end.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { containerApi } from '@pedhi/core/api/field/containers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { type StandingOrder, standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { sumBy } from '@pedhi/core/rules/exact';
import type { Person } from '../server/client.ts';
import { addSupplier, buyGoods, payBill, type Seller } from './buying.ts';
import { quantityFields, visitLink } from './customer.ts';
import { addHolder, type Firm, gstinOf, hire, nth, type Stage } from './stage.ts';

export const MILK_DISTRIBUTOR: Firm = {
  identity: {
    legalName: 'Munjane Milk Supply',
    gstin: gstinOf('29', 'AARFM2594B'),
    address: '9 Dairy Circle, Hosur Road, Bengaluru 560029',
    phone: '9000010003',
  },
  fssai: '21225187002093',
  tradeFeatures: ['containers', 'standing_orders', 'link_orders'],
  invoicing: { prefix: 'MM', dueDays: 5, upiId: 'munjanemilk@example' },
  age: 11,
};

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const BILLING_DAYS_AGO = 3;

const GOODS = [
  {
    name: 'Gauri Toned Milk',
    sku: 'MLK-TON',
    hsn: '0401',
    unit: 'crate',
    price: 552_00,
    gstRate: 0,
    weekdays: DAILY,
  },
  {
    name: 'Gauri Full Cream Milk',
    sku: 'MLK-FUL',
    hsn: '0401',
    unit: 'crate',
    price: 708_00,
    gstRate: 0,
    weekdays: DAILY,
  },
  {
    name: 'Gauri Curd 500 g',
    sku: 'CRD-500',
    hsn: '0403',
    unit: 'pcs',
    price: 25_00,
    gstRate: 5,
    weekdays: DAILY,
  },
  {
    name: 'Gauri Paneer',
    sku: 'PNR-KG',
    hsn: '0406',
    unit: 'kg',
    price: 380_00,
    gstRate: 0,
    weekdays: [0, 3, 6],
  },
] as const;

/** Quantities are in the order of the goods. */
const BUYERS: [name: string, address: string, quantities: number[]][] = [
  ['Adugodi Milk Booth', '2 Adugodi Main Road', [8, 3, 24, 0]],
  ['Chai Adda', '71 5th Block, Koramangala', [0, 4, 0, 0]],
  ['Gokul Sweets', '18 Wilson Garden', [0, 6, 10, 7.5]],
  ['Lakkasandra Daily Needs', '33 Lakkasandra', [5, 1, 12, 0]],
  ['Palm Meadows Residents Store', 'Gate 2, Bannerghatta Road', [6, 2, 20, 2]],
  ['Sagar Upahar', '5 Tavarekere Main Road', [3, 0, 30, 2.5]],
  ['Vidya Niketan Hostel', '40 SG Palya', [4, 0, 40, 5]],
];

/** This shop takes curd every other day. */
const ALTERNATE_BUYER = 'Lakkasandra Daily Needs';
const CURD = GOODS.findIndex(({ sku }) => sku === 'CRD-500');

interface Dairy extends Stage {
  owner: Person;
  driver: Person;
  containerId: string;
  plans: StandingOrder[];
  union: Seller;
}

async function setUp(stage: Stage, owner: Person): Promise<Dairy> {
  await owner.call(businessApi.installApp, { appKey: 'distribution' });
  const driver = await hire(stage, owner, {
    email: 'venkatesh@pedhi.test',
    name: 'Venkatesh Murthy',
    role: 'delivery',
  });
  const crate = await owner.call(containerApi.createContainer, {
    name: 'Milk crate',
    deposit: 250_00,
  });
  const goods = await Promise.all(
    GOODS.map(async ({ weekdays, ...product }) => {
      const { id } = await owner.call(productApi.createProduct, {
        ...product,
        openingStock: 10,
        containerId: product.unit === 'crate' ? crate.id : null,
      });
      return { productId: id, weekdays: [...weekdays] };
    }),
  );
  const plans: StandingOrder[] = [];
  for (const [index, [name, street, quantities]] of BUYERS.entries()) {
    const crates = sumBy([...GOODS.entries()], ([place, { unit }]) =>
      unit === 'crate' ? nth(quantities, place) : 0,
    );
    const id = await addHolder(owner, { name, street, phone: `900001300${index}` }, crate, crates);
    const lines = goods
      .map((good, place) => ({
        ...good,
        qty: nth(quantities, place),
        everyOtherDayFrom:
          name === ALTERNATE_BUYER && place === CURD ? stage.day(MILK_DISTRIBUTOR.age - 1) : null,
      }))
      .filter(({ qty }) => qty > 0);
    const plan = await owner.call(standingOrderApi.createStandingOrder, {
      customerId: id,
      assignedTo: driver.user.id,
      lines,
    });
    plans.push(plan);
  }
  const union = await addSupplier(owner, {
    name: 'Gauri Milk Union',
    pan: 'AAAAG3057D',
    prefix: 'GMU',
    share: 0.94,
    creditDays: 2,
    address: 'Dairy Circle, Bengaluru',
  });
  return { ...stage, owner, driver, containerId: crate.id, plans, union };
}

function cratesOf(plans: StandingOrder[]): number {
  return sumBy(
    plans.flatMap(({ lines }) => lines),
    ({ unit, qty }) => (unit === 'crate' ? qty : 0),
  );
}

async function runRound(
  { owner, driver, containerId, plans, union, ...stage }: Dairy,
  daysAgo: number,
): Promise<void> {
  const day = stage.day(daysAgo);
  stage.moveTo(daysAgo, 4.5);
  await owner.call(standingOrderApi.makeRound, { day });
  const { goods } = await owner.call(standingOrderApi.getRound, { day });
  const bill = await buyGoods(owner, union, day, goods);
  if (daysAgo > 1) await payBill(owner, bill);
  if (daysAgo < MILK_DISTRIBUTOR.age - 1)
    await owner.call(supplierApi.recordSupplierEmpties, {
      id: union.id,
      containerId,
      kind: 'sent',
      count: cratesOf(plans),
    });
  await owner.call(standingOrderApi.confirmRound, { day });
  const { items: stops } = await driver.call(deliveryApi.listDeliveries, { date: day });
  const ids = stops.map(({ id }) => id);
  await driver.call(deliveryApi.startTrip, { ids });
  for (const [position, { id, customerId }] of stops.slice(0, daysAgo === 0 ? 3 : undefined).entries()) {
    stage.moveTo(daysAgo, 5 + position / 4);
    const empties = cratesOf(plans.filter((plan) => plan.customerId === customerId));
    await driver.call(deliveryApi.deliver, { id, collected: 0, swaps: [{ containerId, empties }] });
  }
  if (daysAgo > 0) await owner.call(deliveryApi.approveMany, { ids });
}

async function billWeek({ owner, plans, day, moveTo }: Dairy): Promise<void> {
  moveTo(BILLING_DAYS_AGO, 11);
  const week = { from: day(BILLING_DAYS_AGO + 7), to: day(BILLING_DAYS_AGO + 1) };
  for (const [index, { customerId }] of plans.entries()) {
    const { id: invoiceId, total } = await owner.call(invoiceRunApi.createPeriodInvoice, {
      customerId,
      ...week,
    });
    if (index % 2 === 1)
      await owner.call(paymentApi.createPayment, { customerId, invoiceId, amount: total, method: 'upi' });
  }
}

export async function seedMilkDistributor(stage: Stage, owner: Person): Promise<void> {
  const dairy = await setUp(stage, owner);
  for (let daysAgo = MILK_DISTRIBUTOR.age - 1; daysAgo >= 0; daysAgo--) {
    await runRound(dairy, daysAgo);
    if (daysAgo === BILLING_DAYS_AGO) await billWeek(dairy);
  }
  const [sweetShop, hostel] = [nth(dairy.plans, 2), nth(dairy.plans, 6)];
  await owner.call(paymentApi.createPayment, {
    customerId: sweetShop.customerId,
    amount: 20_000_00,
    method: 'upi',
  });
  await owner.call(standingOrderApi.pauseStandingOrder, {
    id: hostel.id,
    from: stage.day(-1),
    until: stage.day(-4),
  });
  const open = await visitLink(stage.server.url, owner, sweetShop.customerId);
  const doubled = sweetShop.lines.map(({ productId, qty }) => ({ productId, qty: qty * 2 }));
  await open(`/daily/${sweetShop.id}/${stage.day(-2)}`, quantityFields(doubled));
}
