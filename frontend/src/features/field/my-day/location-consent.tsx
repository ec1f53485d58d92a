// Asks for the phone's location on duty, and says so when it is off.
import { PINGS_KEPT_DAYS } from '@pedhi/core/rules/tracking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { IconDisc } from '@/src/components/icon';
import { Beside, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useSync } from '@/src/sync/sync-provider';

const PROMISES = [
  ['navigate', 'why.what'],
  ['stop-circle', 'why.when'],
  ['trash', 'why.kept'],
] as const;

/** Comes before the system's own prompt, which is where the person says yes or no. */
export function WhyLocation({
  onAnswered,
  onClose,
}: {
  onAnswered: () => Promise<void> | void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['myDay', 'tracking']);
  const { location } = useDevice();

  async function ask(): Promise<void> {
    await location.ask();
    await onAnswered();
    onClose();
  }

  return (
    <Dialog
      title={t('why.title')}
      onClose={onClose}
      footer={<Button label={t('tracking:continue')} onPress={ask} />}
    >
      {PROMISES.map(([icon, words]) => (
        <Row key={words} gap="md">
          <IconDisc name={icon} />
          <Text>{t(words, { days: PINGS_KEPT_DAYS })}</Text>
        </Row>
      ))}
      <Text ink="secondary">{t('why.choice')}</Text>
    </Dialog>
  );
}

export function LocationOff(): ReactElement {
  const { t } = useTranslation('myDay');
  const { location } = useDevice();
  const { run } = useSync();
  const [explaining, setExplaining] = useState(false);

  async function turnOn(): Promise<void> {
    if ((await location.access()) === 'askable') return setExplaining(true);
    await location.openSettings();
    await track();
  }

  async function track(): Promise<void> {
    if ((await location.access()) === 'granted') await location.askToShowNotice();
    void run();
  }

  return (
    <Row gap="md">
      <IconDisc name="location-outline" tone="warning" />
      <Beside grow align="center" end={<Button compact kind="second" label={t('turnOn')} onPress={turnOn} />}>
        <Text type="value" ink="warning">
          {t('locationOff')}
        </Text>
        <Text type="caption" ink="secondary">
          {t('locationOffHint')}
        </Text>
      </Beside>
      {explaining && <WhyLocation onAnswered={track} onClose={() => setExplaining(false)} />}
    </Row>
  );
}
