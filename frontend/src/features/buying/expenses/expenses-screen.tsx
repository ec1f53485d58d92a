// Expenses, with what each category came to.
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { EXPENSE_CATEGORIES } from '@pedhi/core/rules/expenses';
import { formatRupees } from '@pedhi/core/rules/money';
import { EXPENSES_TABLE } from '@pedhi/core/api/office/tables/buying';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { MonthStepper } from '@/src/components/day-picker';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { today, useFormat } from '@/src/i18n/use-format';
import { CATEGORY_ICONS } from './category-icons';
import { ExpenseScreen } from './expense-screen';

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const format = useFormat();
  const search = useSearchParam();
  const [month, setMonth] = useState(() => monthOf(today()));
  const [chosen, setChosen] = useParam('category', EXPENSE_CATEGORIES);
  const { query, view } = useTable(EXPENSES_TABLE, { q: search.q });
  const { first, last } = daysOfMonth(month);
  const { from, to } = view ? query : { from: first, to: last };
  const totals = useRead(expenseApi.getExpenseTotals, { from, to }).data?.rows ?? [];
  const category = totals.find((row) => row.category === chosen)?.category;
  // Cards go a month at a time, so their search looks through every month.
  const asked = search.q && !view ? { q: search.q } : { ...query, from, to, category };
  const list = useList(expenseApi.listExpenses, asked);
  const options = [
    { value: undefined, label: `${t('common:all')} ${formatRupees(sumBy(totals, ({ amount }) => amount))}` },
    ...totals.map((row) => ({
      value: row.category,
      label: `${t(`category.${row.category}`)} ${formatRupees(row.amount)}`,
    })),
  ];
  return (
    <ListScreen
      title={t('title')}
      action={
        <Button
          compact
          icon="add"
          label={t('common:new')}
          spokenLabel={t('new')}
          onPress={() => router.push('/expense/new')}
        />
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={
        (view || !search.q) && (
          <>
            {!view && <MonthStepper value={month} onChange={setMonth} />}
            {totals.length > 0 && (
              <Chips scroll label={t('category')} options={options} value={category} onChange={setChosen} />
            )}
          </>
        )
      }
      list={list}
      table={view && { ...view, query: asked, list }}
      empty={{ icon: 'pricetags', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/expense/${id}`, Screen: ExpenseScreen }}
      renderRow={(expense, link) => (
        <ListRow
          {...link}
          icon={CATEGORY_ICONS[expense.category]}
          title={t(`category.${expense.category}`)}
          subtitle={[format.day(expense.date), expense.paidTo ?? expense.note].filter(Boolean).join(' · ')}
          amount={formatRupees(expense.amount)}
          amountInk={expense.cancelledAt ? 'faint' : undefined}
          amountCaption={t(`common:method.${expense.method}`)}
          badges={!!expense.cancelledAt && <Badge tone="danger" label={t('cancelled')} />}
        />
      )}
    />
  );
}
