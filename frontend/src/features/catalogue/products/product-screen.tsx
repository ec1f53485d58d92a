// One product: its stock and price, and what has moved.
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import { ECOMMERCE } from '@pedhi/core/rules/apps';
import { formatRupees } from '@pedhi/core/rules/money';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { EditButton } from '@/src/components/edit-button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { usePacks } from '@/src/components/use-packs';
import { ProductLevels } from '@/src/features/catalogue/stock/product-levels';
import { StockActions } from '@/src/features/catalogue/stock/stock-actions';
import { RecentMovements } from '@/src/features/catalogue/stock/stock-history';
import { useFormat } from '@/src/i18n/use-format';
import { STOCK_TONES } from './product-row';
import { useProduct } from './use-products';

function ProductFacts({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const format = useFormat();
  const inPacks = usePacks();
  const { unit, gstRate, packSize } = product;
  const cases = inPacks(product.stock, product);
  const level = stockLevelOf(product);
  return (
    <>
      <Card lead>
        <Row wrap>
          {product.archived ? (
            <Badge label={t('filter.archived')} />
          ) : (
            <Badge label={t(`level.${level}`)} tone={STOCK_TONES[level]} />
          )}
        </Row>
        <Text type="figure">{product.name}</Text>
        <Divider />
        <Fact label={t('sku')} value={product.sku} />
        {!!product.company && <Fact label={t('company')} value={product.company} />}
        {!!product.mrp && <Fact label={t('mrp')} value={formatRupees(product.mrp)} />}
        {!!product.barcode && <Fact label={t('barcode')} value={product.barcode} />}
        <Fact label={t('hsn')} value={product.hsn} />
        <Fact
          label={t('gstRate')}
          value={gstRate === 0 ? `0% · ${t(`untaxed.${product.untaxedKind}`)}` : `${gstRate}%`}
        />
        {!!packSize && !!inPacks(packSize, product) && (
          <Fact label={t('packSize')} value={format.quantity(packSize, unit)} />
        )}
        {!!cases && <Fact label={t('stockInCases')} value={cases} />}
      </Card>
      <Tiles>
        <Tile
          icon="cube"
          label={t('freeToSell')}
          tone={STOCK_TONES[level]}
          value={format.quantity(product.stock, unit)}
          caption={
            product.lowStockAt > 0
              ? t('lowAt', { quantity: format.quantity(product.lowStockAt, unit) })
              : undefined
          }
        />
        <Tile
          icon="pricetag"
          label={t('pricePer', { unit: t(`common:units.${unit}`, { count: 1 }) })}
          value={formatRupees(product.price)}
          caption={gstRate === 0 ? undefined : t(product.priceIncludesTax ? 'withGst' : 'beforeGst')}
        />
      </Tiles>
    </>
  );
}

export function ProductScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const { role } = useMember().business;
  const can = useCan();
  const write = useWrite();
  const read = useProduct(id);
  const managed = can(productApi.updateProduct) && read.data;
  const setArchived = (archived: boolean): Promise<Product> =>
    write(productApi.updateProduct, { id, archived });

  return (
    <ReadScreen
      title={t('one')}
      read={read}
      action={managed && <EditButton label={t('common:edit')} href={`/product/${id}/edit`} />}
      footer={
        managed &&
        (managed.archived ? (
          <Button icon="arrow-undo" label={t('restore')} onPress={() => setArchived(false)} />
        ) : (
          <StockActions product={managed} />
        ))
      }
    >
      {(product) => (
        <>
          <ProductFacts product={product} />
          {role !== 'salesperson' && <ProductLevels id={id} />}
          {can({ access: 'store.manage', apps: ECOMMERCE }) && !product.archived && (
            <ListRow
              icon="storefront"
              tone={product.listedInStore ? 'accent' : 'neutral'}
              title={t('storePhotos')}
              subtitle={t(product.listedInStore ? 'isListed' : 'isNotListed')}
              onPress={() => router.push(`/listing/${id}`)}
            />
          )}
          {role !== 'salesperson' && <RecentMovements product={product} />}
          {managed && !product.archived && (
            <ConfirmButton
              kind="quiet"
              icon="archive-outline"
              label={t('archive')}
              title={t('archiveTitle')}
              message={t('archiveMessage', { name: product.name })}
              onPress={() => setArchived(true)}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
