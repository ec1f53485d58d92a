// One expense, with its GST, to be corrected or cancelled.
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { type Expense, expenseApi } from '@pedhi/core/api/buying/expenses';
import { formatRupees } from '@pedhi/core/rules/money';
import { MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useMoneyAccounts } from '@/src/features/billing/payments/bank-account-field';
import { useFormat } from '@/src/i18n/use-format';

function Actions({ expense: { id, claimMonth } }: { expense: Expense }): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const format = useFormat();
  const write = useWrite();
  const [cancelling, setCancelling] = useState(false);
  if (useRead(filedMonthApi.getFiledMonth, { month: claimMonth }).data?.filedAt)
    return <Notice icon="lock-closed" message={t('filed', { month: format.month(claimMonth) })} />;
  return (
    <Row wrap>
      <Button
        grow
        kind="second"
        icon="create-outline"
        label={t('correct')}
        onPress={() => router.push(`/expense/${id}/edit`)}
      />
      <Button grow kind="danger" label={t('cancel')} onPress={() => setCancelling(true)} />
      {cancelling && (
        <ReasonDialog
          title={t('cancelQuestion')}
          message={t('cancelMessage')}
          confirmLabel={t('cancel')}
          onSubmit={(reason) => write(expenseApi.cancelExpense, { id, reason })}
          onClose={() => setCancelling(false)}
        />
      )}
    </Row>
  );
}

export function ExpenseScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['expenses', 'books', 'common']);
  const format = useFormat();
  const { banks, nameOf } = useMoneyAccounts();
  return (
    <ReadScreen title={t('one')} read={useRead(expenseApi.getExpense, { id })}>
      {(expense) => (
        <>
          <Card lead gap="sm">
            <Text type="label" ink="secondary">
              {t(`category.${expense.category}`)}
            </Text>
            <Text type="figure">{formatRupees(expense.amount)}</Text>
            <Fact label={t('common:date')} value={format.day(expense.date)} />
            <Fact label={t('paidBy')} value={t(`common:method.${expense.method}`)} />
            {expense.method !== 'cash' && banks.length > 1 && (
              <Fact label={t('books:bankAccount')} value={nameOf(expense.bankAccountId ?? MAIN_BANK)} />
            )}
            {!!expense.paidTo && <Fact label={t('paidTo')} value={expense.paidTo} />}
            {!!expense.note && <Fact label={t('common:note')} value={expense.note} />}
          </Card>
          {expense.gstRate > 0 && (
            <Section title={t('gstBill')}>
              <Card gap="sm">
                <Fact label={t('billNumber')} value={expense.billNumber ?? ''} />
                <Fact label={t('common:gstin')} value={expense.supplierGstin ?? ''} />
                <Fact label={t('common:taxableValue')} value={formatRupees(expense.taxable)} />
                <Fact
                  label={`GST ${expense.gstRate}%`}
                  value={formatRupees(expense.amount - expense.taxable)}
                />
                <Fact
                  label={t('inputCredit')}
                  value={t(`credit.${expense.inputCredit}`, { month: format.month(expense.claimMonth) })}
                />
              </Card>
            </Section>
          )}
          {expense.cancelledAt ? (
            <Notice tone="danger" title={t('cancelled')} message={expense.cancelReason ?? undefined} />
          ) : (
            <Actions expense={expense} />
          )}
        </>
      )}
    </ReadScreen>
  );
}
