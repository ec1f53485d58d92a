import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { afterEach, describe, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { openDepot } from '../../../test/support/deliveries.ts';
import { line } from '../support/billing.ts';
import { testServer } from '../support/server.ts';
import { codeOf, deliver, openVan } from '../support/vans.ts';

const server = testServer();

afterEach(async () => {
  server.clock.set(null);
  expect(await brokenRules(server.databaseUrl)).toEqual({});
});

describe('returns from outlets', () => {
  test('goods are credited on the bills that sold them, at their prices, and stocked in their condition', async () => {
    const firm = await openVan(server);
    const { owner, customerId, productId } = firm;
    const driver = await firm.join('delivery');
    expect(await codeOf(firm.takeBack([[1, 'damaged']], driver))).toBe('not_found');
    const typed = await owner.call(invoiceApi.createInvoice, {
      customerId,
      fromStock: true,
      lines: [line({ productId, qty: 2, unit: 'pcs', unitPrice: 50_00, gstRate: 18 })],
    });
    const { invoice } = await deliver(firm, 4, 100_00, { driver });
    const { order: unbilled } = await deliver(firm, 3, 200_00, { invoiced: false });
    await owner.call(orderApi.createOrder, { customerId, lines: [{ productId, qty: 9 }], confirm: true });
    expect((await driver.call(outletReturnApi.listReturnableProducts, {})).items).toMatchObject([
      { id: productId },
    ]);

    const request = await firm.takeBack(
      [
        [2, 'saleable'],
        [9, 'damaged'],
      ],
      driver,
    );
    expect(await firm.balance()).toBe(590_00);
    const preview = await owner.call(outletReturnApi.getOutletReturn, request);
    expect(preview.lines).toMatchObject([
      { value: 400_00, unmatchedQty: 0 },
      { value: 700_00, unmatchedQty: 2 },
    ]);

    const approved = await firm.approve(request, { lines: [{ position: 1, qty: 8, condition: 'expired' }] });
    expect(approved.credits).toMatchObject([
      { saleNumber: unbilled.number, total: null },
      { saleNumber: invoice.number, total: 472_00 },
      { saleNumber: typed.number, total: 118_00 },
    ]);
    expect(approved.lines[1]).toMatchObject({
      reportedQty: 9,
      qty: 8,
      unmatchedQty: 1,
      condition: 'expired',
    });
    expect(await firm.balance()).toBe(0);
    expect(await firm.levels()).toEqual(['Main godown expired 8', 'Main godown saleable 93']);
    expect((await owner.call(orderApi.getOrder, unbilled)).status).toBe('returned');
    expect((await driver.call(outletReturnApi.getOutletReturn, request)).credits).toEqual([]);
  });

  test('a bill is never credited beyond what is left, whoever has credited it and however many approve', async () => {
    const firm = await openVan(server);
    const { owner } = firm;
    const { invoice } = await deliver(firm, 10, 100_00);
    await owner.call(creditNoteApi.createCreditNote, {
      invoiceId: invoice.id,
      reason: 'Short supply',
      lines: [{ invoiceLineId: invoice.lines[0].id, qty: 2 }],
    });
    const [first, second] = [await firm.takeBack([[5, 'damaged']]), await firm.takeBack([[5, 'damaged']])];
    expect(
      await codeOf(firm.approve(first, { lines: [{ position: 0, qty: 6, condition: 'damaged' }] })),
    ).toBe('more_than_reported');
    const outcomes = await Promise.all(
      [first, first, second].map((request) => codeOf(firm.approve(request))),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'accepted', 'outlet_return_decided']);
    expect(await owner.call(invoiceApi.getInvoice, invoice)).toMatchObject({ credited: 1180_00 });

    const { id } = await firm.takeBack([[1, 'saleable']]);
    await owner.call(outletReturnApi.rejectOutletReturn, { id, reason: 'Recorded twice' });
    expect(await codeOf(firm.approve({ id }))).toBe('outlet_return_decided');
    expect(await firm.levels()).toEqual(['Main godown damaged 10', 'Main godown saleable 90']);
  });
});

test("a driver's returnable products are all that their own stops have ordered, once each", async () => {
  const { owner, driver, addProduct, addCustomer, takeOrder, schedule } = await openDepot(server);
  const goods = [];
  for (const name of ['Atta', 'Besan', 'Chana', 'Dal', 'Elaichi']) goods.push(await addProduct({ name }));
  const [atta, besan, , dal, elaichi] = goods.map(({ id }) => ({ productId: id, qty: 1 }));
  await schedule({ lines: [atta, elaichi] });
  await takeOrder({ lines: [atta, dal] });
  await takeOrder({ customerId: (await addCustomer({ name: 'Not a stop' })).id, lines: [besan] });
  await owner.call(productApi.updateProduct, { id: dal.productId, archived: true });
  const { items } = await driver.call(outletReturnApi.listReturnableProducts, {});
  expect(items.map(({ name }) => name)).toEqual(['Atta', 'Dal', 'Elaichi']);
});
