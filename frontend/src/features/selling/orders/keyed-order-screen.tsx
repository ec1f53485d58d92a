// A manager's order, typed or scanned at a computer. It is confirmed as it is saved, unless goods are short.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { documentApi } from '@pedhi/core/api/office/documents';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { lineAmount } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { usePrint } from '@/src/components/use-print';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import {
  type ChosenLine,
  chosenLines,
  type Fields,
  soundLines,
  useCommonFields,
  wantedOf,
} from '@/src/features/catalogue/keyed-bill/fields';
import { KeyedBillForm } from '@/src/features/catalogue/keyed-bill/keyed-bill-form';
import type { LineFigures } from '@/src/features/catalogue/keyed-bill/lines-table';
import { useTyping } from '@/src/features/catalogue/keyed-bill/use-typing';
import { useFormat } from '@/src/i18n/use-format';
import { CreditWarning } from './credit-warning';
import { DiscountField } from './discount-field';
import { pricingFor, type SheetLine } from './sheet-pricing';
import { batchQuestion, useBatchPrices } from './use-batch-prices';
import type { SheetStart } from './use-order-sheet';
import { useOrderTerms, useSchemeBook } from './use-order-terms';

const orderDetails = orderApi.createOrder.input.pick({
  billDiscount: true,
  billDiscountPercent: true,
  note: true,
});

const sheetLine = (line: ChosenLine): SheetLine & { key: number } => ({
  ...wantedOf(line),
  key: line.key,
  product: line.chosen,
});

interface KeyedOrderProps {
  customerId?: string;
  onFullForm: (start: SheetStart) => void;
}

export function KeyedOrderScreen({ customerId, onFullForm }: KeyedOrderProps): ReactElement {
  const { t } = useTranslation(['orders', 'keyedBill', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const print = usePrint();
  const format = useFormat();
  const { qty, rate, discount } = useCommonFields();
  const fields: Fields = { heading: [], cells: [qty, rate, discount] };
  const typing = useTyping(fields, customerApi.listCustomers, useCustomer(customerId).data);
  const bill = useStore(typing.bill);
  const customer = useCustomer(bill.party.chosen?.id).data;
  const form = useSchemaForm(orderDetails, { billDiscount: 0, billDiscountPercent: null, note: '' });
  const details = useWatch({ control: form.control });
  const terms = { terms: useOrderTerms(customer?.id), schemes: useSchemeBook(customer?.groupId) };
  const lines = soundLines(fields, bill.lines).map(sheetLine);
  const { batchPrices, isStale } = useBatchPrices(batchQuestion(customer?.id, lines));
  const pricing = pricingFor(business, customer?.stateCode ?? business.stateCode, { ...terms, batchPrices });
  const sale = pricing.price(lines, details);

  const figures = lines.flatMap((line): [number, LineFigures][] => {
    const parts = pricing.partsOf(line, lines);
    if (parts.length === 0) return [];
    const off = sumBy(parts, (part) => part.discount ?? 0);
    const { product } = line;
    const { free, names = [] } = pricing.benefits(lines).get(line) ?? {};
    const gift = free && (pricing.giftOf(free.productId) ?? product);
    const remarks = [
      ...names,
      gift && t('keyedBill:free', { qty: `${format.quantity(free.qty, gift.unit)} ${gift.name}` }),
      off > 0 && t('common:amountOff', { amount: formatRupees(off) }),
      line.qty > product.stock &&
        t('keyedBill:inStock', { qty: format.quantity(product.stock, product.unit) }),
    ];
    const rates = parts.map(({ unitPrice }) => formatRupees(unitPrice)).join(', ');
    return [[line.key, { rate: rates, amount: sumBy(parts, lineAmount), remarks }]];
  });

  return (
    <KeyedBillForm
      title={t('new')}
      partyLabel={t('common:customer')}
      saveLabel={t('keyedBill:confirmOrder')}
      typing={typing}
      fields={fields}
      figures={new Map(figures)}
      totals={sale}
      isStale={isStale}
      objection={sale.overDiscounted ? t('overDiscounted') : null}
      form={form}
      details={
        <>
          <DiscountField name="billDiscount" label={t('billDiscount')} />
          <TextField name="note" label={t('common:note')} optional />
        </>
      }
      onFullForm={(typed) =>
        onFullForm({
          values: { ...form.getValues(), customerId: typed.party.chosen?.id },
          lines: chosenLines(typed.lines).map(sheetLine),
        })
      }
      onSave={async (typed, checked) => {
        const {
          id,
          number,
          status,
          customerName,
          total,
          customerId: partyId,
        } = await write(orderApi.createOrder, {
          ...checked,
          customerId: typed.party.chosen?.id ?? '',
          lines: soundLines(fields, typed.lines).map(wantedOf),
          confirm: true,
        });
        const isHeld = status === 'draft';
        const words = t(isHeld ? 'keyedBill:leftDraft' : 'keyedBill:confirmedFor', {
          number,
          name: customerName,
        });
        return {
          words,
          isHeld,
          partyId,
          total,
          href: `/order/${id}`,
          print: isHeld ? undefined : () => print(documentApi.printPackingSlip, { id }),
        };
      }}
    >
      {customer && <CreditWarning order={{ customerId: customer.id, total: sale.total }} />}
    </KeyedBillForm>
  );
}
