// One product.
import { productApi } from '@pedhi/core/api/products';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';

export function ProductScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('products');
  return (
    <ReadScreen title={t('one')} read={useRead(productApi.getProduct, { id })}>
      {(product) => (
        <Card lead>
          <Text type="figure">{product.name}</Text>
          <Fact label={t('price')} value={formatRupees(product.price)} />
          <Fact label={t('hsn')} value={product.hsn} />
        </Card>
      )}
    </ReadScreen>
  );
}
