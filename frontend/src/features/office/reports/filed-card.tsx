// Says whether a period's return has been filed, and lets the accountant mark it. Nothing shows until the period ends.
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import type { Moment } from '@pedhi/core/rules/calendar';
import { type PeriodName, taxPeriod } from '@pedhi/core/rules/tax-periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import { usePeriodName } from './use-report-period';

export function FiledCard({
  period,
  filedAt,
}: {
  period: PeriodName;
  filedAt: Moment | null;
}): ReactElement | null {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const write = useWrite();
  const name = usePeriodName(period);
  const { months, last } = taxPeriod(period);
  if (last >= today()) return null;

  async function mark(): Promise<void> {
    for (const month of months)
      await write(filedAt ? filedMonthApi.reopenMonth : filedMonthApi.markMonthFiled, { month });
  }
  const state = filedAt ? 'filed' : 'unfiled';
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={filedAt ? 'lock-closed' : 'lock-open'} tone={filedAt ? 'accent' : 'warning'} />
        <Column gap="none" grow>
          <Text type="strong">{t(`${state}.title`)}</Text>
          <Text type="caption" ink="secondary">
            {t(`${state}.hint`, { time: filedAt && format.moment(filedAt) })}
          </Text>
        </Column>
      </Row>
      <ConfirmButton
        kind={filedAt ? 'quiet' : 'second'}
        label={t(`${state}.action`)}
        title={t(`${state}.question`, { period: name })}
        message={t(`${state}.consequence`)}
        onPress={mark}
      />
    </Card>
  );
}
