// What a keyed invoice comes to, and issuing it. The server prices it, so that the screen shows just what will be issued.
import { counterSaleApi, type SaleQuote } from '@pedhi/core/api/billing/counter-sales';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { mayHaveLanded } from '@/src/api/first-try';
import { useApi } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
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
  /** If the total on screen is this very sale's, the server refuses any other. */
  issue: (asked: AskedSale) => Promise<Invoice>;
}

export function useSaleQuote(asked: AskedSale | undefined): Quoted {
  const { t } = useTranslation(['keyedBill', 'stock', 'common']);
  const api = useApi();
  const write = useWrite();
  const format = useFormat();
  const lostTry = useRef<{ json: string; quotedTotal?: number }>(undefined);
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

  async function issue(final: AskedSale): Promise<Invoice> {
    const json = JSON.stringify(final);
    // A try whose reply was lost goes again just as it was, so that the server knows it for the same one.
    const sent =
      lostTry.current?.json === json
        ? lostTry.current
        : { json, quotedTotal: data?.settled === json ? data.quote.total : undefined };
    lostTry.current = undefined;
    try {
      return await write(counterSaleApi.createCounterSale, { ...final.sale, quotedTotal: sent.quotedTotal });
    } catch (fault) {
      if (mayHaveLanded(fault)) lostTry.current = sent;
      throw fault;
    }
  }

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
    issue,
  };
}
