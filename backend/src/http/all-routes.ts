// Every endpoint of the API, with its handler.
import { DONE } from '@pedhi/core/api/fields';
import { systemApi } from '@pedhi/core/api/system';
import { sql } from 'drizzle-orm';
import { accountHandlers } from '../features/team/accounts/handlers.ts';
import { auditHandlers } from '../features/team/audit/handlers.ts';
import { businessHandlers } from '../features/team/businesses/handlers.ts';
import { cardLinkHandlers } from '../features/billing/card-links/handlers.ts';
import { cashHandlers } from '../features/billing/cash/handlers.ts';
import { chequeHandlers } from '../features/billing/cheques/handlers.ts';
import { daySummaryHandlers } from '../features/office/day-summary/handlers.ts';
import { reminderHandlers } from '../features/billing/reminders/handlers.ts';
import { containerHandlers } from '../features/field/containers/handlers.ts';
import { creditNoteHandlers } from '../features/billing/credit-notes/handlers.ts';
import { debitNoteHandlers } from '../features/billing/debit-notes/handlers.ts';
import { customerPriceHandlers } from '../features/selling/customer-prices/handlers.ts';
import { customerHandlers } from '../features/catalogue/customers/handlers.ts';
import { deliveryHandlers } from '../features/field/deliveries/handlers.ts';
import { documentHandlers } from '../features/office/documents/handlers.ts';
import { homeHandlers } from '../features/office/home/handlers.ts';
import { goodsReceiptHandlers } from '../features/buying/goods-receipts/handlers.ts';
import { purchaseBillHandlers } from '../features/buying/purchase-bills/handlers.ts';
import { purchaseOrderHandlers } from '../features/buying/purchase-orders/handlers.ts';
import { claimHandlers } from '../features/buying/claims/handlers.ts';
import { supplierNoteHandlers } from '../features/buying/supplier-notes/handlers.ts';
import { supplierPaymentHandlers } from '../features/buying/supplier-payments/handlers.ts';
import { supplierHandlers } from '../features/buying/suppliers/handlers.ts';
import { importHandlers, purchaseFileHandlers } from '../features/office/imports/handlers.ts';
import { invoiceHandlers } from '../features/billing/invoices/handlers.ts';
import { ledgerHandlers } from '../features/billing/ledger/handlers.ts';
import { leftWorkHandlers } from '../features/field/left-work/handlers.ts';
import { memberHandlers } from '../features/team/members/handlers.ts';
import { orderHandlers } from '../features/selling/orders/handlers.ts';
import { outletReturnHandlers } from '../features/field/outlet-returns/handlers.ts';
import { vanHandlers } from '../features/field/van-sales/handlers.ts';
import { passkeyHandlers } from '../features/team/passkeys/handlers.ts';
import { paymentHandlers } from '../features/billing/payments/handlers.ts';
import { productHandlers } from '../features/catalogue/products/handlers.ts';
import { reportTableHandlers, salesSummaryHandlers } from '../features/office/report-tables/handlers.ts';
import { profitHandlers } from '../features/office/profit/handlers.ts';
import { reportHandlers } from '../features/office/reports/handlers.ts';
import { returnHandlers } from '../features/store/returns/handlers.ts';
import { routeHandlers } from '../features/field/routes/handlers.ts';
import { priceListHandlers } from '../features/selling/price-lists/handlers.ts';
import { schemeHandlers } from '../features/selling/schemes/handlers.ts';
import { tableExports } from '../features/office/tables/handlers.ts';
import { counterSaleHandlers } from '../features/billing/counter-sales/handlers.ts';
import { productMatchHandlers } from '../features/catalogue/product-matches/handlers.ts';
import { searchHandlers } from '../features/office/search/handlers.ts';
import { targetHandlers } from '../features/office/targets/handlers.ts';
import { shipmentHandlers } from '../features/store/shipments/handlers.ts';
import { standingOrderHandlers } from '../features/field/standing-orders/handlers.ts';
import { stockHandlers } from '../features/catalogue/stock/handlers.ts';
import { choiceHandlers } from '../features/store/choices/handlers.ts';
import { couponHandlers } from '../features/store/coupons/handlers.ts';
import { storeHandlers } from '../features/store/store/handlers.ts';
import { syncHandlers } from '../features/field/sync/handlers.ts';
import { trackingHandlers } from '../features/field/tracking/handlers.ts';
import { expenseHandlers } from '../features/buying/expenses/handlers.ts';
import { moneyAccountHandlers } from '../features/buying/money-accounts/handlers.ts';
import { tallyHandlers } from '../features/office/tally/handlers.ts';
import { portalFileHandlers } from '../features/office/portal-files/handlers.ts';
import { gstr2bHandlers } from '../features/office/gstr2b/handlers.ts';
import { progressOf } from './heavy.ts';
import { openApiDocument } from './openapi.ts';
import { implement, type Route } from './route.ts';

let description: object | undefined;

const systemHandlers = implement(systemApi, {
  async getHealth({ services }) {
    await services.db.execute(sql`select 1`);
    return DONE;
  },
  getOpenApi: () => (description ??= openApiDocument(allRoutes.map(({ endpoint }) => endpoint))),
  getProgress: ({ services, user }) => progressOf(services, user.id),
});

const featureRoutes: Route[] = [
  systemHandlers,
  accountHandlers,
  auditHandlers,
  businessHandlers,
  cardLinkHandlers,
  cashHandlers,
  chequeHandlers,
  containerHandlers,
  creditNoteHandlers,
  debitNoteHandlers,
  customerPriceHandlers,
  customerHandlers,
  daySummaryHandlers,
  deliveryHandlers,
  documentHandlers,
  goodsReceiptHandlers,
  expenseHandlers,
  gstr2bHandlers,
  portalFileHandlers,
  tallyHandlers,
  homeHandlers,
  importHandlers,
  invoiceHandlers,
  ledgerHandlers,
  leftWorkHandlers,
  memberHandlers,
  moneyAccountHandlers,
  orderHandlers,
  outletReturnHandlers,
  passkeyHandlers,
  paymentHandlers,
  priceListHandlers,
  productHandlers,
  purchaseBillHandlers,
  purchaseFileHandlers,
  purchaseOrderHandlers,
  profitHandlers,
  reportTableHandlers,
  salesSummaryHandlers,
  reminderHandlers,
  reportHandlers,
  returnHandlers,
  routeHandlers,
  schemeHandlers,
  shipmentHandlers,
  standingOrderHandlers,
  stockHandlers,
  storeHandlers,
  choiceHandlers,
  couponHandlers,
  supplierHandlers,
  supplierNoteHandlers,
  claimHandlers,
  supplierPaymentHandlers,
  syncHandlers,
  counterSaleHandlers,
  productMatchHandlers,
  searchHandlers,
  targetHandlers,
  trackingHandlers,
  vanHandlers,
].flat();

export const allRoutes: Route[] = [...featureRoutes, ...tableExports(featureRoutes)];
