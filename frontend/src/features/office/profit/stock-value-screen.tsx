// What the stock is worth on a day, product by product.
import { profitApi, type StockValue, type ValuedProduct } from '@pedhi/core/api/office/profit';
import { shareOf } from '@pedhi/core/rules/costing';
import { formatRupees } from '@pedhi/core/rules/money';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/src/api/use-export';
import { useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { DayStepper } from '@/src/components/day-picker';
import { Fact } from '@/src/components/fact';
import { Column, Divider } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import { NoCostNotice } from './no-cost-notice';

function Summary({ total, unbilled, products, uncostedProducts, rows }: StockValue): ReactElement {
  const { t } = useTranslation('profit');
  return (
    <>
      <Card lead>
        <Column gap="none" role="group" aria-label={t('stockValue')}>
          <Text type="label" ink="accent">
            {t('atAverageCost')}
          </Text>
          <Text type="display">{formatRupees(total)}</Text>
          <Text type="caption" ink="secondary">
            {t(unbilled === null ? 'productsWithUnbilled' : 'products', { count: products })}
          </Text>
        </Column>
        {!!unbilled && (
          <>
            <Divider />
            <Fact label={t('withYou')} value={formatRupees(total - unbilled)} />
            <Fact label={t('unbilled')} value={formatRupees(unbilled)} />
          </>
        )}
      </Card>
      {uncostedProducts > 0 && <NoCostNotice message={t('heldWithNoCost', { count: uncostedProducts })} />}
      {products > rows.length && (
        <Text type="caption" ink="secondary">
          {t('largestOnly', { shown: rows.length, all: products })}
        </Text>
      )}
    </>
  );
}

function ProductRow({ productId, name, unit, qty, value, uncostedQty }: ValuedProduct): ReactElement {
  const { t } = useTranslation('profit');
  const format = useFormat();
  const quantity = format.quantity(qty, unit);
  const average = value !== null && qty > 0 && shareOf(value, 1, addQuantities(qty, -uncostedQty));
  return (
    <ListRow
      icon="cube"
      tone={uncostedQty === 0 ? 'accent' : 'warning'}
      title={name}
      subtitle={average === false ? quantity : t('atEach', { quantity, cost: formatRupees(average) })}
      amount={value === null ? undefined : formatRupees(value)}
      badges={
        uncostedQty !== 0 && (
          <Badge tone="warning" label={t('noCostFor', { quantity: format.quantity(uncostedQty, unit) })} />
        )
      }
      onPress={() => router.push(`/product/${productId}`)}
    />
  );
}

export function StockValueScreen(): ReactElement {
  const { t } = useTranslation(['profit', 'reports']);
  const exportFile = useExport();
  const [on, setOn] = useState(today());
  const read = useRead(profitApi.getStockValue, { on });
  const held = read.data?.products ? read.data : undefined;
  return (
    <Screen
      scroll={false}
      title={t('stockValue')}
      action={
        <Button
          compact
          kind="second"
          icon="pricetags-outline"
          label={t('costs')}
          onPress={() => router.push('/costs')}
        />
      }
      footer={
        held && (
          <Button
            icon="share-outline"
            label={t('reports:exportCsv')}
            onPress={() => exportFile(profitApi.getStockValueFile, { on })}
          />
        )
      }
    >
      <DayStepper value={on} onChange={setOn} />
      <PagedList
        list={{ ...read, data: read.data?.rows, asked: on, hasMore: false, loadMore: () => {} }}
        keyOf={({ productId }) => productId}
        header={held && <Summary {...held} />}
        renderRow={(row) => <ProductRow {...row} />}
        empty={{ icon: 'cube', title: t('noStock'), hint: t('noStockHint') }}
      />
    </Screen>
  );
}
