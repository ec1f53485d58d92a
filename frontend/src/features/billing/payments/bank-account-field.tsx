// Asks which bank account money went through, but only of a business that has more than one.
import { type MoneyAccount, moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Chips, type Option } from '@/src/components/chips';
import { Field, useField } from '@/src/components/form/field';

interface Accounts {
  all: MoneyAccount[];
  /** The bank accounts that are in use. */
  banks: Option<string>[];
  nameOf: (id: string) => string;
}

export function useMoneyAccounts(): Accounts {
  const { t } = useTranslation('books');
  const { tradeFeatures } = useMember().business;
  const enabled = useCan()(moneyAccountApi.listMoneyAccounts) && tradeFeatures.includes('buying');
  const all = useRead(moneyAccountApi.listMoneyAccounts, {}, { enabled }).data?.items ?? [];
  const nameOf = (id: string): string =>
    all.find((account) => account.id === id)?.name ?? t(id === CASH_BOX ? 'cashBox' : 'mainBank');
  const banks = all
    .filter(({ id, archived }) => id !== CASH_BOX && !archived)
    .map(({ id }) => ({ value: id, label: nameOf(id) }));
  return { all, banks, nameOf };
}

export function BankAccountField(): ReactElement | null {
  const { t } = useTranslation('books');
  const { banks, nameOf } = useMoneyAccounts();
  const label = t('bankAccount');
  const { value, setValue, error } = useField<string>('bankAccountId', { label, show: nameOf });
  if (banks.length < 2) return null;
  return (
    <Field label={label} error={error}>
      <Chips label={label} options={banks} value={value ?? MAIN_BANK} onChange={setValue} />
    </Field>
  );
}
