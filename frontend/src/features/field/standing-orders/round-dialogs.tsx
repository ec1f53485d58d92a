// The three questions of a round: what came from the dairy, who drives, and when drafts are made.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import * as field from '@pedhi/core/api/fields';
import { type Round, standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addMinutes, clockTimeOf, formatTime, startOfDay } from '@pedhi/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { SelectField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useLineWords, type Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { StaffField } from '@/src/features/team/members/staff-field';
import { usePriceChange } from '@/src/features/selling/orders/use-price-change';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { today } from '@/src/i18n/use-format';

interface RoundDialogProps {
  round: Round & Versioned;
  onClose: () => void;
}

// A product that did not come is left at 0.
const arrivals = z.object({
  lines: z.array(z.object({ productId: field.id, qty: field.level })),
  note: field.note,
  supplierId: field.id.optional(),
});
type Arrivals = z.output<typeof arrivals>;
// Goods are tied to their supplier, so that the bill does not put them in stock again.
const arrivalsToBill = arrivals.extend({ supplierId: field.id });

export function ReceiveDialog({ round, onClose }: RoundDialogProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const write = useWrite();
  const toast = useToast();
  const buys = useMember().business.tradeFeatures.includes('buying');
  const schema: z.ZodType<Arrivals, z.input<typeof arrivals>> = buys ? arrivalsToBill : arrivals;
  const form = useSchemaForm(schema, {
    lines: round.goods.map(({ productId, toOrder }) => ({ productId, qty: toOrder })),
  });

  async function receive({ lines, note, supplierId }: Arrivals): Promise<void> {
    const arrived = lines.filter(({ qty }) => qty > 0);
    if (arrived.length === 0) return;
    if (supplierId) await write(goodsReceiptApi.createGoodsReceipt, { supplierId, lines: arrived, note });
    else await write(stockApi.receiveGoods, { lines: arrived, note });
    toast(t('received'));
  }

  return (
    <FormDialog
      title={t('receive')}
      message={t('receiveMessage')}
      confirmLabel={t('addToStock')}
      form={form}
      onSubmit={receive}
      onClose={onClose}
    >
      {buys && <SupplierField />}
      {form.getValues('lines').map(({ productId }, index) => {
        const goods = round.goods.find((item) => item.productId === productId);
        return (
          goods && (
            <GoodsField
              key={productId}
              name={`lines.${index}.qty`}
              label={goods.name}
              product={goods}
              blank={0}
            />
          )
        );
      })}
      <TextField name="note" label={t('dairyNote')} optional />
    </FormDialog>
  );
}

export function PriceChanges({ round: { priceChanges } }: { round: Round }): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const priceChange = usePriceChange();
  if (priceChanges.length === 0) return null;
  return (
    <Notice tone="warning" title={t('pricesChanged')}>
      {priceChanges.map(({ name, was, now, wasWithTax, drafts, confirmed }, index) => (
        <Text key={index}>
          {[
            t('priceNow', { name, ...priceChange(was, now, wasWithTax) }),
            drafts > 0 && t('draftsAtOldPrice', { count: drafts }),
            confirmed > 0 && t('confirmedAtOldPrice', { count: confirmed }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      ))}
    </Notice>
  );
}

export function ConfirmRoundDialog({
  round,
  onDone,
  onClose,
}: RoundDialogProps & { onDone: (result: BulkResult) => void }): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const write = useWrite();
  const wordLines = useLineWords();
  const form = useSchemaForm(standingOrderApi.confirmRound.input, { day: round.day });
  return (
    <FormDialog
      title={t('confirmTitle', { count: round.drafts + round.unscheduled })}
      message={t('confirmMessage')}
      confirmLabel={t('confirmAll')}
      form={form}
      editing={round}
      onChangedMeanwhile={({ goods }) => [wordLines(t('common:goodsOfDay'), goods)]}
      onSubmit={async (values, version) =>
        onDone(await write(standingOrderApi.confirmRound, { ...values, version }))
      }
      onClose={onClose}
    >
      {round.goods.some(({ toOrder }) => toOrder > 0) && <Notice tone="warning" message={t('willBeShort')} />}
      <PriceChanges round={round} />
      {round.priceChanges.some(({ drafts }) => drafts > 0) && (
        <SwitchField name="keepPrices" label={t('keepPrices')} hint={t('keepPricesHint')} />
      )}
      <StaffField
        name="assignedTo"
        label={t('standIn')}
        hint={t('standInHint')}
        work="deliveries.work"
        optional
      />
    </FormDialog>
  );
}

export function formatCutOff(cutOff: string): string {
  const [hours = 0, minutes = 0] = cutOff.split(':').map(Number);
  return formatTime(addMinutes(startOfDay(today()), hours * 60 + minutes));
}

export function CutOffDialog({ round: { cutOff }, onClose }: RoundDialogProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const write = useWrite();
  const form = useSchemaForm(standingOrderApi.setCutOff.input, { cutOff });
  const halfHours = Array.from({ length: 48 }, (_, step) =>
    clockTimeOf(addMinutes(startOfDay(today()), step * 30)),
  );
  const options = [...new Set([...halfHours, cutOff])]
    .sort()
    .map((value) => ({ value, label: formatCutOff(value) }));
  return (
    <FormDialog
      title={t('cutOff')}
      message={t('cutOffMessage')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(values) => write(standingOrderApi.setCutOff, values)}
      onClose={onClose}
    >
      <SelectField name="cutOff" label={t('time')} icon="time-outline" options={options} />
    </FormDialog>
  );
}
