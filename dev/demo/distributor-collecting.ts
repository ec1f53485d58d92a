// The demo distributor's collecting: old bills, cheques in every stage, reminders and the nightly mail.
import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { type Payment, paymentApi } from '@pedhi/core/api/billing/payments';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { daySummaryApi } from '@pedhi/core/api/office/day-summary';
import { DISTRIBUTOR, type Distributor } from './distributor-setup.ts';
import { nth } from './stage.ts';

const BANKS = ['Canara Bank', 'State Bank of India', 'Karnataka Bank', 'HDFC Bank'];

/** For each cheque: how many days ago it was taken, and the day that it is dated. */
const CHEQUES = [
  { taken: 6, dated: 6 },
  { taken: 6, dated: 6 },
  { taken: 3, dated: 3 },
  { taken: 3, dated: 3 },
  { taken: 1, dated: 0 },
  { taken: 1, dated: -10 },
];

async function dateOpeningDues({ accountant, beats, day }: Distributor): Promise<void> {
  for (const [place, { id }] of beats.flatMap(({ outlets }) => outlets).entries()) {
    const { undated } = await accountant.call(ledgerApi.getOpeningBills, { id });
    if (undated === 0) continue;
    const bills = [undated - 2500_00, 2500_00].map((amount, newer) => ({
      number: `KD/${1800 + place + 60 * newer}`,
      date: day(DISTRIBUTOR.age + 40 - 25 * newer),
      amount,
    }));
    await accountant.call(ledgerApi.setOpeningBills, { id, bills });
  }
}

async function bankCheques(firm: Distributor): Promise<void> {
  const { accountant, random } = firm;
  const { items: debtors } = await accountant.call(ledgerApi.listLedger, {});
  const outletIds = new Set(firm.beats.flatMap(({ outlets }) => outlets.map(({ id }) => id)));
  const payers = debtors.filter(({ id }) => outletIds.has(id)).slice(2);
  const cheques: Payment[] = [];
  for (const [place, { taken, dated }] of CHEQUES.entries()) {
    const { id: customerId } = nth(payers, place);
    const oldest = nth((await accountant.call(ledgerApi.getUnpaidBills, { id: customerId })).bills, 0);
    firm.moveTo(taken, 17);
    cheques.push(
      await accountant.call(paymentApi.createPayment, {
        customerId,
        billIds: [oldest.id],
        amount: oldest.amount,
        method: 'bank',
        cheque: true,
        reference: String(random.between(100_000, 899_999)),
        chequeBank: nth(BANKS, place),
        chequeDate: firm.day(dated),
      }),
    );
  }
  const ids = cheques.map(({ id }) => id);
  firm.moveTo(5, 11);
  await accountant.call(chequeApi.createDepositSlip, { ids: ids.slice(0, 2) });
  firm.moveTo(2, 11);
  await accountant.call(chequeApi.clearCheques, { ids: ids.slice(0, 1) });
  await accountant.call(chequeApi.bounceCheque, {
    id: nth(ids, 1),
    reason: 'Not enough funds',
    charge: 350_00,
  });
  await accountant.call(chequeApi.createDepositSlip, { ids: ids.slice(2, 4) });
}

export async function collectDues(firm: Distributor): Promise<void> {
  const { owner, accountant } = firm;
  await dateOpeningDues(firm);
  await bankCheques(firm);
  firm.moveTo(1, 17.5);
  const { items: overdue } = await accountant.call(reminderApi.listOverdue, {});
  await accountant.call(reminderApi.shareReminder, { id: nth(overdue, 0).id });
  firm.moveTo(0, 8);
  await owner.call(daySummaryApi.setDaySummary, { on: true });
}
