// On an invoice or a note: its IRN and e-way bill, or that it still needs them.
import { portalFileApi, type PortalStanding } from '@pedhi/core/api/office/portal-files';
import { dayOf, formatTime, type Moment } from '@pedhi/core/rules/calendar';
import { irnCancellableUntil } from '@pedhi/core/rules/e-invoice';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { NumberDialog, VehicleDialog } from './e-way-dialogs';

interface Props {
  id: string;
  cancelled?: boolean;
}

function EInvoice({
  standing: { needsIrn, eInvoice },
  cancelled,
}: Props & { standing: PortalStanding }): ReactElement | null {
  const { t } = useTranslation('portalFiles');
  const format = useFormat();
  const when = (at: Moment): string => `${format.day(dayOf(at))}, ${formatTime(at)}`;
  if (needsIrn)
    return (
      <Notice tone="warning" title={t('needsIrn')} message={t('needsIrnHint')}>
        <Row>
          <Button compact kind="second" label={t('getIrn')} onPress={() => router.push('/needs-irn')} />
        </Row>
      </Notice>
    );
  if (!eInvoice) return null;
  return (
    <Card gap="sm">
      <Text type="strong">{t('eInvoice')}</Text>
      <Text type="caption" ink="secondary">{`IRN ${eInvoice.irn.replace(/.{32}/, '$&\u200b')}`}</Text>
      {!!eInvoice.ackNumber && <Fact label={t('ackNumber')} value={eInvoice.ackNumber} />}
      <Fact label={t('ackAt')} value={when(eInvoice.ackAt)} />
      {cancelled && (
        <Notice
          tone="warning"
          message={t('cancelOnPortal', { until: when(irnCancellableUntil(eInvoice.ackAt)) })}
        />
      )}
    </Card>
  );
}

function EWayBill({
  id,
  standing: { needsEWayBill, eWayBill },
  cancelled,
}: Props & { standing: PortalStanding }): ReactElement {
  const { t } = useTranslation('portalFiles');
  const [asking, setAsking] = useState<'vehicle' | 'number'>();
  const close = (): void => setAsking(undefined);
  return (
    <>
      {needsEWayBill && (
        <Notice tone="warning" title={t('needsEWayBill')} message={t('needsEWayBillHint')}>
          <Row wrap>
            <Button compact kind="second" label={t('makeFile')} onPress={() => setAsking('vehicle')} />
            <Button compact kind="second" label={t('enterNumber')} onPress={() => setAsking('number')} />
          </Row>
        </Notice>
      )}
      {!!eWayBill?.number && (
        <ListRow
          icon="bus"
          title={`${t('eWayBill')} ${eWayBill.number}`}
          subtitle={cancelled ? t('cancelEWayBill') : eWayBill.vehicle}
          onPress={cancelled ? undefined : () => setAsking('number')}
        />
      )}
      {asking === 'vehicle' && <VehicleDialog invoiceIds={[id]} onClose={close} />}
      {asking === 'number' && <NumberDialog id={id} recorded={eWayBill} onClose={close} />}
    </>
  );
}

export function PortalStandingCards(document: Props): ReactElement | null {
  const standing = useRead(portalFileApi.getPortalStanding, { id: document.id }).data;
  if (!standing) return null;
  return (
    <>
      <EInvoice {...document} standing={standing} />
      <EWayBill {...document} standing={standing} />
    </>
  );
}
