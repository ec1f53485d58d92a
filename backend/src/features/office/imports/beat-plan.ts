// Works out which routes a list's outlets go on. A beat is known by its name and, where given, its days and salesperson.
import * as field from '@pedhi/core/api/fields';
import { MAX_STOPS } from '@pedhi/core/api/field/routes';
import { may } from '@pedhi/core/rules/roles';
import { eachInBatches } from '../../../batches.ts';
import { memberships } from '../../../db/schema/members.ts';
import type { Scope } from '../../../db/scope.ts';
import { type Beat, type BeatChange, changeBeat, readBeats } from '../../field/routes/beats.ts';
import { beatCells, type BeatFields, partsOf } from './beat-columns.ts';
import { isStorable } from './candidates.ts';
import { readWeekdays, weekdaysIn } from './day-cells.ts';
import { Flaw } from './flaws.ts';
import { keyOf } from './keys.ts';
import type { Entry, Reading } from './reading.ts';
import { said } from './list-remarks.ts';

export interface Beats {
  all: Beat[];
  staff: (typeof memberships.$inferSelect)[];
  /** The routes that an outlet is on from today. */
  of(customerId?: string): Beat[];
}

export async function loadBeats(scope: Scope, names?: string[]): Promise<Beats> {
  const saved = await readBeats(scope, names);
  const staff = await scope.db.select().from(memberships);
  // A route for one day that is named after a repeating one is an extra round, which a list leaves alone.
  const repeating = new Set(saved.flatMap(({ name, date }) => (date ? [] : keyOf(name))));
  const all = saved.filter(({ name, date }) => !date || !repeating.has(keyOf(name)));
  const byOutlet = new Map<string | undefined, Beat[]>();
  for (const beat of all.filter(({ date }) => !date || date >= scope.today))
    await eachInBatches(beat.customerIds, (id) => byOutlet.set(id, [...(byOutlet.get(id) ?? []), beat]));
  return { all, staff, of: (customerId) => byOutlet.get(customerId) ?? [] };
}

export interface Move {
  joins: Beat[];
  leaves: Beat[];
  /** The outlet's beat columns once it has moved. */
  cells: BeatFields;
}

export interface BeatPlan {
  cellsOf(customerId: string): BeatFields;
  /** Undefined for a row that leaves the outlet's routes as they are. */
  moveOf(entry: Entry<BeatFields>): Move | undefined;
  save(outlets: { id: string; move?: Move }[]): Promise<void>;
}

const MOST_NEW_BEATS = 1000;

interface Wanted {
  name: string;
  weekdays?: number[];
  assignedTo?: string;
}

export async function planBeats<Fields extends BeatFields>(
  scope: Scope,
  reading: Reading<Fields>,
  matches: Map<Entry<Fields>, { id: string }>,
): Promise<BeatPlan> {
  const entries = reading.entries.filter(({ given }) => given.beat ?? given.beatDays ?? given.salesperson);
  const named = ({ given }: Entry<Fields>): string[] =>
    partsOf(given.beat).flatMap((name) => [
      name,
      ...partsOf(given.salesperson).map((who) => `${name} (${who})`),
    ]);
  const beats = await loadBeats(scope, [...new Set(entries.flatMap(named))].filter(isStorable));
  const salespeople = beats.staff.filter(({ status, role }) => status === 'active' && may(role, 'duty.work'));
  const byName = new Map<string, Beat[]>();
  const enter = (beat: Beat): unknown =>
    byName.set(keyOf(beat.name), [...(byName.get(keyOf(beat.name)) ?? []), beat]);
  beats.all.forEach(enter);
  const outlets = new Map<Beat, Set<string | Entry<Fields>>>(
    beats.all.map((beat) => [beat, new Set(beat.customerIds)]),
  );
  const strangers = new Set<string>();

  /** By their whole name or email, or by a first name that no one else has. */
  function salespersonCalled(name: string, entry: Entry<Fields>): string | undefined {
    const key = keyOf(name);
    const exact = salespeople.filter((member) => keyOf(member.name) === key || member.inviteEmail === key);
    const [one, another] =
      exact.length > 0 ? exact : salespeople.filter((member) => keyOf(member.name).startsWith(`${key} `));
    if (one?.userId && !another) return one.userId;
    if (!strangers.has(key)) reading.remark(entry, said.noSuchSalesperson(name));
    strangers.add(key);
    return undefined;
  }

  function wantedBy(entry: Entry<Fields>, current: Beat[]): Wanted[] {
    const { beat, beatDays, salesperson } = entry.given;
    const only = current.length === 1 ? current[0]?.name : undefined;
    const names = beat && byName.has(keyOf(beat)) ? [beat] : partsOf(beat ?? only ?? beatDays);
    const [days, people] = [names.length > 1 ? partsOf(beatDays) : [beatDays], partsOf(salesperson)];
    return names.flatMap((name, at) => {
      if (!name) return [];
      const [when, who] = [days[days.length > 1 ? at : 0], people[people.length > 1 ? at : 0]];
      const assignedTo = who ? salespersonCalled(who, entry) : undefined;
      // Two people who are not in the team yet may each have a "Monday".
      const ownName = who && !assignedTo && !name.endsWith(`(${who})`) ? `${name} (${who})` : name;
      if (!field.name.safeParse(ownName).success) throw new Flaw(said.badBeatName);
      return { name: ownName, assignedTo, weekdays: when ? readWeekdays(when) : undefined };
    });
  }

  function beatFor({ name, weekdays, assignedTo }: Wanted, current: Beat[], entry: Entry<Fields>): Beat {
    const namesakes = byName.get(keyOf(name)) ?? [];
    const own = namesakes.filter((beat) => current.includes(beat));
    const fitting = (among: Beat[], days?: number[], person?: string | null): Beat[] =>
      among.filter(
        (beat) => (!days || beat.weekdays.join() === days.join()) && (!person || beat.assignedTo === person),
      );
    const [stays] = fitting(own, weekdays, assignedTo);
    if (stays) return stays;
    // An outlet whose day changes keeps its salesperson, and the other way round.
    const [days, person] = [weekdays ?? own[0]?.weekdays, assignedTo ?? own[0]?.assignedTo];
    const [one, another] = fitting(namesakes, days, person);
    if (another) throw new Flaw(said.severalBeats);
    if (one) return one;
    if (outlets.size >= beats.all.length + MOST_NEW_BEATS) throw new Flaw(said.tooManyNew(MOST_NEW_BEATS));
    const added = { name, weekdays: days ?? weekdaysIn(name), assignedTo: person ?? null, customerIds: [] };
    enter(added);
    outlets.set(added, new Set());
    reading.remark(entry, added.weekdays.length > 0 ? said.newBeat(name) : said.newBeatForToday(name));
    return added;
  }

  function plannedMove(entry: Entry<Fields>): Move | undefined {
    const id = matches.get(entry)?.id;
    const current = beats.of(id);
    const shown = beatCells(current, beats.staff);
    const cells = ['beat', 'beatDays', 'salesperson'] as const;
    if (cells.every((cell) => (entry.given[cell] ?? shown[cell]) === shown[cell])) return undefined;
    const wanted = [...new Set(wantedBy(entry, current).map((each) => beatFor(each, current, entry)))];
    if (wanted.length === 0) return void reading.remark(entry, said.noBeat);
    const joins = wanted.filter((beat) => !outlets.get(beat)?.has(id ?? entry));
    const leaves = current.filter((beat) => !wanted.includes(beat));
    if (joins.some((beat) => (outlets.get(beat)?.add(entry).size ?? 0) > MAX_STOPS))
      throw new Flaw(said.beatIsFull(MAX_STOPS));
    return joins.length + leaves.length > 0
      ? { joins, leaves, cells: beatCells(wanted, beats.staff) }
      : undefined;
  }

  const moves = new Map<Entry<BeatFields>, Move | undefined>();
  // Rows that give a beat's days go first, so that those which only name it find it.
  const detail = ({ given }: Entry<Fields>): number =>
    Number(!!given.beatDays) * 2 + Number(!!given.salesperson);
  await eachInBatches(
    entries.toSorted((a, b) => detail(b) - detail(a)),
    (entry) => {
      try {
        if (entry.flawed.length === 0) moves.set(entry, plannedMove(entry));
      } catch (fault) {
        if (!(fault instanceof Flaw)) throw fault;
        reading.reject(entry, 'beat', fault.wording);
      }
    },
  );

  return {
    cellsOf: (customerId) => beatCells(beats.of(customerId), beats.staff),
    moveOf: (entry) => moves.get(entry),
    async save(saved) {
      const changes = new Map<Beat, BeatChange>(
        [...outlets.keys()].map((beat) => [beat, { joining: [], leaving: [] }]),
      );
      await eachInBatches(saved, ({ id, move }) => {
        for (const beat of move?.joins ?? []) changes.get(beat)?.joining.push(id);
        for (const beat of move?.leaves ?? []) changes.get(beat)?.leaving.push(id);
      });
      for (const [beat, change] of changes)
        if (change.joining.length + change.leaving.length > 0) await changeBeat(scope, beat, change);
    },
  };
}
