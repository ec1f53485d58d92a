// One day's standing orders, from making the drafts to putting them on the road.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { type Round, standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { type Day, daysBetween } from '@pedhi/core/rules/calendar';
import { groupDigits } from '@pedhi/core/rules/money';
import { DAYS_AHEAD } from '@pedhi/core/rules/standing-orders';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { DayStepper } from '@/src/components/day-picker';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Tile, Tiles } from '@/src/components/tile';
import { useToast } from '@/src/components/toast';
import { LoadSheetButton } from '@/src/features/field/deliveries/load-sheet-button';
import { today } from '@/src/i18n/use-format';
import { ConfirmRoundDialog, CutOffDialog, formatCutOff, PriceChanges, ReceiveDialog } from './round-dialogs';
import { RoundGoods } from './round-goods';

const SHOWN_AT_ONCE = 20;

function Troubles({
  title,
  troubles,
  hrefOf,
}: {
  title: string;
  troubles: BulkResult['refused'];
  hrefOf: (id: string) => Href;
}): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (troubles.length === 0) return null;
  return (
    <Section title={`${title} (${troubles.length})`}>
      {troubles.slice(0, shown).map(({ id, name, message }) => (
        <ListRow
          key={id}
          icon="alert"
          tone="danger"
          title={name}
          subtitle={message}
          onPress={() => router.push(hrefOf(id))}
        />
      ))}
      {troubles.length > shown && (
        <Button kind="quiet" label={t('showMore')} onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Section>
  );
}

function Counts({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { toMake, drafts, unscheduled, scheduled } = round;
  return (
    <Tiles>
      {toMake > 0 && <Tile label={t('stage.toMake')} value={groupDigits(toMake)} />}
      {drafts > 0 && (
        <Tile
          label={t('stage.drafts')}
          value={groupDigits(drafts)}
          tone="warning"
          onPress={() => router.push('/orders?status=draft')}
        />
      )}
      {unscheduled > 0 && (
        <Tile
          label={t('stage.unscheduled')}
          value={groupDigits(unscheduled)}
          tone="info"
          onPress={() => router.push('/orders?status=confirmed')}
        />
      )}
      {scheduled > 0 && <Tile label={t('stage.scheduled')} value={groupDigits(scheduled)} tone="accent" />}
    </Tiles>
  );
}

export function RoundScreen({ day: firstDay }: { day: Day }): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const toast = useToast();
  const [day, setDay] = useState(firstDay);
  const [asking, setAsking] = useState<'receive' | 'confirm' | 'cutOff'>();
  const [leftBehind, setLeftBehind] = useState<BulkResult['refused']>([]);
  const read = useRead(standingOrderApi.getRound, { day });
  const { toMake = 0, drafts = 0, unscheduled = 0, scheduled = 0, goods = [] } = read.data ?? {};
  const makeable = toMake > 0 && daysBetween(today(), day) <= DAYS_AHEAD;
  const lacking = drafts > 0 && goods.some(({ toOrder }) => toOrder > 0);
  const waiting = drafts + unscheduled > 0;
  const close = (): void => setAsking(undefined);

  function turnTo(next: Day): void {
    setDay(next);
    setLeftBehind([]);
  }

  async function make(): Promise<void> {
    const { made, problems } = await write(standingOrderApi.makeRound, { day });
    toast(t('made', { count: made }), problems > 0 ? 'warning' : 'accent');
  }

  function report({ done, refused }: BulkResult): void {
    setLeftBehind(refused);
    toast(t('scheduledCount', { count: done.length }), refused.length > 0 ? 'warning' : 'accent');
  }

  const actions = (makeable || waiting) && (
    <Row wrap>
      {makeable && <Button grow kind={waiting ? 'second' : 'main'} label={t('make')} onPress={make} />}
      {lacking && <Button grow label={t('receive')} onPress={() => setAsking('receive')} />}
      {waiting && (
        <Button
          grow
          kind={lacking ? 'second' : 'main'}
          label={t('confirm')}
          onPress={() => setAsking('confirm')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('round')}
      action={scheduled > 0 && <LoadSheetButton date={day} />}
      footer={actions}
      onRefresh={read.refresh}
    >
      <DayStepper value={day} onChange={turnTo} />
      <Loaded read={read}>
        {(round) => (
          <>
            <Counts round={round} />
            <PriceChanges round={round} />
            <Troubles title={t('leftBehind')} troubles={leftBehind} hrefOf={(id) => `/order/${id}`} />
            <Troubles
              title={t('notMade')}
              troubles={round.problems}
              hrefOf={(id) => `/standing-order/${id}`}
            />
            {round.goods.length > 0 ? (
              <RoundGoods round={round} />
            ) : (
              round.problems.length === 0 && (
                <Empty icon="calendar" tone="neutral" title={t('nothingDue')} hint={t('nothingDueHint')} />
              )
            )}
            <ListRow
              icon="time"
              tone="neutral"
              title={t('cutOff')}
              subtitle={t('cutOffAt', { time: formatCutOff(round.cutOff) })}
              onPress={() => setAsking('cutOff')}
            />
            {asking === 'receive' && <ReceiveDialog round={round} onClose={close} />}
            {asking === 'confirm' && <ConfirmRoundDialog round={round} onDone={report} onClose={close} />}
            {asking === 'cutOff' && <CutOffDialog round={round} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
