// Enters what a customer owed before Pedhi, bill by bill.
import { ledgerApi, type OpeningBill, openingBill, type OpeningBills } from '@pedhi/core/api/billing/ledger';
import { problem } from '@pedhi/core/api/problems';
import { totalOf } from '@pedhi/core/rules/allocation';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { FormDialog } from '@/src/components/form/form-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { payments as words } from '@/src/i18n/strings/payments';
import { today, useFormat } from '@/src/i18n/use-format';

const pastBill = openingBill.refine(({ date }) => date <= today(), problem(words.notInFuture, 'date'));

interface BillDialogProps {
  bill: OpeningBill | undefined;
  /** With no bill, it is removed. */
  onChange: (bill?: OpeningBill) => void;
  onClose: () => void;
}

function BillDialog({ bill, onChange, onClose }: BillDialogProps): ReactElement {
  const { t } = useTranslation(['collecting', 'common']);
  const form = useSchemaForm(pastBill, bill ?? {});
  function remove(): void {
    onChange();
    onClose();
  }
  return (
    <FormDialog
      title={t(bill ? 'bill' : 'addBill')}
      confirmLabel={t('keepBill')}
      form={form}
      onSubmit={(kept) => onChange(kept)}
      onClose={onClose}
    >
      <TextField name="number" label={t('billNumber')} autoCapitalize="characters" autoCorrect={false} />
      <DayField name="date" label={t('billDate')} />
      <MoneyField name="amount" label={t('billUnpaid')} />
      <DayField name="dueOn" label={t('billDueOn')} hint={t('billDueOnHint')} optional />
      {bill && <Button kind="danger" label={t('common:remove')} onPress={remove} />}
    </FormDialog>
  );
}

function OpeningBillsForm({ opening }: { opening: OpeningBills }): ReactElement {
  const { t } = useTranslation(['collecting', 'customers']);
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(ledgerApi.setOpeningBills.input, opening);
  const [bills, undated = 0] = useWatch({ control: form.control, name: ['bills', 'undated'] });
  const [openAt, setOpenAt] = useState<number>();

  function change(place: number, bill?: OpeningBill): void {
    const next = [...bills.slice(0, place), ...(bill ? [bill] : []), ...bills.slice(place + 1)];
    form.setValue('bills', next, { shouldDirty: true });
    // A bill first explains dues that were entered as one figure, and only the rest of it is owed besides.
    const added = totalOf(next) - totalOf(bills);
    if (undated > 0) form.setValue('undated', Math.max(0, undated - added), { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t('customers:openingDues')}
      subtitle={useCustomer(opening.id).data?.name}
      form={form}
      editing={opening}
      onSubmit={async (fields, version) => {
        await write(ledgerApi.setOpeningBills, { ...fields, version });
        toast(t('openingSaved'));
        goBack();
      }}
    >
      <Text ink="secondary">{t('openingHint')}</Text>
      {bills.map(({ number, date, amount }, place) => (
        <ListRow
          key={place}
          icon="receipt"
          title={number}
          subtitle={format.day(date)}
          amount={formatRupees(amount)}
          onPress={() => setOpenAt(place)}
        />
      ))}
      <Button kind="second" icon="add" label={t('addBill')} onPress={() => setOpenAt(bills.length)} />
      <Card>
        <MoneyField name="undated" label={t('undated')} hint={t('undatedHint')} blank={0} />
        <Fact label={t('openingTotal')} value={formatRupees(totalOf(bills) + (undated || 0))} />
      </Card>
      {openAt !== undefined && (
        <BillDialog
          bill={bills[openAt]}
          onChange={(bill) => change(openAt, bill)}
          onClose={() => setOpenAt(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function OpeningBillsScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('customers');
  const read = useRead(ledgerApi.getOpeningBills, { id }, { current: true });
  return read.data ? (
    <OpeningBillsForm opening={read.data} />
  ) : (
    <ReadScreen title={t('openingDues')} read={read} />
  );
}
