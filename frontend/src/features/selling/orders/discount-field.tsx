// A discount in rupees or in percent. The form keeps both, and the one not in use is empty.
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { MoneyField, PercentField } from '@/src/components/form/number-fields';
import { Column } from '@/src/components/layout';

export function DiscountField({
  name,
  ...field
}: {
  name: 'discount' | 'billDiscount' | `lines.${number}.discount`;
  label: string;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation('schemes');
  const form = useFormContext();
  const percentName = `${name}Percent`;
  const [inPercent, setInPercent] = useState(!!form.getValues(percentName));

  function choose(next: boolean): void {
    if (next) form.setValue(name, 0, { shouldDirty: true });
    else form.setValue(percentName, null, { shouldDirty: true });
    setInPercent(next);
  }

  return (
    <Column gap="xs">
      {inPercent ? (
        <PercentField name={percentName} {...field} />
      ) : (
        <MoneyField name={name} {...field} blank={0} maxLength={14} />
      )}
      <Chips
        label={t('offIn')}
        options={[
          { value: false, label: t('inRupees') },
          { value: true, label: t('inPercent') },
        ]}
        value={inPercent}
        onChange={choose}
      />
    </Column>
  );
}
