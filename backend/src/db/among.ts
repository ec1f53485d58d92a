// A test for many ids that takes one parameter however many they are.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export const among = (column: SQLWrapper, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;
