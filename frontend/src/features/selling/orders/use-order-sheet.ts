// The state of the order form: the customer and their terms, the lines, and what they come to.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { orderApi, type OrderTerms, type WantedLine } from '@pedhi/core/api/selling/orders';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type Price, priceFor, priceOfLine } from '@pedhi/core/rules/customer-prices';
import { orderedLines } from '@pedhi/core/rules/free-goods';
import {
  type PricedSale,
  priceSale,
  type SaleLine,
  type Seller,
  taxModeFor,
} from '@pedhi/core/rules/pricing';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { useMember } from '@/src/auth/use-session';
import { type Form, useSchemaForm } from '@/src/components/form/use-schema-form';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { useOrderTerms } from './use-order-terms';

export type OrderValues = InputOf<typeof orderApi.createOrder>;
export type SheetLine = WantedLine & { product: Product };
export type SheetSale = PricedSale<
  SaleLine & Pick<Product, 'name' | 'unit' | 'packSize'> & { productId: string }
> & { placeOfSupply: string; billDiscount: number };

type Heading = Omit<OrderValues, 'lines'> & { linesChanged: boolean };

export interface SheetStart {
  values: Partial<Omit<OrderValues, 'lines'>>;
  lines?: SheetLine[];
  /** Fills the lines from the customer's last order. */
  repeat?: boolean;
}

export interface OrderSheet {
  form: Form<Heading, OrderValues>;
  /** The lines are kept beside the form, so that a keystroke draws only its own row and the total. */
  cart: StoreApi<{ lines: SheetLine[] }>;
  changeLines: (change: (lines: SheetLine[]) => SheetLine[]) => void;
  customer: Customer | undefined;
  terms: OrderTerms | undefined;
  /** What can still be had of the customer's last order. */
  lastLines: SheetLine[];
  /** What this customer pays unless a manager sets a price. */
  usualPrice: (product: Product) => Price;
  price: (lines: SheetLine[], billDiscount?: number) => SheetSale;
}

/** A line whose product is not to be had is left out. */
export function withProducts(lines: WantedLine[], products: (Product | undefined)[]): SheetLine[] {
  const byId = new Map(products.map((product) => [product?.id, product]));
  return lines.flatMap(({ productId, batchId, qty, unitPrice, priceIncludesTax, discount }) => {
    const product = byId.get(productId);
    return product ? [{ productId, batchId, qty, unitPrice, priceIncludesTax, discount, product }] : [];
  });
}

// A line whose quantity is cleared stays in the cart, so that its row does not vanish while it is being retyped.
function orderFrom(cart: OrderSheet['cart']): z.ZodType<OrderValues, Heading> {
  return z
    .custom<Heading>()
    .transform((heading): OrderValues => ({ ...heading, lines: orderedLines(cart.getState().lines) }))
    .pipe(orderApi.createOrder.input);
}

function pricingFor(
  seller: Seller,
  placeOfSupply: string,
  terms: OrderTerms | undefined,
): Pick<OrderSheet, 'usualPrice' | 'price'> {
  const usualPrice = (product: Product): Price => priceFor(product, terms);
  const price: OrderSheet['price'] = (wanted, typedDiscount) => {
    const billDiscount = Math.max(typedDiscount || 0, 0);
    const lines = orderedLines(wanted)
      .filter(({ qty }) => qty > 0)
      .map(({ product, productId, qty, discount, ...given }) => {
        const { name, unit, packSize, gstRate } = product;
        const price = priceOfLine(given, usualPrice(product));
        return { productId, name, unit, packSize, qty, discount, gstRate, ...price };
      });
    return {
      ...priceSale({ lines, billDiscount, taxMode: taxModeFor(seller, placeOfSupply) }),
      placeOfSupply,
      billDiscount,
    };
  };
  return { usualPrice, price };
}

/** The sheet keeps its identity until the customer or their terms change. */
export function useOrderSheet(start: SheetStart): OrderSheet {
  const { business } = useMember();
  const [cart] = useState(() => createStore(() => ({ lines: start.lines ?? [] })));
  const form = useSchemaForm(orderFrom(cart), {
    billDiscount: 0,
    note: '',
    linesChanged: false,
    ...start.values,
  });
  const { isSubmitted } = form.formState;
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useCustomer(customerId).data;
  const terms = useOrderTerms(customerId);

  const sheet = useMemo<OrderSheet>(
    () => ({
      ...pricingFor(business, customer?.stateCode ?? business.stateCode, terms),
      form,
      cart,
      customer,
      terms,
      lastLines: terms ? withProducts(terms.lastLines, terms.lastProducts) : [],
      changeLines(change) {
        cart.setState(({ lines }) => ({ lines: change(lines) }));
        if (isSubmitted || !form.getValues('linesChanged'))
          startTransition(() =>
            form.setValue('linesChanged', true, { shouldDirty: true, shouldValidate: isSubmitted }),
          );
      },
    }),
    [business, customer, terms, form, cart, isSubmitted],
  );

  // A saved copy shows first, so the lines follow the last order until someone changes them.
  useEffect(() => {
    if (start.repeat && !form.getValues('linesChanged')) cart.setState({ lines: sheet.lastLines });
  }, [start.repeat, sheet, cart, form]);

  return sheet;
}
