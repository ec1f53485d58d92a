// A day's standing orders added up, as the order to send to the dairy.
import type { Round } from '@pedhi/core/api/field/standing-orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { usePacks } from '@/src/components/use-packs';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';

export function RoundGoods({ round: { day, goods } }: { round: Round }): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const { business } = useMember();
  const { files } = useDevice();
  const format = useFormat();
  const packs = usePacks();
  const lacking = goods.filter(({ toOrder }) => toOrder > 0);

  function share(): Promise<void> {
    const lines = lacking.map(
      (item) => `${item.name}: ${packs(item.toOrder, item) ?? format.quantity(item.toOrder, item.unit)}`,
    );
    return files.shareText(
      [business.legalName, t('orderFor', { day: format.day(day, 'weekday') }), '', ...lines].join('\n'),
    );
  }

  return (
    <Section
      title={t('toOrder')}
      action={
        lacking.length > 0 && (
          <Button
            compact
            kind="quiet"
            icon="share-social-outline"
            label={t('common:share')}
            onPress={share}
          />
        )
      }
    >
      {goods.map((item) => (
        <ListRow
          key={item.productId}
          title={item.name}
          subtitle={t('wantedAndStock', {
            wanted: format.quantity(item.qty, item.unit),
            stock: format.quantity(item.stock, item.unit),
          })}
          amount={item.toOrder > 0 ? format.quantity(item.toOrder, item.unit) : t('enough')}
          amountInk={item.toOrder > 0 ? 'warning' : 'accent'}
          amountCaption={packs(item.toOrder, item) ?? undefined}
        />
      ))}
    </Section>
  );
}
