// Downloads a range's masters and vouchers for Tally.
import { tallyApi } from '@pedhi/core/api/office/tally';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/src/api/use-export';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Switch } from '@/src/components/form/choice-fields';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { PeriodChips, periodNamed } from '@/src/components/period-chips';
import { today, useFormat } from '@/src/i18n/use-format';

export function TallyScreen(): ReactElement {
  const { t } = useTranslation(['tally', 'reports', 'ledger']);
  const format = useFormat();
  const download = useExport();
  const { fyStartMonth } = useMember().business;
  const [period, setPeriod] = useState(() => periodNamed('lastMonth', fyStartMonth));
  const [withOpening, setWithOpening] = useState(false);
  const days = { from: period.from, to: period.to ?? today() };
  const footer = (
    <Row wrap>
      <Button
        grow
        kind="second"
        icon="download-outline"
        label={t('masters')}
        onPress={() => download(tallyApi.getTallyMasters, { ...days, withOpening })}
      />
      <Button
        grow
        icon="download-outline"
        label={t('vouchers')}
        onPress={() => download(tallyApi.getTallyVouchers, days)}
      />
    </Row>
  );
  return (
    <Screen title={t('reports:tally')} footer={footer}>
      <PeriodChips
        period={period}
        onChange={setPeriod}
        names={['lastMonth', 'thisMonth', 'year', 'custom']}
      />
      <Card gap="sm">
        {!!days.from && <Fact label={t('ledger:from')} value={format.day(days.from)} />}
        <Fact label={t('ledger:to')} value={format.day(days.to)} />
        <Switch
          label={t('withOpening')}
          hint={t('withOpeningHint')}
          value={withOpening}
          onChange={setWithOpening}
        />
      </Card>
      <ListRow
        icon="list"
        title={t('names')}
        subtitle={t('namesHint')}
        onPress={() => router.push('/tally-ledgers')}
      />
      <Notice message={t('steps')} />
    </Screen>
  );
}
