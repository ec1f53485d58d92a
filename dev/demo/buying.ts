// How the demo businesses buy: their suppliers, the bills for their goods, and paying them.
import { type PurchaseBill, purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import type { Day } from '@pedhi/core/rules/calendar';
import type { Person } from '../server/client.ts';
import { gstinOf, nth } from './stage.ts';

export interface Seller {
  id: string;
  prefix: string;
  /** What its goods cost, as a part of their selling price. */
  share: number;
}

interface Terms extends Omit<Seller, 'id'> {
  name: string;
  pan: string;
  address: string;
  creditDays: number;
  stateCode?: string;
  openingDues?: number;
}

export async function addSupplier(
  person: Person,
  { pan, prefix, share, stateCode = '29', ...terms }: Terms,
): Promise<Seller> {
  const gstin = gstinOf(stateCode, pan);
  const { id } = await person.call(supplierApi.createSupplier, {
    ...terms,
    stateCode,
    gstin,
    phone: `900002${pan.slice(5, 9)}`,
  });
  return { id, prefix, share };
}

/** Enters the seller's bill of that day for these goods. */
export async function buyGoods(
  person: Person,
  { id: supplierId, prefix, share }: Seller,
  date: Day,
  goods: { productId: string; qty: number; freeQty?: number }[],
  more: { freight?: number; receiptIds?: string[] } = {},
): Promise<PurchaseBill> {
  const { items } = await person.call(productApi.listProducts, { limit: 100 });
  const termsOf = ({
    price,
    priceIncludesTax,
    gstRate,
  }: Product): Pick<Product, 'priceIncludesTax' | 'gstRate'> & { unitPrice: number } => ({
    unitPrice: Math.round((price * share) / 10) * 10,
    priceIncludesTax,
    gstRate,
  });
  const lines = goods.map((line) => ({
    ...line,
    ...termsOf(
      nth(
        items.filter(({ id }) => id === line.productId),
        0,
      ),
    ),
  }));
  const number = `${prefix}/${date.slice(5).replace('-', '')}`;
  return person.call(purchaseBillApi.createPurchaseBill, { supplierId, number, date, lines, ...more });
}

export async function payBill(person: Person, { id, supplierId, total }: PurchaseBill): Promise<void> {
  await person.call(supplierPaymentApi.createSupplierPayment, {
    supplierId,
    amount: total,
    method: 'bank',
    reference: `NEFT${40_000_000 + (total % 9_999_991)}`,
    billIds: [id],
  });
}
