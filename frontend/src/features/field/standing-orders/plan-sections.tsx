// The parts of a standing order's screen: what it usually asks for, its pauses and changes, and the coming week.
import {
  type ComingDay,
  standingOrderApi,
  type StandingOrderDetail,
} from '@pedhi/core/api/field/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { ORDER_TONES } from '@/src/features/selling/orders/order-badges';
import { today, useFormat } from '@/src/i18n/use-format';
import { PlanBadges } from './plan-badges';
import { usePlanWords } from './use-plan-words';

export const canChange = ({ order }: ComingDay): boolean =>
  !order || order.status === 'draft' || order.status === 'cancelled';

export function Usual({ plan }: { plan: StandingOrderDetail }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const format = useFormat();
  const words = usePlanWords();
  return (
    <>
      <Card lead gap="sm">
        <Row wrap>
          <PlanBadges plan={plan} />
        </Row>
        <Text type="figure">{plan.customerName}</Text>
        <Fact label={t('driver')} value={plan.assigneeName ?? t('noDriver')} />
        <Fact label={t('startsOn')} value={format.day(plan.startsOn)} />
      </Card>
      <Section title={t('usual')}>
        {plan.lines.map(({ name, qty, unit, archived, ...line }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={words.rhythm([line])}
            amount={format.quantity(qty, unit)}
            badges={archived && <Badge tone="danger" label={t('archivedProduct')} />}
          />
        ))}
      </Section>
    </>
  );
}

export function Changes({ plan: { id, changes } }: { plan: StandingOrderDetail }): ReactElement | null {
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
          badges={change.byCustomer && <Badge tone="info" label={t('byCustomer')} />}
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

export function ComingWeek({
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
        const { day, lines, differs, order } = coming;
        return (
          <ListRow
            key={day}
            title={words.day(day)}
            subtitle={canChange(coming) ? words.goods(lines) : `${words.goods(lines)} · ${order?.number}`}
            badges={
              order && (
                <>
                  <Badge label={t(`orders:status.${order.status}`)} tone={ORDER_TONES[order.status]} />
                  {differs && order.status === 'draft' && <Badge label={t('editedByHand')} tone="info" />}
                </>
              )
            }
            onPress={() => (canChange(coming) ? onChange(day) : router.push(`/order/${order?.id}`))}
          />
        );
      })}
    </Section>
  );
}
