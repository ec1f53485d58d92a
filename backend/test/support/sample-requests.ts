// A valid request for every endpoint, with every field filled in. One that has two forms has a list of them.
import { ofBilling, ofPayments } from './sample-billing.ts';
import { booksRequests as ofBooks } from './sample-books.ts';
import { ofBuying } from './sample-buying.ts';
import { ofCatalogue } from './sample-catalogue.ts';
import { ofCollecting } from './sample-collecting.ts';
import { ofFieldWork } from './sample-field.ts';
import { ofFiles } from './sample-files.ts';
import { ofOrders, ofSchemes } from './sample-selling.ts';
import { ofStore } from './sample-store.ts';
import { ofTables } from './sample-tables.ts';
import { ofAccounts } from './sample-team.ts';
import { at, NEW_ID } from './sample-values.ts';
import { ofVans } from './sample-vans.ts';

/** By endpoint name, the requests as the sample business's member in `role` would send them. */
export function sampleRequests(made, role = 'owner') {
  const groups = [
    ofAccounts,
    ofCatalogue,
    ofOrders,
    ofSchemes,
    ofFieldWork,
    ofBilling,
    ofBuying,
    ofCollecting,
    ofPayments,
    ofBooks,
    ofFiles,
    ofStore,
    (all, who) => ofVans(all, who, { id: NEW_ID, at }),
  ];
  const samples = groups.flatMap((group) => Object.entries(group(made, role)));
  const byName = Object.fromEntries(samples.map(([name, inputs]) => [name, [inputs].flat()]));
  return { ...byName, ...ofTables(made, byName) };
}
