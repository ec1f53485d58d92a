// What the lists that show as tables add to their samples, and the samples of their workbooks.
import { page, period } from './sample-values.ts';

/** By list: a record that it holds for every role that may read it, a sort, and whether it takes dates. */
const tablesOf = (made) => ({
  Orders: [made.order.id, '-customer', period],
  Deliveries: [made.delivery.id, 'customer', period],
  Shipments: [made.shipped.orderId, 'amount', period],
  Invoices: [made.invoice.id, '-amount', period],
  CreditNotes: [made.creditNote.id, 'number', period],
  Payments: [made.payment.id, 'date', period],
  Ledger: [made.ofColleagues.customer.id, 'name'],
  Customers: [made.customer.id, 'town'],
  Products: [made.product.id, 'stock'],
  PurchaseBills: [made.purchaseBill.id, 'due', period],
  Suppliers: [made.supplier.id, '-name'],
  SupplierPayments: [made.supplierPayment.id, 'supplier', period],
  Expenses: [made.expense.id, 'paidTo', period],
});

/** `samples` holds each list's own, whose filters its workbook takes too. */
export function ofTables(made, samples) {
  return Object.fromEntries(
    Object.entries(tablesOf(made)).flatMap(([name, [id, sort, dates]]) => {
      const own = samples[`list${name}`];
      const filters = own.map(({ limit, cursor, ...filter }) => filter);
      return [
        [`list${name}`, [...own, { ...page, ...dates, sort, totals: true }]],
        [`export${name}Table`, [{ ids: [id], sort }, ...filters.map((filter) => ({ ...filter, ...dates }))]],
      ];
    }),
  );
}
