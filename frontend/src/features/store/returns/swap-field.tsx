// Chooses the size or colour that one line is exchanged for.
import type { Returnable } from '@pedhi/core/api/store/returns';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/src/components/form/picker-fields';

/** Words what an exchange costs the customer. */
export function useDifferenceWords(): (paise: number) => string {
  const { t } = useTranslation('returns');
  return (paise) =>
    paise === 0
      ? t('samePrice')
      : t(paise > 0 ? 'paysMore' : 'getsBack', { amount: formatRupees(Math.abs(paise)) });
}

export function SwapField({ name, line }: { name: string; line: Returnable['lines'][number] }): ReactElement {
  const { t } = useTranslation('returns');
  const words = useDifferenceWords();
  const inStock = line.swaps.filter(({ stock }) => stock > 0);
  return (
    <SelectField
      name={name}
      icon="swap-horizontal"
      label={t('inPlaceOf', { name: line.name })}
      hint={inStock.length < line.swaps.length ? t('soldOutLeftOut') : undefined}
      options={[
        { value: line.productId, label: t('sameAgain') },
        ...inStock.map(({ productId, label, extra }) => ({
          value: productId,
          label: `${label} · ${words(extra)}`,
        })),
      ]}
    />
  );
}
