// Takes an amount off an invoice's items by a credit note, or adds one by a debit note.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { priceCredit } from '@pedhi/core/rules/credit';
import { formatRupees } from '@pedhi/core/rules/money';
import { priceDebit } from '@pedhi/core/rules/note-amounts';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Divider } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { PinnedTotal } from '@/src/features/billing/invoices/bill-parts';
import { useFormat } from '@/src/i18n/use-format';
import {
  adjustableItems,
  amountsByLine,
  amountsSchema,
  mostOff,
  type NoteKind,
  type TypedAmounts,
} from './amount-form';
import type { CreditableItem } from './credit-form';
import { NoteTotal } from './note-total';

const USUAL_REASONS = { credit: ['rate', 'discount', 'scheme'], debit: ['rate', 'discountLost'] } as const;

interface NoteProps {
  invoice: Invoice;
  kind: NoteKind;
}

function Total({ invoice, kind, items }: NoteProps & { items: CreditableItem[] }): ReactElement {
  const { t } = useTranslation('creditNotes');
  const typed = useWatch() as TypedAmounts;
  const amounts = amountsByLine(items, typed, kind);
  if (kind === 'debit')
    return <PinnedTotal label={t('addsToDue')} total={priceDebit(invoice, amounts).total} />;
  const { total } = priceCredit(invoice, new Map(), { amounts, withoutGst: typed.withoutGst });
  return <NoteTotal invoice={invoice} total={total} />;
}

function AmountFields({ items }: { items: CreditableItem[] }): ReactElement {
  const { t } = useTranslation('creditNotes');
  const format = useFormat();
  const withoutGst = useWatch<TypedAmounts, 'withoutGst'>({ name: 'withoutGst' });
  const hintOf = (item: CreditableItem): string =>
    [
      item.left > 0 && format.quantity(item.left, item.unit),
      t('worth', { amount: formatRupees(mostOff(item, withoutGst)) }),
      item.gstRate > 0 && !withoutGst && t('gstOnTop', { rate: item.gstRate }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <MoneyField name={`amounts.${item.id}`} label={item.description} hint={hintOf(item)} blank={0} />
        </Fragment>
      ))}
    </>
  );
}

/** `children` stand above the fields. */
export function AmountNoteForm({
  invoice,
  kind,
  children,
}: NoteProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['creditNotes', 'common']);
  const write = useWrite();
  const toast = useToast();
  const items = adjustableItems(invoice, kind);
  const hasUnits = items.every(({ left }) => left > 0);
  const form = useSchemaForm(amountsSchema(items, kind), {
    reason: '',
    perUnit: hasUnits,
    withoutGst: false,
    amounts: Object.fromEntries(items.map(({ id }) => [id, 0])),
  });

  // A field checks only itself as it changes, but whether an amount is right depends on the other fields too.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => void (form.getFieldState('amounts').invalid && form.trigger('amounts')),
      }),
    [form],
  );

  async function issue(typed: TypedAmounts): Promise<void> {
    const lines = [...amountsByLine(items, typed, kind)].map(([invoiceLineId, amount]) => ({
      invoiceLineId,
      amount,
    }));
    const note = { invoiceId: invoice.id, reason: typed.reason, lines };
    const address =
      kind === 'debit'
        ? `/invoice/${(await write(debitNoteApi.createDebitNote, note)).id}`
        : `/credit-note/${(await write(creditNoteApi.createCreditNote, { ...note, withoutGst: typed.withoutGst })).id}`;
    toast(t(kind === 'debit' ? 'debitIssued' : 'issued'));
    router.replace(address);
  }

  return (
    <FormScreen
      title={t(kind === 'debit' ? 'newDebit' : 'new')}
      subtitle={t('against', { number: invoice.number })}
      form={form}
      footer={<Total invoice={invoice} kind={kind} items={items} />}
      submitLabel={t(kind === 'debit' ? 'issueDebit' : 'issue')}
      onSubmit={issue}
    >
      {children}
      <Card>
        {hasUnits && (
          <ChoiceField
            name="perUnit"
            label={t(kind === 'debit' ? 'amountMore' : 'amountOff')}
            options={[
              { value: true, label: t('perUnit') },
              { value: false, label: t('inAll') },
            ]}
          />
        )}
        <AmountFields items={items} />
      </Card>
      <Card>
        {kind === 'credit' && invoice.taxMode !== 'none' && (
          <SwitchField name="withoutGst" label={t('withoutGst')} hint={t('withoutGstHint')} />
        )}
        <ChoiceField
          quiet
          name="reason"
          label={t('common:usualReasons')}
          options={USUAL_REASONS[kind].map((key) => ({
            value: t(`reason.${key}`),
            label: t(`reason.${key}`),
          }))}
        />
        <TextField name="reason" label={t('common:reason')} />
      </Card>
      <Text type="caption" ink="secondary">
        {`${t(kind === 'debit' ? 'debitFallsDue' : 'final')} ${t('movesNoStock')}`}
      </Text>
    </FormScreen>
  );
}
