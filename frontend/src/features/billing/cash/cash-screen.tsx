// Cash in hand: everyone's for those who receive it, and one's own for field staff.
import { cashApi } from '@pedhi/core/api/billing/cash';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Tile, Tiles } from '@/src/components/tile';
import { CashHolderScreen } from './cash-holder-screen';

const OFFICE_PARTS = ['deposits', 'refunded'] as const;

/** The cash book's balance or, for a business that keeps none, what came in today. */
function OfficeTile(): ReactElement | null {
  const { t } = useTranslation(['cash', 'books']);
  const allowed = useCan()(cashApi.getOfficeCash);
  const keepsCashBook = useMember().business.tradeFeatures.includes('buying');
  const enabled = allowed && !keepsCashBook;
  const { data } = useRead(cashApi.getOfficeCash, {}, { enabled });
  const balances = useRead(moneyAccountApi.getMoneyBalances, {}, { enabled: allowed && keepsCashBook }).data;
  const inOffice = balances?.accounts.find(({ id }) => id === CASH_BOX)?.balance;
  if (keepsCashBook && inOffice !== undefined)
    return (
      <Tile
        icon="business"
        label={t('books:cashBox')}
        value={formatRupees(inOffice)}
        onPress={() => router.push(`/book/${CASH_BOX}`)}
      />
    );
  if (!enabled || !data) return null;
  const parts = OFFICE_PARTS.filter((part) => data[part] !== 0).map((part) =>
    t(`office.${part}`, { amount: formatRupees(data[part]) }),
  );
  return (
    <Tile icon="business" label={t('office')} value={formatRupees(data.total)} caption={parts.join(' · ')} />
  );
}

function TeamCashScreen(): ReactElement {
  const { t } = useTranslation(['cash', 'common']);
  const search = useSearch();
  const list = useList(cashApi.listCashHolders, { q: search.q, limit: MAX_PAGE_SIZE });
  const holders = list.data && [...list.data].sort((a, b) => b.held - a.held || a.name.localeCompare(b.name));
  return (
    <ListScreen
      title={t('title')}
      search={search}
      searchPlaceholder={t('search')}
      header={
        !!holders &&
        !search.q && (
          <Tiles>
            <Tile
              tone="accent"
              icon="cash"
              label={t('withTeam')}
              value={formatRupees(sumBy(holders, ({ held }) => Math.max(held, 0)))}
            />
            <OfficeTile />
          </Tiles>
        )
      }
      list={{ ...list, data: holders }}
      empty={{ icon: 'cash', title: t('noStaff'), hint: t('noStaffHint') }}
      detail={{ href: (id) => `/cash-holder/${id}`, Screen: CashHolderScreen }}
      renderRow={({ name, role, held }, link) => (
        <ListRow
          {...link}
          avatar
          title={name}
          subtitle={t(`common:role.${role}`)}
          amount={formatRupees(Math.abs(held))}
          amountInk={held > 0 ? 'warning' : 'secondary'}
          amountCaption={held < 0 ? t('handedExtra') : undefined}
        />
      )}
    />
  );
}

export function CashScreen(): ReactElement {
  const { user } = useMember();
  return useCan()('cash.receive') ? <TeamCashScreen /> : <CashHolderScreen id={user.id} />;
}
