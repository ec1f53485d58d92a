// Credits some or all of what is left of an invoice, as goods or as an amount, showing the total as it is typed.
import { creditNoteApi, RESTOCK_CHOICES } from '@pedhi/core/api/billing/credit-notes';
import { type Invoice, invoiceApi } from '@pedhi/core/api/billing/invoices';
import { priceCredit } from '@pedhi/core/rules/credit';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Divider } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { AmountNoteForm } from './amount-note-form';
import {
  type CreditableItem,
  creditableItems,
  creditSchema,
  linesToCredit,
  type TypedCredit,
} from './credit-form';
import { NoteTotal } from './note-total';

const USUAL_REASONS = ['returned', 'damaged', 'notDelivered'] as const;

function CreditTotal({ invoice, items }: { invoice: Invoice; items: CreditableItem[] }): ReactElement {
  const quantities = useWatch<TypedCredit, 'quantities'>({ name: 'quantities' });
  const { total } = priceCredit(invoice, linesToCredit(items, quantities));
  return <NoteTotal invoice={invoice} total={total} />;
}

function GoodsForm({ invoice, children }: { invoice: Invoice; children: ReactNode }): ReactElement {
  const { t } = useTranslation(['creditNotes', 'stock', 'common']);
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const items = creditableItems(invoice);
  const allLeft = Object.fromEntries(items.map(({ id, left }) => [id, left]));
  const form = useSchemaForm(
    creditSchema(items),
    invoice.orderStatus === 'cancelled'
      ? { reason: t('reason.orderCancelled'), restock: 'saleable', quantities: allLeft }
      : { reason: '', restock: 'saleable', quantities: Object.fromEntries(items.map(({ id }) => [id, 0])) },
  );

  // A field checks only itself as it changes, which would leave "at least one item" standing.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => void (form.getFieldState('quantities').invalid && form.trigger('quantities')),
      }),
    [form],
  );

  async function issue({ reason, restock, quantities }: TypedCredit): Promise<void> {
    const lines = [...linesToCredit(items, quantities)].map(([invoiceLineId, qty]) => ({
      invoiceLineId,
      qty,
    }));
    const note = await write(creditNoteApi.createCreditNote, {
      invoiceId: invoice.id,
      reason,
      restock,
      lines,
    });
    toast(t('issued'));
    router.replace(`/credit-note/${note.id}`);
  }

  return (
    <FormScreen
      title={t('new')}
      subtitle={t('against', { number: invoice.number })}
      form={form}
      footer={<CreditTotal invoice={invoice} items={items} />}
      submitLabel={t('issue')}
      onSubmit={issue}
    >
      {children}
      <Section
        title={t('howMuch')}
        action={
          <Button
            compact
            kind="second"
            label={t('everything')}
            onPress={() =>
              form.setValue('quantities', allLeft, { shouldValidate: form.formState.isSubmitted })
            }
          />
        }
      >
        <Card>
          {items.map(({ id, description, unit, unitPrice, left }, index) => (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <QuantityField
                name={`quantities.${id}`}
                label={description}
                hint={t('upTo', { quantity: format.quantity(left, unit), price: formatRupees(unitPrice) })}
                unit={unit}
                blank={0}
              />
            </Fragment>
          ))}
        </Card>
      </Section>
      <Card>
        {invoice.fromStock && (
          <ChoiceField
            name="restock"
            label={t('stock:restock')}
            options={RESTOCK_CHOICES.map((value) => ({
              value,
              label: t(value === 'none' ? 'stock:notBack' : `stock:condition.${value}`),
            }))}
          />
        )}
        <ChoiceField
          quiet
          name="reason"
          label={t('common:usualReasons')}
          options={USUAL_REASONS.map((key) => ({ value: t(`reason.${key}`), label: t(`reason.${key}`) }))}
        />
        <TextField name="reason" label={t('common:reason')} />
      </Card>
      <Text type="caption" ink="secondary">
        {invoice.fromStock ? t('final') : `${t('final')} ${t('movesNoStock')}`}
      </Text>
    </FormScreen>
  );
}

export function NewCreditNoteScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const { t } = useTranslation('creditNotes');
  const read = useRead(invoiceApi.getInvoice, { id: invoiceId });
  const [by, setBy] = useState<'goods' | 'amount'>('goods');
  const invoice = read.data;
  if (!invoice) return <ReadScreen title={t('new')} read={read} />;
  if (invoice.debitedInvoiceId) return <AmountNoteForm invoice={invoice} kind="credit" />;
  const options = (['goods', 'amount'] as const).map((value) => ({ value, label: t(`by.${value}`) }));
  const choice = <Chips label={t('by')} options={options} value={by} onChange={setBy} />;
  if (by === 'goods') return <GoodsForm invoice={invoice}>{choice}</GoodsForm>;
  return (
    <AmountNoteForm invoice={invoice} kind="credit">
      {choice}
    </AmountNoteForm>
  );
}
