// What the order form knows besides its own values: the customer's terms, the lines' products, and what they come to.
import type { Customer } from '@pedhi/core/api/customers';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { orderApi, type OrderTerms, type WantedLine } from '@pedhi/core/api/orders';
import type { Product } from '@pedhi/core/api/products';
import { priceFor } from '@pedhi/core/rules/customer-prices';
import { type PricedSale, priceSale, type SaleLine, taxModeFor } from '@pedhi/core/rules/pricing';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMember } from '@/src/auth/use-session';
import { type Form, useSchemaForm } from '@/src/components/form/use-schema-form';
import { useCustomer } from '@/src/features/customers/use-customers';
import { useCopiedProductLookup } from '@/src/sync/use-copy';
import { useOrderTerms } from './use-order-terms';

export type OrderValues = InputOf<typeof orderApi.createOrder>;
export type SheetSale = PricedSale<
  SaleLine & Pick<Product, 'name' | 'unit' | 'packSize'> & { productId: string }
> & { placeOfSupply: string; billDiscount: number };

export interface SheetStart {
  values: Partial<OrderValues>;
  /** The products on its lines, unless the phone's copy has them. */
  products?: Product[];
  /** Fills the lines from the customer's last order. */
  repeat?: boolean;
}

export interface OrderSheet {
  form: Form<OrderValues, OrderValues>;
  customer: Customer | undefined;
  terms: OrderTerms | undefined;
  /** What can still be had of the customer's last order. */
  lastLines: WantedLine[];
  productOf: (id: string) => Product | undefined;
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

function including(known: Map<string, Product>, added: Product[] = []): Map<string, Product> {
  if (added.every((product) => known.get(product.id) === product)) return known;
  return new Map([...known.values(), ...added].map((product) => [product.id, product]));
}

export function useOrderSheet(start: SheetStart): OrderSheet {
  const { business } = useMember();
  const form = useSchemaForm<OrderValues, OrderValues>(withoutEmptyLines, {
    lines: [],
    billDiscount: 0,
    note: '',
    ...start.values,
  });
  const { getValues, setValue } = form;
  const { isSubmitted } = form.formState;
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useCustomer(customerId).data;
  const terms = useOrderTerms(customerId);
  const copied = useCopiedProductLookup().data;
  const [products, setProducts] = useState(() => including(new Map(), start.products));
  if (terms?.lastProducts.some(({ id }) => !products.has(id)))
    setProducts(including(products, terms.lastProducts));
  const changed = useRef(false);

  const productOf = (id: string): Product | undefined => copied?.(id) ?? products.get(id);
  const usualPrice = (product: Product): number => priceFor(product, terms?.prices);

  const changeLines = useCallback<OrderSheet['changeLines']>(
    (change, added) => {
      changed.current = true;
      setProducts((known) => including(known, added));
      setValue('lines', change(getValues('lines')), { shouldDirty: true, shouldValidate: isSubmitted });
    },
    [getValues, setValue, isSubmitted],
  );

  const lastLines = useMemo(() => {
    const sold = new Set(terms?.lastProducts.map(({ id }) => id));
    return (
      terms?.lastLines.flatMap(({ productId, qty }) => (sold.has(productId) ? [{ productId, qty }] : [])) ??
      []
    );
  }, [terms]);
  // A saved copy shows first, so the lines follow the last order until someone changes them.
  useEffect(() => {
    if (start.repeat && !changed.current) setValue('lines', lastLines);
  }, [start.repeat, lastLines, setValue]);

  const price: OrderSheet['price'] = (values) => {
    const placeOfSupply = customer?.stateCode ?? business.stateCode;
    const billDiscount = Math.max(values.billDiscount || 0, 0);
    const lines = values.lines.flatMap((line) => {
      const product = productOf(line.productId);
      if (!product || !(line.qty > 0)) return [];
      const { name, unit, packSize, gstRate, priceIncludesTax } = product;
      return [
        {
          ...line,
          name,
          unit,
          packSize,
          gstRate,
          priceIncludesTax,
          unitPrice: line.unitPrice ?? usualPrice(product),
        },
      ];
    });
    return {
      ...priceSale({ lines, billDiscount, taxMode: taxModeFor(business, placeOfSupply) }),
      placeOfSupply,
      billDiscount,
    };
  };

  return { form, customer, terms, lastLines, productOf, usualPrice, changeLines, price };
}
