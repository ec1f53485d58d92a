// Brings into the order form what a colleague did to the order's lines while it was open.
import { type Order, orderApi } from '@pedhi/core/api/selling/orders';
import { mergeEdits } from '@pedhi/core/rules/merge-edits';
import { formatRupees } from '@pedhi/core/rules/money';
import { wantedLinesOf } from '@pedhi/core/rules/order-edits';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useLineWords } from '@/src/components/form/use-editing';
import { type OrderSheet, withProducts } from './use-order-sheet';

export function useColleaguesLines({ cart }: OrderSheet): (now: Order, before: Order) => Promise<string[]> {
  const { t } = useTranslation();
  const api = useApi();
  const wordLines = useLineWords();
  return async (now, before) => {
    const { items } = await api.call(orderApi.listOrderProducts, { id: now.id });
    const mine = cart.getState().lines;
    const products = [...mine.map(({ product }) => product), ...items];
    const lines = mergeEdits(
      {
        before: withProducts(wantedLinesOf(before), products),
        mine,
        theirs: withProducts(wantedLinesOf(now), products),
      },
      ({ productId }) => productId,
      ({ batchId, qty, unitPrice, discount, discountPercent, noScheme }) => [
        batchId ?? null,
        qty,
        unitPrice,
        discount ?? 0,
        discountPercent ?? null,
        !!noScheme,
      ],
    );
    cart.setState({ lines });
    return [wordLines(t('theOrder', { total: formatRupees(now.total) }), now.lines)];
  };
}
