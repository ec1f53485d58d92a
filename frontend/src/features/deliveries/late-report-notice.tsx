// A "Delivered" that came after the delivery was cancelled, moved or closed, and the manager's answer to it.
import { deliveryApi } from '@pedhi/core/api/deliveries';
import type { DeliveryDetail, LateReport } from '@pedhi/core/api/delivery-records';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function LateReportNotice({
  delivery,
  report,
}: {
  delivery: DeliveryDetail;
  report: LateReport;
}): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const format = useFormat();
  const can = useCan();
  const write = useWrite();
  const { id, orderStatus } = delivery;
  const { reporterName, at, collected, method, proofNote } = report;

  const choice = (decision: NonNullable<LateReport['decision']>): ReactElement => (
    <ConfirmButton
      grow
      compact
      kind={decision === 'accepted' ? 'main' : 'quiet'}
      label={t(`late.${decision}.action`)}
      title={t(`late.${decision}.title`)}
      message={t(`late.${decision}.hint`)}
      onPress={() => write(deliveryApi.decideLateReport, { id, reportId: report.id, decision })}
    />
  );
  return (
    <Notice
      tone={report.decision ? 'neutral' : 'warning'}
      title={t('late.title', { name: reporterName, time: format.moment(at) })}
      message={
        collected > 0
          ? t('late.money', { amount: formatRupees(collected), method: t(`common:method.${method}`) })
          : undefined
      }
    >
      {!!proofNote && <Text>{proofNote}</Text>}
      <Text ink="secondary">{t(`late.${report.decision ?? 'waiting'}`)}</Text>
      {!report.decision && can(deliveryApi.decideLateReport) && (
        <Row wrap>
          {choice('dismissed')}
          {orderStatus !== 'delivered' && orderStatus !== 'returned' && choice('accepted')}
        </Row>
      )}
    </Notice>
  );
}
