// What a counter sale comes to, and issuing it. The server prices it, so that the screen shows just what will be issued.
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
import { useApi, useFailureText } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { useSettled } from '@/src/components/use-settled';
import type { LineFigures } from '@/src/features/catalogue/keyed-bill/lines-table';
import { useFormat } from '@/src/i18n/use-format';

export interface AskedSale<Key> {
  sale: InputOf<typeof counterSaleApi.quoteCounterSale>;
  /** The keys of the sale's lines on screen. */
  keys: Key[];
}

export type QuotedFigures = LineFigures & { hasScheme: boolean };

export interface Quoted<Key> {
  /** While a new quote is on its way, the one before. */
  quote: SaleQuote | undefined;
  /** Whether the sale as it now stands has no quote yet. */
  isStale: boolean;
  figures: ReadonlyMap<Key, QuotedFigures>;
  /** Why it would be refused. */
  objection: string | null | undefined;
  /** If the total on screen is this very sale's, the server refuses any other. */
  issue: (asked: AskedSale<Key>) => Promise<Invoice>;
}

/** A note changes no figure, so typing it asks for no new quote. */
const pricedPartOf = <Key>({ sale, keys }: AskedSale<Key>): string =>
  JSON.stringify({ keys, sale: { ...sale, note: undefined } });

export function useSaleQuote<Key>(asked: AskedSale<Key> | undefined): Quoted<Key> {
  const { t } = useTranslation(['keyedBill', 'stock', 'common']);
  const api = useApi();
  const write = useWrite();
  const format = useFormat();
  const lostTry = useRef<{ json: string; quotedTotal?: number }>(undefined);
  const failureText = useFailureText();
  const wanted = asked ? pricedPartOf(asked) : '';
  const settled = useSettled(wanted);
  const query = useQuery({
    queryKey: [useMember().business.id, 'saleQuote', settled],
    async queryFn() {
      if (!settled) return null;
      const { sale, keys } = JSON.parse(settled) as AskedSale<Key>;
      return { settled, keys, quote: await api.call(counterSaleApi.quoteCounterSale, sale) };
    },
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  // The quote of the bill before has none of this one's lines.
  const isOwn = !query.error && query.data?.keys.some((key) => asked?.keys.includes(key));
  const data = isOwn ? query.data : undefined;

  async function issue(final: AskedSale<Key>): Promise<Invoice> {
    const json = JSON.stringify(final);
    // A try whose reply was lost goes again just as it was, so that the server knows it for the same one.
    const sent =
      lostTry.current?.json === json
        ? lostTry.current
        : { json, quotedTotal: data?.settled === pricedPartOf(final) ? data.quote.total : undefined };
    lostTry.current = undefined;
    try {
      return await write(counterSaleApi.createCounterSale, { ...final.sale, quotedTotal: sent.quotedTotal });
    } catch (fault) {
      if (mayHaveLanded(fault)) lostTry.current = sent;
      throw fault;
    }
  }

  function figuresOf(lines: SaleQuote['lines']): QuotedFigures {
    const paid = lines.filter(({ free }) => !free);
    const batches = new Set(paid.flatMap((line) => line.batches.map(({ number }) => number)));
    const discount = sumBy(paid, (line) => line.discount);
    return {
      rate: [...new Set(paid.map(({ unitPrice }) => formatRupees(unitPrice)))].join(', '),
      amount: sumBy(paid, lineAmount),
      hasScheme: paid.some(({ schemeNames }) => schemeNames.length > 0),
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
    isStale: !!asked && data?.settled !== wanted,
    figures: new Map(
      data?.keys.map((key, place) => [
        key,
        figuresOf(data.quote.lines.filter(({ askedAt }) => askedAt === place)),
      ]),
    ),
    objection: asked && query.error ? failureText(query.error) : data?.quote.objection,
    issue,
  };
}
