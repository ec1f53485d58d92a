// What each picture shows. One that is named after a page of docs/using opens that page.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { routeApi } from '@pedhi/core/api/field/routes';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { dayOf } from '@pedhi/core/rules/calendar';
import { TEAM } from '../demo/distributor-people.ts';
import { VAN_SELLER } from '../demo/distributor-vans.ts';
import { OWNER } from '../demo/seed.ts';
import { nth } from '../demo/stage.ts';
import { STORE_SLUG } from '../demo/store.ts';
import type { Person } from '../server/client.ts';
import type { Visitor } from './visitor.ts';

export interface Scene {
  name: string;
  /** Nobody is signed in without it. */
  email?: string;
  path: string;
  onComputer?: boolean;
  /** What to tap and type first. It saves nothing, so that scenes can be taken in any order. */
  prepare?: (visitor: Visitor) => Promise<void>;
}

/** The scenes that stand side by side in the README's picture. */
export const README_SCENES = ['home', 'orders', 'round', 'profit', 'storefront'];

const PRICE_LIST = `Item Name,HSN,Unit,Rate,GST %,Stock
Kesari Rose Soap 100 g,34011190,Pcs,29.50,5,720
Ajji Rasam Powder 100 g,09109100,Pcs,38,5,480
Sona Masoori Rice,10063020,Kgs,58,0,1200`;

async function choosePriceList(visitor: Visitor): Promise<void> {
  const choosing = visitor.page.waitForEvent('filechooser');
  await visitor.tap('Choose a file');
  const chooser = await choosing;
  await chooser.setFiles({ name: 'price-list.csv', mimeType: 'text/csv', buffer: Buffer.from(PRICE_LIST) });
  await visitor.button('Import').waitFor();
}

/** Both work in the demo distributor, and find the records to show. */
export async function scenesOf(owner: Person, seller: Person): Promise<Scene[]> {
  const first = async <Item>(list: Promise<{ items: Item[] }>): Promise<Item> => nth((await list).items, 0);
  const route = await first(seller.call(routeApi.listRoutes, { date: dayOf(new Date()) }));
  const invoice = await first(owner.call(invoiceApi.listInvoices, { status: 'overdue' }));
  const order = await first(owner.call(orderApi.listOrders, { status: 'confirmed', source: 'field' }));
  const parcel = await first(owner.call(orderApi.listOrders, { status: 'confirmed', source: 'store' }));
  const bill = await first(owner.call(purchaseBillApi.listPurchaseBills, {}));
  const product = await first(owner.call(productApi.listProducts, { q: 'Sunflower' }));
  const goodsBack = await first(owner.call(outletReturnApi.listOutletReturns, {}));
  const trip = await first(owner.call(vanApi.listVanTrips, { status: 'out' }));
  const vanSale = nth((await owner.call(vanApi.getVanTrip, trip)).sales, 0);
  const link = await owner.call(reminderApi.makeCustomerLink, { id: order.customerId });

  const by = (email: string | undefined, scenes: Scene[]): Scene[] =>
    scenes.map((scene) => ({ ...scene, email }));
  return [
    ...by(undefined, [
      { name: 'account', path: '/sign-in', prepare: (visitor) => visitor.fill('Email', 'meera@example.com') },
      { name: 'customer-link', path: `${new URL(link.url).pathname}/goods` },
      { name: 'storefront', path: `/store/${STORE_SLUG}` },
      {
        name: 'store-sizes',
        path: `/store/${STORE_SLUG}?q=kurta`,
        prepare: ({ page }) => page.getByRole('link', { name: /^Choose/ }).click(),
      },
    ]),
    ...by(OWNER.email, [
      { name: 'home', path: '/' },
      {
        name: 'business-and-team',
        path: '/member/new',
        async prepare(visitor) {
          await visitor.fill('Name', 'Ravi Kumar');
          await visitor.fill('Email', 'ravi@example.com');
          await visitor.choose('Salesperson');
        },
      },
      { name: 'reports', path: '/report/sales?by=product', onComputer: true },
      { name: 'profit', path: '/report/profit' },
      { name: 'web-app', path: `/invoices?openRecord=${invoice.id}`, onComputer: true },
      {
        name: 'keyboard',
        path: '/invoice/new',
        onComputer: true,
        async prepare({ page }) {
          const { items } = await owner.call(productApi.listProducts, { limit: 30 });
          const lines = items
            .filter(({ stock }) => stock >= 12)
            .slice(0, 7)
            .map(({ sku }, place) => `${sku}\n${12 - place}\n`);
          await page.getByRole('textbox', { name: 'Customer' }).waitFor();
          await page.keyboard.type(`${invoice.buyer.name}\n${lines.join('')}`);
          await page.getByText(/7 items · with/).waitFor();
        },
      },
    ]),
    ...by(TEAM.manager.email, [
      { name: 'orders', path: `/order/new?customerId=${order.customerId}&repeat=1` },
      { name: 'products-and-customers', path: `/product/${product.id}/edit` },
      { name: 'stock', path: '/stock-count' },
      { name: 'schemes', path: '/schemes' },
      { name: 'outlet-returns', path: `/outlet-return/${goodsBack.id}` },
      { name: 'coupons', path: '/coupons' },
      { name: 'store', path: `/shipment/${parcel.id}` },
      { name: 'import', path: '/import-file/products', prepare: choosePriceList },
      { name: 'import-lists', path: '/import' },
      { name: 'round', path: '/deliveries' },
    ]),
    ...by(TEAM.accountant.email, [
      { name: 'invoices', path: `/invoice/new?orderId=${order.id}` },
      { name: 'payments', path: `/payment/new?customerId=${nth(route.customerIds, 3)}` },
      { name: 'buying', path: `/purchase-bill/${bill.id}` },
      {
        name: 'cash-and-bank',
        path: '/expense/new',
        async prepare(visitor) {
          await visitor.pick('Spent on', 'Fuel');
          await visitor.fill('Amount paid', '2400');
        },
      },
      { name: 'tally', path: '/report/tally' },
      { name: 'e-invoices', path: '/needs-irn' },
    ]),
    ...by(TEAM.seller.email, [
      { name: 'field-work', path: '/my-day' },
      { name: 'collecting', path: `/visit/${nth(route.customerIds, 4)}` },
    ]),
    ...by(VAN_SELLER.email, [
      { name: 'van-sales', path: `/van-sale/new?customerId=${vanSale.customerId}&repeat=1` },
    ]),
    ...by(TEAM.driver.email, [{ name: 'deliveries', path: '/deliveries' }]),
  ];
}
