// What every table of a business's data is made of: the business column, a policy, and keys that include the business.
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  type AnyPgColumn,
  foreignKey,
  type ForeignKeyBuilder,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { currentBusinessId, ownBusinessOnly } from './businesses.ts';

interface Owned {
  businessId: AnyPgColumn;
}

/** The business column fills itself from the transaction, so neither inserts nor queries name it. */
export const owned = () => ({ businessId: uuid().notNull().default(currentBusinessId) });

/** For a record with an id. Ids are unique within a business, so a phone may choose them. */
export const record = () => ({ ...owned(), id: uuid().notNull().defaultRandom() });

/** Row-level security, and a primary key of the business and `key`. */
export function ownedBy(table: Owned, ...key: AnyPgColumn[]): PgTableExtraConfigValue[] {
  const name = `${getTableName(table.businessId.table)}_pk`;
  return [primaryKey({ name, columns: [table.businessId, ...key] }), ownBusinessOnly('business_id')];
}

/** A foreign key that cannot point into another business. */
export function refersTo(
  table: Owned,
  column: AnyPgColumn,
  target: Owned & { id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [table.businessId, column],
    foreignColumns: [target.businessId, target.id],
  });
}
