// Finishes a van's sale with the money taken and the empties. It goes through the queue, so it needs no signal.
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { MAX_CONTAINERS } from '@pedhi/core/rules/containers';
import { type Count, swapsAt, usualCounts } from '@pedhi/core/rules/doorstep';
import { formatRupees } from '@pedhi/core/rules/money';
import { doorParts } from '@pedhi/core/rules/payment-parts';
import { unitPriceWithTax } from '@pedhi/core/rules/stock-lots';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMember } from '@/src/auth/use-session';
import { Chip } from '@/src/components/chips';
import { Field } from '@/src/components/form/field';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { doorMoney, DoorWayFields, toDoorMoney } from '@/src/features/billing/payments/door-money';
import { QuantityStepper } from '@/src/features/selling/orders/quantity-stepper';
import type { SheetSale, SoldLine } from '@/src/features/selling/orders/sheet-pricing';
import { today } from '@/src/i18n/use-format';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useCopiedProductLookup } from '@/src/sync/use-copy';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { useNoteLines } from './delivery-note';
import type { PhoneSale, PhoneVan } from './use-own-van';

interface TakeMoneyProps {
  sale: SheetSale;
  outlet: PhoneOutlet;
  van: PhoneVan;
  onSold: (id: string) => void;
  onClose: () => void;
}

/** Paid and free goods together. */
export function goodsHandedOver({ lines, freeLines = [] }: SheetSale): (SoldLine & { soldAt: number })[] {
  return [
    ...lines.map((line) => ({ ...line, soldAt: unitPriceWithTax(line) })),
    ...freeLines.map((line) => ({ ...line, soldAt: 0 })),
  ];
}

function nextNoteNumber({ number, sales }: PhoneVan): string {
  const used = sales.map(({ noteNumber }) => Number(noteNumber.slice(number.length + 1)) || 0);
  return `${number}-${Math.max(0, ...used) + 1}`;
}

export function TakeMoneyDialog({ sale, outlet, van, onSold, onClose }: TakeMoneyProps): ReactElement {
  const { t } = useTranslation(['vans', 'deliveries', 'common']);
  const { tradeFeatures } = useMember().business;
  const queue = useQueuedWrite();
  const noteLines = useNoteLines();
  const lookUp = useCopiedProductLookup().data;
  const { total } = sale;
  const form = useSchemaForm(doorMoney, { collected: total, way: 'cash', chequeDate: today() });
  const collected = useWatch({ control: form.control, name: 'collected' });
  const [counted, setCounted] = useState<Partial<Count>[]>([]);

  const goods = goodsHandedOver(sale);
  const packed = goods.map(({ productId, unit, qty }) => {
    const { containerId = null, packSize = null } = lookUp?.(productId) ?? {};
    return { containerId, packSize, unit, qty, refusedQty: 0 };
  });
  const fulls = swapsAt(packed);
  const kinds = van.containers.filter((kind) =>
    fulls.some(({ containerId }) => containerId === kind.containerId),
  );
  // The phone does not know what the outlet holds, so an empty is expected for each full.
  const swaps = usualCounts(
    { lines: packed, containers: kinds.map((kind) => ({ ...kind, held: Infinity })) },
    counted,
  );
  const allDue = total + Math.max(outlet.balance, 0);
  const limit = tradeFeatures.includes('credit_limits') ? (outlet.creditLimit ?? Infinity) : Infinity;
  const overLimit = collected < total ? outlet.balance + outlet.unbilled + total - collected - limit : 0;

  async function finish(values: z.output<typeof doorMoney>): Promise<void> {
    const taken = toDoorMoney(values);
    const customerId = outlet.id;
    const facts = {
      ...taken,
      id: randomUUID(),
      tripId: van.tripId,
      noteNumber: nextNoteNumber(van),
      customerId,
      swaps,
      at: new Date().toISOString(),
    };
    const shown: PhoneSale = {
      ...facts,
      customerName: outlet.name,
      parts: doorParts(taken),
      lines: goods.map(({ productId, batchId, soldAt, name, unit, qty, unitPrice, discount = 0 }) => ({
        productId,
        batchId,
        soldAt,
        name,
        unit,
        qty,
        unitPrice,
        discount,
      })),
      total,
      usualTotal: total,
      invoiceNumber: null,
      late: false,
    };
    const lines = sale.lines.map(({ productId, batchId, qty, unitPrice, priceIncludesTax }) => ({
      productId,
      batchId,
      qty,
      unitPrice,
      priceIncludesTax,
    }));
    await queue(
      vanApi.sellFromVan,
      { ...facts, lines, schemes: sale.grants },
      {
        title: t('sale'),
        subtitle: outlet.name,
        details: [facts.noteNumber, ...noteLines(shown).map(({ label, value }) => `${label}: ${value}`)].join(
          '\n',
        ),
        dependsOn: [customerId],
        shown,
        ...(taken.collected > 0 && { amount: taken.collected, money: { customerId, method: taken.method } }),
      },
    );
    onSold(facts.id);
  }

  function countEmpties(containerId: string, typed: number): void {
    const others = counted.filter((count) => count.containerId !== containerId);
    setCounted([
      ...others,
      { containerId, empties: Math.min(Math.max(Math.floor(typed || 0), 0), MAX_CONTAINERS) },
    ]);
  }

  const amountChip = (label: string, amount: number): ReactElement => (
    <Chip
      label={label}
      chosen={collected === amount}
      onPress={() => form.setValue('collected', collected === amount ? total : amount)}
    />
  );
  const warning =
    collected > allDue
      ? t('deliveries:excessWarning', { excess: formatRupees(collected - allDue) })
      : overLimit > 0
        ? t('overLimit', { amount: formatRupees(overLimit) })
        : undefined;
  return (
    <FormDialog
      title={outlet.name}
      confirmLabel={t('finishSale')}
      form={form}
      onSubmit={finish}
      onClose={onClose}
    >
      <MoneyField
        name="collected"
        label={t('deliveries:amountCollected')}
        blank={0}
        hint={t('totalIs', { amount: formatRupees(total) })}
        warning={warning}
      />
      <Row wrap>
        {amountChip(t('onCredit'), 0)}
        {allDue > total &&
          amountChip(t('deliveries:withEarlierDues', { amount: formatRupees(allDue) }), allDue)}
      </Row>
      <DoorWayFields collected={collected} payer={`${nextNoteNumber(van)} ${outlet.name}`} />
      {kinds.map(({ containerId, name }, index) => (
        <Field key={containerId} label={t('emptiesOf', { name })}>
          <QuantityStepper
            label={t('emptiesOf', { name })}
            value={swaps[index]?.empties ?? 0}
            onChange={(typed) => countEmpties(containerId, typed)}
          />
        </Field>
      ))}
    </FormDialog>
  );
}
