// An invoice with no order behind it: products or free-text lines, priced as they are typed. Where the business keeps
// products it is a counter sale, with schemes and batch prices. A correction is billed just as its lines say.
import { counterSaleApi } from '@pedhi/core/api/billing/counter-sales';
import * as field from '@pedhi/core/api/fields';
import { blankInvoice, invoiceApi, invoiceLines, newInvoiceLine } from '@pedhi/core/api/billing/invoices';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { priceSale, taxModeFor } from '@pedhi/core/rules/pricing';
import type { ComponentProps, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { SaleTotals } from '@/src/components/sale-summary';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { CreditWarning } from '@/src/features/selling/orders/credit-warning';
import { BeforeIssuing } from './before-issuing';
import { PinnedTotal } from './bill-parts';
import { emptyLine, LinesEditor } from './lines-editor';
import { TermsFields } from './terms-fields';
import { readableAmount, readableLine, type TypedInvoice } from './typed-lines';
import { saleIn } from './typed-sale';
import { type Quoted, useSaleQuote } from './use-sale-quote';
import { useShowIssued } from './use-show-issued';

const typedLine = newInvoiceLine.safeExtend({ discountPercent: field.percent.nullish() });
const withoutHsn = blankInvoice.extend({ lines: invoiceLines(typedLine) });
const withHsn = blankInvoice.extend({ lines: invoiceLines(typedLine.safeExtend({ hsn: field.hsn })) });

function useTypedSale(): ComponentProps<typeof SaleTotals>['sale'] & { count: number } {
  const { business } = useMember();
  const { lines = [], placeOfSupply = business.stateCode, ...typed } = useWatch<TypedInvoice>();
  const terms = {
    billDiscount: readableAmount.parse(typed.billDiscount),
    shipping: readableAmount.parse(typed.shipping),
    taxMode: taxModeFor(business, placeOfSupply),
  };
  return {
    ...terms,
    ...priceSale({ ...terms, lines: lines.map(readableLine) }),
    placeOfSupply,
    count: lines.length,
  };
}

function LiveTotals({ quote }: Quoted<string>): ReactElement {
  const typed = useTypedSale();
  return <SaleTotals sale={quote ?? typed} />;
}

function RunningTotal({ quote, isStale }: Quoted<string>): ReactElement {
  const { t } = useTranslation();
  const { count, total } = useTypedSale();
  return (
    <>
      {quote && <CreditWarning order={quote} />}
      <PinnedTotal label={t('itemCount', { count })} total={quote?.total ?? total} isStale={isStale} />
    </>
  );
}

export function BlankInvoiceScreen({ start }: { start: Partial<TypedInvoice> }): ReactElement {
  const { t } = useTranslation('invoices');
  const { business } = useMember();
  const can = useCan();
  const hasProducts = can(productApi.listProducts);
  const isCounterSale = can(counterSaleApi.createCounterSale) && !start.replacesInvoiceId;
  const write = useWrite();
  const showIssued = useShowIssued();
  const form = useSchemaForm(business.gstin ? withHsn : withoutHsn, {
    lines: hasProducts ? [] : [emptyLine(business)],
    fromStock: hasProducts,
    placeId: null,
    billDiscount: 0,
    shipping: 0,
    ...start,
    // TermsFields fills it in. As a starting value it would show again whenever the field is cleared.
    placeOfSupply: undefined,
  });
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useCustomer(customerId).data;
  const chosenPlace = customerId === start.customerId ? start.placeOfSupply : undefined;
  const values = useWatch({ control: form.control, disabled: !isCounterSale }) as TypedInvoice;
  const quoted = useSaleQuote(isCounterSale ? saleIn(values) : undefined);
  return (
    <FormScreen
      title={t('new')}
      form={form}
      startsTyped={isCounterSale && !!start.lines?.length}
      footer={<RunningTotal {...quoted} />}
      submitLabel={t('issue')}
      onSubmit={async (typed) => {
        const asked = isCounterSale && saleIn(form.getValues());
        showIssued(await (asked ? quoted.issue(asked) : write(invoiceApi.createInvoice, typed)));
      }}
    >
      <BeforeIssuing />
      <CustomerField name="customerId" />
      <LinesEditor quoted={isCounterSale ? quoted.figures : undefined} />
      <Card>
        <Row wrap gap="md" align="flex-start">
          <MoneyField grow name="billDiscount" label={t('billDiscount')} blank={0} />
          <MoneyField grow name="shipping" label={t('shipping')} blank={0} />
        </Row>
      </Card>
      <LiveTotals {...quoted} />
      <TermsFields customerId={customerId} usualPlace={chosenPlace ?? customer?.stateCode} />
    </FormScreen>
  );
}
