// The fields of any form that asks a customer for money: who, for which invoice, and how much.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { type Invoice, invoiceApi } from '@pedhi/core/api/billing/invoices';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Chip } from '@/src/components/chips';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { useCarrierCash } from './carrier-cash';
import { InvoiceField } from './invoice-field';

interface Asked {
  customerId?: string;
  invoiceId?: string | null;
  billIds?: string[];
  amount?: number | null;
}

export interface Outstanding {
  customer?: Customer;
  invoice?: Invoice;
  /** On the chosen invoice, or else in all, delivered goods included. Undefined until that is known. */
  due?: number;
  /**
   * Cash on delivery that a carrier holds. When there is any it is also `due`, since a carrier passes on all of it
   * even after a return.
   */
  withCarrier: number;
  excess: number;
}

export function useOutstanding({ customerId, invoiceId, amount }: Asked): Outstanding {
  const customer = useCustomer(customerId).data;
  const invoice = useRead(invoiceApi.getInvoice, { id: invoiceId ?? '' }, { enabled: !!invoiceId }).data;
  const withCarrier = useCarrierCash(customer, invoiceId);
  const inAll = customer && Math.max(0, customer.balance + (customer.deliveredUnbilled ?? 0));
  const due = withCarrier || (invoiceId ? invoice && amountDue(invoice) : inAll);
  return {
    customer,
    invoice,
    withCarrier,
    due,
    excess: amount && due !== undefined ? Math.max(0, amount - due) : 0,
  };
}

/** A balance as a sentence. */
function useBalanceText(): (customer: Customer) => string {
  const { t } = useTranslation('payments');
  return ({ balance, deliveredUnbilled = 0 }) => {
    const owed = balance + deliveredUnbilled;
    const amount = formatRupees(Math.abs(owed));
    const standing = t(owed === 0 ? 'owesNothing' : owed > 0 ? 'owes' : 'hasAdvance', { amount });
    if (deliveredUnbilled === 0) return standing;
    const figures = { amount: formatRupees(deliveredUnbilled), advance: formatRupees(Math.abs(balance)) };
    return `${standing} ${t(balance < 0 ? 'countsUnbilledAndAdvance' : 'countsUnbilled', figures)}`;
  };
}

export function PayerFields({ outstanding }: { outstanding: Outstanding }): ReactElement {
  const { t } = useTranslation(['payments', 'shipments']);
  const can = useCan();
  const balanceText = useBalanceText();
  const { control, setValue } = useFormContext<Asked>();
  const customerId = useWatch({ control, name: 'customerId' });
  const { customer, invoice, withCarrier } = outstanding;
  return (
    <Card>
      <CustomerField
        name="customerId"
        hint={customer && balanceText(customer)}
        onPick={() => {
          setValue('invoiceId', null);
          setValue('billIds', undefined);
        }}
      />
      {!!customerId && can(invoiceApi.listInvoices) && (
        <InvoiceField
          customerId={customerId}
          number={invoice?.number}
          hint={invoice && t('dueOnInvoice', { amount: formatRupees(amountDue(invoice)) })}
        />
      )}
      {withCarrier > 0 && (
        <Notice message={t('shipments:carrierCash', { amount: formatRupees(withCarrier) })} />
      )}
    </Card>
  );
}

interface AmountFieldProps {
  full: number | undefined;
  prefill: boolean;
  /** Fills in no more than this. */
  upTo?: number;
  autoFocus?: boolean;
}

/**
 * Offers the `full` amount in one tap, and with `prefill` fills it in. An amount that came from here is dropped when
 * another customer, invoice or bill is chosen. A typed one stays.
 */
export function AmountField({ full, prefill, upTo = Infinity, autoFocus }: AmountFieldProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { control, setValue, getValues } = useFormContext<Asked>();
  const [amount, customerId, invoiceId, billIds] = useWatch({
    control,
    name: ['amount', 'customerId', 'invoiceId', 'billIds'],
  });
  const bills = billIds?.join();
  const offered = useRef<number>(undefined);
  useEffect(() => {
    if (offered.current && getValues('amount') === offered.current) setValue('amount', null);
  }, [customerId, invoiceId, bills, getValues, setValue]);
  useEffect(() => {
    const current = getValues('amount');
    if (!prefill || !full || (typeof current === 'number' && current !== offered.current)) return;
    offered.current = Math.min(full, upTo);
    setValue('amount', offered.current);
  }, [prefill, full, upTo, customerId, invoiceId, bills, getValues, setValue]);

  function takeFull(): void {
    offered.current = full;
    setValue('amount', full, { shouldValidate: true });
  }

  return (
    <Column gap="xs">
      <MoneyField name="amount" label={t('common:amount')} autoFocus={autoFocus} />
      {!!full && (
        <Row>
          <Chip
            label={t('fullAmount', { amount: formatRupees(full) })}
            chosen={amount === full}
            onPress={takeFull}
          />
        </Row>
      )}
    </Column>
  );
}

export function ExcessWarning({ excess, isLink }: { excess: number; isLink: boolean }): ReactElement | null {
  const { t } = useTranslation('payments');
  return excess > 0 ? (
    <Notice tone="warning" message={t(isLink ? 'excess.link' : 'excess', { amount: formatRupees(excess) })} />
  ) : null;
}

export function ReferenceField({ cheque }: { cheque?: boolean }): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <TextField
      optional
      name="reference"
      label={t(cheque ? 'chequeNumber' : 'reference')}
      hint={t(cheque ? 'chequeHint' : 'referenceHint')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
