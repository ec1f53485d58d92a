// The lines of a delivery note, worded alike on the screen and in what the outlet is sent.
import type { VanSale } from '@pedhi/core/api/field/van-sales';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/i18n/use-format';
import { useCopiedWork } from '@/src/sync/use-copy';

export function useNoteLines(): (sale: VanSale) => { label: string; value: string }[] {
  const { t } = useTranslation(['vans', 'containers', 'common']);
  const format = useFormat();
  const kinds = useCopiedWork('vans').data?.[0]?.containers ?? [];
  return ({ lines, swaps, total, collected, parts }) => {
    const goods = lines.map((line) => {
      const { name, qty, unit, unitPrice, discount } = line;
      const quantity = format.quantity(qty, unit);
      if (unitPrice === 0) return { label: `${name}, ${quantity}`, value: t('common:free') };
      const off = discount > 0 ? `, ${t('common:amountOff', { amount: formatRupees(discount) })}` : '';
      return {
        label: `${name}, ${quantity} × ${formatRupees(unitPrice)}${off}`,
        value: formatRupees(lineAmount(line)),
      };
    });
    const added = total - sumBy(lines, lineAmount);
    const amounts = [
      added !== 0 && { label: t('taxAndRounding'), amount: added },
      { label: t('common:total'), amount: total },
      ...parts.map(({ method, cheque, amount }) => ({
        label: t('paidBy', { method: t(`common:method.${cheque ? 'cheque' : method}`) }),
        amount,
      })),
      collected < total && { label: t('leftToPay'), amount: total - collected },
    ].flatMap((row) => (row ? { label: row.label, value: formatRupees(row.amount) } : []));
    const swapped = kinds.flatMap(({ containerId, name }) => {
      const swap = swaps.find((each) => each.containerId === containerId);
      return swap ? { label: name, value: t('containers:swapped', swap) } : [];
    });
    return [...goods, ...amounts, ...swapped];
  };
}
