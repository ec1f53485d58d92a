// One supplier's statement, with a running balance.
import { supplierApi, type SupplierStatement } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { PeriodChips, recentPeriod } from '@/src/components/period-chips';
import { signedRupees } from '@/src/features/billing/ledger/statement-rows';
import { useFormat } from '@/src/i18n/use-format';
import { forSupplier } from './document-parts';
import { useSupplier } from './supplier-field';

type Line = SupplierStatement['lines'][number];

const KINDS = {
  bill: { icon: 'receipt', path: 'purchase-bill' },
  return: { icon: 'arrow-undo', path: 'supplier-note' },
  credit_note: { icon: 'pricetag', path: 'supplier-note' },
  payment: { icon: 'wallet', path: 'supplier-payment' },
  refund: { icon: 'wallet', path: 'supplier-payment' },
} as const;

export function SupplierStatementScreen({ id, until }: { id: string; until?: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'ledger', 'common']);
  const format = useFormat();
  const { files } = useDevice();
  const { legalName } = useMember().business;
  const name = useSupplier(id).data?.name;
  const [period, setPeriod] = useState(() => recentPeriod(until));
  const read = useRead(supplierApi.getSupplierStatement, { id, from: period.from, to: period.to });
  const statement = read.data;
  const balanceWords = (balance: number): string =>
    balance === 0
      ? formatRupees(0)
      : t(balance > 0 ? 'amountToPay' : 'amountAdvance', { amount: formatRupees(Math.abs(balance)) });
  const lineName = ({ kind, reference }: Line): string =>
    [t(`kind.${kind}`), reference].filter(Boolean).join(' · ');
  const rangeOf = ({ from, to }: SupplierStatement): string =>
    t('ledger:range', { from: format.day(from), to: format.day(to) });
  const textOf = (shown: SupplierStatement): string =>
    [
      t('statementHeading', { supplier: name, business: legalName }),
      rangeOf(shown),
      `${t('ledger:opening')}: ${balanceWords(shown.opening)}`,
      ...shown.lines.map(
        (line) => `${format.day(line.date, 'short')} · ${lineName(line)} · ${signedRupees(line.amount)}`,
      ),
      `${t('ledger:closing')}: ${balanceWords(shown.closing)}`,
    ].join('\n');

  const header = statement && (
    <Card lead gap="xs">
      <Text type="label" ink="secondary">
        {rangeOf(statement)}
      </Text>
      <Fact label={t('ledger:opening')} value={balanceWords(statement.opening)} />
      <Divider />
      <Fact
        label={t('ledger:closing')}
        value={balanceWords(statement.closing)}
        ink={statement.closing > 0 ? 'danger' : 'accent'}
      />
    </Card>
  );
  const footer = statement && (
    <Row wrap>
      <Button
        grow
        kind="second"
        icon="share-social-outline"
        label={t('common:share')}
        onPress={() => files.shareText(textOf(statement))}
      />
      <Button
        grow
        icon="wallet-outline"
        label={t('pay')}
        onPress={() => router.push(forSupplier('/supplier-payment/new', id))}
      />
    </Row>
  );
  return (
    <Screen title={t('ledger:statement')} subtitle={name} scroll={false} footer={footer}>
      <PeriodChips period={period} onChange={setPeriod} />
      <PagedList
        list={{ ...localList([]), ...read, data: statement?.lines }}
        keyOf={(line) => line.id}
        header={header}
        empty={{ icon: 'book', title: t('ledger:noEntries'), hint: t('ledger:noEntriesHint') }}
        renderRow={(line) => (
          <ListRow
            icon={KINDS[line.kind].icon}
            tone={line.amount < 0 ? 'accent' : 'neutral'}
            title={t(`kind.${line.kind}`)}
            subtitle={[line.reference, format.day(line.date)].filter(Boolean).join(' · ')}
            amount={signedRupees(line.amount)}
            amountInk={line.amount < 0 ? 'accent' : 'main'}
            amountCaption={balanceWords(line.balance)}
            onPress={() => router.push(`/${KINDS[line.kind].path}/${line.id}`)}
          />
        )}
      />
    </Screen>
  );
}
