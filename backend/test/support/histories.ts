// Random histories of selling, buying and money, with their corrections, over two days.
import fc from 'fast-check';
import { expect } from 'vitest';
import { EFFORT } from '../../../test/support/effort.ts';
import { line, openBilling } from './billing.ts';
import { api, NOW, TODAY } from './sample-business.ts';

export const NEXT_DAY = '2026-08-13';
const reason = 'Entered by mistake';

const STEPS = {
  sell: ({ bill }, { amount, rate, other }) =>
    bill(
      [
        line({ unitPrice: amount, gstRate: rate, qty: 3 }),
        line({ unitPrice: 0 }),
        line({ priceIncludesTax: true }),
      ],
      { placeOfSupply: other ? '27' : '29' },
    ),
  cancel: ({ attempt, last }) => attempt(api.cancelInvoice, { id: last.sell?.id, reason }),
  credit: ({ tryToCredit, last }) => last.sell && tryToCredit(last.sell),
  discount: ({ attempt, lineOf }, { other }) =>
    attempt(api.createCreditNote, { ...lineOf(33), withoutGst: other }),
  debit: ({ attempt, lineOf }, { amount }) => attempt(api.createDebitNote, lineOf(amount)),
  pay: ({ pay }, { amount, other }) => pay(amount, { method: other ? 'upi' : 'cash' }),
  cheque: ({ pay }, { amount }) =>
    pay(amount, { method: 'bank', cheque: true, reference: String(100000 + amount) }),
  clear: ({ owner, last }) => last.cheque && owner.attempt(api.clearCheques, { ids: [last.cheque.id] }),
  bounce: ({ attempt, last }) => attempt(api.bounceCheque, { id: last.cheque?.id, reason, charge: 25_00 }),
  waive: ({ attempt, last }) => attempt(api.waiveBounceCharge, { id: last.cheque?.id }),
  reverse: ({ attempt, last }) => attempt(api.reversePayment, { id: last.pay?.id, reason }),
  refund: ({ attempt, customer }) =>
    attempt(api.createRefund, { customerId: customer.id, amount: 1_01, method: 'cash' }),
  buy: ({ owner, supplierId, productId, last }, { amount, rate, other }) =>
    owner.call(api.createPurchaseBill, {
      ...{ supplierId, number: `S-${(last.count += 1)}`, date: TODAY, freight: 7_77, billDiscount: 55 },
      lines: [
        { productId, qty: 7, freeQty: 1, unitPrice: amount, gstRate: rate, creditBlocked: other },
        { productId, qty: 2, unitPrice: 10_01, gstRate: 18 },
      ],
    }),
  unbuy: ({ attempt, last }) => attempt(api.cancelPurchaseBill, { id: last.buy?.id, reason }),
  sendBack: ({ attempt, productId, last }) =>
    attempt(api.createPurchaseReturn, {
      purchaseBillId: last.buy?.id,
      lines: [{ productId, qty: 1, position: 0 }],
    }),
  claim: ({ attempt, supplierId, last }, { rate }) =>
    attempt(api.createSupplierCreditNote, {
      supplierId,
      number: `C-${(last.count += 1)}`,
      date: TODAY,
      amount: 3_33,
      gstRate: rate,
    }),
  paySupplier: ({ owner, supplierId }, { amount }) =>
    owner.call(api.createSupplierPayment, { supplierId, amount, method: 'bank' }),
  spend: ({ attempt, last }, { amount, rate, other }) =>
    attempt(api.createExpense, {
      ...{ date: TODAY, category: 'rent', amount, method: 'cash', gstRate: rate, blocked: other },
      ...{ supplierGstin: '29AABCR1718E1ZL', billNumber: `E-${(last.count += 1)}` },
    }),
};

/** `check` is given the business at the end, and what `atNight` gave at the end of the first day. */
export async function forAnyHistory(server, numRuns, check, atNight = (_world) => {}) {
  const terms = fc.record({
    amount: fc.integer({ min: 1_00, max: 999_99 }),
    rate: fc.constantFrom(0, 5, 18),
    other: fc.boolean(),
  });
  const everyStep = [...Object.keys(STEPS), ...Object.keys(STEPS), 'sell', 'buy'];
  const steps = fc.shuffledSubarray(everyStep, { minLength: everyStep.length });
  const property = fc.asyncProperty(steps, fc.infiniteStream(terms), async (names, stream) => {
    server.clock.set(NOW);
    const billing = await openBilling(server, {}, { openingDues: 500_00 });
    const { owner } = billing;
    const last = { count: 0 };
    const supplier = await owner.call(api.createSupplier, {
      name: 'Mills',
      gstin: '29AABCR1718E1ZL',
      stateCode: '29',
      openingDues: 70_00,
    });
    const world = {
      ...{ ...billing, last, supplierId: supplier.id, productId: (await billing.addProduct()).id },
      // A step that has nothing to work on is refused, which is as good a history as any.
      attempt: async (endpoint, input) => {
        if ('id' in input && !input.id) return;
        expect((await owner.attempt(endpoint, input)).status).toBeLessThan(500);
      },
      lineOf: (amount) => ({
        invoiceId: last.sell?.id,
        reason,
        lines: [{ invoiceLineId: last.sell?.lines[0].id, amount }],
      }),
    };
    let night;
    for (const [index, name] of names.entries()) {
      if (index === 15) {
        night = await atNight(world);
        server.clock.set(`${NEXT_DAY}T05:30:00Z`);
      }
      last[name] = await STEPS[name](world, stream.next().value);
    }
    await check(world, night);
  });
  await fc.assert(property, {
    numRuns: numRuns * EFFORT,
    seed: Number(process.env.SEED ?? 1),
    endOnFailure: true,
  });
}
