// What the Owner's export holds. A table is in it only by being named here, so that a secret never is by accident.
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { installedApps } from '../../../db/schema/apps.ts';
import { auditEntries } from '../../../db/schema/audit.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { containerEntries, containers, depositEntries, holdings } from '../../../db/schema/containers.ts';
import { givenCosts } from '../../../db/schema/costs.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { customerPrices } from '../../../db/schema/customer-prices.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries, lateReports } from '../../../db/schema/deliveries.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { goodsReceiptLines, goodsReceipts, purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import { hsnCorrections } from '../../../db/schema/hsn-corrections.ts';
import {
  gstr2bDecisions,
  gstr2bDocuments,
  gstr2bMonths,
  openingCredits,
} from '../../../db/schema/input-credit.ts';
import { invoiceSettings } from '../../../db/schema/invoice-settings.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { memberships } from '../../../db/schema/members.ts';
import { moneyAccounts, moneyTransfers } from '../../../db/schema/money-accounts.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { outletReturnLines, outletReturns } from '../../../db/schema/outlet-returns.ts';
import { listPrices } from '../../../db/schema/list-prices.ts';
import { outletGroups, priceLists } from '../../../db/schema/outlet-terms.ts';
import { allocations, bounceCharges, depositSlips, payments, refunds } from '../../../db/schema/payments.ts';
import { eInvoices, eWayBills } from '../../../db/schema/portal-records.ts';
import { products, styles } from '../../../db/schema/products.ts';
import {
  purchaseBillLines,
  purchaseBills,
  purchaseReturnLines,
  supplierNotes,
  supplierPaymentBills,
} from '../../../db/schema/purchase-bills.ts';
import { claimLines, claims } from '../../../db/schema/claims.ts';
import { returnRequests } from '../../../db/schema/returns.ts';
import { noOrderVisits, routeRepeats, routes } from '../../../db/schema/routes.ts';
import { schemes } from '../../../db/schema/schemes.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import {
  standingChangeLines,
  standingChanges,
  standingLines,
  standingOrders,
  standingRuns,
  standingSettings,
} from '../../../db/schema/standing-orders.ts';
import { batches, places, stockLevels, stockMovements } from '../../../db/schema/stock.ts';
import {
  coupons,
  storeAddresses,
  storeOrders,
  storePinRanges,
  storeSettings,
} from '../../../db/schema/store.ts';
import { supplierEmpties, supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import { tallyLedgers } from '../../../db/schema/tally-ledgers.ts';
import { targets } from '../../../db/schema/targets.ts';
import { duties, locationPings } from '../../../db/schema/tracking.ts';
import { vanLoads, vanSales, vanTrips } from '../../../db/schema/van-sales.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import { customerLinks, reminders, summaryReaders } from '../../../db/schema/reminders.ts';

export const EXPORTED_TABLES: PgTable[] = [
  installedApps,
  auditEntries,
  businesses,
  cardLinks,
  cashHandovers,
  cashCollections,
  containers,
  holdings,
  containerEntries,
  depositEntries,
  givenCosts,
  creditNotes,
  creditNoteLines,
  customerPrices,
  priceLists,
  listPrices,
  outletGroups,
  schemes,
  targets,
  customers,
  deliveries,
  lateReports,
  filedMonths,
  eInvoices,
  eWayBills,
  tallyLedgers,
  expenses,
  moneyAccounts,
  moneyTransfers,
  openingCredits,
  gstr2bMonths,
  gstr2bDocuments,
  gstr2bDecisions,
  hsnCorrections,
  invoiceSettings,
  invoices,
  invoiceLines,
  ledgerEntries,
  memberships,
  orders,
  orderLines,
  payments,
  refunds,
  allocations,
  bounceCharges,
  depositSlips,
  openingBills,
  customerLinks,
  reminders,
  summaryReaders,
  products,
  styles,
  returnRequests,
  routeRepeats,
  routes,
  noOrderVisits,
  shipments,
  standingOrders,
  standingLines,
  standingChanges,
  standingChangeLines,
  standingRuns,
  standingSettings,
  places,
  batches,
  stockLevels,
  stockMovements,
  storeSettings,
  storeAddresses,
  storeOrders,
  storePinRanges,
  coupons,
  duties,
  locationPings,
  vanTrips,
  vanLoads,
  vanSales,
  outletReturns,
  outletReturnLines,
  suppliers,
  supplierPayments,
  supplierEmpties,
  purchaseBills,
  purchaseBillLines,
  claims,
  claimLines,
  supplierNotes,
  purchaseReturnLines,
  supplierPaymentBills,
  purchaseOrders,
  goodsReceipts,
  goodsReceiptLines,
];

/** Private links, and what identifies a shopper's browser or network. */
export const WITHHELD_COLUMNS: PgColumn[] = [
  customerLinks.key,
  cardLinks.url,
  cardLinks.returnUrl,
  storeOrders.cartHash,
  storeOrders.networkHash,
];
