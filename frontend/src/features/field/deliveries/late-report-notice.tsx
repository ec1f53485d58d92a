// A "Delivered" that came after the delivery was cancelled, moved or closed, and the manager's answer to it.
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail, LateReport } from '@pedhi/core/api/field/delivery-records';
import { swapsAt, withRefused } from '@pedhi/core/rules/doorstep';
import { formatRupees } from '@pedhi/core/rules/money';
import { doorWay } from '@pedhi/core/rules/payment-parts';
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
  const { t } = useTranslation(['deliveries', 'containers', 'common']);
  const format = useFormat();
  const can = useCan();
  const write = useWrite();
  const { id, orderStatus } = delivery;
  const { reporterName, at, collected, proofNote, reversed, enteredBefore, edited } = report;
  const money = reversed ? 'late.reversed' : enteredBefore > 0 ? 'late.enteredBefore' : 'late.money';
  // A report that an earlier release saved on the phone names no goods.
  const lines = withRefused(delivery.lines, report.refused ?? []);
  const swaps = swapsAt(lines, report.swaps);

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
          ? t(money, {
              amount: formatRupees(collected),
              entered: formatRupees(enteredBefore ?? 0),
              method: t(`common:method.${doorWay(report) ?? report.method}`),
            })
          : t('late.noMoney')
      }
    >
      {lines
        .filter(({ refusedQty }) => refusedQty > 0)
        .map(({ position, name, refusedQty, unit }) => (
          <Text key={position}>
            {name}: {t('notAccepted', { qty: format.quantity(refusedQty, unit) })}
          </Text>
        ))}
      {delivery.containers.map(({ containerId, name }) => {
        const swap = swaps.find((each) => each.containerId === containerId);
        return (
          swap && (
            <Text key={containerId}>
              {name}: {t('containers:swapped', swap)}
            </Text>
          )
        );
      })}
      {!!proofNote && <Text>{proofNote}</Text>}
      {edited?.beyond.map(({ name, qty, unit }) => (
        <Text key={name}>{t('late.beyond', { name, qty: format.quantity(qty, unit) })}</Text>
      ))}
      {edited && (
        <Text ink="secondary">
          {t('late.edited', {
            seen: formatRupees(edited.seenTotal),
            total: formatRupees(delivery.orderTotal),
          })}
        </Text>
      )}
      {(report.decision ?? !edited) && (
        <Text ink="secondary">{t(`late.${report.decision ?? 'waiting'}`)}</Text>
      )}
      {!report.decision && can(deliveryApi.decideLateReport) && (
        <Row wrap>
          {choice('dismissed')}
          {orderStatus !== 'delivered' && orderStatus !== 'returned' && choice('accepted')}
        </Row>
      )}
    </Notice>
  );
}
