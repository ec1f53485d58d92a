// The cash book, or one bank account's book: every entry with the balance after it.
import { type BookEntry, moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import type { ExpenseCategory } from '@pedhi/core/rules/expenses';
import { formatRupees } from '@pedhi/core/rules/money';
import { CASH_BOX, MOVABLE_KINDS } from '@pedhi/core/rules/money-accounts';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { FormDialog } from '@/src/components/form/form-dialog';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Column } from '@/src/components/layout';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { type Period, PeriodChips } from '@/src/components/period-chips';
import { BankAccountField, useMoneyAccounts } from '@/src/features/billing/payments/bank-account-field';
import { today, useFormat } from '@/src/i18n/use-format';
import { AccountDialog } from './account-dialog';

const RECORDS: Record<Exclude<BookEntry['kind'], 'transfer'>, (id: string) => Href> = {
  payment: (id) => `/payment/${id}`,
  reversal: (id) => `/payment/${id}`,
  refund: () => '/refunds',
  deposit: (id) => `/holding/${id}`,
  handover: (id) => `/cash-holder/${id}`,
  supplier_payment: (id) => `/supplier-payment/${id}`,
  expense: (id) => `/expense/${id}`,
};

const movableKind = ({ kind }: BookEntry): (typeof MOVABLE_KINDS)[number] | undefined =>
  MOVABLE_KINDS.find((movable) => movable === kind);

function useEntryTitle(): (entry: BookEntry) => string {
  const { t } = useTranslation(['books', 'expenses']);
  const { nameOf } = useMoneyAccounts();
  return ({ kind, party, detail, amount }) => {
    if (kind === 'expense') return t(`expenses:category.${detail as ExpenseCategory}`);
    if (kind !== 'transfer') return party ?? t(`kind.${kind}`);
    if (!detail) return t(amount > 0 ? 'putIn' : 'takenOut');
    return t(amount > 0 ? 'fromAccount' : 'toAccount', { name: nameOf(detail) });
  };
}

/** A transfer can be cancelled here, and anything else put in another bank account. */
function EntryDialog({
  entry,
  accountId,
  onClose,
}: {
  entry: BookEntry;
  accountId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const write = useWrite();
  const { kind, recordId, amount } = entry;
  const title = `${useEntryTitle()(entry)} · ${formatRupees(Math.abs(amount))}`;
  const { moveBookEntry, cancelTransfer } = moneyAccountApi;
  const form = useSchemaForm(moveBookEntry.input, {
    kind: movableKind(entry),
    recordId,
    bankAccountId: accountId,
  });
  if (kind === 'transfer')
    return (
      <ReasonDialog
        title={title}
        message={t('cancelTransferMessage')}
        confirmLabel={t('cancelTransfer')}
        onSubmit={(reason) => write(cancelTransfer, { id: recordId, reason })}
        onClose={onClose}
      />
    );
  const openRecord = (): void => {
    onClose();
    router.push(RECORDS[kind](recordId));
  };
  return (
    <FormDialog
      title={title}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(move) => write(moveBookEntry, move)}
      onClose={onClose}
    >
      <BankAccountField />
      <Button kind="second" label={t('openRecord')} onPress={openRecord} />
    </FormDialog>
  );
}

export function BookScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const format = useFormat();
  const search = useSearch();
  const titleOf = useEntryTitle();
  const { all, banks, nameOf } = useMoneyAccounts();
  const [period, setPeriod] = useState<Period>(() => ({
    name: 'thisMonth',
    from: daysOfMonth(monthOf(today())).first,
  }));
  const [editing, setEditing] = useState(false);
  const [chosen, setChosen] = useState<BookEntry>();
  const asked = { id, from: period.from, to: period.to };
  const totals = useRead(moneyAccountApi.getBookTotals, asked).data;
  const account = all.find((each) => each.id === id);

  function open(entry: BookEntry): void {
    const canMove = id !== CASH_BOX && !!movableKind(entry) && banks.length > 1;
    if (entry.kind === 'transfer' || canMove) setChosen(entry);
    else router.push(RECORDS[entry.kind](entry.recordId));
  }

  return (
    <Screen
      title={nameOf(id)}
      scroll={false}
      action={
        account && (
          <Button
            compact
            kind="second"
            icon="create-outline"
            label={t('common:edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <SearchBox search={search} placeholder={t('search')} />
      <PeriodChips period={period} onChange={setPeriod} />
      <PagedList
        typedInto
        search={search}
        list={useList(moneyAccountApi.listBookEntries, { ...asked, q: search.q })}
        keyOf={(entry) => entry.id}
        empty={{ icon: 'book', title: t('noEntries'), hint: t('noEntriesHint') }}
        header={
          <Column gap="sm">
            {totals && !search.q && (
              <Card lead gap="sm">
                <Text type="label" ink="secondary">
                  {t(period.to ? 'closing' : 'balanceNow')}
                </Text>
                <Text type="figure" ink={totals.closing < 0 ? 'danger' : 'main'}>
                  {formatRupees(totals.closing)}
                </Text>
                <Fact label={t('opening')} value={formatRupees(totals.opening)} />
                <Fact label={t('moneyIn')} value={formatRupees(totals.moneyIn)} ink="accent" />
                <Fact label={t('moneyOut')} value={formatRupees(totals.moneyOut)} ink="danger" />
                {!!account?.openedOn && account.openedOn > (period.from ?? '') && (
                  <Text type="caption" ink="secondary">
                    {t('startsOn', { day: format.day(account.openedOn) })}
                  </Text>
                )}
              </Card>
            )}
          </Column>
        }
        renderRow={(entry) => (
          <ListRow
            icon={entry.amount > 0 ? 'arrow-down' : 'arrow-up'}
            tone={entry.amount > 0 ? 'accent' : 'danger'}
            title={titleOf(entry)}
            subtitle={[format.day(entry.day, 'short'), t(`kind.${entry.kind}`), entry.note]
              .filter(Boolean)
              .join(' · ')}
            amount={formatRupees(entry.amount)}
            amountInk={entry.amount > 0 ? 'accent' : 'danger'}
            amountCaption={formatRupees(entry.balance)}
            onPress={() => open(entry)}
          />
        )}
      />
      {editing && <AccountDialog account={account} onClose={() => setEditing(false)} />}
      {chosen && <EntryDialog entry={chosen} accountId={id} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
