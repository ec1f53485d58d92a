// The columns of a list of products.
import type { newProduct } from '@pedhi/core/api/catalogue/products';
import type { TradeFeature } from '@pedhi/core/api/team/businesses';
import { UNITS } from '@pedhi/core/rules/quantity';
import { may } from '@pedhi/core/rules/roles';
import type { z } from 'zod';
import { containers } from '../../../db/schema/containers.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';
import {
  namesUnit,
  readAmount,
  readCode,
  readHsn,
  readQuantity,
  readRate,
  readYesNo,
  required,
  unitNamed,
  untaxedKindNamed,
  withSuffix,
} from './cells.ts';
import { type Column, textColumn, yesNoColumn } from './columns.ts';
import { Flaw, flaws, remarks } from './flaws.ts';
import { BATCH, costColumn, type CostFields, GODOWN, LABEL, type LotFields } from './goods-columns.ts';
import { keyOf } from './keys.ts';
import { LOOSE_COLUMNS, type LooseFields, looseStockIn } from './loose-units.ts';
import { type ListFields, listPriceColumns, type NamedList } from './price-lists.ts';
import type { ProductDetails } from './product-details.ts';
import { said, withheld } from './list-remarks.ts';

export type ProductFields = z.output<typeof newProduct> &
  CostFields &
  ListFields &
  LooseFields &
  LotFields & { archived: boolean };
export type ListedProduct = ProductRow & ProductDetails & LotFields;
type ProductColumn = Column<ProductFields, ListedProduct>;

const UNTAXED_NAMES = { exempt: 'Exempt', nil_rated: 'Nil-rated', non_gst: 'Non-GST' };

const IDENTITY: ProductColumn[] = [
  textColumn('name', 'Name', [
    /^(item|product|stockitem|goods|material|article|sku)name$|^name(item|product|goods)$|^नाम$/,
    /^(items?|products?|particulars|stockitem|title|आइटम|प्रोडक्ट)$/,
    /^(item|product|material)?description$|^descriptiongoods$/,
  ]),
  {
    field: 'sku',
    heading: 'SKU',
    aliases: [
      /^(item|product|variant)?sku(code|id|no)?$/,
      /^(item|product|part|article|material|stock)(code|no|number)$/,
      /^(code|कोड)$/,
    ],
    // Zoho's own ids have 15 digits or more, and are no one's SKU.
    perhaps: { heading: /^(item|product)id$/, fits: (text) => !/^\d{15}|e\+/i.test(text) },
    verbatim: true,
    unique: true,
    read: (text) => ({ sku: readCode(text) }),
    write: ({ sku }) => sku,
  },
  {
    field: 'hsn',
    heading: 'HSN',
    aliases: [
      /^(item|product)?hsn(or)?(sac)?(code|no|number)?$/,
      /^(variant)?(sac|hs)(code)?$|^meta(product)?hsn/,
    ],
    needed: true,
    read: (text) => ({ hsn: readHsn(text) }),
    write: ({ hsn }) => hsn,
  },
  {
    field: 'unit',
    heading: 'Unit',
    aliases: [
      /^(base|primary|main|stock|measuring|usage)?(units?|uom)(name|measure|measurement)?$|^इकाई$/,
      /^(uqc|per)$/,
    ],
    needed: true,
    whenEmpty: 'pcs',
    options: UNITS,
    read: (text) => ({ unit: required(unitNamed(text), UNITS.join(', ')) }),
    write: ({ unit }) => unit,
  },
];

/** Takes "42.50/kg" too. A heading such as "MRP" or "Rate incl. GST" says whether the price includes tax. */
const readPrice: ProductColumn['read'] = (text, { unit }, heading) => {
  const [figure, per] = withSuffix(text);
  const isPerUnit = /(\/|per) ?$/.test(figure) && per !== '';
  if (isPerUnit && !namesUnit(per, unit)) throw new Flaw(flaws.otherUnit);
  const price = readAmount(isPerUnit ? figure.replace(/(\/|per) ?$/, '') : text);
  if (/excl|without|before/i.test(heading)) return { price, priceIncludesTax: false };
  return /m\W?r\W?p|incl|with/i.test(heading) ? { price, priceIncludesTax: true } : { price };
};

function priceColumns(gstRates: number[]): ProductColumn[] {
  return [
    {
      field: 'price',
      heading: 'Price',
      preferred: /^regularprice$/,
      needed: true,
      money: true,
      aliases: [
        /^(sales?|selling|variant|unit|item|product|list|basic|standard)?(price|rate)((per)?unit)?((incl|including|inclusive|excl|excluding|exclusive|with|without|before)(gst|tax))?$|^(sp|दाम|भाव|रेट|कीमत)$/,
        /^(wholesale|retail|dealer|trade)(price|rate)$|^ratea$/,
      ],
      read: readPrice,
      write: ({ price }) => price / 100,
    },
    {
      field: 'price',
      heading: 'Offer price',
      showAfter: (_regular, offer) => offer,
      // The price that it is cut from stays on show, as the MRP.
      read(text, { price: regular = 0 }) {
        const price = readAmount(text);
        return price === 0 ? {} : price < regular ? { price, mrp: regular } : { price };
      },
    },
    {
      field: 'gstRate',
      heading: 'GST %',
      aliases: [
        /^gst(tax)?(rate|slab)?(in)?(percent)?$|^rategst$|^जीएसटी$/,
        /^tax(rate|slab)?(percent)?$|^rate(percent|tax)$/,
        /^(igst|interstatetax)(rate)?(percent)?$/,
        /^intrastatetax(rate)?(percent)?$/,
      ],
      needed: true,
      options: [...gstRates.map(String), ...Object.values(UNTAXED_NAMES)],
      read(text) {
        const untaxedKind = untaxedKindNamed(text);
        return untaxedKind ? { gstRate: 0, untaxedKind } : { gstRate: readRate(text, gstRates) };
      },
      write: ({ gstRate, untaxedKind }) =>
        gstRate === 0 && untaxedKind !== 'exempt' ? UNTAXED_NAMES[untaxedKind] : gstRate,
    },
    yesNoColumn('priceIncludesTax', 'Price includes GST', [
      /^(price|rate)?(incl|includes|including|inclusive)(gst|tax)$|^(gst|tax)(inclusive|included)$/,
    ]),
  ];
}

const STOCK: ProductColumn[] = [
  {
    field: 'openingStock',
    heading: 'Opening stock',
    preferred: /^(closing|current)(stock|(stock)?(qty|quantity))$|^(stock|qty|quantity)[io]nhand$/,
    aliases: [
      /^(opening|op|closing|current|available|balance)?(stock|(stock)?(qty|quantity))([io]nhand)?$|^((opening|closing)balance|instock|स्टॉक|मात्रा)$/,
      /^(variant)?inventory(qty|quantity)$|^available(noteditable)?$/,
      /^onhand(current)?$/,
    ],
    read(text, earlier, _heading, remark) {
      // Tally gives a product's unit only after its quantity.
      const unit = earlier.unit ?? unitNamed(withSuffix(text)[1]);
      const loose = looseStockIn(text, earlier);
      const stock = loose ?? readQuantity(text, unit);
      if (stock < 0) remark(remarks.belowZero(text));
      return {
        openingStock: Math.max(stock, 0),
        ...(unit && { unit }),
        ...(stock > 0 && loose && { looseStock: loose }),
      };
    },
    write: ({ stock }) => stock,
  },
  {
    field: 'lowStockAt',
    heading: 'Low stock level',
    aliases: [
      /^(low|min|minimum)stock(at|alert)?(level|qty|quantity|amount)?$|^(reorder|min|minimum)(level|point)$/,
    ],
    read: (text, { unit }) => ({ lowStockAt: readQuantity(text, unit) }),
    write: ({ lowStockAt }) => lowStockAt,
  },
];

const PACK_SIZE: ProductColumn = {
  field: 'packSize',
  heading: 'Pack size',
  aliases: [/^(pcs|pieces|units|qty)(per|in|ina)?(case|box|carton|pack)$|^(case|carton|box)(size|qty|pack)$/],
  read(text, { unit }) {
    const size = readQuantity(text, unit);
    return { packSize: size === 0 || size === 1 ? null : size };
  },
  write: ({ packSize }) => packSize,
};

const STORE: ProductColumn[] = [
  yesNoColumn('listedInStore', 'Listed in store', [/^(listed|(list|show)in(online)?store)$/]),
  textColumn('category', 'Category', [
    /^(item|product)category$|^categoryname$|^categories$/,
    /^(item|product|stock)?group$/,
  ]),
  textColumn('description', 'Description', [/^(item|product)description$|^bodyhtml$/]),
];

const STATUS = /^(active|draft|unlisted|(inactive|archived))$/i;

const ARCHIVED: ProductColumn = {
  ...yesNoColumn('archived', 'Archived'),
  perhaps: { heading: /^status$/, fits: (text) => STATUS.test(text) },
  read: (text) => ({ archived: STATUS.test(text) ? !!STATUS.exec(text)?.[2] : readYesNo(text) }),
  notInTemplate: true,
};

async function containerColumn({ db }: Scope): Promise<ProductColumn> {
  const known = await db.select().from(containers);
  return {
    field: 'containerId',
    heading: 'Container',
    aliases: [/^returnablecontainer$/],
    read(text) {
      const container = known.find(({ name }) => keyOf(name) === keyOf(text));
      if (!container) throw new Flaw(flaws.unknownContainer);
      return { containerId: container.id };
    },
    write: ({ containerId }) => known.find(({ id }) => id === containerId)?.name,
  };
}

/** The template has a feature's columns only while it is on. A file may have them all the same. */
export async function productColumns(scope: MemberScope, lists: NamedList[]): Promise<ProductColumn[]> {
  const { gstRates, tradeFeatures, apps } = scope.business;
  const isOn = (feature: TradeFeature): boolean => tradeFeatures.includes(feature);
  const inTemplateIf = (isShown: boolean, columns: ProductColumn[]): ProductColumn[] =>
    isShown ? columns : columns.map((column) => ({ ...column, notInTemplate: true }));
  const container = await containerColumn(scope);
  return [
    ...IDENTITY,
    ...LOOSE_COLUMNS,
    ...priceColumns(gstRates),
    ...STOCK,
    ...inTemplateIf(isOn('packs') || isOn('containers'), [PACK_SIZE]),
    isOn('containers') ? container : withheld(container, said.containersAreOff),
    ...inTemplateIf(apps.includes('ecommerce'), STORE),
    ARCHIVED,
    ...LABEL,
    costColumn(may(scope.actor.role, 'costs.read')),
    ...inTemplateIf(isOn('batches'), BATCH),
    ...inTemplateIf(isOn('godowns'), [GODOWN]),
    ...inTemplateIf(isOn('schemes'), listPriceColumns(lists)),
  ];
}
