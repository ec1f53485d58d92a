// Every feature's strings. The names here are i18next's namespaces.
import { accounts } from './strings/accounts';
import { appShop } from './strings/app-shop';
import { audit } from './strings/audit';
import { books } from './strings/books';
import { businesses } from './strings/businesses';
import { cardLinks } from './strings/card-links';
import { cash } from './strings/cash';
import { collecting } from './strings/collecting';
import { common } from './strings/common';
import { containers } from './strings/containers';
import { crash } from './strings/crash';
import { claims } from './strings/claims';
import { creditNotes } from './strings/credit-notes';
import { customers } from './strings/customers';
import { deliveries } from './strings/deliveries';
import { expenses } from './strings/expenses';
import { home } from './strings/home';
import { importPreview } from './strings/import-preview';
import { imports } from './strings/imports';
import { keyedBill } from './strings/keyed-bill';
import { search } from './strings/search';
import { tally } from './strings/tally';
import { portalFiles } from './strings/portal-files';
import { inputCredit } from './strings/input-credit';
import { invoices } from './strings/invoices';
import { ledger } from './strings/ledger';
import { members } from './strings/members';
import { more } from './strings/more';
import { myDay } from './strings/my-day';
import { navigation } from './strings/navigation';
import { orders } from './strings/orders';
import { outletReturns } from './strings/outlet-returns';
import { payments } from './strings/payments';
import { printing } from './strings/printing';
import { products } from './strings/products';
import { profit } from './strings/profit';
import { purchases } from './strings/purchases';
import { reportTables } from './strings/report-tables';
import { reports } from './strings/reports';
import { returns } from './strings/returns';
import { routes } from './strings/routes';
import { schemes } from './strings/schemes';
import { shipments } from './strings/shipments';
import { standingOrders } from './strings/standing-orders';
import { stock } from './strings/stock';
import { choices } from './strings/choices';
import { coupons } from './strings/coupons';
import { store } from './strings/store';
import { sync } from './strings/sync';
import { tables } from './strings/tables';
import { targets } from './strings/targets';
import { tracking } from './strings/tracking';
import { vans } from './strings/vans';

export const STRINGS = {
  accounts,
  appShop,
  audit,
  books,
  businesses,
  cardLinks,
  cash,
  collecting,
  common,
  containers,
  crash,
  claims,
  creditNotes,
  customers,
  deliveries,
  expenses,
  home,
  importPreview,
  imports,
  inputCredit,
  portalFiles,
  keyedBill,
  search,
  tally,
  invoices,
  ledger,
  members,
  more,
  myDay,
  navigation,
  orders,
  outletReturns,
  payments,
  printing,
  products,
  profit,
  purchases,
  reports,
  reportTables,
  returns,
  routes,
  schemes,
  shipments,
  standingOrders,
  stock,
  store,
  choices,
  coupons,
  sync,
  tables,
  targets,
  tracking,
  vans,
};
