// The price lists that a file names: a customer's list, and a product's price in each.
import { randomUUID } from 'node:crypto';
import { GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import { may } from '@pedhi/core/rules/roles';
import { sql } from 'drizzle-orm';
import { isAmong } from '../../../db/rows.ts';
import { listPrices } from '../../../db/schema/list-prices.ts';
import { priceLists } from '../../../db/schema/outlet-terms.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { readAmount, wordOf } from './cells.ts';
import { type Column, headingWord } from './columns.ts';
import { Flaw } from './flaws.ts';
import { keyOf } from './keys.ts';
import type { Reading } from './reading.ts';
import { said } from './list-remarks.ts';
import type { Row } from './table.ts';

export interface NamedList {
  id: string;
  name: string;
}

export function readLists({ db }: Scope): Promise<NamedList[]> {
  return db.select({ id: priceLists.id, name: priceLists.name }).from(priceLists).orderBy(priceLists.name);
}

const MOST_NEW_LISTS = 50;

export interface ListFinder {
  /** A list of a new name is planned, or is undefined for someone who may not add one. */
  named(name: string, row: Row): NamedList | undefined;
  /** Adds those of these lists that are new, and switches price lists on. */
  use(ids: string[]): Promise<void>;
}

export function listFinder(
  scope: MemberScope,
  lists: NamedList[],
  { remark, rejectRow }: Pick<Reading<unknown>, 'remark' | 'rejectRow'>,
): ListFinder {
  const { db, actor, business } = scope;
  const mayAdd = may(actor.role, 'products.manage') && hasApp(business.apps, GOODS_APPS);
  const known = new Map(lists.map((list) => [keyOf(list.name), list]));
  const unsaved = new Map<string, NamedList>();
  let isAnnounced = business.tradeFeatures.includes('schemes');
  return {
    named(name, row) {
      const list = known.get(keyOf(name)) ?? { id: randomUUID(), name };
      if (!known.has(keyOf(name))) {
        if (!mayAdd) return void remark(row, said.listWithheld(name));
        if (unsaved.size >= MOST_NEW_LISTS) return void rejectRow(row, said.tooManyNew(MOST_NEW_LISTS));
        known.set(keyOf(name), list);
        unsaved.set(list.id, list);
        remark(row, said.newList(name));
        if (!isAnnounced) remark(row, said.listsGoOn);
        isAnnounced = true;
      }
      return list;
    },
    async use(ids) {
      const added = [...new Set(ids)].flatMap((id) => unsaved.get(id) ?? []);
      if (added.length === 0) return;
      for (const { id } of added) unsaved.delete(id);
      await switchOnFeature(scope, 'schemes');
      await db.insert(priceLists).values(added);
    },
  };
}

export interface ListPrice {
  price: number;
  priceIncludesTax: boolean;
}

export interface GivenPrice {
  list: string;
  price: number;
  priceIncludesTax?: boolean;
}

export interface ListFields {
  /** From the columns whose headings name a list. */
  inLists?: GivenPrice[];
  priceList?: string;
  priceInList?: Omit<GivenPrice, 'list'>;
}

interface Listed extends ListFields {
  priceIncludesTax: boolean;
  /** By list. */
  listPrices?: Record<string, ListPrice>;
}

/** A price is on the product's own terms, unless its heading or a word after it says otherwise. */
function readListPrice(text: string, heading: string): Omit<GivenPrice, 'list'> | undefined {
  const price = readAmount(text.replace(/\s*(in|ex)cl\w*\.?( (gst|tax))?$/i, ''));
  const terms = /\b(in|ex)cl/i.exec(`${text} ${heading}`)?.[1]?.toLowerCase();
  return price === 0 && !OWN_HEADING.test(heading)
    ? undefined
    : { price, priceIncludesTax: terms ? terms === 'in' : undefined };
}

const OWN_HEADING = /^price list\s*:\s*(.+)$/i;
const NEW_LIST = 'Price in a new list';

function listColumn(list?: NamedList): Column<ListFields, Listed> {
  return {
    field: list ? `list ${list.id}` : 'newLists',
    heading: list ? `Price list: ${list.name}` : NEW_LIST,
    aliases: list
      ? [new RegExp(`^${headingWord(list.name)}(price|rate)$`)]
      : [
          /^pricelist(?!(name|rate|price)?$)|^(wholesale|retail|retailer|dealer|distributor|trade)(price|rate)$|^rate[b-d]$/,
        ],
    repeats: true,
    money: true,
    read(text, { inLists = [] }, heading) {
      if (heading === NEW_LIST) throw new Flaw(said.whichList);
      const name = OWN_HEADING.exec(heading)?.[1] ?? list?.name ?? heading.replace(/\s(price|rate)\W*$/i, '');
      const price = readListPrice(text, heading);
      return price ? { inLists: [...inLists, { ...price, list: name }] } : {};
    },
    write:
      list &&
      (({ listPrices: prices, priceIncludesTax }) => {
        const own = prices?.[list.id];
        if (!own || own.priceIncludesTax === priceIncludesTax) return own && own.price / 100;
        return `${own.price / 100} ${own.priceIncludesTax ? 'incl.' : 'excl.'} GST`;
      }),
  };
}

export const PRICE_LIST: Column<Pick<ListFields, 'priceList'>, never> = {
  field: 'priceList',
  heading: 'Price list',
  aliases: [/^(price|rate|pricing)(list|level|book|category|type)(name)?$|^रेटलिस्ट$/],
  read: (text) => (wordOf(text) === 'notapplicable' ? {} : { priceList: text.replace(/\s+/g, ' ') }),
};

/** A list is either a column, or is named in each of its rows. */
export function listPriceColumns(lists: NamedList[]): Column<ListFields, Listed>[] {
  return [
    PRICE_LIST,
    {
      field: 'priceInList',
      heading: 'Price in list',
      aliases: [/^(pricelist|custom)(rate|price)$/],
      read: (text, _earlier, heading) => ({ priceInList: readListPrice(text, heading) }),
    },
    ...lists.map(listColumn),
    listColumn(),
  ];
}

/** Also has phones fetch the lists again. */
export async function saveListPrices(
  { db }: Scope,
  prices: (typeof listPrices.$inferInsert)[],
): Promise<void> {
  if (prices.length === 0) return;
  await db
    .update(priceLists)
    .set({ revision: sql`revision + 1` })
    .where(isAmong(priceLists.id, [...new Set(prices.map(({ priceListId }) => priceListId))]));
  await db.execute(sql`insert into ${listPrices} (price_list_id, product_id, price, price_includes_tax)
    select * from json_to_recordset(${JSON.stringify(prices)})
      as given ("priceListId" uuid, "productId" uuid, price bigint, "priceIncludesTax" boolean)
    on conflict (business_id, price_list_id, product_id)
      do update set price = excluded.price, price_includes_tax = excluded.price_includes_tax`);
}
