// Adds a bank account, or sets an account's name and opening balance.
import { type MoneyAccount, moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useMoneyAccounts } from '@/src/features/billing/payments/bank-account-field';
import { today } from '@/src/i18n/use-format';

const { createBankAccount, updateMoneyAccount } = moneyAccountApi;
const accountForm = createBankAccount.input.extend({ archived: updateMoneyAccount.input.shape.archived });

export function AccountDialog({
  account,
  onClose,
}: {
  account?: MoneyAccount;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const write = useWrite();
  const { nameOf } = useMoneyAccounts();
  const editing = account && { ...account, name: nameOf(account.id) };
  const form = useSchemaForm(accountForm, {
    opening: 0,
    ...editing,
    openedOn: editing ? editing.openedOn : today(),
  });
  const isCash = account?.id === CASH_BOX;
  return (
    <FormDialog
      title={editing?.name ?? t('addAccount')}
      confirmLabel={t('common:save')}
      form={form}
      editing={editing}
      onSubmit={({ name, ...values }, version) =>
        editing
          ? // An account that keeps its standard name keeps it in both languages.
            write(updateMoneyAccount, {
              ...values,
              ...(name !== editing.name && { name }),
              id: editing.id,
              version,
            })
          : write(createBankAccount, { ...values, name })
      }
      onClose={onClose}
    >
      {!isCash && <TextField name="name" label={t('common:name')} hint={t('nameHint')} />}
      <MoneyField
        name="opening"
        label={t('opening')}
        hint={isCash ? undefined : t('overdraftHint')}
        inputMode={isCash ? 'decimal' : 'text'}
        blank={0}
      />
      <DayField optional name="openedOn" label={t('openedOn')} hint={t('openedOnHint')} />
      {account && !isCash && account.id !== MAIN_BANK && (
        <SwitchField name="archived" label={t('archived')} hint={t('archivedHint')} />
      )}
    </FormDialog>
  );
}
