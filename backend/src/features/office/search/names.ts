// The search box's customers, suppliers and products.
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import type { ProductMatch } from '@pedhi/core/api/catalogue/product-matches';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { type Endpoint, mayCall } from '@pedhi/core/api/endpoint';
import type { FoundRecord } from '@pedhi/core/api/office/search';
import { and, type SQL, sql } from 'drizzle-orm';
import { containing } from '../../../db/paging.ts';
import { customers } from '../../../db/schema/customers.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { reachOf, withinReach } from '../../catalogue/customers/customers.ts';
import { productsMatching } from '../../catalogue/product-matches/matches.ts';

export const MOST_OF_A_KIND = 6;

/** A record is found only by those who may call the endpoint that opens it. */
export function mayOpen({ actor, business }: MemberScope, opener: Endpoint): boolean {
  return mayCall({ role: actor.role, apps: business.apps }, opener);
}

export async function partiesNamed(scope: MemberScope, q: string): Promise<FoundRecord[]> {
  async function among(
    kind: 'customer' | 'supplier',
    table: typeof customers | typeof suppliers,
    own?: SQL,
  ): Promise<FoundRecord[]> {
    const { id, name, phone, archived, searchText } = table;
    const rows = await scope.db
      .select({ id, title: name, detail: phone, closed: archived })
      .from(table)
      .where(and(hasEveryWord(searchText)(sql`${containing(q)}`), own))
      .orderBy(archived, sql`not starts_with(${searchText}, lower(${q}))`, searchText)
      .limit(MOST_OF_A_KIND);
    return rows.map((row) => ({ ...row, kind, day: null, amount: null }));
  }
  const found = await Promise.all([
    among('customer', customers, withinReach(reachOf(scope))),
    mayOpen(scope, supplierApi.getSupplier) ? among('supplier', suppliers) : [],
  ]);
  return found.flat();
}

function asFound({ id, name, sku, price }: ProductMatch): FoundRecord {
  return { kind: 'product', id, title: name, detail: sku, day: null, amount: price, closed: false };
}

export async function productsNamed(
  scope: MemberScope,
  q: string,
): Promise<Record<'byCode' | 'byName', FoundRecord[]>> {
  const matches = mayOpen(scope, productApi.getProduct)
    ? await productsMatching(scope, q, MOST_OF_A_KIND)
    : [];
  const isCode = ({ match }: ProductMatch): boolean => match === 'barcode' || match === 'sku';
  return {
    byCode: matches.filter(isCode).map(asFound),
    byName: matches.filter((each) => !isCode(each)).map(asFound),
  };
}
