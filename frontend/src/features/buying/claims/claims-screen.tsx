// The list of claims on companies.
import { claimApi } from '@pedhi/core/api/buying/claims';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { forSupplier, NewButton } from '@/src/features/buying/suppliers/document-parts';
import { useFormat } from '@/src/i18n/use-format';
import { ClaimBadge } from './claim-parts';
import { ClaimScreen } from './claim-screen';

export function ClaimsScreen({ supplierId }: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['claims', 'purchases', 'common']);
  const format = useFormat();
  const search = useSearch();
  const [awaited, setAwaited] = useState(false);
  const filters = [
    { value: false, label: t('common:all') },
    { value: true, label: t('awaited') },
  ];
  return (
    <ListScreen
      title={t('purchases:claims')}
      action={<NewButton label={t('new')} href={forSupplier('/claim/new', supplierId)} />}
      search={search}
      searchPlaceholder={t('purchases:search')}
      filters={
        <Chips scroll label={t('purchases:show')} options={filters} value={awaited} onChange={setAwaited} />
      }
      list={useList(claimApi.listClaims, { q: search.q, supplierId, awaited })}
      filtered={awaited}
      empty={{ icon: 'flag', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/claim/${id}`, Screen: ClaimScreen }}
      renderRow={({ company, number, from, to, total, status }, link) => (
        <ListRow
          {...link}
          icon="flag"
          title={company}
          subtitle={`${number} · ${t('days', { from: format.day(from), to: format.day(to) })}`}
          amount={formatRupees(total)}
          badges={<ClaimBadge status={status} />}
        />
      )}
    />
  );
}
