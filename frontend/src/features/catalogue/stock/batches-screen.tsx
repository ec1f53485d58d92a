// The batches in stock, the earliest expiry first.
import { batchApi } from '@pedhi/core/api/catalogue/batches';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';
import { ExpiryBadge, expiresSoon, joined, useLotWords } from './lot-words';

export function BatchesScreen({ show }: { show?: string }): ReactElement {
  const { t } = useTranslation(['stock', 'products']);
  const format = useFormat();
  const words = useLotWords();
  const search = useSearch();
  const [expiring, setExpiring] = useState(show === 'expiring');
  return (
    <ListScreen
      title={t('batches')}
      subtitle={t('earliestFirst')}
      search={search}
      searchPlaceholder={t('searchBatches')}
      filters={
        <Chips
          scroll
          label={t('products:show')}
          options={[
            { value: false, label: t('allBatches') },
            { value: true, label: t('expiringSoon') },
          ]}
          value={expiring}
          onChange={setExpiring}
        />
      }
      list={useList(batchApi.listBatches, { q: search.q, expiring })}
      empty={{
        icon: 'hourglass',
        title: t(expiring ? 'noneExpiring' : 'noBatches'),
        hint: t('noBatchesHint'),
      }}
      renderRow={({ expiresOn, ...batch }) => (
        <ListRow
          icon="hourglass"
          tone={expiresSoon(expiresOn) ? 'warning' : 'neutral'}
          title={batch.name}
          subtitle={joined(t('batchNamed', { number: batch.number }), words.details({ ...batch, expiresOn }))}
          amount={format.quantity(batch.onHand, batch.unit)}
          badges={expiresSoon(expiresOn) && <ExpiryBadge expiresOn={expiresOn} />}
          onPress={() => router.push(`/product/${batch.productId}`)}
        />
      )}
    />
  );
}
