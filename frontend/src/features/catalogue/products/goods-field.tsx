// A quantity of one product: as cases and loose units where it is sold by the case, else as one number.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { fromPacks, type Packs, toPacks } from '@pedhi/core/rules/packs';
import { isMeasured } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Field, type FieldProps, useField } from '@/src/components/form/field';
import { NumberBox, QuantityField } from '@/src/components/form/number-fields';
import { Column, Row, useShareOfRow } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

interface GoodsFieldProps extends Pick<FieldProps, 'name' | 'label' | 'hint' | 'warning'> {
  product: Pick<Product, 'name' | 'unit' | 'packSize'>;
  blank?: 0;
  autoFocus?: boolean;
}

type Typed = Record<keyof Packs, number | null>;

function CasesField({
  name,
  label,
  hint,
  warning,
  product,
  packSize,
  blank,
  autoFocus,
}: GoodsFieldProps & { packSize: number }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const share = useShareOfRow();
  const { unit } = product;
  const { value, setValue, error, attach } = useField<number>(name);
  // The boxes keep what was typed: 30 loose does not turn into a case and 6.
  const [typed, setTyped] = useState<Typed>(() => {
    const { cases, loose } = toPacks(value ?? 0, packSize);
    return { cases: cases || null, loose: loose || null };
  });

  function change(next: Typed): void {
    setTyped(next);
    const empty = next.cases === null && next.loose === null;
    setValue(
      empty ? (blank ?? null) : fromPacks({ cases: next.cases ?? 0, loose: next.loose ?? 0 }, packSize),
    );
  }

  const total = value ? t('casesInAll', { packSize, quantity: format.quantity(value, unit) }) : undefined;
  return (
    <Field
      label={label}
      hint={[total ?? t('casesOf', { packSize }), hint].filter(Boolean).join(' · ')}
      warning={warning && total ? `${total} · ${warning}` : warning}
      error={error}
    >
      <Row wrap>
        <Column style={share}>
          <NumberBox
            label={t('casesOfProduct', { name: product.name })}
            after={<Text ink="faint">{t('casesUnit')}</Text>}
            inputMode="numeric"
            ref={attach}
            value={typed.cases}
            onChange={(cases) => change({ ...typed, cases })}
            invalid={!!error}
            autoFocus={autoFocus}
          />
        </Column>
        <Column style={share}>
          <NumberBox
            label={label}
            after={<Text ink="faint">{t(`common:units.${unit}`, { count: 2 })}</Text>}
            inputMode={isMeasured(unit) ? 'decimal' : 'numeric'}
            value={typed.loose}
            onChange={(loose) => change({ ...typed, loose })}
            invalid={!!error}
          />
        </Column>
      </Row>
    </Field>
  );
}

export function GoodsField({ product, ...field }: GoodsFieldProps): ReactElement {
  const { unit, packSize } = product;
  const sellsCases = useMember().business.tradeFeatures.includes('packs');
  return sellsCases && packSize ? (
    <CasesField {...field} product={product} packSize={packSize} />
  ) : (
    <QuantityField {...field} unit={unit} />
  );
}
