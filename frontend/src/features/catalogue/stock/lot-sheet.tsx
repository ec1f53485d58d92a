// A quantity typed against each lot of one place, for a count or a transfer.
import * as field from '@pedhi/core/api/fields';
import { godownApi, type StockedProduct, type StockLevel } from '@pedhi/core/api/catalogue/godowns';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { type Condition, freeOf } from '@pedhi/core/rules/stock-lots';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { NotLoaded } from '@/src/components/read-states';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { useFormat } from '@/src/i18n/use-format';
import { joined, useLotWords } from './lot-words';

const PRODUCTS_AT_ONCE = 20;

/** The form's `typed`: by the key of a lot, which holds its place, so that each place keeps its own figures. */
export const typedQuantities = z.record(z.string(), field.level.nullish());
type Typed = z.infer<typeof typedQuantities>;

/** What was on hand in each lot when its figure was typed. */
export type Seen = Map<string, number>;

export function useSeen(): Seen {
  return useState<Seen>(() => new Map())[0];
}

interface TypedLot {
  key: string;
  productId: string;
  batchId: string | null;
  condition: Condition;
  qty: number;
}

export function typedLots(typed: Typed | undefined, placeId: string): TypedLot[] {
  return Object.entries(typed ?? {}).flatMap(([key, qty]) => {
    const [place, productId = '', batchId, condition] = key.split(':');
    if (place !== placeId || typeof qty !== 'number') return [];
    return { key, productId, batchId: batchId || null, condition: condition as Condition, qty };
  });
}

interface SheetProps {
  placeId: string;
  /** Given for a count, which also offers goods that the books do not have. */
  seen?: Seen;
}

function LotField({
  product,
  level,
  seen,
  alone,
  autoFocus,
}: Pick<SheetProps, 'seen'> & {
  product: StockedProduct;
  level: StockLevel;
  alone: boolean;
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useTranslation(['stock', 'products', 'common']);
  const format = useFormat();
  const words = useLotWords();
  const { placeId, batchId, batchNumber, condition, expiresOn, onHand, reserved } = level;
  const key = [placeId, product.id, batchId, condition].join(':');
  const typed = useWatch({ name: `typed.${key}` }) as number | null | undefined;
  const isTyped = typeof typed === 'number';
  useEffect(() => {
    if (!isTyped || !seen?.has(key)) seen?.set(key, onHand);
  }, [seen, key, isTyped, onHand]);

  const amount = (qty: number): { quantity: string } => ({ quantity: format.quantity(qty, product.unit) });
  const gap = seen && isTyped ? addQuantities(typed, -onHand) : 0;
  const plain = alone ? t(seen ? 'products:counted' : 'common:quantity') : t('noBatch');
  return (
    <GoodsField
      name={`typed.${key}`}
      product={product}
      label={words.name({ batchNumber, condition }) || plain}
      hint={joined(
        seen ? t('recorded', amount(onHand)) : t('free', amount(freeOf(level))),
        !!seen && reserved > 0 && t('held', amount(reserved)),
        expiresOn && t('expires', { day: format.day(expiresOn) }),
      )}
      warning={
        gap ? t(gap > 0 ? 'products:countOver' : 'products:countShort', amount(Math.abs(gap))) : undefined
      }
      autoFocus={autoFocus}
    />
  );
}

const NOTHING = { placeName: '', batchId: null, batchNumber: null, mrp: null, expiresOn: null, price: null };

export function LotFields({
  product,
  placeId,
  seen,
  autoFocus,
}: SheetProps & { product: StockedProduct; autoFocus?: boolean }): ReactElement[] {
  const here = product.levels.filter((level) => level.placeId === placeId);
  const empty: StockLevel = { ...NOTHING, placeId, condition: 'saleable', onHand: 0, reserved: 0 };
  const levels = seen && here.every(({ condition }) => condition !== 'saleable') ? [empty, ...here] : here;
  return levels.map((level, index) => (
    <LotField
      key={`${placeId} ${level.batchId} ${level.condition}`}
      product={product}
      level={level}
      seen={seen}
      alone={levels.every(({ batchId }) => !batchId)}
      autoFocus={autoFocus && index === 0}
    />
  ));
}

const saleableOf = (product: StockedProduct): StockedProduct => ({
  ...product,
  levels: product.levels.filter(({ condition }) => condition === 'saleable'),
});

export function LotSheet({
  placeId,
  seen,
  onlySaleable,
}: SheetProps & { onlySaleable?: boolean }): ReactElement {
  const { t } = useTranslation(['stock', 'products']);
  const search = useSearch();
  const list = useList(godownApi.listStock, {
    placeId,
    q: search.q,
    show: seen ? 'all' : 'on_hand',
    limit: PRODUCTS_AT_ONCE,
  });
  return (
    <>
      <SearchBox search={search} placeholder={t('products:search')} />
      {list.data?.map((product) => (
        <Column key={product.id} role="group" aria-label={product.name}>
          <Card gap="sm">
            <Text type="strong">{product.name}</Text>
            <LotFields product={onlySaleable ? saleableOf(product) : product} placeId={placeId} seen={seen} />
          </Card>
        </Column>
      )) ?? <NotLoaded read={list} />}
      {list.data?.length === 0 && <Text ink="secondary">{t('nothingFound')}</Text>}
      {list.hasMore && <Button kind="quiet" label={t('showMore')} onPress={list.loadMore} />}
    </>
  );
}

export function FilledIn({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation('stock');
  const { length } = typedLots(useWatch({ name: 'typed' }) as Typed, placeId);
  return (
    <Text type="caption" ink="secondary" align="center">
      {t('filledIn', { count: length })}
    </Text>
  );
}
