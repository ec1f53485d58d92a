// The endpoints of the Tally export.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { Download } from '@pedhi/core/api/fields';
import { MOST_VOUCHERS, refuseTally, tallyApi } from '@pedhi/core/api/office/tally';
import { dayOf } from '@pedhi/core/rules/calendar';
import type { Account } from '@pedhi/core/rules/entries';
import { type Ledger, nameKey } from '@pedhi/core/rules/tally-ledgers';
import { envelope, ledgerXml, voucherXml } from '@pedhi/core/rules/tally-xml';
import { z } from 'zod';
import { inBatches } from '../../../batches.ts';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { found } from '../../../db/prepared.ts';
import { tallyLedgers } from '../../../db/schema/tally-ledgers.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { longDownload } from '../../../long-download.ts';
import { chartOf, chartToExport, lockNames } from './ledgers.ts';
import { openingsOf } from './openings.ts';
import { vouchersIn } from './vouchers.ts';

function xmlFile(
  { today }: Scope,
  name: string,
  { from, to = today }: StatementPeriod,
): Pick<Download, 'fileName' | 'mimeType'> {
  return { fileName: `tally-${name}-${from ?? 'start'}-to-${to}.xml`, mimeType: 'application/xml' };
}

export const tallyHandlers = implement(tallyApi, {
  async getTallyMasters(scope, { withOpening, ...period }) {
    const chart = await chartToExport(scope);
    const used = new Set<Ledger>();
    for await (const vouchers of vouchersIn(scope, { ...period, most: MOST_VOUCHERS }))
      for (const { account } of vouchers.flatMap(({ entries }) => entries)) used.add(chart.ledgerOf(account));
    const openings = withOpening ? await openingsOf(scope, chart, period.from) : undefined;
    for (const [ledger, { amount, bills }] of openings ?? [])
      if (amount !== 0 || bills.length > 0) used.add(ledger);
    await chart.keepNames(used);
    const since = period.from ?? dayOf(scope.business.createdAt);
    // Several accounts may have been given one ledger's name.
    const distinct = new Map([...used].map((ledger) => [nameKey(ledger.name), ledger]));
    async function* messages(): AsyncGenerator<string> {
      for await (const ledgers of inBatches([...distinct.values()]))
        yield ledgers.map((ledger) => ledgerXml(ledger, since, openings?.get(ledger))).join('');
    }
    return longDownload(xmlFile(scope, 'masters', period), envelope('All Masters', messages()));
  },

  async getTallyVouchers(scope, period) {
    const chart = await chartToExport(scope);
    const used = new Set<Ledger>();
    function nameOf(account: Account): string {
      const ledger = chart.ledgerOf(account);
      used.add(ledger);
      return ledger.name;
    }
    async function* messages(): AsyncGenerator<string> {
      for await (const vouchers of vouchersIn(scope, { ...period, most: MOST_VOUCHERS }))
        for await (const few of inBatches(vouchers))
          yield few.map((voucher) => voucherXml(voucher, nameOf)).join('');
      await chart.keepNames(used);
    }
    return longDownload(xmlFile(scope, 'vouchers', period), envelope('Vouchers', messages()));
  },

  async listTallyLedgers(scope, { q, cursor, limit }) {
    const start = cursor ? requirePosition(cursor, z.int().min(0)) : 0;
    const end = start + limit;
    const { ledgers } = await chartOf(scope, { name: q || undefined });
    const wanted = ledgers.filter(({ name, party }) => (q ? nameKey(name).includes(nameKey(q)) : !party));
    return { items: wanted.slice(start, end), nextCursor: end < wanted.length ? toCursor(end) : null };
  },

  async nameTallyLedger(scope, { account, name }) {
    await lockNames(scope);
    const { ledgers } = await chartOf(scope, { name, account });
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
