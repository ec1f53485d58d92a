// The endpoints of counter sales.
import { counterSaleApi, refuseCounterSale } from '@pedhi/core/api/billing/counter-sales';
import { issueBlankInvoice } from '../../../flows/issue-invoice.ts';
import { implement } from '../../../http/route.ts';
import { lockCustomer } from '../../catalogue/balances/balances.ts';
import { getInvoice } from '../invoices/read-invoice.ts';
import { priceCounterSale, quoteCounterSale } from './counter-sales.ts';

export const counterSaleHandlers = implement(counterSaleApi, {
  quoteCounterSale,

  async createCounterSale(scope, { quotedTotal, ...sale }) {
    const { typed } = await priceCounterSale(scope, await lockCustomer(scope, sale.customerId), sale);
    const invoice = await getInvoice(scope, (await issueBlankInvoice(scope, typed)).id);
    const { total } = invoice;
    if (quotedTotal !== undefined && quotedTotal !== total) throw refuseCounterSale.total_changed({ total });
    return invoice;
  },
});
