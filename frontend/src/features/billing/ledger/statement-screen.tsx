// One customer's statement, with a running balance.
import { documentApi } from '@pedhi/core/api/office/documents';
import { ledgerApi, type Statement } from '@pedhi/core/api/billing/ledger';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Column, Divider, Row } from '@/src/components/layout';
import { localList, PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { HoldingsCard } from '@/src/features/field/containers/holdings-card';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';
import { useTextScale } from '@/src/theme/use-text-scale';
import { SIDE_TONES, sideOf, useBalanceWords } from './balance-words';
import { PeriodChips, recentPeriod } from '@/src/components/period-chips';
import { StandingCard } from './standing-card';
import { ColumnHeads, signedRupees, StatementRow } from './statement-rows';
import { useStatementText } from './use-statement-text';

const ROOM_FOR_COLUMNS = 600;

function PeriodTotals({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const balanceWords = useBalanceWords();
  const { from, to, opening, debits, credits, closing } = statement;
  return (
    <Card gap="xs">
      <Text type="label" ink="secondary">
        {t('range', { from: format.day(from), to: format.day(to) })}
      </Text>
      <Fact label={t('opening')} value={balanceWords(opening)} />
      <Fact label={t('debits')} value={signedRupees(debits)} />
      <Fact label={t('credits')} value={signedRupees(-credits)} />
      <Divider />
      <Fact label={t('closing')} value={balanceWords(closing)} ink={SIDE_TONES[sideOf(closing)]} />
    </Card>
  );
}

export function StatementScreen({ id, until }: { id: string; until?: string }): ReactElement {
  const { t } = useTranslation(['ledger', 'payments']);
  const { files } = useDevice();
  const textOf = useStatementText(id);
  const textScale = useTextScale();
  const [period, setPeriod] = useState(() => recentPeriod(until));
  const [inColumns, setInColumns] = useState(false);
  const query = { id, from: period.from, to: period.to };
  const read = useRead(ledgerApi.getStatement, query);
  const standing = useRead(ledgerApi.getStanding, { id });
  const statement = read.data;
  const lines = useMemo(() => statement?.lines.map((line, place) => ({ ...line, place })), [statement]);
  const refresh = (): Promise<unknown> => Promise.all([read.refresh(), standing.refresh()]);

  const header = (
    <>
      {standing.data && <StandingCard customerId={id} standing={standing.data} />}
      <HoldingsCard customerId={id} />
      {statement && <PeriodTotals statement={statement} />}
      {inColumns && !!lines?.length && <ColumnHeads />}
    </>
  );
  const footer = statement && (
    <Row wrap>
      <ShareDocumentButton
        compact
        grow
        kind="second"
        icon="document-text"
        document={documentApi.printStatement}
        input={query}
        label={t('pdf')}
        spokenLabel={t('sharePdf')}
      />
      <Button
        compact
        grow
        kind="second"
        icon="chatbubble-ellipses"
        label={t('text')}
        spokenLabel={t('shareText')}
        onPress={() => files.shareText(textOf(statement))}
      />
      <Button
        compact
        grow
        icon="add"
        label={t('payments:one')}
        spokenLabel={t('payments:new')}
        onPress={() => router.push(`/payment/new?customerId=${id}`)}
      />
    </Row>
  );
  return (
    <Screen title={t('statement')} subtitle={statement?.customer.name} scroll={false} footer={footer}>
      <PeriodChips period={period} onChange={setPeriod} />
      <Column
        grow
        onLayout={({ nativeEvent }) => setInColumns(nativeEvent.layout.width >= ROOM_FOR_COLUMNS * textScale)}
      >
        <PagedList
          list={{ ...localList([]), ...read, data: lines, refresh }}
          keyOf={({ place }) => String(place)}
          renderRow={(line) => <StatementRow line={line} customerId={id} inColumns={inColumns} />}
          empty={{ icon: 'book', title: t('noEntries'), hint: t('noEntriesHint') }}
          header={header}
        />
      </Column>
    </Screen>
  );
}
