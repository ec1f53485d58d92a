// Records an expense, or corrects one.
import { type Expense, expenseApi, expenseFields } from '@pedhi/core/api/buying/expenses';
import { EXPENSE_CATEGORIES, isAlwaysBlocked, taxInside } from '@pedhi/core/rules/expenses';
import { formatRupees } from '@pedhi/core/rules/money';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import { chargesGst } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ChoiceField, Switch, SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField, SelectField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { BankAccountField } from '@/src/features/billing/payments/bank-account-field';
import { today } from '@/src/i18n/use-format';

type Typed = z.input<typeof expenseFields>;

const USUAL_RATES = [5, 18];
const RATE_ON_SERVICES = 18;

const taxAt = (amount: number, gstRate: number): number =>
  taxInside({ amount, gstRate, interState: true }).igst;

function asTyped(expense: Expense): Expense & Typed {
  const { amount, taxable, gstRate, inputCredit } = expense;
  const tax = amount - taxable;
  return { ...expense, tax: tax === taxAt(amount, gstRate) ? null : tax, blocked: inputCredit === 'blocked' };
}

function GstFields(): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { gstRates } = useMember().business;
  const { control, setValue } = useFormContext<Typed>();
  const { amount, gstRate = 0, category } = useWatch({ control });
  const rates = [...new Set([...USUAL_RATES, ...gstRates, gstRate])].filter(Boolean).sort((a, b) => a - b);
  function switchGst(on: boolean): void {
    setValue('gstRate', on ? RATE_ON_SERVICES : 0, { shouldDirty: true });
    if (!on) for (const name of ['tax', 'supplierGstin', 'billNumber'] as const) setValue(name, null);
  }
  return (
    <Card>
      <Switch label={t('hasGst')} hint={t('hasGstHint')} value={gstRate > 0} onChange={switchGst} />
      {gstRate > 0 && (
        <>
          <TextField
            name="supplierGstin"
            label={t('theirGstin')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            name="billNumber"
            label={t('billNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ChoiceField
            name="gstRate"
            label={t('gstRate')}
            options={rates.map((value) => ({ value, label: `${value}%` }))}
          />
          <MoneyField
            optional
            name="tax"
            label={t('printedTax')}
            hint={t('printedTaxHint', {
              amount: formatRupees(taxAt(amount && amount > 0 ? amount : 0, gstRate)),
            })}
          />
          {category && isAlwaysBlocked(category) ? (
            <Notice message={t('foodIsBlocked')} />
          ) : (
            <SwitchField name="blocked" label={t('blocked')} hint={t('blockedHint')} />
          )}
        </>
      )}
    </Card>
  );
}

function ExpenseForm({ expense }: { expense?: Expense }): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const editing = expense && asTyped(expense);
  const form = useSchemaForm(
    expenseFields,
    editing ?? { date: today(), method: 'cash', gstRate: 0, blocked: false },
  );
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <FormScreen
      title={t(expense ? 'correctTitle' : 'new')}
      form={form}
      editing={editing}
      onSubmit={async (values, version) => {
        await (expense
          ? write(expenseApi.correctExpense, { ...values, id: expense.id, version })
          : write(expenseApi.createExpense, values));
        toast(t('saved', { amount: formatRupees(values.amount) }));
        goBack();
      }}
    >
      <Card>
        <SelectField
          name="category"
          label={t('category')}
          options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
        />
        <MoneyField name="amount" label={t('amountPaid')} />
        <ChoiceField
          name="method"
          label={t('paidBy')}
          options={DIRECT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
        {method !== 'cash' && <BankAccountField />}
        <DayField name="date" label={t('common:date')} />
        <TextField optional name="paidTo" label={t('paidTo')} />
        <TextField optional name="note" label={t('common:note')} />
      </Card>
      {(chargesGst(business) || !!expense?.gstRate) && <GstFields />}
    </FormScreen>
  );
}

export function ExpenseFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('expenses');
  const read = useRead(expenseApi.getExpense, { id: id ?? '' }, { enabled: !!id, current: true });
  if (id && !read.data) return <ReadScreen title={t('correctTitle')} read={read} />;
  return <ExpenseForm expense={read.data} />;
}
