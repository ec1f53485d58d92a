// What is left in a salesperson's van, and the sales made from it. It works with no signal.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Empty } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { usePacks } from '@/src/components/use-packs';
import { useFormat } from '@/src/i18n/use-format';
import { useOwnVan, useVanProducts } from './use-own-van';
import { NoteRow } from './van-parts';

export function MyVanScreen(): ReactElement {
  const { t } = useTranslation('vans');
  const format = useFormat();
  const inPacks = usePacks();
  const van = useOwnVan();
  const products = useVanProducts(van) ?? [];
  if (!van)
    return (
      <Screen title={t('myVan')}>
        <Empty icon="bus" title={t('notOut')} hint={t('notOutHint')} />
      </Screen>
    );
  return (
    <Screen
      title={t('myVan')}
      subtitle={`${van.name} · ${van.number}`}
      action={
        <IconButton
          icon="document-text-outline"
          label={t('challans')}
          onPress={() => router.push(`/van-trip/${van.tripId}`)}
        />
      }
    >
      <Section title={t('goods')}>
        <Card gap="sm">
          {products.map((product) => (
            <Fact
              key={product.id}
              label={product.name}
              value={inPacks(product.stock, product) ?? format.quantity(product.stock, product.unit)}
            />
          ))}
          {products.length === 0 && <Text ink="secondary">{t('empty')}</Text>}
        </Card>
      </Section>
      {van.sales.length > 0 && (
        <Section title={t('sales')}>
          {[...van.sales].reverse().map((sale) => (
            <NoteRow key={sale.id} sale={sale} title={sale.customerName} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
