// The list of returns from outlets.
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { OUTLET_RETURN_STATUSES } from '@pedhi/core/rules/outlet-returns';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { OutletReturnScreen } from './outlet-return-screen';
import { QueuedReturns, ReturnRow } from './return-parts';

export function OutletReturnsScreen(params: { status?: string }): ReactElement {
  const { t } = useTranslation(['outletReturns', 'common']);
  const choosesOutlets = useCan()('customers.read');
  const search = useSearch();
  const [status, setStatus] = useState(OUTLET_RETURN_STATUSES.find((known) => known === params.status));
  const statuses = [undefined, ...OUTLET_RETURN_STATUSES].map((value) => ({
    value,
    label: t(value ? `status.${value}` : 'common:all'),
  }));
  return (
    <ListScreen
      title={t('title')}
      action={
        choosesOutlets && (
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('takeBack')}
            onPress={() => router.push('/outlet-return/new')}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={<Chips scroll label={t('status')} options={statuses} value={status} onChange={setStatus} />}
      header={<QueuedReturns />}
      list={useList(outletReturnApi.listOutletReturns, { q: search.q, status })}
      empty={{ icon: 'arrow-undo', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/outlet-return/${id}`, Screen: OutletReturnScreen }}
      renderRow={(request, link) => <ReturnRow {...link} request={request} />}
    />
  );
}
