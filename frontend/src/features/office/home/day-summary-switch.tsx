// The Owner's own choice to have the day's summary mailed. It is saved as it is switched.
import { daySummaryApi } from '@pedhi/core/api/office/day-summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Switch } from '@/src/components/form/choice-fields';
import { useAction } from '@/src/components/use-action';

export function DaySummarySwitch(): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const { email } = useMember().user;
  const on = useRead(daySummaryApi.getDaySummary, {}).data?.on ?? false;
  const { run } = useAction(() => write(daySummaryApi.setDaySummary, { on: !on }));
  return (
    <Card>
      <Switch label={t('daySummary')} hint={t('daySummaryHint', { email })} value={on} onChange={run} />
    </Card>
  );
}
