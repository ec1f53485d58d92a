// A customer's opening dues, terms of credit and email, each for those who may set it.
import { parseRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCan, useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { MoneyField, NumberField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { Column } from '@/src/components/layout';

/** A phone's number pad has no minus sign, so the direction is a choice of its own. */
export function OpeningDuesField({
  sides,
  hint,
}: {
  sides: [owed: string, ahead: string];
  hint: string;
}): ReactElement {
  const { t } = useTranslation('customers');
  const form = useFormContext<{ openingDues: number }>();
  const [sign, setSign] = useState(form.getValues('openingDues') < 0 ? -1 : 1);

  function turn(next: number): void {
    form.setValue('openingDues', next * Math.abs(form.getValues('openingDues')) || 0, { shouldDirty: true });
    setSign(next);
  }

  return (
    <Column gap="xs">
      <Chips
        label={t('openingSide')}
        options={[
          { value: 1, label: sides[0] },
          { value: -1, label: sides[1] },
        ]}
        value={sign}
        onChange={turn}
      />
      <MoneyField
        name="openingDues"
        label={t(sign > 0 ? 'openingDues' : 'openingAdvance')}
        hint={hint}
        blank={0}
        parse={(text) => (sign > 0 ? parseRupees(text) : 0 - Math.abs(parseRupees(text)))}
        show={(paise) => String(Math.abs(paise) / 100)}
      />
    </Column>
  );
}

export function AccountFields(): ReactElement | null {
  const { t } = useTranslation('customers');
  const can = useCan();
  const setsDues = can('payments.manage');
  const setsLimit = useMember().business.tradeFeatures.includes('credit_limits');
  if (!can('customers.manage')) return null;
  return (
    <Section title={t('account')}>
      <Card>
        {setsDues && (
          <OpeningDuesField sides={[t('theyOwe'), t('theyPaidAhead')]} hint={t('openingDuesHint')} />
        )}
        <NumberField
          name="creditDays"
          label={t('creditDays')}
          hint={t('creditDaysHint')}
          optional
          inputMode="numeric"
        />
        {setsLimit && (
          <MoneyField name="creditLimit" label={t('creditLimit')} hint={t('creditLimitHint')} optional />
        )}
        <TextField
          name="email"
          label={t('email')}
          hint={t('emailHint')}
          optional
          inputMode="email"
          autoCapitalize="none"
        />
      </Card>
    </Section>
  );
}
