// The GST rates that a business's forms offer: the usual ones a tap away, and any other by typing it.
import * as field from '@pedhi/core/api/fields';
import { DEFAULT_GST_RATES } from '@pedhi/core/rules/pricing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { ManyChoicesField } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';
import { FormDialog } from '@/src/components/form/form-dialog';
import { NumberField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Text } from '@/src/components/text';

const GEM_AND_GOLD_RATES = [0.25, 3];
const oneRate = z.object({ rate: field.gstRate });

function RateDialog({
  onAdd,
  onClose,
}: {
  onAdd: (rate: number) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['businesses', 'common']);
  const form = useSchemaForm(oneRate, {});
  return (
    <FormDialog
      title={t('otherRate')}
      confirmLabel={t('common:add')}
      form={form}
      onSubmit={({ rate }) => onAdd(rate)}
      onClose={onClose}
    >
      <NumberField name="rate" label={t('rate')} after={<Text ink="faint">%</Text>} autoFocus />
    </FormDialog>
  );
}

export function GstRatesField({ saved }: { saved: number[] }): ReactElement {
  const { t } = useTranslation('businesses');
  const { value, setValue } = useField<number[]>('gstRates');
  const [adding, setAdding] = useState(false);
  const chosen = value ?? [];
  const options = [...new Set([...DEFAULT_GST_RATES, ...GEM_AND_GOLD_RATES, ...saved, ...chosen])]
    .sort((a, b) => a - b)
    .map((rate) => ({ value: rate, label: `${rate}%` }));
  return (
    <>
      <ManyChoicesField name="gstRates" label={t('gstRates')} hint={t('gstRatesHint')} options={options} />
      <Button compact kind="quiet" icon="add" label={t('otherRate')} onPress={() => setAdding(true)} />
      {adding && (
        <RateDialog
          onAdd={(rate) => setValue([...new Set([...chosen, rate])])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
