// Every voucher of a range, a batch at a time.
import { refuseTally } from '@pedhi/core/api/office/tally';
import { sumBy } from '@pedhi/core/rules/exact';
import type { Scope } from '../../../db/scope.ts';
import {
  depositVouchers,
  expenseVouchers,
  purchaseVouchers,
  supplierNoteVouchers,
  supplierPaymentVouchers,
  transferVouchers,
} from './buying-vouchers.ts';
import { creditNoteVouchers, customerMoneyVouchers, invoiceVouchers } from './sales-vouchers.ts';
import type { BookVoucher, Found, VoucherDays } from './sources.ts';

/** Bills come before what goes against them. */
const SOURCES = [
  invoiceVouchers,
  purchaseVouchers,
  creditNoteVouchers,
  supplierNoteVouchers,
  customerMoneyVouchers,
  supplierPaymentVouchers,
  expenseVouchers,
  transferVouchers,
  depositVouchers,
];

/** A document of no value, such as a bill of free goods alone, has no voucher. */
export async function* vouchersIn(scope: Scope, period: VoucherDays): AsyncGenerator<BookVoucher[]> {
  const { most = Infinity } = period;
  const found: Found[] = [];
  for (const source of SOURCES) {
    found.push(await source(scope, period));
    if (sumBy(found, ({ count }) => count) > most) throw refuseTally.too_many_vouchers();
  }
  const batches = found.flatMap((each) => each.batches);
  for (const [index, read] of batches.entries()) {
    yield (await read()).filter(({ cancelled, entries }) => cancelled || entries.length > 0);
    scope.heavy?.report((index + 1) / batches.length);
  }
}
