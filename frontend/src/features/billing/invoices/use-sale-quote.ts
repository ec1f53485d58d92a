// What a keyed invoice comes to. The server prices it, so that the screen shows just what will be issued.
import { counterSaleApi, type SaleQuote } from '@pedhi/core/api/billing/counter-sales';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useMember } from '@/src/auth/use-session';
import { useSettled } from '@/src/components/use-settled';
import type { LineFigures } from '@/src/features/catalogue/keyed-bill/lines-table';
import { useFormat } from '@/src/i18n/use-format';

export interface AskedSale {
  sale: InputOf<typeof counterSaleApi.quoteCounterSale>;
  /** The keys of the sale's lines on screen. */
  keys: number[];
}

interface Quoted {
  /** While a new quote is on its way, the one before. */
  quote: SaleQuote | undefined;
  figures: ReadonlyMap<number, LineFigures>;
  failure: Error | null;
  /** The total on screen, if it is this very sale's. */
  shownTotalOf: (asked: AskedSale) => number | undefined;
}

export function useSaleQuote(asked: AskedSale | undefined): Quoted {
  const { t } = useTranslation(['keyedBill', 'stock', 'common']);
  const api = useApi();
  const format = useFormat();
  const settled = useSettled(asked ? JSON.stringify(asked) : '');
  const query = useQuery({
    queryKey: [useMember().business.id, 'saleQuote', settled],
    async queryFn() {
      if (!settled) return null;
      const { sale, keys } = JSON.parse(settled) as AskedSale;
      return { settled, keys, quote: await api.call(counterSaleApi.quoteCounterSale, sale) };
    },
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const data = asked && !query.error ? query.data : undefined;

  function figuresOf(lines: SaleQuote['lines']): LineFigures {
    const paid = lines.filter(({ free }) => !free);
    const batches = new Set(paid.flatMap((line) => line.batches.map(({ number }) => number)));
    const discount = sumBy(paid, (line) => line.discount);
    return {
      rate: [...new Set(paid.map(({ unitPrice }) => formatRupees(unitPrice)))].join(', '),
      amount: sumBy(paid, lineAmount),
      remarks: [
        ...new Set(paid.flatMap(({ schemeNames }) => schemeNames)),
        ...lines
          .filter(({ free }) => free)
          .map(({ qty, unit, description }) =>
            t('free', { qty: `${format.quantity(qty, unit)} ${description}` }),
          ),
        discount > 0 && t('common:amountOff', { amount: formatRupees(discount) }),
        ...[...batches].map((number) => t('stock:batchNamed', { number })),
      ],
    };
  }

  return {
    quote: data?.quote,
    figures: new Map(
      data?.keys.map((key, place) => [
        key,
        figuresOf(data.quote.lines.filter(({ askedAt }) => askedAt === place)),
      ]),
    ),
    failure: asked ? query.error : null,
    shownTotalOf: (sale) => (data?.settled === JSON.stringify(sale) ? data.quote.total : undefined),
  };
}
