// The demo distributor's first day: its team, goods, outlets, routes and online store.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { type Customer, customerApi } from '@pedhi/core/api/catalogue/customers';
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import { routeApi } from '@pedhi/core/api/field/routes';
import { storeApi } from '@pedhi/core/api/store/store';
import { dayOf, weekdayOf } from '@pedhi/core/rules/calendar';
import type { Point } from '@pedhi/core/rules/tracking';
import type { Person } from '../server/client.ts';
import { GOODS, ONLINE } from './distributor-goods.ts';
import { type BeatPlan, BEATS, TEAM, WHOLESALERS } from './distributor-people.ts';
import { type Firm, gstinOf, hire, nth, type Stage } from './stage.ts';
import { addCoupons } from './store-clothes.ts';
import { drawProduct } from './store-pictures.ts';

export const DISTRIBUTOR: Firm = {
  identity: {
    legalName: 'Kaveri Distributors',
    gstin: gstinOf('29', 'AAKFK4127P'),
    address: '27 New Tharagupet, Chamarajpet',
    town: 'Bengaluru',
    pincode: '560002',
    phone: '9000010001',
  },
  fssai: '11225333000417',
  tradeFeatures: [
    'packs',
    'customer_prices',
    'schemes',
    'credit_limits',
    'link_orders',
    'godowns',
    'batches',
  ],
  invoicing: {
    prefix: 'KD',
    dueDays: 15,
    invoiceOnDispatch: true,
    upiId: 'kaveridistributors@example',
    bankName: 'Tunga Co-operative Bank',
    accountName: 'Kaveri Distributors',
    accountNumber: '001204500078',
    ifsc: 'TUNG0000012',
    terms: 'Please report damage or shortage within two days. Subject to Bengaluru jurisdiction.',
  },
  age: 91,
};

export type Outlet = Customer & { creditDays: number };
export type Beat = Pick<BeatPlan, 'weekdays' | 'start'> & { seller: Person; outlets: Outlet[] };
type Team = Record<keyof typeof TEAM | 'owner', Person>;

export interface Distributor extends Stage, Team {
  products: Product[];
  beats: Beat[];
  wholesalers: Outlet[];
  storeUrl: string;
}

/** A case, or a 25 kg sack. */
export const packOf = ({ packSize }: Pick<Product, 'packSize'>): number => packSize ?? 25;
export const PACKS_KEPT = 60;

const companyOf = (name: string): string => nth(/^(Manju Hills|\S+)/.exec(name) ?? [], 0);
/** Leaves the shop a fifth, and ends in a round ₹5. */
const mrpOf = (rupees: number, gstRate: number): number =>
  Math.ceil((rupees * (1 + gstRate / 100) * 1.2) / 5) * 5_00;

function addGoods(manager: Person): Promise<Product[]> {
  const adding = Object.entries(GOODS).flatMap(([category, goods]) =>
    goods.map(async ([sku, name, hsn, rupees, gstRate, packSize]) => {
      const look = ONLINE[sku];
      const product = await manager.call(productApi.createProduct, {
        ...{ sku, name, hsn, gstRate, packSize, category },
        unit: packSize ? 'pcs' : 'kg',
        price: rupees * 100,
        ...(packSize && { company: companyOf(name), mrp: mrpOf(rupees, gstRate) }),
        openingStock: packOf({ packSize }) * PACKS_KEPT,
        lowStockAt: packOf({ packSize }) * 3,
        listedInStore: look !== undefined,
      });
      if (look) {
        const file = await drawProduct({ ...look, brand: nth(name.split(' '), 0) });
        await manager.call(storeApi.addPhoto, { id: product.id, file });
      }
      return product;
    }),
  );
  return Promise.all(adding);
}

/** A beat is a rough loop from its start. `width` is in ten-thousandths of a degree. */
function pinOnLoop(start: Point, share: number, width: number): Point {
  const turn = 2 * Math.PI * share;
  return {
    lat: Math.round(start.lat * 1e4 + (Math.cos(turn) - 1) * 55) / 1e4,
    lng: Math.round(start.lng * 1e4 + Math.sin(turn) * width) / 1e4,
  };
}

async function addBeat({ random, day }: Stage, team: Team, plan: BeatPlan): Promise<Beat> {
  const { area, pincode, start, weekdays } = plan;
  const outlets = await Promise.all(
    plan.outlets.map(async ([name, street, creditDays, pan], index) => ({
      ...(await team.owner.call(customerApi.createCustomer, {
        name,
        stateCode: '29',
        gstin: pan && gstinOf('29', pan),
        phone: `90000${random.between(40_000, 99_999)}`,
        address: `${street}, ${area}`,
        town: 'Bengaluru',
        pincode,
        ...pinOnLoop(start, (index + 1) / (plan.outlets.length + 1), random.between(70, 110)),
        creditLimit: pan ? 4_00_000_00 : null,
        openingDues: creditDays > 40 ? random.between(60, 140) * 100_00 : 0,
        creditDays: pan ? 21 : null,
        email: pan && `outlet${index + 1}.${area.toLowerCase().replace(/\W/g, '')}@pedhi.test`,
      })),
      // How long the outlet really takes to pay, whatever its terms.
      creditDays,
    })),
  );
  const seller = team[plan.seller];
  const firstDays = [0, 1, 2].map((later) => day(DISTRIBUTOR.age - later));
  await team.manager.call(routeApi.createRoute, {
    name: `${area} beat`,
    customerIds: outlets.map(({ id }) => id),
    assignedTo: seller.user.id,
    date: nth(
      firstDays.filter((date) => weekdays.includes(weekdayOf(date))),
      0,
    ),
    weekdays,
  });
  return { weekdays, start, seller, outlets };
}

function addWholesalers(owner: Person, products: Product[]): Promise<Outlet[]> {
  return Promise.all(
    WHOLESALERS.map(async ({ pan, ...party }, index) => {
      const customer = await owner.call(customerApi.createCustomer, {
        ...party,
        gstin: gstinOf(party.stateCode, pan),
        phone: `900001100${index}`,
      });
      for (const { id: productId, price } of products.slice(0, 4))
        await owner.call(customerPriceApi.setCustomerPrice, {
          id: customer.id,
          productId,
          price: price - 1_50,
        });
      return { ...customer, creditDays: 22 };
    }),
  );
}

export async function setUpDistributor(stage: Stage, owner: Person): Promise<Distributor> {
  for (const appKey of ['distribution', 'ecommerce'] as const)
    await owner.call(businessApi.installApp, { appKey });
  const hired = Object.entries(TEAM).map(async ([part, member]) => [part, await hire(stage, owner, member)]);
  const team = { owner, ...Object.fromEntries(await Promise.all(hired)) } as Team;
  const { url: storeUrl } = await owner.call(storeApi.updateStoreSettings, {
    slug: 'kaveri-home',
    storeName: 'Kaveri Home',
    tagline: "The month's groceries at wholesale prices.",
    shippingCharge: 40_00,
    returnPolicy: 'Sealed packs can be sent back for a refund.',
    contactPhone: DISTRIBUTOR.identity.phone,
  });
  await addCoupons(team.manager, dayOf(stage.server.clock.now()));
  const products = await addGoods(team.manager);
  const beats: Beat[] = [];
  for (const plan of BEATS) beats.push(await addBeat(stage, team, plan));
  return { ...stage, ...team, products, beats, storeUrl, wholesalers: await addWholesalers(owner, products) };
}
