// One request: what is coming back and why, the decision, and what followed.
import { returnApi, type ReturnDetail, type ReturnLine } from '@pedhi/core/api/store/returns';
import { differenceOf } from '@pedhi/core/rules/exchanges';
import { addQuantities, formatQuantity } from '@pedhi/core/rules/quantity';
import { isSwap } from '@pedhi/core/rules/returns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { CarrierCashRow } from '@/src/features/billing/payments/carrier-cash';
import { GoodsCard } from '@/src/features/store/shipments/goods-card';
import { useFormat } from '@/src/i18n/use-format';
import { Instructions } from './return-instructions';
import { ReturnBadges } from './return-badges';
import { ReturnDecision } from './return-decision';
import { ReturnOutcome } from './return-outcome';
import { useDifferenceWords } from './swap-field';

function Details({ request }: { request: ReturnDetail }): ReactElement {
  const { t } = useTranslation(['returns', 'shipments']);
  const format = useFormat();
  const { status, decidedAt, rejectReason } = request;
  const cameBack = status === 'approved' || status === 'completed';
  const differenceWords = useDifferenceWords();
  const swaps = isSwap(request);
  const fateOf = ({ qty, damagedQty, swap }: ReturnLine): string =>
    [
      swaps && swap && t('swapFor', { name: swap.name }),
      swap?.held !== undefined && t(swap.held ? 'swapHeld' : 'swapNotHeld'),
      cameBack &&
        qty > damagedQty &&
        t('restocked', { qty: formatQuantity(addQuantities(qty, -damagedQty)) }),
      damagedQty > 0 && t('damagedQty', { qty: formatQuantity(damagedQty) }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <Card lead gap="sm">
        <Row wrap>
          <ReturnBadges {...request} />
        </Row>
        <Text type="figure">{request.customerName}</Text>
        <Text type="input" selectable>
          “{request.reason}”
        </Text>
        <Fact
          label={t(request.byShopper ? 'askedByShopper' : 'askedByStaff')}
          value={format.moment(request.createdAt)}
        />
        {swaps && <Fact label={t('difference')} value={differenceWords(differenceOf(request.lines))} />}
        {!!decidedAt && (
          <Fact
            label={t(cameBack ? 'status.approved' : 'status.rejected')}
            value={format.moment(decidedAt)}
          />
        )}
      </Card>
      {!!rejectReason && <Notice tone="warning" title={t('whyRejected')} message={rejectReason} />}
      {status === 'requested' && <Instructions request={request} />}
      {status === 'requested' && swaps && request.withCarrier > 0 && (
        <CarrierCashRow customerId={request.customerId} withCarrier={request.withCarrier} owedBack={0} />
      )}
      <ReturnOutcome request={request} />
      <Section title={t('goods')}>
        <GoodsCard lines={request.lines.map((line) => ({ ...line, remark: fateOf(line) }))} />
      </Section>
      <ListRow
        icon="cart"
        title={t('shipments:openOrder')}
        subtitle={request.orderNumber}
        onPress={() => router.push(`/order/${request.orderId}`)}
      />
    </>
  );
}

export function ReturnScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('returns');
  const read = useRead(returnApi.getReturn, { id });
  const { data } = read;
  return (
    <ReadScreen
      title={t(`one.${data?.type ?? 'return'}`)}
      read={read}
      action={data && <CallButton iconOnly name={data.customerName} phone={data.customerPhone} />}
      footer={data?.status === 'requested' && <ReturnDecision request={data} />}
    >
      {(request) => <Details request={request} />}
    </ReadScreen>
  );
}
