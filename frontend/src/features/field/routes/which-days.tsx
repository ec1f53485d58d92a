// Whether a change to a repeating route is for one day or for the later ones too.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { Field } from '@/src/components/form/field';

export function WhichDays({
  later,
  onChange,
}: {
  later: boolean;
  onChange: (later: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('routes');
  const options = [
    { value: false, label: t('thisDay') },
    { value: true, label: t('laterDays') },
  ];
  return (
    <Field label={t('whichDays')}>
      <Chips label={t('whichDays')} options={options} value={later} onChange={onChange} />
    </Field>
  );
}
