// The delivery note of a van's sale. It is made on the phone, so it can be handed over with no signal.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { Empty } from '@/src/components/read-states';
import { goBack, Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import { useNoteLines } from './delivery-note';
import { useVanSales } from './use-own-van';

export function DeliveryNoteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['vans', 'common']);
  const { legalName, gstin } = useMember().business;
  const { files } = useDevice();
  const format = useFormat();
  const noteLines = useNoteLines();
  const sale = useVanSales().find((each) => each.id === id);
  if (!sale)
    return (
      <Screen title={t('note')}>
        <Empty icon="document-text" title={t('noteGone')} />
      </Screen>
    );

  const { noteNumber, customerName, at, invoiceNumber, pending } = sale;
  const lines = noteLines(sale);
  const closing = invoiceNumber ? t('invoicedAs', { number: invoiceNumber }) : t('invoiceFollows');
  const text = [
    legalName,
    ...(gstin ? [`GSTIN ${gstin}`] : []),
    `${t('note')} ${noteNumber}`,
    format.moment(at),
    customerName,
    '',
    ...lines.map(({ label, value }) => `${label}: ${value}`),
    '',
    closing,
  ].join('\n');
  return (
    <Screen
      title={t('note')}
      subtitle={noteNumber}
      footer={
        <Row wrap>
          <Button grow kind="second" label={t('common:done')} onPress={goBack} />
          <Button
            grow
            icon="share-social-outline"
            label={t('shareNote')}
            onPress={() => files.shareText(text)}
          />
        </Row>
      }
    >
      <Card lead gap="sm">
        <Text type="title">{customerName}</Text>
        <Row wrap>
          <Text ink="secondary">{format.moment(at)}</Text>
          {pending && <PendingBadge state={pending} />}
        </Row>
      </Card>
      <Card gap="sm">
        {lines.map((line, index) => (
          <Fact key={index} {...line} />
        ))}
      </Card>
      <Text ink="secondary">{closing}</Text>
    </Screen>
  );
}
