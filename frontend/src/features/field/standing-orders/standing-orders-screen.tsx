// The list of standing orders, under the rounds that have work left in them.
import { type Round, standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { today } from '@/src/i18n/use-format';
import { PlanBadges } from './plan-badges';
import { StandingOrderScreen } from './standing-order-screen';
import { tomorrow, usePlanWords } from './use-plan-words';

const STAGES = ['toMake', 'drafts', 'unscheduled', 'scheduled'] as const;

function RoundRow({
  title,
  day,
  round,
}: {
  title: string;
  day: string;
  round: Round | undefined;
}): ReactElement {
  const { t } = useTranslation('standingOrders');
  const counts =
    round &&
    STAGES.filter((stage) => round[stage] > 0).map((stage) => `${t(`stage.${stage}`)}: ${round[stage]}`);
  return (
    <ListRow
      icon="calendar"
      tone="info"
      title={title}
      subtitle={counts && (counts.join(' · ') || t('nothingDue'))}
      badges={
        !!round?.problems.length && (
          <Badge tone="danger" label={t('problems', { count: round.problems.length })} />
        )
      }
      onPress={() => router.push(`/round/${day}`)}
    />
  );
}

function Rounds(): ReactElement {
  const { t } = useTranslation('standingOrders');
  const todays = useRead(standingOrderApi.getRound, { day: today() }).data;
  const tomorrows = useRead(standingOrderApi.getRound, { day: tomorrow() }).data;
  return (
    <>
      {todays && todays.toMake + todays.drafts + todays.unscheduled > 0 && (
        <RoundRow title={t('todaysRound')} day={today()} round={todays} />
      )}
      <RoundRow title={t('tomorrowsRound')} day={tomorrow()} round={tomorrows} />
    </>
  );
}

export function StandingOrdersScreen({ customerId }: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const words = usePlanWords();
  const search = useSearch();
  const [ended, setEnded] = useState(false);
  const add = (): void =>
    router.push(customerId ? `/standing-order/new?customerId=${customerId}` : '/standing-order/new');
  return (
    <ListScreen
      title={t('title')}
      action={<Button compact icon="add" label={t('common:new')} spokenLabel={t('new')} onPress={add} />}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <Chips
          scroll
          label={t('title')}
          options={[
            { value: false, label: t('running') },
            { value: true, label: t('ended') },
          ]}
          value={ended}
          onChange={setEnded}
        />
      }
      header={!search.q && !ended && !customerId && <Rounds />}
      filtered={ended}
      list={useList(standingOrderApi.listStandingOrders, { q: search.q, ended, customerId })}
      empty={{ icon: 'repeat', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/standing-order/${id}`, Screen: StandingOrderScreen }}
      renderRow={(plan, link) => (
        <ListRow
          {...link}
          avatar
          title={plan.customerName}
          subtitle={words.goods(plan.lines)}
          badges={
            <>
              <PlanBadges plan={plan} inList />
              <Text type="caption" ink="faint" numberOfLines={2}>
                {`${words.rhythm(plan.lines)} · ${plan.assigneeName ?? t('noDriver')}`}
              </Text>
            </>
          }
        />
      )}
    />
  );
}
