import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { reportApi } from '@pedhi/core/api/office/reports';
import { addMonths, dayOf, monthOf, startOfDay } from '@pedhi/core/rules/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EFFORT } from '../../../test/support/effort.ts';
import { openWith, payForOrder } from '../support/money.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const MONTHS = [-2, -1].map((back) => addMonths(monthOf(dayOf(new Date())), back));
const BUYERS = [
  { stateCode: '29', gstin: '29AABCR1718E1ZL' },
  { stateCode: '27', gstin: '27AAPFU0939F1ZV' },
  { stateCode: '29' },
  { stateCode: '33' },
];
const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const choose = (items, pick) => items[pick % items.length];

// Up to ₹3 lakh a line, so that some invoices to consumers are large ones.
const line = fc.record({
  qty: fc.integer({ min: 1, max: 6000 }).map((thousandths) => thousandths / 1000),
  unitPrice: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 600_00 }) },
    { weight: 1, arbitrary: fc.constant(49_999_99) },
  ),
  gstRate: fc.constantFrom(0, 5, 18, 40),
  priceIncludesTax: fc.boolean(),
});

/** Each step does something to one customer's books, and notes what it made in `made`. */
const STEPS = {
  async invoice({ owner, customerId, made }, { lines }) {
    const typed = lines.map((terms) => ({ ...terms, description: 'Rice', hsn: '1006', unit: 'kg' }));
    made.invoices.push(await owner.call(invoiceApi.createInvoice, { customerId, lines: typed }));
  },
  async cancel({ owner, made }, { pick }) {
    const invoice = choose(made.invoices, pick);
    if (!invoice) return;
    const { status } = await owner.attempt(invoiceApi.cancelInvoice, { id: invoice.id, reason: 'Mistake' });
    expect(status).toBe(
      invoice.cancelled || made.notes.some(({ invoiceId }) => invoiceId === invoice.id) ? 409 : 200,
    );
    invoice.cancelled ||= status === 200;
  },
  async credit({ owner, made }, { pick, flag }) {
    const invoice = choose(
      made.invoices.filter(({ cancelled, orderId }) => !cancelled && !orderId),
      pick,
    );
    if (!invoice) return;
    const { id, qty } = choose(invoice.lines, pick);
    const lines = [{ invoiceLineId: id, qty: flag ? qty : Math.ceil((qty * 1000) / 3) / 1000 }];
    const { status, body } = await owner.attempt(creditNoteApi.createCreditNote, {
      invoiceId: invoice.id,
      reason: 'Returned',
      lines,
    });
    if (status === 201) made.notes.push(body);
    else expect(body.code).toBe('more_than_left');
  },
  async pay({ owner, customerId, made }, { pick, flag, amount }) {
    const invoiceId = flag
      ? choose(
          made.invoices.filter(({ cancelled }) => !cancelled),
          pick,
        )?.id
      : undefined;
    const cheque = pick % 4 === 3;
    made.payments.push(
      await owner.call(paymentApi.createPayment, { customerId, invoiceId, amount, method: 'bank', cheque }),
    );
  },
  async settle({ owner, made }, { pick, flag }) {
    const payment = choose(
      made.payments.filter(({ status }) => status === 'pending'),
      pick,
    );
    if (!payment) return;
    await owner.call(flag ? paymentApi.settlePayment : paymentApi.failPayment, {
      id: payment.id,
      reason: 'Bounced',
    });
    payment.status = flag ? 'captured' : 'failed';
  },
  async reverse({ owner, made }, { pick }) {
    const payment = choose(
      made.payments.filter(({ status }) => status === 'captured'),
      pick,
    );
    if (!payment) return;
    await owner.call(paymentApi.reversePayment, { id: payment.id, reason: 'Mistake' });
    payment.status = 'failed';
  },
  async refund({ owner, customerId, made }, { flag, amount: asked }) {
    const credit = -owedByDocuments(made) - heldForOrders(made);
    const amount = flag && credit > 0 ? credit : asked;
    const { status, body } = await owner.attempt(refundApi.createRefund, {
      customerId,
      amount,
      method: 'cash',
    });
    expect(status).toBe(amount <= credit ? 201 : 409);
    if (status === 201) made.refunds.push(body);
  },
  async open({ business, customerId, made }, { flag, amount }) {
    made.opening = flag ? amount : -amount;
    await openWith(server, business, customerId, made.opening);
  },
  async prepayOrder({ business, owner, customerId, productId, made }, { amount }) {
    const order = await owner.call(orderApi.createOrder, {
      customerId,
      lines: [{ productId, qty: 8 }],
      confirm: true,
    });
    made.openOrderIds.push(order.id);
    made.payments.push(await payForOrder(server, business, order, amount));
  },
  async closeOrder({ owner, made }, { pick }) {
    const orderId = made.openOrderIds.shift();
    if (!orderId) return;
    if (pick % 3 === 2) await owner.call(orderApi.cancelOrder, { id: orderId });
    else made.invoices.push(await owner.call(invoiceApi.createInvoice, { orderId }));
  },
};

const step = fc.record({
  kind: fc.constantFrom('invoice', 'invoice', 'pay', 'pay', 'credit', 'refund', ...Object.keys(STEPS)),
  who: fc.nat(1),
  pick: fc.nat(59),
  flag: fc.boolean(),
  amount: fc.integer({ min: 1, max: 2000_00 }),
  lines: fc.array(line, { minLength: 1, maxLength: 3 }),
});

const live = (invoices) => invoices.filter(({ cancelled }) => !cancelled);
const captured = (payments) => payments.filter(({ status }) => status === 'captured');

function owedByDocuments({ opening, invoices, notes, payments, refunds }) {
  const billed = sum(live(invoices), ({ total }) => total) - sum(notes, ({ total }) => total);
  return (
    opening + billed - sum(captured(payments), ({ amount }) => amount) + sum(refunds, ({ amount }) => amount)
  );
}

function heldForOrders({ payments, openOrderIds }) {
  return sum(captured(payments), ({ orderId, amount }) => (openOrderIds.includes(orderId) ? amount : 0));
}

async function expectBalanceToAgree({ owner, customerId: id, made }) {
  const owed = owedByDocuments(made);
  const statement = await owner.call(ledgerApi.getStatement, { id });
  const { ageing, advance, held } = await owner.call(ledgerApi.getStanding, { id });
  expect((await owner.call(customerApi.getCustomer, { id })).balance).toBe(owed);
  expect(statement.lines.at(-1)?.balance ?? 0).toBe(owed);
  expect((await owner.call(ledgerApi.getStatement, { id, from: `${MONTHS[1]}-01` })).closing).toBe(owed);
  expect(sum(Object.values(ageing), (amount) => amount) - advance - held).toBe(owed);
  expect(held).toBe(heldForOrders(made));
}

const MISALLOCATED = `
  with net as (select * from allocations where business_id = $1)
  select id from invoices where business_id = $1 and (
    paid <> (select coalesce(sum(amount), 0) from net where invoice_id = invoices.id)
    or credited <> (select coalesce(sum(total), 0) from credit_notes where invoice_id = invoices.id)
    or case when status = 'cancelled' then paid <> 0
      else paid + credited > total or (status = 'paid') <> (paid + credited = total) end)
  union all select id from payments where business_id = $1 and
    unallocated + (select coalesce(sum(amount), 0) from net where payment_id = payments.id)
      <> case when status = 'captured' then amount else 0 end
  union all select id from refunds where business_id = $1 and
    uncovered + (select sum(amount) from net where refund_id = refunds.id) <> amount`;

const TAXES = { taxable: 'txval', cgst: 'camt', sgst: 'samt', igst: 'iamt' };
const eachTax = (amountOf) => Object.fromEntries(Object.keys(TAXES).map((name) => [name, amountOf(name)]));

/** Adds up, in paise, every figure of these names anywhere in part of the portal's JSON. */
function filed(part, ...names) {
  return sum(Object.entries(part ?? {}), ([name, value]) => {
    if (names.includes(name)) return Math.round(value * 100);
    return typeof value === 'object' ? filed(value, ...names) : 0;
  });
}

async function expectReturnsToAgree(owner, month, everyoneMade) {
  const linesOf = (documents, sign) =>
    documents
      .filter(({ issuedOn }) => issuedOn.startsWith(month))
      .flatMap(({ lines }) => lines.map((sold) => ({ ...sold, sign })));
  const lines = everyoneMade.flatMap(({ invoices, notes }) => [
    ...linesOf(live(invoices), 1),
    ...linesOf(notes, -1),
  ]);
  const net = (some) => eachTax((name) => sum(some, (sold) => (sold.sign ?? 1) * sold[name]));

  const { rows } = await owner.call(reportApi.getGstReport, { month });
  for (const rate of [0, 5, 18, 40]) {
    const atRate = ({ gstRate }) => gstRate === rate;
    expect(net(rows.filter(atRate))).toEqual(net(lines.filter(atRate)));
  }

  const { b2b, b2cl, b2cs, cdnr, cdnur, nil, hsn } = await owner.call(reportApi.getGstr1, { month });
  const supplies = eachTax(
    (name) => filed([b2b, b2cl, b2cs], TAXES[name]) - filed([cdnr, cdnur], TAXES[name]),
  );
  supplies.taxable += filed(nil, 'nil_amt', 'expt_amt', 'ngsup_amt');
  expect(supplies).toEqual(net(lines));
  expect(eachTax((name) => filed(hsn, TAXES[name]))).toEqual(net(lines));
}

async function playAndCheck(buyers, steps) {
  server.clock.set(null);
  const business = await server.openBusiness();
  const { owner } = business;
  const productId = (await business.addProduct({ openingStock: 1000 })).id;
  const accounts = [];
  for (const buyer of buyers) {
    const made = { opening: 0, invoices: [], notes: [], payments: [], refunds: [], openOrderIds: [] };
    accounts.push({ business, owner, productId, customerId: (await business.addCustomer(buyer)).id, made });
  }
  for (const [index, { kind, who, ...choices }] of steps.entries()) {
    server.clock.set(startOfDay(`${MONTHS[index < steps.length / 2 ? 0 : 1]}-15`));
    await STEPS[kind](accounts[who], choices);
  }

  for (const account of accounts) await expectBalanceToAgree(account);
  expect(await server.sql(MISALLOCATED, [business.id])).toEqual([]);
  const everyoneMade = accounts.map(({ made }) => made);
  for (const month of MONTHS) await expectReturnsToAgree(owner, month, everyoneMade);
}

test(
  'after any run of billing and payments, balances, allocations and returns agree to the paisa',
  { timeout: 600_000 },
  async () => {
    const buyers = fc.shuffledSubarray(BUYERS, { minLength: 2, maxLength: 2 });
    const steps = fc.array(step, { minLength: 1, maxLength: 120, size: 'max' });
    await fc.assert(fc.asyncProperty(buyers, steps, playAndCheck), {
      numRuns: 6 * EFFORT,
      unbiased: true,
      interruptAfterTimeLimit: 300_000,
    });
  },
);
