// Keeps the products on a blank invoice at the prices of whoever is its customer now.
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { type OwnPrices, priceFor } from '@pedhi/core/rules/customer-prices';
import { useEffect, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useList, useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { isAtPrice, type TypedInvoice } from './typed-lines';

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

/** `list` is the price list that the customer is on. Undefined until all of it has arrived. */
function usePriceList(customerId: string | undefined): Pick<OwnPrices, 'list'> | undefined {
  const { business } = useMember();
  const { listPriceLists, listListPrices } = priceListApi;
  const offered = useCan()(listListPrices) && business.tradeFeatures.includes('schemes') && !!customerId;
  const customer = useCustomer(offered ? customerId : undefined).data;
  const id = customer?.priceListId ?? '';
  const enabled = offered && !!id;
  const head = useRead(listPriceLists, {}, { enabled }).data?.items.find((each) => each.id === id);
  const { data, hasMore, loadMore } = useList(listListPrices, { id, limit: MAX_PAGE_SIZE }, { enabled });
  useEffect(loadMore);
  const onNone = !offered || (!!customer && !id);
  return useMemo(() => {
    if (onNone) return {};
    if (!head || !data || hasMore) return undefined;
    const prices = Object.fromEntries(data.map((each) => [each.id, each.listPrice]));
    const pricesIncludeTax = Object.fromEntries(data.map((each) => [each.id, each.listPriceIncludesTax]));
    return { list: { percentOff: head.percentOff, prices, pricesIncludeTax } };
  }, [onNone, head, data, hasMore]);
}

/** A price that was typed by hand stays. `rows` is the form's field array. */
export function useCustomerPrices(rows: { id: string }[]): void {
  const { getValues, setValue } = useFormContext<TypedInvoice>();
  const customerId = useWatch<TypedInvoice, 'customerId'>({ name: 'customerId' });
  const ownPrices = useOwnPrices(customerId);
  const onList = usePriceList(customerId);

  useEffect(() => {
    if (!ownPrices || !onList) return;
    for (const index of rows.keys()) {
      const { productId, listPrice, offeredPrice, billedBefore, ...typed } =
        getValues(`lines.${index}`) ?? {};
      if (!productId || listPrice?.unitPrice === undefined) continue;
      const list = { unitPrice: listPrice.unitPrice, priceIncludesTax: !!listPrice.priceIncludesTax };
      const price = priceFor({ ...list, id: productId, price: list.unitPrice }, { ...ownPrices, ...onList });
      const offered = offeredPrice ?? (billedBefore ? price : list);
      if (isAtPrice(typed, offered) && !isAtPrice(typed, price)) {
        setValue(`lines.${index}.unitPrice`, price.unitPrice);
        setValue(`lines.${index}.priceIncludesTax`, price.priceIncludesTax);
      }
      setValue(`lines.${index}.offeredPrice`, price);
    }
  }, [ownPrices, onList, rows, getValues, setValue]);
}
