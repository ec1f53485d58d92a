// What an import would do, worked out in full before anything is locked or written.
import { isDeepStrictEqual } from 'node:util';
import { type ImportKind, type ImportResult, refuseImport } from '@pedhi/core/api/office/imports';
import { type Refusal, refuse } from '@pedhi/core/api/refusals';
import { type SQL, sql } from 'drizzle-orm';
import { eachInBatches, inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockAndCompare, type Stamped } from './candidates.ts';
import { flaws } from './flaws.ts';
import { changesOf, fingerprintOf, previewOf } from './preview.ts';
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
  /** A further row of the record that an earlier row stands for. It is shown, and neither counted nor saved. */
  further?: true;
}

/** A business's imports take turns, so that a file sent twice at once meets its own records the second time. */
export async function awaitTurn({ db, business }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('pedhi.import'), hashtext(${business.id}))`);
}

interface LateLock<Saved> {
  table: Parameters<typeof lockAndCompare>[1];
  read(which: SQL): Promise<Saved[]>;
  stampOf(saved: Saved): Stamped;
  /** What a row is matched by. */
  identityOf(saved: Saved): string;
}

interface Plan<Fields, Saved, Planned> {
  kind: ImportKind;
  dryRun: boolean;
  reading: Reading<Fields>;
  matches: Map<Entry<Fields>, Saved>;
  /** Left out by a kind whose records are locked as they are read. */
  lateLock?: LateLock<Saved>;
  /** Undefined for a row that has been rejected. */
  stepOf(entry: Entry<Fields>, before: Saved | undefined): Planned | undefined;
  save?(batch: Planned[]): Promise<void>;
  /** Saves what spans rows, last. It is given every step, in the file's order. */
  saveWhole?(steps: Planned[]): Promise<void>;
}

/** Someone has changed a record so that the plan no longer holds. Sent again, the file is planned afresh. */
export const overtaken = (): Refusal => refuse.busy({ seconds: 1 });

/** Locks a batch's records, and plans again for those that have changed meanwhile, as stock does with each order. */
async function lockAndUpdate<Fields, Saved extends { id: string }, Planned extends Step<Saved, unknown>>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
  batch: { entry: Entry<Fields>; step: Planned; before: Saved }[],
): Promise<void> {
  const { lateLock } = plan;
  if (!lateLock) return;
  const changedIds = await lockAndCompare(
    scope,
    lateLock.table,
    batch.map(({ before }) => lateLock.stampOf(before)),
  );
  if (changedIds.length === 0) return;
  const changed = await lateLock.read(isAmong(lateLock.table.id, changedIds));
  for (const { entry, step, before } of batch) {
    const current = changed.find(({ id }) => id === before.id);
    if (!current) continue;
    const updated =
      lateLock.identityOf(current) === lateLock.identityOf(before) && plan.stepOf(entry, current);
    if (!updated) throw overtaken();
    const { columns, upload } = plan.reading;
    if (upload.previewed && !isDeepStrictEqual(changesOf(columns, updated), changesOf(columns, step)))
      throw refuseImport.preview_outdated();
    Object.assign(step, updated);
  }
}

/** The step of each row that has no error. */
async function stepsOf<Fields, Saved, Planned>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
  progressAtEnd: number,
): Promise<{ entry: Entry<Fields>; step: Planned }[]> {
  const { reading } = plan;
  const planned: { entry: Entry<Fields>; step: Planned }[] = [];
  await eachInBatches(reading.entries, (entry) => {
    const before = plan.matches.get(entry);
    if (entry.standsOut && !before) return reading.rejectRow(entry, flaws.strayNote);
    if (!before) reading.fillNew(entry);
    const step = plan.stepOf(entry, before);
    if (step) planned.push({ entry, step });
    const done = planned.length / reading.entries.length;
    scope.heavy?.report(PROGRESS.matched + (progressAtEnd - PROGRESS.matched) * done);
  });
  return planned.filter(({ entry }) => !reading.findings.isWrong(entry.row));
}

/** Saves every step that changes something or, on a dry run or with any error, none. */
export async function carryOut<Fields, Saved extends { id: string }, Planned extends Step<Saved, unknown>>(
  scope: Scope,
  plan: Plan<Fields, Saved, Planned>,
): Promise<ImportResult & { steps: Planned[] }> {
  const { reading } = plan;
  const { withRows, previewed } = reading.upload;
  const planned = plan.dryRun ? 1 : PROGRESS.planned;
  const sound = await stepsOf(scope, plan, planned);
  const byRow = new Map(sound.map(({ entry, step }) => [entry.row, step]));
  if (!plan.dryRun && previewed && previewed !== (await fingerprintOf(reading.columns, byRow)))
    throw refuseImport.preview_outdated();
  const report = {
    ...reading.report(),
    preview: plan.dryRun && withRows ? await previewOf(reading, byRow) : undefined,
  };
  if (report.errorCount > 0)
    return { ...report, steps: [], created: 0, updated: 0, unchanged: 0, leftOut: 0 };

  const counted = sound.filter(({ step }) => !step.further);
  const steps = counted.map(({ step }) => step);
  const additions = steps.filter(({ before }) => !before);
  const updates = counted.flatMap(({ entry, step }) =>
    step.before && step.changes ? { entry, step, before: step.before } : [],
  );
  const changing = additions.length + updates.length;
  if (!plan.dryRun && changing > 0) {
    let saved = 0;
    const save = async (batch: Planned[]): Promise<void> => {
      await plan.save?.(batch);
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
    await plan.saveWhole?.(steps);
    await audit(scope, { action: 'records_imported', subject: plan.kind, after: changing });
  }
  const updated = steps.filter(({ before }) => before).length;
  return {
    ...report,
    steps,
    created: steps.length - updated,
    updated,
    unchanged: steps.length - changing,
    leftOut: reading.table.rows.length - sound.length,
  };
}
