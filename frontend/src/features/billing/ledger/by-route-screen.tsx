// What is owed on each route, and by the outlets of each salesperson.
import { ledgerApi, type LedgerPart, type PartDues } from '@pedhi/core/api/billing/ledger';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Empty, ReadScreen } from '@/src/components/read-states';

function PartRow({ part, by }: { part: PartDues; by: keyof LedgerPart }): ReactElement {
  const { t } = useTranslation('collecting');
  const { id, name, salespersonName, outlets, owed, overdue } = part;
  return (
    <ListRow
      icon="map"
      avatar={by === 'salespersonId'}
      title={name}
      subtitle={[salespersonName, t('outletCount', { count: outlets })].filter(Boolean).join(' · ')}
      amount={formatRupees(owed)}
      badges={
        overdue > 0 && <Badge label={t('overdueAmount', { amount: formatRupees(overdue) })} tone="warning" />
      }
      onPress={() => router.push({ pathname: '/ledger', params: { [by]: id } })}
    />
  );
}

export function LedgerByRouteScreen(): ReactElement {
  const { t } = useTranslation('collecting');
  return (
    <ReadScreen title={t('byRoute.title')} read={useRead(ledgerApi.getLedgerByRoute, {})}>
      {({ routes, salespeople }) =>
        routes.length === 0 ? (
          <Empty icon="map" title={t('noRoutes')} hint={t('noRoutesHint')} />
        ) : (
          <>
            <Section title={t('salespeople')}>
              {salespeople.map((part) => (
                <PartRow key={part.id} part={part} by="salespersonId" />
              ))}
            </Section>
            <Section title={t('routes')}>
              {routes.map((part) => (
                <PartRow key={part.id} part={part} by="routeId" />
              ))}
            </Section>
          </>
        )
      }
    </ReadScreen>
  );
}
