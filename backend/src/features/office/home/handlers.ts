// Home, in one statement. Money totals are exact, and plain counts stop at a cap so that a long history costs nothing.
import {
  type Figure,
  FIGURE_NAMES,
  type FigureName,
  FIRST_STEPS,
  type FirstStep,
  type Home,
  homeApi,
} from '@pedhi/core/api/office/home';
import { GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { found } from '../../../db/prepared.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { type Measure, MEASURES, type Viewpoint } from './measures.ts';

const MOST_COUNTED = 999;

const STEP_TABLES: Record<FirstStep, PgTable> = {
  product: products,
  customer: customers,
  order: orders,
  invoice: invoices,
};

function measure({ along, where, belongsTo, sum }: Measure, viewpoint: Viewpoint): SQL<Figure> {
  const condition = and(
    where(viewpoint),
    belongsTo && viewpoint.userId ? eq(belongsTo, viewpoint.userId) : undefined,
  );
  if (sum)
    return sql`(select json_build_object('count', count(*), 'amount', coalesce(sum(${sum}), 0), 'more', false)
      from ${along.table} where ${condition})`;
  const cap = sql.raw(String(MOST_COUNTED));
  return sql`(
    select json_build_object('count', least(count(*), ${cap}), 'amount', 0, 'more', count(*) > ${cap})
    from (select from ${along.table} where ${condition} order by ${along} desc limit ${cap} + 1) counted
  )`;
}

// Not EXISTS, which would scan every other business's rows to learn that a new one has none.
function isTaken(step: FirstStep): SQL<boolean> {
  return sql`(select id from ${STEP_TABLES[step]} order by id limit 1) is not null`;
}

function jsonOf<Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => SQL<Value>,
): SQL<Partial<Record<Name, Value>>> {
  const pairs = names.map((name) => sql`${sql.raw(`'${name}'`)}, ${valueOf(name)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

function wantedBy({ actor: { role }, business: { apps, tradeFeatures } }: MemberScope): {
  figures: FigureName[];
  steps: readonly FirstStep[];
} {
  const figures = FIGURE_NAMES.filter((name) => {
    const { roles, feature, apps: needed } = MEASURES[name];
    return (
      (role === 'owner' || roles.includes(role)) &&
      hasApp(apps, needed) &&
      (!feature || tradeFeatures.includes(feature))
    );
  });
  const steps =
    role !== 'owner' ? [] : hasApp(apps, GOODS_APPS) ? FIRST_STEPS : (['customer', 'invoice'] as const);
  return { figures, steps };
}

export const homeHandlers = implement(homeApi, {
  async getHome(scope): Promise<Home> {
    const { db, actor, today } = scope;
    const userId = actor.role === 'salesperson' || actor.role === 'delivery' ? actor.userId : undefined;
    const viewpoint = { today, dayStart: startOfDay(today), userId };
    const { figures, steps } = wantedBy(scope);
    const home = await db
      .select({
        figures: jsonOf(figures, (name) => measure(MEASURES[name], viewpoint)),
        firstSteps: jsonOf(steps, isTaken),
      })
      .from(businesses);
    return { day: today, ...found(home) };
  },
});
