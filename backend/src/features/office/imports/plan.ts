// What an import would do, worked out in full before anything is locked or written.
import type { ImportKind, ImportResult } from '@pedhi/core/api/office/imports';
import { type Refusal, refuse } from '@pedhi/core/api/refusals';
import { type SQL, sql } from 'drizzle-orm';
import { eachInBatches, inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockAndCompare, type Stamped } from './candidates.ts';
import { flaws } from './flaws.ts';
import type { Entry, Reading } from './reading.ts';

export const SAMPLE_ROWS = 3;

/** Roughly how much of an import's time has passed at each point. */
const PROGRESS = { matched: 0.3, planned: 0.4 };

export type { Upload } from '@pedhi/core/api/office/imports';

/**
 * What one row does. `before` is the record that it matched, if any. The preview shows each column's `write` of `before`,
 * and of `after` laid over it, so `after` names things as a saved record does.
 */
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
  table: Parameters<typeof lockAndCompare>[1];
  read(which: SQL): Promise<Saved[]>;
  /** What a row is matched by. */
  identityOf(saved: Saved): string;
  /** Undefined for a row that has been rejected. */
  stepOf(entry: Entry<Fields>, before: Saved | undefined): Planned | undefined;
  save(batch: Planned[]): Promise<void>;
}

/** Someone has changed a record so that the plan no longer holds. Sent again, the file is planned afresh. */
export const overtaken = (): Refusal => refuse.busy({ seconds: 1 });

/** Locks a batch's records, and plans again for those that have changed meanwhile, as stock does with each order. */
async function lockAndUpdate<Fields, Saved extends Stamped, Planned extends Step<Saved, unknown>>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
  batch: { entry: Entry<Fields>; step: Planned; before: Saved }[],
): Promise<void> {
  const changedIds = await lockAndCompare(
    scope,
    plan.table,
    batch.map(({ before }) => before),
  );
  if (changedIds.length === 0) return;
  const changed = await plan.read(isAmong(plan.table.id, changedIds));
  for (const { entry, step, before } of batch) {
    const current = changed.find(({ id }) => id === before.id);
    if (!current) continue;
    const updated = plan.identityOf(current) === plan.identityOf(before) && plan.stepOf(entry, current);
    if (!updated) throw overtaken();
    Object.assign(step, updated);
  }
}

/** Saves every step that changes something or, on a dry run or with any error, none. */
export async function carryOut<Fields, Saved extends Stamped, Planned extends Step<Saved, unknown>>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
): Promise<ImportResult & { steps: Planned[] }> {
  const steps: Planned[] = [];
  const additions: Planned[] = [];
  const updates: { entry: Entry<Fields>; step: Planned; before: Saved }[] = [];
  const { entries } = plan.reading;
  const planned = plan.dryRun ? 1 : PROGRESS.planned;
  await eachInBatches(entries, (entry) => {
    const before = plan.matches.get(entry);
    if (entry.standsOut && !before) return plan.reading.rejectRow(entry, flaws.strayNote);
    const step = plan.stepOf(entry, before);
    if (!step) return;
    steps.push(step);
    scope.heavy?.report(PROGRESS.matched + ((planned - PROGRESS.matched) * steps.length) / entries.length);
    if (!before) additions.push(step);
    else if (step.changes) updates.push({ entry, step, before });
  });
  const report = plan.reading.report();
  if (report.errorCount > 0) return { ...report, steps: [], created: 0, updated: 0, unchanged: 0 };

  const changing = additions.length + updates.length;
  if (!plan.dryRun && changing > 0) {
    let saved = 0;
    const save = async (batch: Planned[]): Promise<void> => {
      await plan.save(batch);
      saved += batch.length;
      scope.heavy?.report(planned + ((1 - planned) * saved) / changing);
    };
    // Existing records go last, since an order that needs one waits from its lock until the import ends.
    for await (const batch of inBatches(additions, STATEMENT_ROWS)) await save(batch);
    updates.sort((a, b) => (a.before.id < b.before.id ? -1 : 1));
    for await (const batch of inBatches(updates, STATEMENT_ROWS)) {
      await lockAndUpdate(scope, plan, batch);
      await save(batch.map(({ step }) => step));
    }
    await audit(scope, { action: 'records_imported', subject: plan.kind, after: changing });
  }
  const updated = steps.filter(({ before }) => before).length;
  return {
    ...report,
    steps,
    created: steps.length - updated,
    updated,
    unchanged: steps.length - changing,
  };
}
