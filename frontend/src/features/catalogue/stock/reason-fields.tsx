// The reason for a change to stock: one of the usual ones, or typed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { TextField } from '@/src/components/form/text-field';

export function ReasonFields({ usual }: { usual: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="reason"
        label={t('usualReasons')}
        quiet
        options={usual.map((label) => ({ value: label, label }))}
      />
      <TextField name="reason" label={t('reason')} />
    </>
  );
}
