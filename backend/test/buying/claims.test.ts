import { describe, expect, test } from 'vitest';
import { api } from '../support/sample-business.ts';
import { openBuying, TODAY } from '../support/buying.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const reason = 'Mistake';

describe('a claim', () => {
  async function openClaims() {
    const business = await openBuying(server);
    const { owner, supplierId, productId, buy } = business;
    await owner.call(api.updateProduct, { id: productId, company: 'Mysore' });
    const bill = await buy({ qty: 100 });
    const claimed = { supplierId, company: 'MYSORE', from: '2026-08-01', to: TODAY };
    let notes = 0;
    return {
      ...{ ...business, bill },
      spoil: (qty, to = 'damaged') => owner.call(api.setAsideStock, { id: productId, qty, to, reason }),
      claim: (more) => owner.attempt(api.createClaim, { ...claimed, ...more }),
      left: async () =>
        (await owner.call(api.previewClaim, claimed)).lines.map(({ kind, qty, amount }) => [
          kind,
          qty,
          amount,
        ]),
      enterNote: (amount, claimId) =>
        owner.call(api.createSupplierCreditNote, {
          supplierId,
          number: `C${++notes}`,
          date: TODAY,
          amount,
          claimId,
        }),
    };
  }

  test('takes what schemes gave on invoices, less what was credited, and never twice', async () => {
    const { owner, productId, addCustomer, claim, left } = await openClaims();
    const days = { name: 'Offer', productId, from: TODAY, to: TODAY };
    await owner.call(api.createScheme, { ...days, buy: 10, free: 1 });
    await owner.call(api.createScheme, {
      ...days,
      kind: 'quantity_slabs',
      slabs: [{ from: 20, percent: 5 }],
    });
    const order = { customerId: (await addCustomer()).id, lines: [{ productId, qty: 30 }] };
    const { id: orderId } = await owner.call(api.createOrder, { ...order, confirm: true });
    expect(await left()).toEqual([]);
    const invoice = await owner.call(api.createInvoice, { orderId });
    const [{ id: invoiceLineId, discount }] = invoice.lines;
    await owner.call(api.createCreditNote, {
      invoiceId: invoice.id,
      reason,
      lines: [{ invoiceLineId, qty: 10 }],
    });
    expect(await left()).toEqual([
      ['free_goods', 2, 100_00],
      ['scheme_discount', 0, (discount * 2) / 3],
    ]);

    const replies = await times(3, () => claim());
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(await left()).toEqual([]);
  });

  test('takes spoilt goods unless they went back, and frees them when cancelled', async () => {
    const { owner, bill, productId, spoil, claim, left } = await openClaims();
    await spoil(10);
    await spoil(2, 'expired');
    await owner.call(api.writeOffStock, { id: productId, qty: 3, condition: 'damaged', reason });
    const back = { purchaseBillId: bill.id, condition: 'damaged', lines: [{ productId, qty: 4 }] };
    await owner.call(api.createPurchaseReturn, back);
    const { body: made } = await claim({ kinds: ['damaged'] });
    expect(made).toMatchObject({ number: 'CL-1', status: 'open', total: 300_00, lines: [{ qty: 6 }] });
    expect((await owner.call(api.printClaim, made)).content).toContain('Damaged goods');
    await spoil(1);
    expect(await left()).toEqual([
      ['expired', 2, 100_00],
      ['damaged', 1, 50_00],
    ]);
    await owner.call(api.cancelClaim, { id: made.id, reason });
    expect((await left())[1]).toEqual(['damaged', 7, 350_00]);
  });

  test('is settled by credit notes, and opens again when one is cancelled', async () => {
    const { owner, spoil, claim, enterNote, owed } = await openClaims();
    await spoil(10);
    const { id } = (await claim()).body;
    const standing = async () => [
      (await owner.call(api.getClaim, { id })).status,
      (await owner.call(api.listClaims, { awaited: true })).items.length,
    ];
    const first = await enterNote(300_00, id);
    expect(await standing()).toEqual(['partly_settled', 1]);
    expect(await owner.attempt(api.cancelClaim, { id, reason })).toMatchObject(
      refused(409, 'claim_has_credit_note'),
    );
    await owner.call(api.closeClaim, { id, reason });
    expect(await standing()).toEqual(['closed', 0]);
    await owner.call(api.cancelSupplierNote, { id: first.id, reason });
    expect(await standing()).toEqual(['open', 1]);
    await owner.call(api.linkClaimNote, { id, noteId: (await enterNote(500_00)).id, settles: true });
    expect(await standing()).toEqual(['settled', 0]);
    expect(await owed()).toBe(5400_00);
  });
});
