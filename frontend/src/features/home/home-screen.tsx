// Home: the money, today's work and the installed apps, as far as this member's role may see them.
import { businessApi } from '@pedhi/core/api/businesses';
import { homeApi } from '@pedhi/core/api/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { dockOf } from '@/src/navigation/destinations';
import { AttentionList } from './attention-list';
import { NextStep, NoApps } from './first-steps';
import { HomeHeader } from './home-header';
import { MoneyTiles } from './money-tiles';
import { AppTiles, QuickActions } from './shortcuts';
import { TodayCard } from './today-card';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { business } = useMember();
  const home = useRead(homeApi.getHome, {});
  // Read here too, so that coming back to Home picks up a new role or app.
  const workplace = useRead(businessApi.getBusiness, {});
  return (
    <Screen onRefresh={() => Promise.all([home.refresh(), workplace.refresh()])}>
      <HomeHeader />
      {business.apps.length === 0 ? (
        <NoApps />
      ) : dockOf(business).length === 0 ? (
        <Empty icon="apps" tone="neutral" title={t('noWork')} hint={t('askOwner')} />
      ) : (
        <Loaded read={home}>
          {({ day, figures, firstSteps }) => (
            <>
              <NextStep firstSteps={firstSteps} />
              <MoneyTiles figures={figures} />
              <QuickActions />
              <TodayCard day={day} figures={figures} />
              <AttentionList figures={figures} />
            </>
          )}
        </Loaded>
      )}
      <AppTiles />
    </Screen>
  );
}
