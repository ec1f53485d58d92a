// Moves money between the cash box and the banks, or into or out of the business.
import { moneyAccountApi, newTransfer } from '@pedhi/core/api/buying/money-accounts';
import { formatRupees } from '@pedhi/core/rules/money';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useToast } from '@/src/components/toast';
import { useMoneyAccounts } from '@/src/features/billing/payments/bank-account-field';
import { today } from '@/src/i18n/use-format';

export function TransferDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const write = useWrite();
  const toast = useToast();
  const { banks, nameOf } = useMoneyAccounts();
  const form = useSchemaForm(newTransfer, { fromId: CASH_BOX, toId: MAIN_BANK, date: today() });
  const { fromId, toId, amount } = useWatch({ control: form.control });
  const held = useRead(moneyAccountApi.getMoneyBalances, {}).data?.accounts.find(
    ({ id }) => id === fromId,
  )?.balance;
  const short = held !== undefined && !!amount && amount > held && !form.formState.isSubmitting;
  const sides = [
    { value: CASH_BOX, label: nameOf(CASH_BOX) },
    ...banks,
    { value: null, label: t('outside') },
  ];
  return (
    <FormDialog
      title={t('transfer')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={async (values) => {
        await write(moneyAccountApi.createTransfer, values);
        toast(t('transferred', { amount: formatRupees(values.amount) }));
      }}
      onClose={onClose}
    >
      <ChoiceField<string | null> name="fromId" label={t('from')} options={sides} />
      <ChoiceField<string | null>
        name="toId"
        label={t('to')}
        options={sides}
        hint={fromId && toId ? undefined : t('outsideHint')}
      />
      <MoneyField
        name="amount"
        label={t('common:amount')}
        warning={short ? t('holdsOnly', { amount: formatRupees(held) }) : undefined}
      />
      <DayField name="date" label={t('common:date')} />
      <TextField optional name="note" label={t('common:note')} />
    </FormDialog>
  );
}
