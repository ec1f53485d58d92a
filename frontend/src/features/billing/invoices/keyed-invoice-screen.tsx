// An invoice of goods from stock, typed or scanned at a computer.
import { counterSaleTerms, type SaleQuote } from '@pedhi/core/api/billing/counter-sales';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { documentApi } from '@pedhi/core/api/office/documents';
import { chargesGst } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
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
  chosenLines,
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

const saleDetails = counterSaleTerms.omit({ customerId: true, issuedOn: true, fromStock: true });

function saleOf(
  fields: Fields,
  { party, heading, lines }: KeyedBill,
  details: object | undefined,
): AskedSale<number> {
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

/** A typed rate has no list price, so it does not follow the customer. It includes tax if the customer's price does. */
function forFullForm(line: ChosenLine, quote: SaleQuote | undefined): TypedLine {
  const { unitPrice, ...wanted } = wantedOf(line);
  const listed = { ...productLine(line.chosen), ...wanted };
  if (unitPrice === undefined) return listed;
  const { priceIncludesTax } =
    quote?.lines.find((each) => each.productId === wanted.productId && each.unitPrice === unitPrice) ??
    listed;
  return { ...listed, unitPrice, priceIncludesTax, listPrice: undefined };
}

interface KeyedInvoiceProps {
  customerId?: string;
  onFullForm: (start: Partial<TypedInvoice>) => void;
}

export function KeyedInvoiceScreen({ customerId, onFullForm }: KeyedInvoiceProps): ReactElement {
  const { t } = useTranslation(['invoices', 'keyedBill', 'stock', 'common']);
  const { business } = useMember();
  const print = usePrint();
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
  const { quote, isStale, figures, objection, issue } = useSaleQuote(
    bill.party.chosen && sale.lines.length > 0 ? asked : undefined,
  );

  return (
    <KeyedBillForm
      title={t('new')}
      partyLabel={t('common:customer')}
      saveLabel={t('issue')}
      typing={typing}
      fields={fields}
      figures={figures}
      totals={quote}
      isStale={isStale}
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
      onFullForm={({ party, heading, lines }) =>
        onFullForm({
          ...form.getValues(),
          customerId: party.chosen?.id,
          issuedOn: dayIn(heading.date),
          lines: chosenLines(lines).map((line) => forFullForm(line, quote)),
        })
      }
      onSave={async (typed, checked) => {
        const { id, number, buyer, total, customerId: partyId } = await issue(saleOf(fields, typed, checked));
        return {
          words: t('keyedBill:issuedTo', { number, name: buyer.name }),
          partyId,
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
