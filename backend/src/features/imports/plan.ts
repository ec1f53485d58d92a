// What an import would do, worked out in full before anything is written.
import type { ImportKind, ImportResult } from '@pedhi/core/api/imports';
import { sql } from 'drizzle-orm';
import { eachInBatches, inBatches, STATEMENT_ROWS } from '../../batches.ts';
import type { Scope } from '../../db/scope.ts';
import { audit } from '../audit/audit.ts';
import { flaws } from './flaws.ts';
import type { Entry, Reading } from './reading.ts';

export const SAMPLE_ROWS = 3;

export interface Upload {
  file: Uint8Array;
  dryRun: boolean;
}

/** What one row does. `before` is the record that it matched, if any. */
export interface Step<Saved, Fields> {
  before: Saved | undefined;
  after: Fields;
  changes: boolean;
}

/** A business's imports take turns, so that a file sent twice at once meets its own records the second time. */
export async function awaitTurn({ db, business }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('pedhi.import'), hashtext(${business.id}))`);
}

interface Plan<Fields, Saved, Planned> {
  kind: ImportKind;
  dryRun: boolean;
  reading: Reading<Fields>;
  matches: Map<Entry<Fields>, Saved>;
  /** Undefined for a row that has been rejected. */
  stepOf(entry: Entry<Fields>, before: Saved | undefined): Planned | undefined;
  save(batch: Planned[]): Promise<void>;
}

/** Saves every step that changes something or, on a dry run or with any error, none. */
export async function carryOut<Fields, Saved, Planned extends Step<Saved, unknown>>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
): Promise<ImportResult & { steps: Planned[] }> {
  const steps: Planned[] = [];
  await eachInBatches(plan.reading.entries, (entry) => {
    const before = plan.matches.get(entry);
    if (entry.standsOut && !before) return plan.reading.rejectRow(entry, flaws.strayNote);
    const step = plan.stepOf(entry, before);
    if (step) steps.push(step);
  });
  const report = plan.reading.report();
  if (report.errorCount > 0) return { ...report, steps: [], created: 0, updated: 0, unchanged: 0 };

  const changing = steps.filter(({ changes }) => changes);
  if (!plan.dryRun && changing.length > 0) {
    for await (const batch of inBatches(changing, STATEMENT_ROWS)) await plan.save(batch);
    await audit(scope, { action: 'records_imported', subject: plan.kind, after: changing.length });
  }
  const updated = steps.filter(({ before }) => before).length;
  return {
    ...report,
    steps,
    created: steps.length - updated,
    updated,
    unchanged: steps.length - changing.length,
  };
}
