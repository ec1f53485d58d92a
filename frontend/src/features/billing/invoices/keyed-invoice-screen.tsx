// An invoice of goods from stock, typed or scanned at a computer.
import { counterSale } from '@pedhi/core/api/billing/counter-sales';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { documentApi } from '@pedhi/core/api/office/documents';
import { chargesGst, lineAmount, percentOf } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFailureText } from '@/src/api/use-api';
import { useMember } from '@/src/auth/use-session';
import { MoneyField } from '@/src/components/form/number-fields';
import { StateField } from '@/src/components/form/party-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { usePrint } from '@/src/components/use-print';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import {
  type ChosenLine,
  dayIn,
  type Fields,
  soundLines,
  useCommonFields,
  wantedOf,
} from '@/src/features/catalogue/keyed-bill/fields';
import { KeyedBillForm } from '@/src/features/catalogue/keyed-bill/keyed-bill-form';
import type { KeyedBill } from '@/src/features/catalogue/keyed-bill/typing';
import { useTyping } from '@/src/features/catalogue/keyed-bill/use-typing';
import { PlaceField } from '@/src/features/catalogue/stock/places';
import { CreditWarning } from '@/src/features/selling/orders/credit-warning';
import { today } from '@/src/i18n/use-format';
import { BeforeIssuing } from './before-issuing';
import { productLine } from './lines-editor';
import type { TypedInvoice, TypedLine } from './typed-lines';
import { type AskedSale, useSaleQuote } from './use-sale-quote';

const saleDetails = counterSale.omit({ customerId: true, lines: true, issuedOn: true });

function saleOf(
  fields: Fields,
  { party, heading, lines }: KeyedBill,
  details: object | undefined,
): AskedSale {
  const sound = soundLines(fields, lines);
  return {
    keys: sound.map(({ key }) => key),
    sale: {
      ...details,
      customerId: party.chosen?.id ?? '',
      issuedOn: dayIn(heading.date),
      lines: sound.map(wantedOf),
    },
  };
}

function forFullForm(line: ChosenLine): TypedLine {
  const { qty, unitPrice = line.chosen.price, discountPercent = 0 } = wantedOf(line);
  return {
    ...productLine(line.chosen),
    qty,
    unitPrice,
    discount: percentOf(lineAmount({ qty, unitPrice }), discountPercent),
  };
}

interface KeyedInvoiceProps {
  customerId?: string;
  onFullForm: (start: Partial<TypedInvoice>) => void;
}

export function KeyedInvoiceScreen({ customerId, onFullForm }: KeyedInvoiceProps): ReactElement {
  const { t } = useTranslation(['invoices', 'keyedBill', 'stock', 'common']);
  const { business } = useMember();
  const print = usePrint();
  const failureText = useFailureText();
  const { date, qty, rate, discount } = useCommonFields();
  const fields: Fields = {
    heading: [{ ...date, label: t('date'), kept: true }],
    cells: [qty, rate, discount],
  };
  const typing = useTyping(fields, customerApi.listCustomers, useCustomer(customerId).data);
  const bill = useStore(typing.bill);
  const form = useSchemaForm(saleDetails, {
    billDiscount: 0,
    shipping: 0,
    placeId: null,
    dueOn: null,
    note: '',
  });
  const details = saleDetails.safeParse(useWatch({ control: form.control })).data;
  const asked = saleOf(fields, bill, details);
  const { sale } = asked;
  const { quote, figures, failure, issue } = useSaleQuote(
    bill.party.chosen && sale.lines.length > 0 ? asked : undefined,
  );
  const objection = failure ? failureText(failure) : quote?.objection;

  return (
    <KeyedBillForm
      title={t('new')}
      partyLabel={t('common:customer')}
      saveLabel={t('issue')}
      typing={typing}
      fields={fields}
      figures={figures}
      totals={quote}
      objection={objection}
      form={form}
      details={
        <>
          <MoneyField autoFocus name="billDiscount" label={t('billDiscount')} blank={0} />
          <MoneyField name="shipping" label={t('shipping')} blank={0} />
          <TextField name="note" label={t('common:note')} hint={t('noteHint')} optional />
          <DayField name="dueOn" label={t('dueDate')} optional earliest={sale.issuedOn ?? today()} />
          {chargesGst(business) && (
            <StateField name="placeOfSupply" label={t('placeOfSupply')} hint={t('keyedBill:placeHint')} />
          )}
          <PlaceField name="placeId" label={t('stock:takenFrom')} none={t('stock:anyGodown')} />
        </>
      }
      onFullForm={() =>
        onFullForm({
          ...sale,
          customerId: bill.party.chosen?.id,
          lines: soundLines(fields, bill.lines).map(forFullForm),
        })
      }
      onSave={async (typed, checked) => {
        const { id, number, buyer, total } = await issue(saleOf(fields, typed, checked));
        return {
          words: t('keyedBill:issuedTo', { number, name: buyer.name }),
          total,
          href: `/invoice/${id}`,
          print: () => print(documentApi.printInvoice, { id }),
        };
      }}
    >
      {bill.lines.length === 0 && <BeforeIssuing />}
      {!!sale.issuedOn && sale.issuedOn < today() && <Notice tone="warning" message={t('datedEarlier')} />}
      {quote && <CreditWarning order={quote} />}
    </KeyedBillForm>
  );
}
