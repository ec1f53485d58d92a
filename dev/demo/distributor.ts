// The main demo: a consumer-goods distributor, caught in the middle of a working day.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { routeApi } from '@pedhi/core/api/field/routes';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addMonths, monthOf } from '@pedhi/core/rules/calendar';
import type { Person } from '../server/client.ts';
import { orderByLink, visitLink } from './customer.ts';
import { beginBuying, tieUpBuying } from './distributor-buying.ts';
import { collectDues } from './distributor-collecting.ts';
import { RUNNING_OUT } from './distributor-goods.ts';
import { claimOnCompanies, correctPrices } from './distributor-notes.ts';
import { keepGodowns } from './distributor-godowns.ts';
import { liveThroughHistory } from './distributor-history.ts';
import { beginEInvoicing, visitPortal } from './distributor-portals.ts';
import { launchSchemes } from './distributor-schemes.ts';
import { type Distributor, setUpDistributor } from './distributor-setup.ts';
import { sellFromVans, takeGoodsBack } from './distributor-vans.ts';
import {
  basket,
  beatsOn,
  hourAt,
  idsOf,
  type Sale,
  schedule,
  sell,
  sellOnline,
  walkBeat,
} from './distributor-work.ts';
import { nth, OPENING_HOUR, type Stage } from './stage.ts';

const idOf = ({ products }: Distributor, wanted: string): string =>
  nth(
    products.filter(({ sku }) => sku === wanted),
    0,
  ).id;

async function tidyBooks(firm: Distributor): Promise<void> {
  const { owner, manager, accountant } = firm;
  firm.moveTo(0, OPENING_HOUR);
  await accountant.call(filedMonthApi.markMonthFiled, { month: addMonths(monthOf(firm.day(0)), -2) });
  await owner.call(memberApi.inviteMember, {
    email: 'farhan@pedhi.test',
    name: 'Farhan Ali',
    role: 'salesperson',
  });
  await manager.call(stockApi.writeOffStock, {
    id: idOf(firm, 'BIS-CAS'),
    qty: 12,
    reason: 'Carton crushed in the van',
  });
  for (const [sku, stock] of Object.entries(RUNNING_OUT))
    await manager.call(stockApi.countStock, {
      id: idOf(firm, sku),
      stock,
      reason: 'Old batch sent back to the depot',
    });

  // This outlet pays at the door, so what is credited to it can be handed back.
  const customerId = nth(nth(firm.beats, 0).outlets, 1).id;
  const { items } = await accountant.call(invoiceApi.listInvoices, { customerId, limit: 1 });
  const invoice = await accountant.call(invoiceApi.getInvoice, { id: nth(items, 0).id });
  const { total } = await accountant.call(creditNoteApi.createCreditNote, {
    invoiceId: invoice.id,
    reason: 'Packs were damp on arrival',
    lines: [{ invoiceLineId: nth(invoice.lines, 0).id, qty: 6 }],
  });
  await accountant.call(refundApi.createRefund, { customerId, amount: total, method: 'upi' });
}

async function sendVans(firm: Distributor, sales: Sale[]): Promise<void> {
  const { driver } = firm;
  firm.moveTo(0, 8.5);
  const drops = await schedule(firm, sales.slice(0, -2), driver, 0);
  await schedule(firm, sales.slice(-2), firm.secondDriver, 0);
  await driver.call(deliveryApi.startTrip, idsOf(drops));
  firm.moveTo(0, 9.4);
  await driver.call(deliveryApi.deliver, { id: nth(drops, 0).deliveryId, collected: nth(drops, 0).total });
  firm.moveTo(0, 10.3);
  await driver.call(deliveryApi.deliver, {
    id: nth(drops, 1).deliveryId,
    collected: 1500_00,
    parts: [
      { method: 'upi', amount: 1000_00 },
      { method: 'bank', cheque: true, amount: 500_00, reference: '220871', chequeBank: 'Canara Bank' },
    ],
    proofNote: 'Left with Ramesh at the counter',
  });
  firm.moveTo(0, 11.2);
  await driver.call(deliveryApi.failDelivery, { id: nth(drops, 2).deliveryId, reason: 'Shop closed' });
}

async function workBeats(firm: Distributor): Promise<void> {
  const beats = beatsOn(firm, 0);
  const { seller, outlets } = nth(beats, 0);
  for (const position of [0, 1]) {
    firm.moveTo(0, hourAt(position));
    for (const beat of beats) await sell(beat.seller, nth(beat.outlets, position), basket(firm));
  }
  firm.moveTo(0, hourAt(2));
  await seller.call(paymentApi.createPayment, {
    customerId: nth(outlets, 2).id,
    amount: 5000_00,
    method: 'cash',
  });
  await sell(seller, nth(outlets, 2), [...basket(firm), { productId: idOf(firm, 'OIL-GHE'), qty: 24 }]);
  firm.moveTo(0, hourAt(3));
  await seller.call(routeApi.recordNoOrder, { customerId: nth(outlets, 3).id, reason: 'Has enough stock' });
  for (const beat of beats) await walkBeat(firm, beat, 0, 4);
}

async function workOffice(firm: Distributor): Promise<void> {
  const { manager, accountant } = firm;
  const [interState, society] = [nth(firm.wholesalers, 0), nth(firm.wholesalers, 1)];
  firm.moveTo(0, 8.8);
  const twice = await sell(manager, interState, basket(firm));
  await manager.call(orderApi.cancelOrder, { id: twice.id, reason: 'Replaced by a larger order' });
  const larger = await sell(manager, interState, basket(firm, 8));
  await schedule(firm, [larger], firm.secondDriver, -1);
  await manager.call(orderApi.updateOrder, { id: larger.id, billDiscountPercent: 1.5 });
  firm.moveTo(0, 9.1);
  await orderByLink(
    await visitLink(firm.server.url, firm.owner, nth(nth(firm.beats, 0).outlets, 5).id),
    basket(firm),
  );
  firm.moveTo(0, 9.3);
  await manager.call(orderApi.createOrder, {
    customerId: society.id,
    lines: basket(firm, 6),
    billDiscount: 500_00,
    note: 'The secretary will confirm by evening.',
  });
  await accountant.call(paymentApi.createPayment, {
    customerId: society.id,
    amount: 25_000_00,
    method: 'bank',
    cheque: true,
    reference: '004512',
    chequeBank: 'Apex Co-operative Bank',
    chequeDate: firm.day(0),
  });
  await accountant.call(paymentApi.createPayment, {
    customerId: interState.id,
    amount: 12_500_00,
    method: 'bank',
    reference: 'NEFT48210937',
  });
  const debtor = nth((await accountant.call(ledgerApi.listLedger, {})).items, 1);
  await accountant.call(paymentApi.createPayment, {
    customerId: debtor.id,
    amount: Math.min(4000_00, debtor.balance),
    method: 'card_link',
  });
}

export async function seedDistributor(stage: Stage, owner: Person): Promise<void> {
  const firm = await setUpDistributor(stage, owner);
  const buying = await beginBuying(firm);
  const yesterdays = await liveThroughHistory(firm, buying);
  await tieUpBuying(firm, buying);
  await collectDues(firm);
  await beginEInvoicing(firm);
  await tidyBooks(firm);
  await keepGodowns(firm);
  await sellFromVans(firm);
  await launchSchemes(firm, (sku) => idOf(firm, sku));
  await correctPrices(firm);
  await claimOnCompanies(firm, buying);
  await workOffice(firm);
  await sellOnline(firm, 0, 9.5);
  await sendVans(firm, yesterdays);
  await workBeats(firm);
  await takeGoodsBack(firm);
  await visitPortal(firm);
}
