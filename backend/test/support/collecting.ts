// A cheque dated today, and a customer's unpaid bills and statement in short.
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';

export const TODAY = dayOf(new Date());
export const ago = (days) => addDays(TODAY, -days);
export const CHEQUE = {
  method: 'bank',
  cheque: true,
  reference: '004512',
  chequeBank: 'Canara Bank',
  chequeDate: TODAY,
};

export async function unpaid({ owner, customerId }) {
  const { bills } = await owner.call(ledgerApi.getUnpaidBills, { id: customerId });
  return bills.map(({ number, kind, amount }) => [number ?? kind, amount]);
}

export async function statement({ owner, customerId }) {
  const { lines } = await owner.call(ledgerApi.getStatement, { id: customerId });
  return lines.map(({ kind, amount }) => [kind, amount]);
}
