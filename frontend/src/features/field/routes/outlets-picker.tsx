// Ticks the outlets of a route, in the order of visiting.
import type { Stop } from '@pedhi/core/api/field/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { useCustomers } from '@/src/features/catalogue/customers/use-customers';

interface OutletsPickerProps {
  chosenIds: string[];
  onToggle: (stop: Stop) => void;
  onClose: () => void;
}

export function OutletsPicker({ chosenIds, onToggle, onClose }: OutletsPickerProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const search = useSearch();
  const list = useCustomers({ q: search.q });
  const places = new Map(chosenIds.map((id, index) => [id, String(index + 1)]));
  const footer = (
    <Button
      spokenLabel={t('common:done')}
      label={`${t('common:done')} · ${t('outletCount', { count: chosenIds.length })}`}
      onPress={onClose}
    />
  );
  return (
    <Dialog title={t('addOutlets')} scroll={false} footer={footer} onClose={onClose}>
      <SearchBox search={search} />
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        search={search}
        empty={{ icon: 'people', title: t('noCustomers'), hint: t('noCustomersHint') }}
        renderRow={(outlet) => (
          <ListRow
            title={outlet.name}
            subtitle={outlet.address}
            checked={places.has(outlet.id)}
            amount={places.get(outlet.id)}
            onPress={() => onToggle(outlet)}
          />
        )}
      />
    </Dialog>
  );
}
