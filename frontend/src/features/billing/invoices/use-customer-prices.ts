// Keeps the products on a blank invoice at the prices of whoever is its customer now.
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { type OwnPrices, type Price, priceFor, samePrice } from '@pedhi/core/rules/customer-prices';
import { useEffect, useMemo, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useList } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import type { TypedInvoice } from './typed-lines';

/** Undefined until every page of them has arrived. */
function useOwnPrices(customerId: string | undefined): OwnPrices | undefined {
  const { business } = useMember();
  const { listCustomerPrices } = customerPriceApi;
  const offered = useCan()(listCustomerPrices) && business.tradeFeatures.includes('customer_prices');
  const enabled = offered && !!customerId;
  const { data, hasMore, loadMore } = useList(
    listCustomerPrices,
    { id: customerId ?? '', limit: MAX_PAGE_SIZE },
    { enabled },
  );
  useEffect(loadMore);
  return useMemo(() => {
    if (!enabled) return { prices: {} };
    if (!data || hasMore) return undefined;
    return {
      prices: Object.fromEntries(data.map((each) => [each.id, each.customerPrice])),
      pricesIncludeTax: Object.fromEntries(data.map((each) => [each.id, each.customerPriceIncludesTax])),
    };
  }, [enabled, data, hasMore]);
}

/** A price that was typed by hand stays. `rows` is the form's field array, whose ids outlast a removed line. */
export function useCustomerPrices(rows: { id: string }[]): void {
  const { getValues, setValue } = useFormContext<TypedInvoice>();
  const ownPrices = useOwnPrices(useWatch<TypedInvoice, 'customerId'>({ name: 'customerId' }));
  const lastOffered = useRef(new Map<string, Price>());

  useEffect(() => {
    if (!ownPrices) return;
    for (const [index, row] of rows.entries()) {
      const { productId, listPrice, billedBefore, ...typed } = getValues(`lines.${index}`) ?? {};
      if (!productId || listPrice?.unitPrice === undefined) continue;
      const list = { unitPrice: listPrice.unitPrice, priceIncludesTax: !!listPrice.priceIncludesTax };
      const price = priceFor({ ...list, id: productId, price: list.unitPrice }, ownPrices);
      const offered = lastOffered.current.get(row.id) ?? (billedBefore ? price : list);
      const untouched =
        typed.unitPrice === offered.unitPrice && !!typed.priceIncludesTax === offered.priceIncludesTax;
      if (untouched && !samePrice(offered, price)) {
        setValue(`lines.${index}.unitPrice`, price.unitPrice);
        setValue(`lines.${index}.priceIncludesTax`, price.priceIncludesTax);
      }
      lastOffered.current.set(row.id, price);
    }
  }, [ownPrices, rows, getValues, setValue]);
}
