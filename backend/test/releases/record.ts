// Records what this checkout stores and answers for the sample business, for the upgrade test of later releases.
// Run it on the commit that is released: npx tsx backend/test/releases/record.ts <version>
import { readFile, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { API_ROOT, toRequest } from '@pedhi/core/api/endpoint';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { openBusiness } from '../../../test/support/business.ts';
import { api, NOW, openSampleBusiness } from '../support/sample-business.ts';
import { sampleRequests } from '../support/sample-requests.ts';
import { everyRow } from './tables.ts';

/** Sample requests that leave rows of kinds which the sample business lacks. */
const WRITES = `receiveGoods countStock writeOffStock takeEmpties recordDeposit changeStandingDay createRoute deliver
  receiveCash reversePayment createPayment createRefund createInvoice cancelInvoice approveReturn markMonthFiled`;

/** Sample requests whose replies hold the business's figures. */
const READS = `listProducts getReservedStock listCustomers getCustomer listCustomerPrices listHolders getHolder
  listDeposits listOrders getOrder listStandingOrders getStandingOrder getRound listRoutes listDeliveries getLoadSheet
  listCashHolders getCashHolder listCollections listHandovers listInvoices getInvoice listUnbilledCustomers
  listCreditNotes getCreditNote getFiledMonth listPayments listRefunds getLedgerSummary listLedger getStanding
  getStatement getGstReport getGstr3b getSalesReport listShipments listReturns listAuditEntries listMembers`;

const database = await scratchDatabase();
const server = await startDevServer({ databaseUrl: database.url });
server.clock.set(NOW);
await server.services.jobs.stop();
const stage = {
  ...server,
  openBusiness: (fields) => openBusiness(server.url, fields),
  sql: (text, values) => runSql(database.url, text, values),
};
const made = await openSampleBusiness(stage);
await openSampleBusiness(stage);
const { owner, product, customer, confirmed, cardLink } = made;
const requests = sampleRequests(made);

for (const name of WRITES.split(/\s+/)) await owner.call(api[name], requests[name][0]);
await owner.call(api.updateProduct, { id: product.id, priceIncludesTax: true });
await owner.call(api.setCustomerPrice, { id: customer.id, productId: product.id, price: 18_00 });
const pricedByHand = await owner.call(api.createOrder, {
  customerId: customer.id,
  lines: [{}, { unitPrice: 7_00 }].map((price) => ({ productId: product.id, qty: 1, ...price })),
});

const replies = {};
for (const name of READS.split(/\s+/)) {
  const [input] = requests[name];
  replies[API_ROOT + toRequest(api[name], input).url] = await owner.call(api[name], input);
}
const journal = await readFile(new URL('../../migrations/meta/_journal.json', import.meta.url), 'utf8');
const records = { business: made, product, customer, confirmed, cardLink, pricedByHand };
const recording = {
  migrations: JSON.parse(journal).entries.length,
  now: NOW,
  email: owner.user.email,
  ids: Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id])),
  rows: await everyRow(database.url),
  replies,
  nextInvoice: await owner.call(api.createInvoice, { orderId: confirmed.id }),
};
await writeFile(new URL(`${process.argv[2]}.json.gz`, import.meta.url), gzipSync(JSON.stringify(recording)));
await server.close();
await database.drop();
