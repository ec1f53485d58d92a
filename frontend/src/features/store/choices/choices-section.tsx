// On a product's store page: its other sizes and colours, and the way to make or change them.
import { choiceApi } from '@pedhi/core/api/store/choices';
import { choiceLabel } from '@pedhi/core/rules/choices';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function ChoicesSection({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation(['choices', 'store', 'common']);
  const format = useFormat();
  const { data } = useRead(choiceApi.getChoices, { id });
  const edit = (): void => router.push(`/listing/${id}/choices`);
  if (!data) return null;
  if (data.choices.length === 0)
    return <ListRow icon="shirt" title={t('start')} subtitle={t('startHint')} onPress={edit} />;
  return (
    <Section
      title={t('title')}
      action={<Button compact kind="quiet" label={t('common:edit')} spokenLabel={t('edit')} onPress={edit} />}
    >
      {data.choices.map(({ productId, sku, price, stock, listedInStore, archived, ...choice }) => {
        const hidden = !listedInStore || archived;
        return (
          <ListRow
            key={productId}
            title={choiceLabel(choice)}
            subtitle={sku}
            amount={formatRupees(price)}
            amountCaption={format.quantity(stock, data.unit)}
            badges={
              (hidden || stock === 0) && (
                <Badge
                  label={t(hidden ? 'store:hidden' : 'store:soldOut')}
                  tone={hidden ? 'neutral' : 'warning'}
                />
              )
            }
            selected={productId === id}
            onPress={productId === id ? undefined : () => router.push(`/listing/${productId}`)}
          />
        );
      })}
      <Text ink="secondary">{t('sharedPhotos')}</Text>
    </Section>
  );
}
