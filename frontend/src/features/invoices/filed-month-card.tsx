// Says whether a month's return has been filed, and lets the accountant mark it. Nothing shows until the month ends.
import { filedMonthApi } from '@pedhi/core/api/filed-months';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';

export function FiledMonthCard({ month }: { month: Month }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const format = useFormat();
  const write = useWrite();
  const ended = month < monthOf(today());
  const filing = useRead(filedMonthApi.getFiledMonth, { month }, { enabled: ended }).data;
  if (!filing) return null;

  const { filedAt } = filing;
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
        title={t(`${state}.question`, { month: format.month(month) })}
        message={t(`${state}.consequence`)}
        onPress={() => write(filedAt ? filedMonthApi.reopenMonth : filedMonthApi.markMonthFiled, { month })}
      />
    </Card>
  );
}
