import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { openBooks } from '../../support/books.ts';
import { openBeat } from '../../support/field.ts';
import { expect, test } from '../support/test.ts';

test('25 cheques are cleared in 4 taps from Home', async ({ server, app }) => {
  const { owner, join, pay, balance } = await openBooks(server, {}, { openingDues: 5000_00 });
  const cheques = await Promise.all(
    Array.from({ length: 26 }, (_, place) =>
      pay(100_00, { method: 'bank', cheque: true, reference: `10${place}` }),
    ),
  );
  await owner.call(chequeApi.createDepositSlip, { ids: cheques.slice(1).map(({ id }) => id) });
  await app.openAs(await join('accountant'));

  await app.page.getByRole('navigation').getByRole('link', { name: 'Payments' }).click();
  await app.choose('Cheques');
  await app.tap('Clear 25');
  await app.tap('Clear 25');
  await expect(app.text('25 cheques cleared')).toBeVisible();
  expect(await balance()).toBe(2500_00);
});

test('with no signal, a salesperson sees the bills and collects a split against one of them', async ({
  server,
  app,
}) => {
  const { owner, seller, outlet } = await openBeat(server);
  const ago = (days) => addDays(dayOf(new Date()), -days);
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'kaveri@okbank' });
  const bills = [
    { number: 'OLD-1', date: ago(60), amount: 300_00 },
    { number: 'OLD-2', date: ago(20), amount: 500_00 },
  ];
  await owner.call(ledgerApi.setOpeningBills, { id: outlet.id, bills });
  await app.openAs(seller, `/visit/${outlet.id}`);
  await expect(app.row('OLD-1')).toContainText('60 days old');
  await app.page.context().setOffline(true);

  await app.row('OLD-2').click();
  await expect(app.field('Amount')).toHaveValue('500');
  await app.choose('Split');
  await app.fill('By UPI', '150');
  await app.fill('By cheque', '200');
  await app.fill('Cheque number', '004512');
  await expect(app.page.getByRole('img', { name: 'Scan to pay ₹150' })).toBeVisible();
  await app.tap('Record payment');
  await expect(app.row('OLD-2')).toContainText('₹200');
  await expect(app.text('Cheques for ₹200 are taken')).toBeVisible();

  await app.page.context().setOffline(false);
  await expect
    .poll(() => owner.call(ledgerApi.getUnpaidBills, { id: outlet.id }))
    .toMatchObject({ bills: [{ amount: 300_00 }, { amount: 200_00 }], chequesPending: 200_00 });
});
