import { duesAfter, owedOn, paidToAccount } from '@pedhi/core/rules/owed';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NO_PAYMENTS = { total: 0, held: 0, free: 0, refunded: 0 };
const owed = ({ payments = {}, ...facts }) =>
  owedOn({
    status: 'delivered',
    total: 1157_00,
    goodsBack: null,
    invoice: null,
    balance: 0,
    claimsAhead: 0,
    paidAtHandover: 0,
    ...facts,
    payments: { ...NO_PAYMENTS, ...payments },
  });

test("a return before the carrier's cash arrives leaves all of it due, and a refund owed", () => {
  expect(owed({ invoice: { net: 495_00, paid: 0, shared: false }, paidAtHandover: 1157_00 })).toMatchObject({
    amountDue: 0,
    withCarrier: 1157_00,
    owedBack: 662_00,
  });
});

test('an order that was paid, returned and refunded has nothing owing either way', () => {
  for (const paidAtHandover of [0, 295_00])
    expect(
      owed({
        status: 'returned',
        total: 295_00,
        paidAtHandover,
        payments: { total: 295_00, refunded: 295_00 },
      }),
    ).toMatchObject({ amountDue: 0, withCarrier: 0, owedBack: 0, refunded: 295_00 });
});

test("on an invoice for many orders, an order is due its own price, and the others' are earlier dues", () => {
  const invoice = { net: 3000_00, paid: 157_00, shared: true };
  expect(owed({ invoice, balance: 2843_00, payments: { total: 157_00 } })).toMatchObject({
    paid: 157_00,
    amountDue: 1000_00,
    earlierDues: 1843_00,
  });
  expect(owed({ invoice: { ...invoice, paid: 2900_00 }, balance: 100_00 })).toMatchObject({
    amountDue: 100_00,
    earlierDues: 0,
  });
});

test('what is paid, with the carrier and due comes to the price and what is owed back', () => {
  const paise = fc.nat(2000_00);
  fc.assert(
    fc.property(paise, paise, paise, paise, paise, (net, paid, free, refunded, paidAtHandover) => {
      const invoice = { net, paid: Math.min(net, paid), shared: false };
      const figures = owed({ invoice, paidAtHandover, payments: { free, refunded } });
      expect(figures.paid + figures.withCarrier + figures.amountDue).toBe(net + figures.owedBack);
      expect(Math.min(figures.amountDue, figures.owedBack)).toBe(0);
    }),
  );
});

test("earlier dues paid at a shop's first stop are not asked for at its second", () => {
  const unbilled = { amountDue: 236_00, earlierDues: 400_00, invoiced: false };
  expect(duesAfter(unbilled, paidToAccount(unbilled, 636_00))).toEqual({ amountDue: 236_00, earlierDues: 0 });
  expect(duesAfter(unbilled, paidToAccount(unbilled, 236_00)).earlierDues).toBe(400_00);

  // Each stop's earlier dues then hold the other's invoice.
  const billed = { amountDue: 236_00, earlierDues: 636_00, invoiced: true };
  expect(duesAfter(billed, paidToAccount(billed, 236_00))).toEqual({
    amountDue: 236_00,
    earlierDues: 400_00,
  });
  expect(duesAfter(billed, paidToAccount(billed, 872_00))).toEqual({ amountDue: 0, earlierDues: 0 });
});
