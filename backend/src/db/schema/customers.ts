// The outlets and people a business sells to. Only a ledger entry changes `balance`.
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { changeStamp, paise, spellingOf } from './columns.ts';
import { outletGroups, priceLists } from './outlet-terms.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const customers = pgTable(
  'customers',
  {
    ...record(),
    name: text().notNull(),
    gstin: text(),
    stateCode: text().notNull(),
    phone: text(),
    email: text(),
    address: text().notNull(),
    town: text(),
    pincode: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    balance: paise().notNull().default(0),
    /** What was owed before Pedhi, and how much of it has been paid. */
    openingDues: paise().notNull().default(0),
    openingPaid: paise().notNull().default(0),
    creditDays: integer(),
    creditLimit: paise(),
    groupId: uuid(),
    priceListId: uuid(),
    /** A shopper who checked out in the store. */
    guest: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
    /** Lists are both sorted and searched by this. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(name || '  ' || coalesce(phone, '') || '  ' || coalesce(gstin, ''))`),
    nameHash: spellingOf('name'),
    changedIn: changeStamp(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.groupId, outletGroups),
    refersTo(table, table.priceListId, priceLists),
    index('customers_by_name').on(table.businessId, table.searchText, table.id),
    index('customers_by_kind').on(table.businessId, table.guest, table.archived, table.searchText, table.id),
    index('customers_by_name_hash').on(table.businessId, table.nameHash),
    index('customers_by_change').on(table.businessId, table.changedIn),
    index('customers_by_group')
      .on(table.businessId, table.groupId)
      .where(sql`group_id is not null`),
    index('customers_by_price_list')
      .on(table.businessId, table.priceListId)
      .where(sql`price_list_id is not null`),
    index('customers_by_balance')
      .on(table.businessId, table.balance, table.id)
      .where(sql`balance <> 0`),
  ],
);
