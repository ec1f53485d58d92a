// Parts that several lists put above their tables.
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Row } from '../layout';
import { Text } from '../text';

/** A table holds only what the server has, so it says when more waits in the queue. */
export function WaitingLine({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('tables');
  if (count === 0) return null;
  return (
    <Row role="status">
      <Text ink="warning">{t('waiting', { count })}</Text>
      <Button compact kind="quiet" label={t('seeWaiting')} onPress={() => router.push('/sync')} />
    </Row>
  );
}

/** Opens the card of dues by age, which would take a third of the table's rows. */
export function AgeingButton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('tables');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        kind="quiet"
        icon="bar-chart-outline"
        label={t('ageing')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('ageing')} onClose={() => setOpen(false)}>
          {children}
        </Dialog>
      )}
    </>
  );
}
