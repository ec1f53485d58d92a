// A salesperson's or a driver's day, from the phone's own copy, so that it shows and leads on with no signal.
import { isDone, isOpen } from '@pedhi/core/rules/delivery-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { NotLoaded } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tile';
import { useRound } from '@/src/features/field/deliveries/use-round';
import { DutyStatus, useDuty } from '@/src/features/field/my-day/duty-parts';
import { useMyDay, useToday, useTodaysVisits } from '@/src/features/field/my-day/use-my-day';
import { TakingsTiles, VisitProgress } from '@/src/features/field/routes/visit-parts';
import { ShareBar } from './share-bar';

export function SalespersonsDay(): ReactElement {
  const { t } = useTranslation('home');
  const duty = useDuty();
  const visits = useTodaysVisits();
  const stops = useMyDay().data?.stops;
  const next = stops?.find((stop) => stop.visits.length === 0);
  return (
    <>
      <Card lead>
        <DutyStatus duty={duty} />
        {stops?.length === 0 && <Text ink="secondary">{t('noRoute')}</Text>}
        <VisitProgress stops={stops ?? []} />
        {next && <Fact label={t('nextStop')} value={next.name} />}
        <Button label={t('openMyDay')} onPress={() => router.push('/my-day')} />
      </Card>
      <Tiles>
        <TakingsTiles visits={visits} />
      </Tiles>
    </>
  );
}

export function DriversDay(): ReactElement {
  const { t } = useTranslation('home');
  const round = useRound(useToday());
  if (!round.data) return <NotLoaded read={round} />;
  const left = round.data.filter(isOpen);
  const done = round.data.filter(isDone).length;
  return (
    <Card lead>
      <Row gap="md">
        <IconDisc name={left.length > 0 ? 'car' : 'checkmark-done'} size={44} />
        <Column gap="none" grow>
          <Text type="heading">
            {left.length > 0 ? t('deliveriesLeft', { count: left.length }) : t('noDeliveriesLeft')}
          </Text>
          <Text type="caption" ink="secondary">
            {t('doneToday', { done })}
          </Text>
        </Column>
      </Row>
      {done + left.length > 0 && (
        <ShareBar shares={[{ size: done, tone: 'accent' }, { size: left.length }]} />
      )}
      {left[0] && <Fact label={t('nextStop')} value={left[0].place.name} />}
      <Button label={t('openDeliveries')} onPress={() => router.push('/deliveries')} />
    </Card>
  );
}
