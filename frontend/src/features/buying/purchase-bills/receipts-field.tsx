// Says which goods receipts a bill is for. Ticking one brings in those of its products that the bill lacks.
import { useQuery } from '@tanstack/react-query';
import { type GoodsReceipt, goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import type { LastCost, PurchaseBill } from '@pedhi/core/api/buying/purchase-bills';
import { beyondReceived } from '@pedhi/core/rules/purchase-goods';
import { addQuantities } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useList } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Field, useField } from '@/src/components/form/field';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import type { TypedGoods } from '@/src/features/buying/goods-receipts/goods-editor';
import { useFormat } from '@/src/i18n/use-format';
import { atLastCost, type TypedBill } from './bill-form';
import { useAction } from '@/src/components/use-action';

interface ReceiptsFieldProps {
  supplierId: string;
  /** Those that a saved bill has, or that the form was opened from. */
  own: PurchaseBill['receipts'];
  lastCosts: LastCost[] | undefined;
  /** A keyed bill keeps its lines outside the form, and a tick adds none to them. */
  keyedLines?: TypedBill['lines'];
}

/** Warns where the bill has more than came, since the rest goes into stock with it. */
function ExtraNotice({
  received,
  keyedLines,
}: {
  received: TypedGoods[];
  keyedLines?: TypedBill['lines'];
}): ReactElement | null {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const lines = useWatch<TypedBill, 'lines'>({ name: 'lines' });
  const billed = (keyedLines ?? lines).map((line) => ({
    ...line,
    qty: addQuantities(line.qty || 0, line.freeQty || 0),
  }));
  const extra = beyondReceived(billed, received).extra.map(
    (line) => `${format.quantity(line.qty, line.unit)} ${line.description}`,
  );
  return extra.length > 0 ? (
    <Notice
      tone="warning"
      message={t('beyondReceived', { goods: extra.slice(0, 5).join(', ') + (extra.length > 5 ? '…' : '') })}
    />
  ) : null;
}

export function ReceiptsField({
  supplierId,
  own,
  lastCosts,
  keyedLines,
}: ReceiptsFieldProps): ReactElement | null {
  const { t } = useTranslation('purchases');
  const api = useApi();
  const format = useFormat();
  const form = useFormContext<TypedBill>();
  const { value, error } = useField<string[]>('receiptIds');
  const chosen = value ?? [];
  const waiting =
    useList(goodsReceiptApi.listGoodsReceipts, { supplierId, unbilled: true, limit: 100 }).data ?? [];
  const offered = [...own, ...waiting.filter(({ id }) => !own.some((receipt) => receipt.id === id))];
  const read = (id: string): Promise<GoodsReceipt> => api.call(goodsReceiptApi.getGoodsReceipt, { id });
  const { data: received } = useQuery({
    queryKey: [useMember().business.id, 'receiptsOfBill', chosen],
    queryFn: async () => (await Promise.all(chosen.map(read))).flatMap(({ lines }) => lines),
    gcTime: 0,
  });
  const choose = (ids: string[] | undefined): void =>
    form.setValue('receiptIds', ids, { shouldDirty: true, shouldValidate: true });

  async function toggle(id: string): Promise<void> {
    if (chosen.includes(id)) return choose(chosen.filter((other) => other !== id));
    if (keyedLines) return choose([...chosen, id]);
    const { lines } = await read(id);
    const typed = form.getValues('lines');
    // What the bill has beyond the receipts ticked so far may be these very goods.
    const { extra } = beyondReceived(
      typed.map((line) => ({ ...line, qty: addQuantities(line.qty || 0, line.freeQty || 0) })),
      received ?? [],
    );
    const lacking = beyondReceived(extra, lines).unbilled.map((line) => atLastCost(line, lastCosts));
    form.setValue('lines', [...typed, ...lacking], { shouldDirty: true });
    choose([...chosen, id]);
  }

  if (offered.length === 0 && !error) return null;
  return (
    <Field label={t('whichReceipts')} hint={t('whichReceiptsHint')} error={error}>
      {offered.map(({ id, number, date }) => (
        <ReceiptChoice
          key={id}
          title={number}
          subtitle={format.day(date)}
          checked={chosen.includes(id)}
          onToggle={() => toggle(id)}
        />
      ))}
      <ListRow title={t('goodsAreNew')} checked={value?.length === 0} onPress={() => choose([])} />
      {chosen.length > 0 && received && <ExtraNotice received={received} keyedLines={keyedLines} />}
    </Field>
  );
}

function ReceiptChoice({ onToggle, ...row }: ListRowProps & { onToggle: () => Promise<void> }): ReactElement {
  return <ListRow {...row} onPress={useAction(onToggle).run} />;
}
