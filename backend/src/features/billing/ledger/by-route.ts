// The ledger by route and by salesperson.
import type { LedgerPart, PartDues } from '@pedhi/core/api/billing/ledger';
import { addDays } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { memberships } from '../../../db/schema/members.ts';
import { routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { everyDebtor } from './overdue.ts';

const DAYS_BACK = 31;
const DAYS_AHEAD = 7;

export interface Outlets {
  name: string;
  salespersonName: string | null;
  /** In visiting order. */
  customerIds: string[];
}

const routeColumns = {
  id: routes.id,
  name: routes.name,
  assignedTo: routes.assignedTo,
  salespersonName: memberName(routes.assignedTo),
  customerIds: routes.customerIds,
};

type Route = Outlets & { id: string; assignedTo: string | null };

/** A route has a row for each of its days. The next one speaks for it, or the latest if none is planned. */
function currentRoutes({ db, today }: Scope, userId?: string): Promise<Route[]> {
  const name = sql`lower(${routes.name})`;
  return db
    .selectDistinctOn([name, routes.assignedTo], routeColumns)
    .from(routes)
    .where(
      and(
        between(routes.date, addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)),
        userId ? eq(routes.assignedTo, userId) : undefined,
      ),
    )
    .orderBy(
      name,
      routes.assignedTo,
      sql`${routes.date} < ${today}`,
      sql`abs(${routes.date} - ${today}::date)`,
      desc(routes.seq),
    );
}

function outletsOfPerson(all: Route[], userId: string): string[] {
  return [
    ...new Set(all.flatMap(({ assignedTo, customerIds }) => (assignedTo === userId ? customerIds : []))),
  ];
}

/** Undefined when there is no such route or person. A route wins over a salesperson. */
export async function outletsIn(
  scope: Scope,
  { routeId, salespersonId }: LedgerPart,
): Promise<Outlets | undefined> {
  const { db } = scope;
  if (routeId) return (await db.select(routeColumns).from(routes).where(eq(routes.id, routeId)))[0];
  if (!salespersonId) return undefined;
  const [member] = await db.select().from(memberships).where(eq(memberships.userId, salespersonId));
  if (!member) return undefined;
  const { name } = member;
  return {
    name,
    salespersonName: null,
    customerIds: outletsOfPerson(await currentRoutes(scope, salespersonId), salespersonId),
  };
}

export async function ledgerByRoute(scope: Scope): Promise<{ routes: PartDues[]; salespeople: PartDues[] }> {
  const all = await currentRoutes(scope);
  const { rows: debtors } = await scope.db.execute<Pick<PartDues, 'id' | 'owed' | 'overdue'>>(
    everyDebtor(scope.today),
  );
  const duesOf = new Map(debtors.map((debtor) => [debtor.id, debtor]));

  function withDues({ customerIds, ...part }: Outlets & { id: string }): PartDues {
    const owing = customerIds.flatMap((id) => duesOf.get(id) ?? []);
    return {
      ...part,
      outlets: customerIds.length,
      owed: sumBy(owing, ({ owed }) => owed),
      overdue: sumBy(owing, ({ overdue }) => overdue),
    };
  }
  const mostOwedFirst = (a: PartDues, b: PartDues): number => b.owed - a.owed;
  const people = new Map(all.map(({ assignedTo, salespersonName }) => [assignedTo, salespersonName]));
  return {
    routes: all.map(withDues).sort(mostOwedFirst),
    salespeople: [...people]
      .flatMap(([id, name]) =>
        id && name
          ? withDues({ id, name, salespersonName: null, customerIds: outletsOfPerson(all, id) })
          : [],
      )
      .sort(mostOwedFirst),
  };
}
