// The tables of customers and products.
import { stockLevelOf } from '../../../rules/stock-level.ts';
import { unitTitle } from '../../../rules/units.ts';
import { customerApi } from '../../catalogue/customers.ts';
import { productApi } from '../../catalogue/products.ts';
import type { ListTable } from '../../list-tables.ts';
import { figure, IN_WORKBOOK, money, PHONE, text } from './columns.ts';

export const CUSTOMERS_TABLE: ListTable<typeof customerApi.listCustomers> = {
  title: 'Customers',
  list: customerApi.listCustomers,
  spare: ['gstin', 'town', 'phone'],
  columns: [
    text('name', (customer) => customer.name),
    PHONE,
    text('address', (customer) => customer.address, IN_WORKBOOK),
    text(['town', { en: 'Town', hi: 'शहर' }], (customer) => customer.town, { width: 110 }),
    text('gstin', (customer) => customer.gstin, { width: 150 }),
    money(
      ['creditLimit', { en: 'Credit limit', hi: 'उधार की सीमा' }],
      (customer) => customer.creditLimit,
      IN_WORKBOOK,
    ),
    money('unbilled', (customer) => customer.deliveredUnbilled || null),
    money('balance', (customer) => customer.balance),
  ],
};

const STOCK_TONES = { in: undefined, low: 'warning', out: 'danger' } as const;
const STOCK_WORDS = { in: null, low: { en: 'Low', hi: 'कम' }, out: { en: 'Out', hi: 'खत्म' } };

export const PRODUCTS_TABLE: ListTable<typeof productApi.listProducts> = {
  title: 'Products',
  list: productApi.listProducts,
  spare: ['gstRate', 'mrp', 'company', 'sku', 'status'],
  columns: [
    text('name', (product) => product.name),
    text(['sku', { en: 'SKU', hi: 'SKU' }], (product) => product.sku, { width: 116 }),
    text(['barcode', { en: 'Barcode', hi: 'बारकोड' }], (product) => product.barcode, IN_WORKBOOK),
    text(['company', { en: 'Company', hi: 'कंपनी' }], (product) => product.company, { width: 116 }),
    text(['hsn', { en: 'HSN', hi: 'HSN' }], (product) => product.hsn, IN_WORKBOOK),
    figure(['gstRate', { en: 'GST %', hi: 'GST %' }], (product) => product.gstRate, { width: 64 }),
    money(['mrp', { en: 'MRP', hi: 'MRP' }], (product) => product.mrp, { width: 80 }),
    money(['price', { en: 'Price', hi: 'दाम' }], (product) => product.price, { width: 88 }),
    text(
      ['priceIncludesTax', { en: 'GST in the price', hi: 'दाम में GST' }],
      ({ priceIncludesTax }) => (priceIncludesTax ? { en: 'Yes', hi: 'हाँ' } : { en: 'No', hi: 'नहीं' }),
      IN_WORKBOOK,
    ),
    figure(['stock', { en: 'Stock', hi: 'स्टॉक' }], (product) => product.stock),
    text(['unit', { en: 'Unit', hi: 'इकाई' }], (product) => unitTitle(product.unit), { width: 80 }),
    text('status', (product) => STOCK_WORDS[stockLevelOf(product)], {
      width: 72,
      tone: (product) => STOCK_TONES[stockLevelOf(product)],
    }),
  ],
};
