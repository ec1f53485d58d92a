// A prepared query is built and planned once per connection instead of once per request. It is for the hot paths alone:
// who is calling, the product and order lists, the store's shelves, one order, and placing, confirming and paying it.
// That includes a shopper's order and its returns, whose `owedOnOrder` takes 5 ms to plan. The rest is plain Drizzle.
import { refuse } from '@pedhi/core/api/refusals';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './connection.ts';

/** A placeholder for each value given, and undefined for each left out. */
export type Slots<Values> = {
  [Name in keyof Values]-?: undefined extends Values[Name] ? SQL | undefined : SQL;
};

interface Preparable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

let statementCount = 0;

/**
 * `prepared<Values>()((db, slots) => query)` gives `(db, values) => rows`. Each set of given values has a
 * statement of its own, so an optional filter is written `slots.status && eq(orders.status, slots.status)`.
 * Values reach pg as they are: an object becomes JSON and an array becomes a PostgreSQL array.
 */
export function prepared<Values extends object>() {
  return <Result>(
    build: (db: Db, slots: Slots<Values>) => Preparable<Result>,
  ): ((db: Db, values: Values) => Promise<Result>) => {
    type Statement = ReturnType<Preparable<Result>['prepare']>;
    const byShape = new Map<string, { name: string; statements: WeakMap<Db, Statement> }>();
    return (db, values) => {
      const given = Object.keys(values).filter((name) => values[name as keyof Values] !== undefined);
      const key = given.join();
      const shape = byShape.get(key) ?? {
        name: `pedhi_${++statementCount}`,
        statements: new WeakMap<Db, Statement>(),
      };
      let statement = shape.statements.get(db);
      if (!statement) {
        const slots = Object.fromEntries(given.map((name) => [name, sql`${sql.placeholder(name)}`]));
        statement = build(db, slots as Slots<Values>).prepare(shape.name);
        shape.statements.set(db, statement);
        byShape.set(key, shape);
      }
      return statement.execute(values as Record<string, unknown>);
    };
  };
}

/** PostgreSQL plans a prepared query again for each short array that it is given. The subquery hides the array's length. */
export function isAnyOf(column: SQLWrapper, ids: SQL): SQL {
  return sql`${column} = any((select ${ids}::uuid[])::uuid[])`;
}

/** The first row, or a 404. Another business's record is no row at all. */
export function found<Row>([row]: (Row | undefined)[]): Row {
  if (row === undefined) throw refuse.not_found();
  return row;
}
