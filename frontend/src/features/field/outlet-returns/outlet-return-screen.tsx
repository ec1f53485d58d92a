// One return from an outlet: its goods, the bills that they are set against, and the decision.
import {
  type OutletReturn,
  outletReturnApi,
  type OutletReturnLine,
} from '@pedhi/core/api/field/outlet-returns';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { usePlaceName } from '@/src/features/catalogue/stock/places';
import { useFormat } from '@/src/i18n/use-format';
import { ReturnDecision } from './return-decision';
import { ReturnBadge } from './return-parts';

function LineRow({ line }: { line: OutletReturnLine }): ReactElement {
  const { t } = useTranslation(['outletReturns', 'stock']);
  const format = useFormat();
  const { name, unit, qty, condition, reportedQty, reportedCondition, unmatchedQty, value } = line;
  const changed = qty !== reportedQty || condition !== reportedCondition;
  const reported = {
    quantity: format.quantity(reportedQty, unit),
    condition: t(`stock:condition.${reportedCondition}`),
  };
  return (
    <ListRow
      title={name}
      subtitle={[
        value > 0 && t('beforeTax', { amount: formatRupees(value) }),
        changed && t('recordedAs', reported),
      ]
        .filter(Boolean)
        .join(' · ')}
      amount={format.quantity(qty, unit)}
      badges={
        <>
          <Badge
            label={t(`stock:condition.${condition}`)}
            tone={condition === 'saleable' ? 'accent' : 'warning'}
          />
          {unmatchedQty > 0 && (
            <Badge label={t('noBill', { quantity: format.quantity(unmatchedQty, unit) })} tone="danger" />
          )}
        </>
      }
    />
  );
}

function Details({ request }: { request: OutletReturn }): ReactElement {
  const { t } = useTranslation(['outletReturns', 'common']);
  const format = useFormat();
  const placeName = usePlaceName();
  const opensNotes = useCan()('invoices.manage');
  const { status, decidedAt, rejectReason, note, lines, credits } = request;
  const waits = status === 'waiting';
  return (
    <>
      <Card lead gap="sm">
        <Row wrap>
          <ReturnBadge status={status} />
        </Row>
        <Text type="figure">{request.customerName}</Text>
        <Fact label={t('recordedBy')} value={request.createdByName} />
        <Fact label={t('common:date')} value={format.moment(request.at)} />
        {!!decidedAt && <Fact label={t(`status.${status}`)} value={format.moment(decidedAt)} />}
        {!!request.placeName && (
          <Fact label={t(waits ? 'goesTo' : 'wentTo')} value={placeName(request.placeName)} />
        )}
      </Card>
      {!!rejectReason && <Notice tone="danger" title={t('common:reason')} message={rejectReason} />}
      {!!note && <Notice title={t('common:note')} message={note} />}
      {waits && lines.some(({ unmatchedQty }) => unmatchedQty > 0) && (
        <Notice tone="warning" message={t('noBillHint')} />
      )}
      <Section title={t('goods')}>
        {lines.map((line) => (
          <LineRow key={line.position} line={line} />
        ))}
      </Section>
      {credits.length > 0 && (
        <Section title={t('bills')}>
          {credits.map(({ saleNumber, invoiced, creditNoteId, creditNoteNumber, total }) => (
            <ListRow
              key={saleNumber}
              icon="receipt"
              title={saleNumber}
              subtitle={creditNoteNumber ?? t(invoiced ? 'willCredit' : 'billedLess')}
              amount={total === null ? undefined : formatRupees(total)}
              onPress={
                creditNoteId && opensNotes ? () => router.push(`/credit-note/${creditNoteId}`) : undefined
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function OutletReturnScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('outletReturns');
  const decides = useCan()(outletReturnApi.approveOutletReturn);
  const read = useRead(outletReturnApi.getOutletReturn, { id });
  const { data } = read;
  return (
    <ReadScreen
      title={t('one')}
      subtitle={data?.number}
      read={read}
      footer={decides && data?.status === 'waiting' && <ReturnDecision request={data} />}
    >
      {(request) => <Details request={request} />}
    </ReadScreen>
  );
}
