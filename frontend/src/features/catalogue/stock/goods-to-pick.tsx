// Which batch to pull for an order, and from where. It shows only where there is more than one answer.
import { godownApi, type PickedLot } from '@pedhi/core/api/catalogue/godowns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { useFormat } from '@/src/i18n/use-format';
import { joined } from './lot-words';
import { usePlaceName } from './places';

/** Empty for goods with no batch in a business with one godown. */
export function usePickWords(): (lot: PickedLot) => string {
  const { t } = useTranslation('stock');
  const placeName = usePlaceName();
  const hasPlaces = useMember().business.tradeFeatures.includes('godowns');
  return (lot) =>
    joined(
      hasPlaces && placeName(lot.placeName),
      lot.batchNumber && t('batchNamed', { number: lot.batchNumber }),
    );
}

export function GoodsToPick({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const words = usePickWords();
  const hasLots = useMember().business.tradeFeatures.some(
    (feature) => feature === 'godowns' || feature === 'batches',
  );
  const enabled = useCan()(godownApi.listGoodsToPick) && hasLots;
  const lots = useRead(godownApi.listGoodsToPick, { id: orderId }, { enabled }).data?.items ?? [];
  if (!lots.some(words)) return null;
  return (
    <Section title={t('toPick')}>
      {lots.map((lot) => (
        <ListRow
          key={`${lot.productId} ${lot.placeName} ${lot.batchNumber}`}
          title={lot.name}
          subtitle={words(lot)}
          amount={format.quantity(lot.qty, lot.unit)}
        />
      ))}
    </Section>
  );
}
