// The transaction in which a request or job works for one business. Features are handed it and never begin one.
import type { User } from '@pedhi/core/api/team/accounts';
import type { Business } from '@pedhi/core/api/team/businesses';
import { refuse } from '@pedhi/core/api/refusals';
import { type Day, dayOf, type Moment } from '@pedhi/core/rules/calendar';
import type { Language } from '@pedhi/core/rules/language';
import type { Role } from '@pedhi/core/rules/roles';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { JobName, Services } from '../services.ts';
import { databaseError, type Db, inTransaction } from './connection.ts';
import { READ_BY_INDEX } from './plans.ts';
import { BUSINESS_ROLE } from './schema/businesses.ts';

const LOCK_TIMEOUT = '3s';
const LOCK_NOT_AVAILABLE = '55P03';

export interface Actor {
  userId: string;
  name: string;
  role: Role;
}

export interface Transaction {
  db: Db;
  services: Services;
  now: Moment;
  today: Day;
  language: Language;
  /** Runs once the write has committed, before the reply. Work that must not be lost is a job instead. */
  afterCommit(work: () => void | Promise<void>): void;
}

/** A signed-in user's transaction, outside any business. No policy narrows it, so its queries must. */
export interface UserScope extends Transaction {
  user: User;
  sessionId: string;
}

export interface HeavyTurn {
  /** Tells the waiting user how much is done, from 0 to 1. */
  report: (done: number) => void;
}

export interface Scope extends Transaction {
  business: Business;
  /** Null for a job or a shopper. */
  actor: Actor | null;
  /** Set while a request has its turn in the queue for heavy work. */
  heavy?: HeavyTurn;
}

export interface MemberScope extends Scope {
  actor: Actor;
}

/** Opens a transaction, does the work in it and commits. */
type Begin = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

export async function transact<Who extends { language: Language }, Result>(
  services: Services,
  who: Who,
  work: (scope: Transaction & Who) => Promise<Result>,
  begin: Begin = (inside) => inTransaction(services.db, inside),
): Promise<Result> {
  const followUps: (() => void | Promise<void>)[] = [];
  const afterCommit: Transaction['afterCommit'] = (followUp) => void followUps.push(followUp);
  const result = await begin((db) => {
    const now = services.clock();
    return work({ ...who, db, services, now, today: dayOf(now), afterCommit });
  });
  for (const followUp of followUps) await followUp();
  return result;
}

/**
 * Inside it, row-level security hides every other business, whatever a query asks for. It stays within the business's
 * share of the connections, and is refused as busy sooner than wait long for a lock.
 */
export function inBusiness<Who extends Pick<Scope, 'business' | 'actor' | 'language'>, Result>(
  services: Services,
  who: Who,
  work: (scope: Transaction & Who) => Promise<Result>,
): Promise<Result> {
  const { id } = who.business;
  const opening = `set local role ${BUSINESS_ROLE}; set local pedhi.business_id = ${pg.escapeLiteral(id)};
    set local lock_timeout = '${LOCK_TIMEOUT}'; ${READ_BY_INDEX}`;
  return transact(services, who, work, (inside) =>
    services.turns
      .connection(id, (takeTurn) => takeTurn(() => inTransaction(services.db, inside, opening)))
      .catch((fault: unknown) => {
        throw databaseError(fault)?.code === LOCK_NOT_AVAILABLE ? refuse.busy({ seconds: 2 }) : fault;
      }),
  );
}

export class HeavyTurnNeeded extends Error {}

/** For an endpoint that is heavy only for a rare large record. The request rolls back and starts again in the queue. */
export function requireHeavyTurn({ heavy }: Scope): void {
  if (!heavy) throw new HeavyTurnNeeded();
}

/** Adds a job that commits, or rolls back, with the transaction. */
export async function enqueue<Data extends object>(
  scope: Transaction,
  job: JobName<Data>,
  data: Data,
  delaySeconds?: number,
): Promise<void> {
  await scope.services.jobs.add(scope.db, job.name, data, delaySeconds);
  scope.afterCommit(() => scope.services.jobs.wake(job.name));
}

/** If `work` throws, only its own writes are undone, so a bulk action can catch one refusal and go on. */
export async function withSavepoint<Result>(
  { db }: Transaction,
  work: () => Promise<Result>,
): Promise<Result> {
  await db.execute(sql`savepoint step`);
  try {
    const result = await work();
    await db.execute(sql`release savepoint step`);
    return result;
  } catch (fault) {
    await db.execute(sql`rollback to savepoint step; release savepoint step`);
    throw fault;
  }
}

/** When a phone says that something happened. Its clock may run fast, so the future is read as now. */
export function noLaterThanNow({ now }: Transaction, at: Moment | undefined): Moment {
  return at && at < now ? at : now;
}
