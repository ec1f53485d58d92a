// Where a customer stands today, and what can be done with money that nothing has used.
import { ledgerApi, type Standing } from '@pedhi/core/api/billing/ledger';
import { totalAged } from '@pedhi/core/rules/ageing';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { AgeingChart } from './ageing-chart';
import { SIDE_TONES, sideOf, useOnceBilledWords } from './balance-words';

export function StandingCard({
  customerId,
  standing,
}: {
  customerId: string;
  standing: Standing;
}): ReactElement {
  const { t } = useTranslation(['ledger', 'payments']);
  const write = useWrite();
  const onceBilled = useOnceBilledWords();
  const { balance, deliveredUnbilled, ageing, advance, held, refundable } = standing;
  const side = sideOf(balance);
  const dues = totalAged(ageing);
  const usable = Math.min(advance, dues);
  return (
    <Card lead>
      <Column gap="none" role="group" aria-label={t('balance')}>
        <Text type="label" ink={SIDE_TONES[side]}>
          {t(side === 'settled' && deliveredUnbilled > 0 ? 'standing.noBills' : `standing.${side}`)}
        </Text>
        <Text type="display">{formatRupees(Math.abs(balance))}</Text>
      </Column>
      {deliveredUnbilled > 0 && (
        <Column gap="none">
          <Fact label={t('unbilled')} value={formatRupees(deliveredUnbilled)} />
          <Text type="value" ink={SIDE_TONES[sideOf(balance + deliveredUnbilled)]}>
            {onceBilled(balance, deliveredUnbilled)}
          </Text>
        </Column>
      )}
      {dues > 0 && <AgeingChart ageing={ageing} owed={balance} />}
      {held > 0 && <Fact label={t('held')} value={formatRupees(held)} />}
      {usable > 0 && (
        <ConfirmButton
          compact
          kind="second"
          label={t('applyAdvance')}
          title={t('applyAdvance.title', { amount: formatRupees(usable) })}
          message={t('applyAdvance.message')}
          onPress={() => write(ledgerApi.applyAdvance, { id: customerId })}
        />
      )}
      {refundable > 0 && (
        <Button
          compact
          kind="quiet"
          icon="return-up-back"
          label={t('payments:refund.start')}
          onPress={() => router.push(`/refund/new?customerId=${customerId}`)}
        />
      )}
    </Card>
  );
}
