// A quantity entered as cases and loose units.
import type { Product } from '@pedhi/core/api/products';
import { fromPacks, type Packs, toPacks } from '@pedhi/core/rules/packs';
import { isMeasured } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/src/components/form/field';
import { Row } from '@/src/components/layout';
import { QuantityStepper } from './quantity-stepper';

interface PackSteppersProps {
  product: Product;
  packSize: number;
  value: number;
  onChange: (qty: number) => void;
  invalid: boolean;
}

export function PackSteppers({
  product: { name, unit },
  packSize,
  value,
  onChange,
  invalid,
}: PackSteppersProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const [typed, setTyped] = useState<Packs>({ cases: 0, loose: 0 });
  // 30 loose stays as typed, rather than turning into a case and 6 under the thumb.
  const packs = Object.is(fromPacks(typed, packSize), value) ? typed : toPacks(value || 0, packSize);

  function change(part: Partial<Packs>): void {
    setTyped({ ...packs, ...part });
    onChange(fromPacks({ ...packs, ...part }, packSize));
  }

  return (
    <Row align="flex-end">
      <Field grow label={t('casesOf', { packSize })}>
        <QuantityStepper
          label={t('casesOfProduct', { name })}
          value={packs.cases}
          onChange={(cases) => change({ cases })}
          invalid={invalid}
        />
      </Field>
      <Field grow label={t(`common:unit.${unit}`)}>
        <QuantityStepper
          label={name}
          value={packs.loose}
          onChange={(loose) => change({ loose })}
          decimals={isMeasured(unit)}
          invalid={invalid}
        />
      </Field>
    </Row>
  );
}
