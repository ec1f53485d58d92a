// A customer's unpaid bills with their ages, from the phone's copy for a salesperson.
import { ledgerApi, type UnpaidBills } from '@pedhi/core/api/billing/ledger';
import { daysBetween } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { BILL_NAMES, type UnpaidBill } from '@pedhi/core/rules/unpaid-bills';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { useField } from '@/src/components/form/field';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { today, useFormat, useLanguage } from '@/src/i18n/use-format';
import { useCopiedOutlet, useWorksFromCopy } from '@/src/sync/use-copy';

const SHOWN_AT_FIRST = 3;

export function useUnpaidBills(customerId: string | undefined): UnpaidBills {
  const fromCopy = useWorksFromCopy();
  const copied = useCopiedOutlet(customerId).data;
  const fetched = useRead(
    ledgerApi.getUnpaidBills,
    { id: customerId ?? '' },
    { enabled: !!customerId && !fromCopy },
  );
  const { bills = [], chequesPending = 0 } = (fromCopy ? copied : customerId && fetched.data) || {};
  return { bills, chequesPending };
}

type RowAction = Pick<ListRowProps, 'checked' | 'onPress'>;

function BillRow({ bill, ...action }: { bill: UnpaidBill } & RowAction): ReactElement {
  const { t } = useTranslation(['collecting', 'ledger']);
  const format = useFormat();
  const language = useLanguage();
  const { kind, number, date, dueOn, total, amount } = bill;
  const daysLate = dueOn ? daysBetween(dueOn, today()) : 0;
  return (
    <ListRow
      {...action}
      title={number ?? BILL_NAMES[kind][language]}
      subtitle={
        date &&
        `${format.day(date, 'short')} · ${t('daysOld', { count: Math.max(0, daysBetween(date, today())) })}`
      }
      amount={formatRupees(amount)}
      amountCaption={amount < total ? t('ofTotal', { amount: formatRupees(total) }) : undefined}
      badges={
        daysLate > 0 && (
          <Badge
            label={t('ledger:daysLate', { count: daysLate })}
            tone={daysLate > 90 ? 'danger' : 'warning'}
          />
        )
      }
    />
  );
}

interface BillListProps extends UnpaidBills {
  actionOf: (bill: UnpaidBill) => RowAction;
}

export function BillList({ bills, chequesPending, actionOf }: BillListProps): ReactElement | null {
  const { t } = useTranslation('collecting');
  const [showsAll, setShowsAll] = useState(false);
  if (bills.length === 0) return null;
  const shown = bills.filter((bill, place) => showsAll || place < SHOWN_AT_FIRST || actionOf(bill).checked);
  return (
    <Section title={t('unpaidBills')}>
      {shown.map((bill) => (
        <BillRow key={bill.id} bill={bill} {...actionOf(bill)} />
      ))}
      {shown.length < bills.length && (
        <Button
          compact
          kind="quiet"
          label={t('showAllBills', { count: bills.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {chequesPending > 0 && (
        <Text type="caption" ink="warning">
          {t('chequesPending', { amount: formatRupees(chequesPending) })}
        </Text>
      )}
    </Section>
  );
}

/** Ticks the bills that a payment is for. With `folded` it is one button until that is pressed. */
export function BillsField({
  unpaid,
  folded,
}: {
  unpaid: UnpaidBills;
  folded: boolean;
}): ReactElement | null {
  const { t } = useTranslation('collecting');
  const { value, setValue, error } = useField<string[]>('billIds');
  const [opened, setOpened] = useState(false);
  const chosen = value ?? [];
  if (folded && !opened && chosen.length === 0)
    return unpaid.bills.length > 1 ? (
      <Button compact kind="quiet" label={t('chooseBills')} onPress={() => setOpened(true)} />
    ) : null;
  return (
    <>
      <BillList
        {...unpaid}
        actionOf={({ id }) => {
          const checked = chosen.includes(id);
          return {
            checked,
            onPress: () => setValue(checked ? chosen.filter((other) => other !== id) : [...chosen, id]),
          };
        }}
      />
      {!!error && (
        <Text type="caption" role="alert" ink="danger">
          {error}
        </Text>
      )}
    </>
  );
}
