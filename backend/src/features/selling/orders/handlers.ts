// The endpoints of orders.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { withoutSchemesPart } from '@pedhi/core/rules/order-edits';
import { may } from '@pedhi/core/rules/roles';
import { cancelOrderAndTellShopper } from '../../../flows/cancel-order.ts';
import { implement } from '../../../http/route.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { quoteBatchPrices } from './batch-prices.ts';
import { confirmDraft, honourQuotes, lockDraft } from './drafts.ts';
import { editOrder, lockEditable } from './edit-order.ts';
import { orderTermsOf } from './order-terms.ts';
import { placeOrder } from './place-order.ts';
import { auditPrices } from './price-audit.ts';
import { productIdsOf } from './price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { getOrder, listOrders, withFreeLinesApart } from './read-orders.ts';

export const orderHandlers = implement(orderApi, {
  listOrders,

  getOrder: (scope, { id }) => getOrder(scope, id),

  async listOrderProducts(scope, { id }) {
    const catalogue = await readProducts(scope, productIdsOf((await getOrder(scope, id)).lines));
    return { items: [...catalogue.values()], nextCursor: null };
  },

  getOrderTerms: async (scope, { id }) => orderTermsOf(scope, await requireCustomer(scope, id)),

  quoteBatchPrices,

  async createOrder(scope, input) {
    const manager = may(scope.actor.role, 'orders.manage');
    const setsPrices =
      input.billDiscount ||
      input.billDiscountPercent ||
      input.lines.some(
        (line) =>
          line.unitPrice !== undefined ||
          line.discount ||
          line.discountPercent ||
          line.noScheme ||
          line.batchId,
      );
    if (setsPrices && !manager) throw refuseOrder.only_manager_sets_prices();
    const { customer, ...order } = await placeOrder(scope, {
      ...input,
      lines: withoutSchemesPart(input.lines),
      source: manager ? 'manual' : 'field',
      confirm: manager && !input.confirm ? 'no' : 'if_possible',
    });
    await auditPrices(scope, order);
    return {
      ...withFreeLinesApart(order),
      customerName: customer.name,
      customerPhone: customer.phone,
      customerAddress: customer.address,
      createdByName: scope.actor.name,
      invoiceNumber: null,
      invoiceStatus: null,
      failReason: null,
      paid: 0,
      withCarrier: 0,
      owedBack: 0,
      deliveries: [],
    };
  },

  async updateOrder(scope, { id, version, lines, ...changes }) {
    const order = await lockEditable(scope, id, version);
    return editOrder(scope, order, { ...changes, lines: lines && withoutSchemesPart(lines, order.lines) });
  },

  async confirmOrder(scope, { id, version, atQuotedPrices }) {
    const draft = await lockDraft(scope, id, version);
    return confirmDraft(scope, atQuotedPrices ? await honourQuotes(scope, draft) : draft);
  },

  async cancelOrder(scope, { id, reason }) {
    await cancelOrderAndTellShopper(scope, id, reason);
    return getOrder(scope, id);
  },
});
