// The cash that one person holds, the payments it came from, and their past hand-overs.
import { cashApi, type CashHolder } from '@pedhi/core/api/billing/cash';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Tile, Tiles } from '@/src/components/tile';
import { useFormat } from '@/src/i18n/use-format';
import { isUnsent } from '@/src/sync/entries';
import { useCopiedWork } from '@/src/sync/use-copy';
import { useEntries } from '@/src/sync/use-queue';
import { holdsMoney, partsOf } from '@/src/sync/hand-in';
import { HandoverDialog, HandoverRow } from './handover';

const TABS = ['collections', 'handovers'] as const;

function HeldTile({ holder: { held, carried, lastHandoverAt } }: { holder: CashHolder }): ReactElement {
  const { t } = useTranslation('cash');
  const format = useFormat();
  const caption =
    carried !== 0
      ? t(carried > 0 ? 'includesShort' : 'lessExtra', { amount: formatRupees(Math.abs(carried)) })
      : lastHandoverAt && t('lastHandover', { time: format.moment(lastHandoverAt) });
  return (
    <Tile
      icon="cash"
      tone={held > 0 ? 'accent' : undefined}
      label={t(held < 0 ? 'handedExtra' : 'toHandOver')}
      value={formatRupees(Math.abs(held))}
      caption={caption ?? undefined}
    />
  );
}

function UnsentTile(): ReactElement | null {
  const { t } = useTranslation('cash');
  const unsent = useEntries()
    .filter(isUnsent)
    .filter(holdsMoney)
    .flatMap(partsOf)
    .filter(({ method }) => method === 'cash');
  if (unsent.length === 0) return null;
  return (
    <Tile
      icon="sync"
      tone="warning"
      label={t('unsent')}
      value={formatRupees(sumBy(unsent, ({ amount }) => amount))}
      caption={t('unsentHint')}
    />
  );
}

export function CashHolderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['cash', 'containers']);
  const format = useFormat();
  const { user, business } = useMember();
  const isOwn = id === user.id;
  const receives = useCan()(cashApi.receiveCash) && (!isOwn || business.role === 'owner');
  const [tab, setTab] = useState<(typeof TABS)[number]>('collections');
  const [counting, setCounting] = useState(false);
  const { data: read, failure, refresh } = useRead(cashApi.getCashHolder, { id });
  const copied = useCopiedWork('cash').data;
  // One's own figure comes with every sync, so with no signal it is newer than this screen's last read.
  const holder = isOwn && (failure || !read) ? (copied ?? read) : read;
  const collections = useList(cashApi.listCollections, { id });
  const handovers = useList(cashApi.listHandovers, { id }, { enabled: tab === 'handovers' });

  const header = (
    <>
      <Tiles>
        {holder && <HeldTile holder={holder} />}
        {isOwn && <UnsentTile />}
      </Tiles>
      <Chips
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <Screen
      title={t('title')}
      subtitle={holder?.name}
      scroll={false}
      footer={
        receives && holder && <Button icon="cash" label={t('receive')} onPress={() => setCounting(true)} />
      }
    >
      {tab === 'collections' ? (
        <PagedList
          list={{ ...collections, refresh: () => Promise.all([refresh(), collections.refresh()]) }}
          header={header}
          keyOf={(collection) => collection.id}
          empty={{
            icon: 'cash',
            title: t(holder?.carried ? 'noneSince' : 'noCollections'),
            hint: t('noCollectionsHint'),
          }}
          renderRow={({ customerName, deposit, amount, at }) => (
            <ListRow
              avatar
              title={customerName ?? t('unknownCustomer')}
              subtitle={[
                deposit && t(amount > 0 ? 'containers:depositTaken' : 'containers:depositReturned'),
                format.moment(at),
              ]
                .filter(Boolean)
                .join(' · ')}
              amount={formatRupees(amount)}
            />
          )}
        />
      ) : (
        <PagedList
          list={{ ...handovers, refresh: () => Promise.all([refresh(), handovers.refresh()]) }}
          header={header}
          keyOf={(handover) => handover.id}
          empty={{ icon: 'swap-horizontal', title: t('noHandovers'), hint: t('noHandoversHint') }}
          renderRow={(handover) => <HandoverRow handover={handover} />}
        />
      )}
      {counting && holder && <HandoverDialog holder={holder} onClose={() => setCounting(false)} />}
    </Screen>
  );
}
