// The demo distributor's corrections of price, and its claims on companies.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { claimApi } from '@pedhi/core/api/buying/claims';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { scale } from '@pedhi/core/rules/exact';
import type { Buying } from './distributor-buying.ts';
import type { Distributor } from './distributor-setup.ts';
import { nth } from './stage.ts';

export async function correctPrices({ accountant }: Distributor): Promise<void> {
  const { items } = await accountant.call(invoiceApi.listInvoices, { status: 'issued', limit: 6 });
  async function percentOf(
    index: number,
    percent: number,
  ): Promise<{ invoiceId: string; lines: { invoiceLineId: string; amount: number }[] }> {
    const { id, lines } = await accountant.call(invoiceApi.getInvoice, { id: nth(items, index).id });
    const line = nth(lines, 0);
    return { invoiceId: id, lines: [{ invoiceLineId: line.id, amount: scale(line.taxable, percent, 100) }] };
  }
  await accountant.call(creditNoteApi.createCreditNote, {
    ...(await percentOf(3, 4)),
    reason: 'Rate difference',
  });
  await accountant.call(creditNoteApi.createCreditNote, {
    ...(await percentOf(4, 5)),
    reason: 'Display reward',
    withoutGst: true,
  });
  await accountant.call(debitNoteApi.createDebitNote, {
    ...(await percentOf(5, 6)),
    reason: 'Billed at the old rate',
  });
}

/** Each company is claimed on through the supplier who brings its goods. The first pays a part at once. */
export async function claimOnCompanies(
  { accountant, products, day }: Distributor,
  { bills }: Buying,
): Promise<void> {
  const made = [];
  for (const { name: company } of (await accountant.call(productApi.listCompanies, {})).items) {
    const theirs = products.filter((product) => product.company === company).map(({ id }) => id);
    const bill = bills.find(({ lines }) => lines.some(({ productId }) => theirs.includes(productId)));
    if (!bill) continue;
    const claimed = { supplierId: bill.supplierId, company, from: day(30), to: day(0) };
    const { lines } = await accountant.call(claimApi.previewClaim, claimed);
    if (lines.length > 0 && lines.every(({ amount }) => amount > 0))
      made.push(await accountant.call(claimApi.createClaim, claimed));
  }
  const { id: claimId, supplierId, total } = nth(made, 0);
  await accountant.call(supplierNoteApi.createSupplierCreditNote, {
    ...{ supplierId, claimId, number: 'CN/131', date: day(0) },
    amount: scale(total, 3, 500) * 100,
  });
}
