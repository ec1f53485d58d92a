// The endpoints of the Tally export.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { Download } from '@pedhi/core/api/fields';
import { MOST_VOUCHERS, refuseTally, tallyApi } from '@pedhi/core/api/office/tally';
import { dayOf } from '@pedhi/core/rules/calendar';
import type { Account } from '@pedhi/core/rules/entries';
import { type Ledger, nameKey, SHOPPERS } from '@pedhi/core/rules/tally-ledgers';
import { envelope, ledgerXml, voucherXml } from '@pedhi/core/rules/tally-xml';
import { and, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { tallyLedgers } from '../../../db/schema/tally-ledgers.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { type Chart, chartOf, lockNames } from './ledgers.ts';
import { vouchersIn } from './vouchers.ts';

function xmlDownload(
  { today }: Scope,
  name: string,
  { from, to = today }: StatementPeriod,
  content: string,
): Download {
  return {
    fileName: `tally-${name}-${from ?? 'start'}-to-${to}.xml`,
    mimeType: 'application/xml',
    encoding: 'utf8',
    content,
  };
}

/** Each party's balance now, less its vouchers from that day on. So the two always add up to the balance. */
async function openingBalances(scope: Scope, chart: Chart, from?: string): Promise<Map<Ledger, number>> {
  const shoppers = found(
    await scope.db
      .select({ balance: sql<number>`coalesce(sum(${customers.balance}), 0)` })
      .from(customers)
      .where(and(customers.guest.getSQL(), isNull(customers.gstin))),
  );
  const openings = new Map([[chart.ledgerOf(SHOPPERS), shoppers.balance]]);
  for (const ledger of chart.ledgers) if (ledger.party) openings.set(ledger, ledger.party.balance);
  for await (const vouchers of vouchersIn(scope, { from }))
    for (const { account, amount } of vouchers.flatMap(({ entries }) => entries)) {
      const ledger = chart.ledgerOf(account);
      const opening = openings.get(ledger);
      if (opening !== undefined) openings.set(ledger, opening - amount);
    }
  return openings;
}

export const tallyHandlers = implement(tallyApi, {
  async getTallyMasters(scope, { withOpening, ...period }) {
    await lockNames(scope);
    const chart = await chartOf(scope);
    const used = new Set<Ledger>();
    for await (const vouchers of vouchersIn(scope, period, MOST_VOUCHERS))
      for (const { account } of vouchers.flatMap(({ entries }) => entries)) used.add(chart.ledgerOf(account));
    const openings = withOpening
      ? await openingBalances(scope, chart, period.from)
      : new Map<Ledger, number>();
    for (const [ledger, opening] of openings) if (opening !== 0) used.add(ledger);
    await chart.keepNames(used);
    const since = period.from ?? dayOf(scope.business.createdAt);
    // Several accounts may have been given one ledger's name.
    const distinct = new Map([...used].map((ledger) => [nameKey(ledger.name), ledger]));
    const messages = [...distinct.values()].map((ledger) => ledgerXml(ledger, since, openings.get(ledger)));
    return xmlDownload(scope, 'masters', period, envelope('All Masters', messages));
  },

  async getTallyVouchers(scope, period) {
    await lockNames(scope);
    const chart = await chartOf(scope);
    const used = new Set<Ledger>();
    function nameOf(account: Account): string {
      const ledger = chart.ledgerOf(account);
      used.add(ledger);
      return ledger.name;
    }
    const messages: string[] = [];
    for await (const vouchers of vouchersIn(scope, period, MOST_VOUCHERS))
      messages.push(vouchers.map((voucher) => voucherXml(voucher, nameOf)).join(''));
    await chart.keepNames(used);
    return xmlDownload(scope, 'vouchers', period, envelope('Vouchers', messages));
  },

  async listTallyLedgers(scope, { q, cursor, limit }) {
    const start = cursor ? requirePosition(cursor, z.int().min(0)) : 0;
    const end = start + limit;
    const { ledgers } = await chartOf(scope);
    const wanted = ledgers.filter(({ name, party }) => (q ? nameKey(name).includes(nameKey(q)) : !party));
    return { items: wanted.slice(start, end), nextCursor: end < wanted.length ? toCursor(end) : null };
  },

  async nameTallyLedger(scope, { account, name }) {
    await lockNames(scope);
    const { ledgers } = await chartOf(scope);
    const ledger = found(ledgers.filter((each) => each.account === account));
    const namesakes = ledgers.filter((each) => each !== ledger && nameKey(each.name) === nameKey(name));
    // Ledgers of one kind may be joined, such as sales at every rate. Parties may not.
    const clashes = (other: Ledger): boolean =>
      !!(other.party ?? ledger.party) || other.group !== ledger.group || other.dutyHead !== ledger.dutyHead;
    if (namesakes.some(clashes)) throw refuseTally.ledger_name_taken();
    const shared = namesakes[0]?.name ?? name;
    await scope.db
      .insert(tallyLedgers)
      .values([ledger, ...namesakes].map((each) => ({ account: each.account, name: shared })))
      .onConflictDoUpdate({ target: [tallyLedgers.businessId, tallyLedgers.account], set: { name: shared } });
    return { ...ledger, name: shared };
  },
});
