// Shopify and WooCommerce spread one listing over several rows. This makes each size or colour a whole row of its own.
import type { Wording } from '@pedhi/core/rules/language';
import { eachInBatches } from '../../../batches.ts';
import { textOf } from './cell-text.ts';
import { indexesOf } from './columns.ts';
import { remarks } from './flaws.ts';
import type { RawCell } from './read-xlsx.ts';

interface ShopRow {
  cells: RawCell[];
  /** Why it is no record. */
  skipped?: Wording;
  remark?: Wording;
}

/** What is written once for a listing, and holds for all of its variants. */
const OF_THE_LISTING =
  /^(bodyhtml|description|vendor|brands?|productcategory|categories|status)$|hsn|gst|^(unit|uom)$/;
const LONGEST_DESCRIPTION = 2000;
const LONGEST_HTML = 20_000;
const ENTITIES = new Map(Object.entries({ amp: '&', nbsp: ' ', lt: '<', gt: '>', quot: '"', '#39': "'" }));

function withoutMarkup(html: string): string {
  return html
    .slice(0, LONGEST_HTML)
    .replace(/<\/(p|li|div|h\d)>|<br\s?\/?>|\\n/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(#?\w+);/g, (entity, name: string) => ENTITIES.get(name) ?? entity)
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim()
    .slice(0, LONGEST_DESCRIPTION)
    .replace(/\p{Cs}$/u, '');
}

/** "Clothing > Shirts, Sale" is Shirts. */
const lastCategory = (path: string): string => path.split('>').at(-1)?.split(', ')[0] ?? '';

interface Sheet {
  /** The indexes of the columns whose headings fit. */
  where: (word: RegExp) => number[];
  textsAt: (row: ShopRow, indexes: number[]) => string[];
  /** Makes a description plain text, and a path of categories one category. */
  tidy: (row: ShopRow) => void;
  inherit: (row: ShopRow, listing: ShopRow) => void;
}

function sheetOf(headings: string[]): Sheet {
  const where = (word: RegExp): number[] => indexesOf(headings, word);
  const shared = where(OF_THE_LISTING);
  const descriptions = where(/^(bodyhtml|description)$/);
  const categories = where(/^(productcategory|categories)$/);
  return {
    where,
    textsAt: ({ cells }, indexes) => indexes.map((index) => textOf(cells[index])).filter(Boolean),
    tidy({ cells }) {
      for (const index of descriptions) cells[index] = withoutMarkup(textOf(cells[index]));
      for (const index of categories) cells[index] = lastCategory(textOf(cells[index]));
    },
    inherit({ cells }, listing) {
      for (const index of shared) if (!textOf(cells[index])) cells[index] = listing.cells[index] ?? null;
    },
  };
}

const variantName = (title: string, options: string[]): string =>
  [title, options.join(' / ')].filter(Boolean).join(' - ');

/** The first row of a handle has the title. Later rows are further variants, or only further pictures. */
async function unfoldShopify({ where, textsAt, tidy, inherit }: Sheet, rows: ShopRow[]): Promise<boolean> {
  const [[handleAt], [titleAt]] = [where(/^(url)?handle$/), where(/^title$/)];
  if (handleAt === undefined || titleAt === undefined) return false;
  const optionsAt = where(/^option\dvalue$/);
  const ownAt = [titleAt, ...optionsAt, ...where(/^(variant)?(sku|price)$/)];
  const [priceAt, formerAt] = [where(/^(variant)?price$/), where(/^(variant)?compareatprice$/)];
  const listings = new Map<string, { row: ShopRow; title: string }>();
  await eachInBatches(rows, (row) => {
    if (textsAt(row, ownAt).length === 0) return void (row.skipped = remarks.onlyAPicture);
    tidy(row);
    // The store shows a former price only while it is the higher one.
    for (const index of formerAt)
      if (Number(textOf(row.cells[index])) < Number(textsAt(row, priceAt)[0])) row.cells[index] = null;
    const handle = textOf(row.cells[handleAt]);
    const listing = listings.get(handle) ?? { row, title: textOf(row.cells[titleAt]) };
    if (handle) listings.set(handle, listing);
    inherit(row, listing.row);
    const options = textsAt(row, optionsAt).filter((option) => option !== 'Default Title');
    if (listing.title) row.cells[titleAt] = variantName(listing.title, options);
  });
  return true;
}

/** A variable product is only the listing. Its variations name it as their parent, by SKU or as `id:44`. */
async function unfoldWooCommerce(
  { where, textsAt, tidy, inherit }: Sheet,
  rows: ShopRow[],
): Promise<boolean> {
  const [[typeAt], [nameAt]] = [where(/^type$/), where(/^name$/)];
  if (typeAt === undefined || nameAt === undefined || where(/^regularprice$/).length === 0) return false;
  const [idAt, skuAt, parentAt] = [where(/^id$/), where(/^sku$/), where(/^parent$/)];
  const [optionsAt, stockAt] = [where(/^attribute\d+values$/), where(/^stock$/)];
  const [offerAt, offerDatesAt] = [where(/^saleprice$/), where(/^datesaleprice(starts|ends)$/)];
  const listings = new Map<string, ShopRow>();
  await eachInBatches(rows, (row) => {
    tidy(row);
    const [offer] = textsAt(row, offerAt);
    if (offer && textsAt(row, offerDatesAt).length > 0) {
      row.remark = remarks.datedOffer(offer.slice(0, 20));
      for (const index of offerAt) row.cells[index] = null;
    }
    if (!/^(variable|grouped)\b/.test(textOf(row.cells[typeAt]))) return;
    row.skipped = remarks.onlyAListing;
    for (const key of [...textsAt(row, skuAt), `id:${textsAt(row, idAt).join()}`]) listings.set(key, row);
  });
  await eachInBatches(rows, (row) => {
    if (!/^variation\b/.test(textOf(row.cells[typeAt]))) return;
    const listing = listings.get(textsAt(row, parentAt).join());
    if (listing) inherit(row, listing);
    const [shared] = listing ? textsAt(listing, stockAt) : [];
    for (const index of stockAt) if (textOf(row.cells[index]) === 'parent') row.cells[index] = null;
    if (Number(shared) > 0 && textsAt(row, stockAt).length === 0)
      row.remark = remarks.sharedStock(Number(shared));
    const name = textOf(row.cells[nameAt]) || textOf(listing?.cells[nameAt]);
    const isBare = !name.includes(' - ') || name === textOf(listing?.cells[nameAt]);
    if (name && isBare) row.cells[nameAt] = variantName(name, textsAt(row, optionsAt));
  });
  return true;
}

/** Changes the rows in place. False for any other list, which is left as it is. */
export async function unfoldListings(headings: string[], rows: ShopRow[]): Promise<boolean> {
  const sheet = sheetOf(headings);
  return (await unfoldShopify(sheet, rows)) || unfoldWooCommerce(sheet, rows);
}
