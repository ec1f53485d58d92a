// Every endpoint of the API, with its handler.
import { DONE } from '@pedhi/core/api/fields';
import { systemApi } from '@pedhi/core/api/system';
import { sql } from 'drizzle-orm';
import { accountHandlers } from '../features/accounts/handlers.ts';
import { auditHandlers } from '../features/audit/handlers.ts';
import { businessHandlers } from '../features/businesses/handlers.ts';
import { cardLinkHandlers } from '../features/card-links/handlers.ts';
import { cashHandlers } from '../features/cash/handlers.ts';
import { containerHandlers } from '../features/containers/handlers.ts';
import { creditNoteHandlers } from '../features/credit-notes/handlers.ts';
import { customerPriceHandlers } from '../features/customer-prices/handlers.ts';
import { customerHandlers } from '../features/customers/handlers.ts';
import { deliveryHandlers } from '../features/deliveries/handlers.ts';
import { documentHandlers } from '../features/documents/handlers.ts';
import { homeHandlers } from '../features/home/handlers.ts';
import { importHandlers } from '../features/imports/handlers.ts';
import { invoiceHandlers } from '../features/invoices/handlers.ts';
import { ledgerHandlers } from '../features/ledger/handlers.ts';
import { leftWorkHandlers } from '../features/left-work/handlers.ts';
import { memberHandlers } from '../features/members/handlers.ts';
import { orderHandlers } from '../features/orders/handlers.ts';
import { passkeyHandlers } from '../features/passkeys/handlers.ts';
import { paymentHandlers } from '../features/payments/handlers.ts';
import { productHandlers } from '../features/products/handlers.ts';
import { reportHandlers } from '../features/reports/handlers.ts';
import { returnHandlers } from '../features/returns/handlers.ts';
import { routeHandlers } from '../features/routes/handlers.ts';
import { shipmentHandlers } from '../features/shipments/handlers.ts';
import { standingOrderHandlers } from '../features/standing-orders/handlers.ts';
import { stockHandlers } from '../features/stock/handlers.ts';
import { storeHandlers } from '../features/store/handlers.ts';
import { syncHandlers } from '../features/sync/handlers.ts';
import { trackingHandlers } from '../features/tracking/handlers.ts';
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

export const allRoutes: Route[] = [
  systemHandlers,
  accountHandlers,
  auditHandlers,
  businessHandlers,
  cardLinkHandlers,
  cashHandlers,
  containerHandlers,
  creditNoteHandlers,
  customerPriceHandlers,
  customerHandlers,
  deliveryHandlers,
  documentHandlers,
  homeHandlers,
  importHandlers,
  invoiceHandlers,
  ledgerHandlers,
  leftWorkHandlers,
  memberHandlers,
  orderHandlers,
  passkeyHandlers,
  paymentHandlers,
  productHandlers,
  reportHandlers,
  returnHandlers,
  routeHandlers,
  shipmentHandlers,
  standingOrderHandlers,
  stockHandlers,
  storeHandlers,
  syncHandlers,
  trackingHandlers,
].flat();
