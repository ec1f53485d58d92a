// Home: the money, today's work and the installed apps, as far as this member's role may see them.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { type Home, homeApi } from '@pedhi/core/api/office/home';
import { reportApi } from '@pedhi/core/api/office/reports';
import { targetApi } from '@pedhi/core/api/office/targets';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { useToday } from '@/src/features/field/my-day/use-my-day';
import { PasskeyOffer } from '@/src/features/team/passkeys/passkey-offer';
import { ProfitTiles } from '@/src/features/office/profit/profit-tiles';
import { SalesHeadline } from '@/src/features/office/reports/sales-headline';
import { TargetsCard } from '@/src/features/office/targets/targets-card';
import { SyncNotice } from '@/src/features/field/sync/sync-notice';
import { dockOf } from '@/src/navigation/destinations';
import { useCopiedWork, useWorksFromCopy } from '@/src/sync/use-copy';
import { AttentionList } from './attention-list';
import { NextStep, NoApps } from './first-steps';
import { HomeHeader } from './home-header';
import { MoneyTiles } from './money-tiles';
import { DriversDay, SalespersonsDay } from './own-day';
import { AppTiles, QuickActions } from './shortcuts';
import { TodayCard } from './today-card';

function Overview({ day, figures, firstSteps }: Home): ReactElement {
  const can = useCan();
  const settingUp = firstSteps.invoice === false;
  const hasMoney = Object.values(figures).some(({ amount }) => amount > 0);
  return (
    <>
      <NextStep firstSteps={firstSteps} />
      {(hasMoney || !settingUp) && <MoneyTiles figures={figures} />}
      {!settingUp && <ProfitTiles />}
      <QuickActions />
      <TodayCard day={day} figures={figures} />
      <AttentionList figures={figures} />
      {can(targetApi.setTarget) && <TargetsCard />}
      {!settingUp && can(reportApi.getRecentSales) && <SalesHeadline />}
    </>
  );
}

function Work(): ReactElement {
  const { t } = useTranslation('home');
  const { business } = useMember();
  const onARoute = useWorksFromCopy();
  const today = useToday();
  const home = useRead(homeApi.getHome, {});
  if (dockOf(business).length === 0)
    return <Empty icon="apps" tone="neutral" title={t('noWork')} hint={t('askOwner')} />;
  if (!onARoute && business.role !== 'delivery')
    return <Loaded read={home}>{(data) => <Overview {...data} />}</Loaded>;

  // In the field the server's figures show only while they are live, since saved ones miss what waits in the queue.
  const live = !home.failure && home.data?.day === today ? home.data : undefined;
  return onARoute ? (
    <>
      <SalespersonsDay />
      <TargetsCard />
      {live && <TodayCard {...live} />}
      {live && <AttentionList {...live} />}
    </>
  ) : (
    <>
      <DriversDay />
      {live && <MoneyTiles {...live} />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { business } = useMember();
  const queries = useQueryClient();
  const copy = useCopiedWork('routes');
  // Read here too, so that coming back to Home picks up a new app.
  useRead(businessApi.getBusiness, {});
  return (
    <Screen onRefresh={() => Promise.all([queries.invalidateQueries(), copy.refresh()])}>
      <HomeHeader />
      <SyncNotice />
      {business.apps.length === 0 ? <NoApps /> : <Work />}
      <PasskeyOffer />
      <AppTiles />
    </Screen>
  );
}
