// Where the business's money is: the cash box, each bank account, and staff who have not handed over yet.
import { cashApi } from '@pedhi/core/api/billing/cash';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Row, useWide } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Panes } from '@/src/components/panes';
import { Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Tile, Tiles } from '@/src/components/tile';
import { useMoneyAccounts } from '@/src/features/billing/payments/bank-account-field';
import { today } from '@/src/i18n/use-format';
import { AccountDialog } from './account-dialog';
import { BookScreen } from './book-screen';
import { TransferDialog } from './transfer-dialog';

export function CashAndBankScreen(): ReactElement {
  const { t } = useTranslation(['books', 'expenses']);
  const wide = useWide();
  const hasStaffCash = useCan()(cashApi.listCashHolders);
  const { all, nameOf } = useMoneyAccounts();
  const read = useRead(moneyAccountApi.getMoneyBalances, {});
  const spent = useRead(expenseApi.getExpenseTotals, { from: daysOfMonth(monthOf(today())).first }).data
    ?.rows;
  const [open, setOpen] = useState(CASH_BOX);
  const [dialog, setDialog] = useState<'transfer' | 'account'>();
  const close = (): void => setDialog(undefined);
  return (
    <Panes detail={wide && <BookScreen key={open} id={open} />}>
      <Screen title={t('title')} onRefresh={read.refresh}>
        <Loaded read={read}>
          {({ accounts, withStaff }) => (
            <>
              <Tiles>
                <Tile
                  tone="accent"
                  icon="wallet"
                  label={t('inAll')}
                  value={formatRupees(sumBy(accounts, ({ balance }) => balance))}
                />
                {hasStaffCash && (
                  <Tile
                    icon="walk"
                    label={t('withStaff')}
                    value={formatRupees(withStaff)}
                    onPress={() => router.push('/cash')}
                  />
                )}
              </Tiles>
              <Row wrap>
                <Button
                  grow
                  icon="add"
                  label={t('expenses:one')}
                  spokenLabel={t('expenses:new')}
                  onPress={() => router.push('/expense/new')}
                />
                <Button
                  grow
                  kind="second"
                  icon="swap-horizontal"
                  label={t('transfer')}
                  onPress={() => setDialog('transfer')}
                />
              </Row>
              <ListRow
                icon="pricetags"
                tone="warning"
                title={t('expenses:title')}
                subtitle={t('thisMonth')}
                amount={spent && formatRupees(sumBy(spent, ({ amount }) => amount))}
                onPress={() => router.push('/expenses')}
              />
              <Section title={t('accounts')}>
                {accounts.map(({ id, balance }) => {
                  const account = all.find((each) => each.id === id);
                  const unopened = account && !account.openedOn && account.opening === 0;
                  return (
                    <ListRow
                      key={id}
                      icon={id === CASH_BOX ? 'cash' : 'business'}
                      title={nameOf(id)}
                      subtitle={unopened ? t('noOpening') : undefined}
                      badges={account?.archived && <Badge label={t('archived')} />}
                      amount={formatRupees(balance)}
                      amountInk={balance < 0 ? 'danger' : undefined}
                      selected={wide && id === open}
                      onPress={() => (wide ? setOpen(id) : router.push(`/book/${id}`))}
                    />
                  );
                })}
                <Button
                  kind="quiet"
                  icon="add"
                  label={t('addAccount')}
                  onPress={() => setDialog('account')}
                />
              </Section>
            </>
          )}
        </Loaded>
        {dialog === 'transfer' && <TransferDialog onClose={close} />}
        {dialog === 'account' && <AccountDialog onClose={close} />}
      </Screen>
    </Panes>
  );
}
