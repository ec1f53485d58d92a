// Who owes most, and how old the dues are.
import {
  LEDGER_VIEWS,
  ledgerApi,
  type LedgerPart,
  type LedgerRow,
  type LedgerSummary,
} from '@pedhi/core/api/billing/ledger';
import { daysBetween } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { documentApi } from '@pedhi/core/api/office/documents';
import { LEDGER_TABLE } from '@pedhi/core/api/office/tables/billing';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { useList, useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Fact } from '@/src/components/fact';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen, type RowLink } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { AgeingButton } from '@/src/components/table/table-tools';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { Text } from '@/src/components/text';
import { today } from '@/src/i18n/use-format';
import { AgeingChart } from './ageing-chart';
import { SIDE_TONES, sideOf } from './balance-words';
import { UnbilledBadge } from '@/src/features/catalogue/customers/unbilled-badge';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { StatementScreen } from './statement-screen';

function Totals({ summary }: { summary: LedgerSummary }): ReactElement {
  const { t } = useTranslation('ledger');
  const { owed, owedBy, advances, advancesOf, ageing } = summary;
  return (
    <Card lead>
      <Column gap="none" role="group" aria-label={t('owed')}>
        <Text type="label" ink="warning">
          {`${t('owed')} · ${t('customerCount', { count: owedBy })}`}
        </Text>
        <Text type="display">{formatRupees(owed)}</Text>
      </Column>
      {owed > 0 && <AgeingChart ageing={ageing} owed={owed} />}
      {advances > 0 && (
        <>
          <Divider />
          <Fact
            label={`${t('advances')} · ${t('customerCount', { count: advancesOf })}`}
            value={formatRupees(advances)}
            ink="accent"
          />
        </>
      )}
    </Card>
  );
}

function CustomerRow({ customer, link }: { customer: LedgerRow; link: RowLink }): ReactElement {
  const { t } = useTranslation('ledger');
  const { name, phone, balance, deliveredUnbilled, firstDueOn } = customer;
  const daysLate = balance > 0 && firstDueOn ? daysBetween(firstDueOn, today()) : 0;
  return (
    <ListRow
      {...link}
      avatar
      title={name}
      subtitle={phone && formatPhone(phone)}
      amount={formatRupees(Math.abs(balance))}
      amountInk={SIDE_TONES[sideOf(balance)]}
      amountCaption={balance === 0 && deliveredUnbilled > 0 ? undefined : t(`side.${sideOf(balance)}`)}
      badges={
        (daysLate > 0 || deliveredUnbilled > 0) && (
          <>
            {daysLate > 0 && (
              <Badge label={t('daysLate', { count: daysLate })} tone={daysLate > 90 ? 'danger' : 'warning'} />
            )}
            {deliveredUnbilled > 0 && <UnbilledBadge amount={deliveredUnbilled} />}
          </>
        )
      }
    />
  );
}

function Tools(): ReactElement {
  const { t } = useTranslation('collecting');
  const can = useCan();
  return (
    <Row wrap>
      {can(ledgerApi.getLedgerByRoute) && (
        <Button
          compact
          grow
          kind="second"
          icon="map"
          label={t('byRoute')}
          onPress={() => router.push('/ledger-by-route')}
        />
      )}
      <Button
        compact
        grow
        icon="notifications"
        label={t('reminders')}
        onPress={() => router.push('/reminders')}
      />
    </Row>
  );
}

export function LedgerScreen({ routeId, salespersonId }: LedgerPart): ReactElement {
  const { t } = useTranslation(['ledger', 'collecting', 'common']);
  const partId = routeId ?? salespersonId;
  const parts = useRead(ledgerApi.getLedgerByRoute, {}, { enabled: !!partId }).data;
  const part = parts?.[routeId ? 'routes' : 'salespeople'].find(({ id }) => id === partId);
  const search = useSearchParam();
  const [view, setView] = useParam('view', LEDGER_VIEWS);
  const summary = useRead(ledgerApi.getLedgerSummary, {}, { enabled: !partId }).data;
  const views = LEDGER_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  const { query, view: table } = useTable(LEDGER_TABLE, { q: search.q, view, routeId, salespersonId });
  const list = useList(ledgerApi.listLedger, query);
  const tools = partId ? (
    <ShareDocumentButton
      compact={!!table}
      document={documentApi.printCollectionSheet}
      input={{ routeId, salespersonId }}
      named
      label={t('collecting:collectionSheet')}
    />
  ) : (
    <Tools />
  );
  const ageing = summary && !partId && (
    <AgeingButton>
      <Totals summary={summary} />
    </AgeingButton>
  );
  return (
    <ListScreen
      title={t('title')}
      subtitle={part && `${formatRupees(part.owed)} · ${part.name}`}
      footer={tools}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <Chips
          scroll
          label={t('view')}
          options={[{ value: undefined, label: t('common:all') }, ...views]}
          value={view}
          onChange={setView}
        />
      }
      header={summary && !partId && !view && !search.q && <Totals summary={summary} />}
      list={list}
      table={
        table && {
          ...table,
          list,
          tools: (
            <>
              {ageing}
              {tools}
            </>
          ),
        }
      }
      filtered={!!view}
      empty={{ icon: 'book', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/statement/${id}`, Screen: StatementScreen }}
      renderRow={(customer, link) => <CustomerRow customer={customer} link={link} />}
    />
  );
}
