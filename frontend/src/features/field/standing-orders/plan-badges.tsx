// A standing order's state: running, paused or ended, a pause still to come, and what stops it being sent.
import type { StandingOrder } from '@pedhi/core/api/field/standing-orders';
import { nextPause } from '@pedhi/core/rules/standing-orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { useFormat } from '@/src/i18n/use-format';
import { tomorrow } from './use-plan-words';

/** A list leaves out "Running" and "Ended", which its filter already says. */
export function PlanBadges({ plan, inList }: { plan: StandingOrder; inList?: boolean }): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const format = useFormat();
  if (plan.ended) return inList ? null : <Badge tone="neutral" label={t('ended')} />;
  const from = nextPause(plan.changes, tomorrow())?.from;
  const paused = from === tomorrow();
  return (
    <>
      {!paused && !inList && <Badge tone="accent" label={t('running')} />}
      {!!from && (
        <Badge
          tone="warning"
          label={paused ? t('paused') : t('pausedFrom', { day: format.day(from, 'short') })}
        />
      )}
      {plan.customerArchived && <Badge tone="danger" label={t('archivedCustomer')} />}
      {plan.lines.some(({ archived }) => archived) && inList && (
        <Badge tone="danger" label={t('archivedProduct')} />
      )}
    </>
  );
}
