// The state of the order form: the customer and their terms, the lines, and what they come to.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { orderApi, type OrderTerms, type WantedLine } from '@pedhi/core/api/selling/orders';
import type { Product } from '@pedhi/core/api/catalogue/products';
import type { Day } from '@pedhi/core/rules/calendar';
import type { Promised } from '@pedhi/core/rules/scheme-grants';
import { orderedLines } from '@pedhi/core/rules/free-goods';
import { addQuantities } from '@pedhi/core/rules/quantity';
import type { VanLot } from '@pedhi/core/rules/van-stock';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useMember } from '@/src/auth/use-session';
import { type Form, useSchemaForm } from '@/src/components/form/use-schema-form';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { pricingFor, type SheetLine, type SheetPricing } from './sheet-pricing';
import { batchQuestion, useBatchPrices } from './use-batch-prices';
import { useOrderTerms, useSchemeBook } from './use-order-terms';

export type OrderValues = InputOf<typeof orderApi.createOrder>;

type Heading = Omit<OrderValues, 'lines'> & { linesChanged: boolean };

export interface SheetStart {
  values: Partial<Omit<OrderValues, 'lines'>>;
  lines?: SheetLine[];
  /** Fills the lines from the customer's last order. */
  repeat?: boolean;
  /** For an order that is being edited: the day of its schemes, and what they gave it. */
  schemeDay?: Day;
  promised?: Promised;
  /** What the order already holds, by product. */
  held?: ReadonlyMap<string, number>;
  /** The lots on board, for a sale from a van. */
  lots?: readonly VanLot[];
  /** Set for a standing order's order, which keeps the usual price whatever batch it takes. */
  ignoresBatchPrices?: boolean;
}

export interface OrderSheet extends SheetPricing {
  form: Form<Heading, OrderValues>;
  /** The lines are kept beside the form, so that a keystroke draws only its own row and the total. */
  cart: StoreApi<{ lines: SheetLine[] }>;
  changeLines: (change: (lines: SheetLine[]) => SheetLine[]) => void;
  customer: Customer | undefined;
  terms: OrderTerms | undefined;
  /** What this order can have of a product: what is free to sell, and what it holds itself. */
  stockOf: (product: Product) => number;
  /** What can still be had of the customer's last order. */
  lastLines: SheetLine[];
  /** What this customer usually buys, and how much of each they last ordered. */
  usual: { products: Product[]; lastQty: ReadonlyMap<string, number> };
}

/** A line whose product is not to be had is left out. */
export function withProducts(lines: WantedLine[], products: (Product | undefined)[]): SheetLine[] {
  const byId = new Map(products.map((product) => [product?.id, product]));
  return lines.flatMap(
    ({ productId, batchId, qty, unitPrice, priceIncludesTax, discount, discountPercent, noScheme }) => {
      const product = byId.get(productId);
      return product
        ? [
            {
              productId,
              batchId,
              qty,
              unitPrice,
              priceIncludesTax,
              discount,
              discountPercent,
              noScheme,
              product,
            },
          ]
        : [];
    },
  );
}

// A line whose quantity is cleared stays in the cart, so that its row does not vanish while it is being retyped.
function orderFrom(cart: OrderSheet['cart']): z.ZodType<OrderValues, Heading> {
  return z
    .custom<Heading>()
    .transform((heading): OrderValues => ({ ...heading, lines: orderedLines(cart.getState().lines) }))
    .pipe(orderApi.createOrder.input);
}

/** The sheet keeps its identity until the customer, their terms or the batches' prices change. */
export function useOrderSheet(start: SheetStart): OrderSheet {
  const { business } = useMember();
  const [cart] = useState(() => createStore(() => ({ lines: start.lines ?? [] })));
  const form = useSchemaForm(orderFrom(cart), {
    billDiscount: 0,
    billDiscountPercent: null,
    note: '',
    linesChanged: false,
    ...start.values,
  });
  const { isSubmitted } = form.formState;
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useCustomer(customerId).data;
  const terms = useOrderTerms(customerId);
  const schemes = useSchemeBook(customer?.groupId, start.schemeDay);
  const [{ promised, held }] = useState(start);
  const { lots } = start;
  const asksBatches = business.tradeFeatures.includes('batches') && !lots && !start.ignoresBatchPrices;
  const { batchPrices } = useBatchPrices(
    useStore(cart, ({ lines }) => (asksBatches ? batchQuestion(customerId, lines) : '')),
  );

  const sheet = useMemo<OrderSheet>(
    () => ({
      ...pricingFor(business, customer?.stateCode ?? business.stateCode, {
        terms,
        schemes,
        promised,
        lots,
        batchPrices,
      }),
      form,
      cart,
      customer,
      terms,
      stockOf: ({ id, stock }) => addQuantities(stock, held?.get(id) ?? 0),
      lastLines: terms ? withProducts(terms.lastLines, terms.lastProducts) : [],
      usual: {
        products: withProducts(terms?.usual ?? [], terms?.lastProducts ?? []).map(({ product }) => product),
        lastQty: new Map(terms?.usual?.map(({ productId, qty }) => [productId, qty])),
      },
      changeLines(change) {
        cart.setState(({ lines }) => ({ lines: change(lines) }));
        if (isSubmitted || !form.getValues('linesChanged'))
          startTransition(() =>
            form.setValue('linesChanged', true, { shouldDirty: true, shouldValidate: isSubmitted }),
          );
      },
    }),
    [business, customer, terms, schemes, promised, held, lots, batchPrices, form, cart, isSubmitted],
  );

  // A saved copy shows first, so the lines follow the last order until someone changes them.
  useEffect(() => {
    if (start.repeat && !form.getValues('linesChanged')) cart.setState({ lines: sheet.lastLines });
  }, [start.repeat, sheet, cart, form]);

  return sheet;
}
