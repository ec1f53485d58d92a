// What is on hand in each place, and the way to counts, transfers, places and batches.
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addQuantities, formatQuantity } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { usePacks } from '@/src/components/use-packs';
import { useFormat } from '@/src/i18n/use-format';
import { joined } from './lot-words';
import { usePlaces } from './places';

const SHOWN = ['on_hand', 'unsaleable'] as const;

export function StockScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'products']);
  const format = useFormat();
  const inPacks = usePacks();
  const { tradeFeatures } = useMember().business;
  const can = useCan();
  const manages = can(godownApi.saveCount);
  const places = usePlaces();
  const search = useSearch();
  const [placeId, setPlaceId] = useState<string>();
  const [show, setShow] = useState<(typeof SHOWN)[number]>('on_hand');
  const params = placeId ? { placeId } : {};
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      action={
        <>
          {can(stockApi.listStockEntries) && (
            <IconButton
              icon="time-outline"
              label={t('products:history')}
              onPress={() => router.push('/stock-entries')}
            />
          )}
          {tradeFeatures.includes('batches') && (
            <IconButton
              icon="hourglass-outline"
              label={t('batches')}
              onPress={() => router.push('/batches')}
            />
          )}
          {manages && tradeFeatures.includes('godowns') && (
            <IconButton icon="business-outline" label={t('places')} onPress={() => router.push('/godowns')} />
          )}
        </>
      }
      search={search}
      searchPlaceholder={t('products:search')}
      filters={
        <>
          {places.length > 0 && (
            <Chips
              scroll
              label={t('place')}
              options={[
                { value: undefined, label: t('allPlaces') },
                ...places.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={placeId}
              onChange={setPlaceId}
            />
          )}
          <Chips
            scroll
            label={t('products:show')}
            options={SHOWN.map((value) => ({ value, label: t(`show.${value}`) }))}
            value={show}
            onChange={setShow}
          />
        </>
      }
      list={useList(godownApi.listStock, { q: search.q, placeId, show })}
      empty={{ icon: 'cube', title: t(`none.${show}`), hint: t(`noneHint.${show}`) }}
      renderRow={(product) => {
        const { id, name, sku, unit, levels } = product;
        const onHand = addQuantities(...levels.map((level) => level.onHand));
        const held = addQuantities(...levels.map((level) => level.reserved));
        const unsaleable = (['damaged', 'expired'] as const).map((condition) => {
          const qty = addQuantities(
            ...levels.map((level) => (level.condition === condition ? level.onHand : 0)),
          );
          return qty > 0 && `${t(`condition.${condition}`)} ${formatQuantity(qty)}`;
        });
        return (
          <ListRow
            icon="cube"
            tone={unsaleable.some(Boolean) ? 'warning' : 'accent'}
            title={name}
            subtitle={joined(
              sku,
              inPacks(onHand, product),
              held > 0 && t('held', { quantity: formatQuantity(held) }),
              ...unsaleable,
            )}
            amount={format.quantity(onHand, unit)}
            onPress={() => router.push(`/product/${id}`)}
          />
        );
      }}
      footer={
        manages && (
          <Row wrap>
            <Button
              grow
              kind="second"
              icon="clipboard-outline"
              label={t('countSheet')}
              onPress={() => router.push({ pathname: '/stock-count', params })}
            />
            {places.length > 0 && (
              <Button
                grow
                kind="second"
                icon="swap-horizontal"
                label={t('transfer')}
                onPress={() => router.push({ pathname: '/stock-transfer', params })}
              />
            )}
          </Row>
        )
      }
    />
  );
}
