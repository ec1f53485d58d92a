// Going on and off duty, with or without a connection or a location.
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { formatTime } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { IconDisc } from '@/src/components/icon';
import { Beside, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { latestDuty, type OwnDuty } from '@/src/sync/duty';
import { isUnsent } from '@/src/sync/entries';
import { holdsMoney } from '@/src/sync/hand-in';
import { endDuty } from '@/src/sync/open-duties';
import { useSync } from '@/src/sync/sync-provider';
import { useCopiedWork } from '@/src/sync/use-copy';
import { useMirror } from '@/src/sync/use-mirror';
import { useEntries, useQueuedWrite } from '@/src/sync/use-queue';
import { LocationOff, WhyLocation } from './location-consent';
import { useToday } from './use-my-day';

export function useDuty(): OwnDuty | null {
  return latestDuty(useCopiedWork('duty').data, useEntries(), useToday());
}

export function StartDutyButton(): ReactElement {
  const { t } = useTranslation('myDay');
  const { location, isBrowser } = useDevice();
  const queue = useQueuedWrite();
  const [explaining, setExplaining] = useState(false);

  async function start(): Promise<void> {
    const id = randomUUID();
    const locationOn = (await location.access()) === 'granted';
    if (locationOn) await location.askToShowNotice();
    await queue(
      trackingApi.startDuty,
      { id, locationOn, at: new Date().toISOString() },
      { title: t('startDuty'), creates: id },
    );
  }

  if (isBrowser) return <Notice tone="info" title={t('phoneOnly')} message={t('phoneOnlyWhy')} />;
  return (
    <>
      <Button
        icon="play"
        label={t('startDuty')}
        onPress={async () => ((await location.access()) === 'askable' ? setExplaining(true) : start())}
      />
      {explaining && <WhyLocation onAnswered={start} onClose={() => setExplaining(false)} />}
    </>
  );
}

function EndDutyButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['myDay', 'sync']);
  const queue = useQueuedWrite();
  const unsent = useEntries().filter(isUnsent);
  const money = sumBy(unsent.filter(holdsMoney), ({ amount }) => amount);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact kind="quiet" icon="stop" label={t('endDuty')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('endTitle')}
          message={t('endMessage')}
          confirmLabel={t('endDuty')}
          onConfirm={() => endDuty(queue, id, t('endDuty'))}
          onClose={() => setAsking(false)}
        >
          {unsent.length > 0 && (
            <Notice
              tone="warning"
              title={t('sync:waitingCount', { count: unsent.length })}
              message={money > 0 ? t('unsentMoney', { amount: formatRupees(money) }) : t('unsentWork')}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

export function DutyStatus({ duty }: { duty: OwnDuty | null }): ReactElement {
  const { t } = useTranslation(['myDay', 'tracking']);
  const locationOn = useMirror(useSync().duty.mirror, (state) => state.locationOn);
  const open = duty && !duty.endedAt ? duty : null;
  const caption = open
    ? t('since', { time: formatTime(open.startedAt) })
    : duty?.endedAt
      ? t('endedAt', { time: formatTime(duty.endedAt) })
      : t('notSharing');
  return (
    <>
      <Row gap="md">
        <IconDisc name={open ? 'sunny' : 'moon'} tone={open ? 'accent' : 'neutral'} />
        <Beside grow align="center" end={open && <EndDutyButton id={open.id} />}>
          <Text type="heading" ink={open ? 'accent' : 'main'}>
            {t(open ? 'tracking:onDuty' : 'offDuty')}
          </Text>
          <Text type="caption" ink="secondary">
            {caption}
          </Text>
          {open && locationOn && (
            <Text type="caption" ink="secondary">
              {t('sharing')}
            </Text>
          )}
        </Beside>
      </Row>
      {open && locationOn === false && <LocationOff />}
    </>
  );
}
