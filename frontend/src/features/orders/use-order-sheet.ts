// What the order form knows besides its own values: the products on its lines, and what they come to.
import type { InputOf } from '@pedhi/core/api/endpoint';
import { orderApi, type WantedLine } from '@pedhi/core/api/orders';
import type { Product } from '@pedhi/core/api/products';
import { type PricedSale, priceSale, type SaleLine, taxModeFor } from '@pedhi/core/rules/pricing';
import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Customer } from '@pedhi/core/api/customers';
import { useMember } from '@/src/auth/use-session';
import { type Form, useSchemaForm } from '@/src/components/form/use-schema-form';
import { useCustomer } from '@/src/features/customers/use-customers';

export type OrderValues = InputOf<typeof orderApi.createOrder>;
export type SheetSale = PricedSale<SaleLine & Pick<Product, 'name' | 'unit' | 'packSize'>> & {
  placeOfSupply: string;
  billDiscount: number;
};

export interface OrderSheet {
  form: Form<OrderValues, OrderValues>;
  customer: Customer | undefined;
  products: ReadonlyMap<string, Product>;
  /** What this customer pays unless a manager sets a price. */
  usualPrice: (product: Product) => number;
  /** Keeps its identity from one render to the next. `added` are the products that the new lines bring in. */
  changeLines: (change: (lines: WantedLine[]) => WantedLine[], added?: Product[]) => void;
  price: (values: Pick<OrderValues, 'lines' | 'billDiscount'>) => SheetSale;
}

// A line whose quantity is cleared stays in the form, so that its row does not vanish while it is being retyped.
const withoutEmptyLines = z
  .custom<OrderValues>()
  .transform((values) => ({ ...values, lines: values.lines.filter(({ qty }) => qty !== 0) }))
  .pipe(orderApi.createOrder.input);

const byId = (products: Product[]): Map<string, Product> =>
  new Map(products.map((product) => [product.id, product]));

export function useOrderSheet(start: Partial<OrderValues>, startProducts: Product[]): OrderSheet {
  const { business } = useMember();
  const form = useSchemaForm<OrderValues, OrderValues>(withoutEmptyLines, {
    lines: [],
    billDiscount: 0,
    note: '',
    ...start,
  });
  const customer = useCustomer(useWatch({ control: form.control, name: 'customerId' })).data;
  const [products, setProducts] = useState(() => byId(startProducts));
  const { getValues, setValue } = form;
  const { isSubmitted } = form.formState;
  const usualPrice = (product: Product): number => product.price;

  const changeLines = useCallback<OrderSheet['changeLines']>(
    (change, added = []) => {
      setProducts((known) =>
        added.every((product) => known.get(product.id) === product)
          ? known
          : byId([...known.values(), ...added]),
      );
      setValue('lines', change(getValues('lines')), { shouldDirty: true, shouldValidate: isSubmitted });
    },
    [getValues, setValue, isSubmitted],
  );

  const price: OrderSheet['price'] = (values) => {
    const placeOfSupply = customer?.stateCode ?? business.stateCode;
    const billDiscount = Math.max(values.billDiscount || 0, 0);
    const lines = values.lines.flatMap(({ productId, qty, unitPrice, discount }) => {
      const product = products.get(productId);
      if (!product || !(qty > 0)) return [];
      const { name, unit, packSize, gstRate, priceIncludesTax } = product;
      return [
        {
          name,
          unit,
          packSize,
          gstRate,
          priceIncludesTax,
          qty,
          discount,
          unitPrice: unitPrice ?? usualPrice(product),
        },
      ];
    });
    return {
      ...priceSale({ lines, billDiscount, taxMode: taxModeFor(business, placeOfSupply) }),
      placeOfSupply,
      billDiscount,
    };
  };

  return { form, customer, products, usualPrice, changeLines, price };
}
