// One standing order: what it usually asks for, its pauses and changes, and the coming week.
import { type ComingDay, standingOrderApi, type StandingOrderDetail } from '@pedhi/core/api/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { ORDER_TONES } from '@/src/features/orders/order-badges';
import { today, useFormat } from '@/src/i18n/use-format';
import { ChangeDayDialog, PauseDialog } from './change-dialogs';
import { pauseOf, tomorrow, usePlanWords } from './use-plan-words';

const isOpen = ({ order }: ComingDay): boolean =>
  !order || order.status === 'draft' || order.status === 'cancelled';

function Usual({ plan }: { plan: StandingOrderDetail }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const format = useFormat();
  const words = usePlanWords();
  const state = plan.ended ? 'ended' : pauseOf(plan) ? 'paused' : 'running';
  return (
    <>
      <Card lead gap="sm">
        <Row>
          <Badge
            label={t(state)}
            tone={state === 'running' ? 'accent' : state === 'paused' ? 'warning' : 'neutral'}
          />
        </Row>
        <Text type="figure">{plan.customerName}</Text>
        <Fact label={t('driver')} value={plan.assigneeName ?? t('noDriver')} />
        <Fact label={t('startsOn')} value={format.day(plan.startsOn)} />
      </Card>
      <Section title={t('usual')}>
        {plan.lines.map(({ name, qty, unit, weekdays, archived }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={words.weekdays(weekdays)}
            amount={format.quantity(qty, unit)}
            badges={archived && <Badge tone="danger" label={t('archivedProduct')} />}
          />
        ))}
      </Section>
    </>
  );
}

function Changes({ plan: { id, changes } }: { plan: StandingOrderDetail }): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const words = usePlanWords();
  const write = useWrite();
  if (changes.length === 0) return null;
  return (
    <Section title={t('changes')}>
      {changes.map((change) => (
        <ListRow
          key={change.id}
          icon={change.lines.length > 0 ? 'swap-vertical' : 'pause'}
          tone="warning"
          title={words.span(change)}
          subtitle={words.goods(change.lines)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('removeChange', { days: words.span(change) })}
              onPress={() => write(standingOrderApi.removeStandingChange, { id, changeId: change.id })}
            />
          }
        />
      ))}
    </Section>
  );
}

function ComingWeek({
  plan,
  onChange,
}: {
  plan: StandingOrderDetail;
  onChange: (day: Day) => void;
}): ReactElement | null {
  const { t } = useTranslation(['standingOrders', 'orders']);
  const words = usePlanWords();
  const days = plan.days.filter(
    ({ day, lines, order }) => order || lines.length > 0 || (!plan.ended && day > today()),
  );
  if (days.length === 0) return null;
  return (
    <Section title={t('comingWeek')}>
      {days.map((coming) => {
        const { day, lines, order } = coming;
        return (
          <ListRow
            key={day}
            title={words.day(day)}
            subtitle={isOpen(coming) ? words.goods(lines) : order?.number}
            badges={
              order && <Badge label={t(`orders:status.${order.status}`)} tone={ORDER_TONES[order.status]} />
            }
            onPress={() => (isOpen(coming) ? onChange(day) : router.push(`/order/${order?.id}`))}
          />
        );
      })}
    </Section>
  );
}

export function StandingOrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const read = useRead(standingOrderApi.getStandingOrder, { id });
  const [pausing, setPausing] = useState(false);
  const [changing, setChanging] = useState<Day>();
  const pause = read.data && pauseOf(read.data);
  const nextOpenDay =
    read.data?.days.find((coming) => coming.day > today() && isOpen(coming))?.day ?? tomorrow();
  const setEnded = (ended: boolean): Promise<unknown> =>
    write(standingOrderApi.updateStandingOrder, { id, ended });

  const actions = read.data?.ended ? (
    <Button label={t('restart')} onPress={() => setEnded(false)} />
  ) : (
    <Row wrap>
      {pause ? (
        <Button
          grow
          kind="second"
          icon="play"
          label={t('resume')}
          onPress={() => write(standingOrderApi.removeStandingChange, { id, changeId: pause.id })}
        />
      ) : (
        <Button grow kind="second" icon="pause" label={t('pause')} onPress={() => setPausing(true)} />
      )}
      <Button grow label={t('changeDay')} onPress={() => setChanging(nextOpenDay)} />
    </Row>
  );

  return (
    <ReadScreen
      title={t('one')}
      read={read}
      action={
        read.data && (
          <Button
            compact
            kind="second"
            icon="create-outline"
            label={t('edit', { ns: 'common' })}
            spokenLabel={t('edit')}
            onPress={() => router.push(`/standing-order/${id}/edit`)}
          />
        )
      }
      footer={read.data && actions}
    >
      {(plan) => (
        <>
          <Usual plan={plan} />
          {!plan.ended && <Changes plan={plan} />}
          <ComingWeek plan={plan} onChange={setChanging} />
          <Button
            kind="quiet"
            icon="person-outline"
            label={t('openCustomer')}
            onPress={() => router.push(`/customer/${plan.customerId}`)}
          />
          {!plan.ended && (
            <ConfirmButton
              kind="danger"
              label={t('end')}
              title={t('endTitle')}
              message={t('endMessage')}
              onPress={() => setEnded(true)}
            />
          )}
          {pausing && <PauseDialog id={id} from={nextOpenDay} onClose={() => setPausing(false)} />}
          {!!changing && (
            <ChangeDayDialog plan={plan} day={changing} onClose={() => setChanging(undefined)} />
          )}
        </>
      )}
    </ReadScreen>
  );
}
