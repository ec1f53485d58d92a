// The supplier's cylinders or crates that the business holds, and the empties sent back.
import { supplierApi, type SupplierEmpties } from '@pedhi/core/api/buying/suppliers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { NumberField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';

type Holding = SupplierEmpties['items'][number];

function EmptiesDialog({
  id,
  holding,
  onClose,
}: {
  id: string;
  holding: Holding;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const form = useSchemaForm(supplierApi.recordSupplierEmpties.input, {
    id,
    containerId: holding.containerId,
    kind: 'sent',
  });
  const kinds = (['sent', 'count'] as const).map((value) => ({ value, label: t(`empties.${value}`) }));
  return (
    <FormDialog
      title={holding.name}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(entry) => write(supplierApi.recordSupplierEmpties, entry)}
      onClose={onClose}
    >
      <ChoiceField name="kind" label={t('empties.what')} options={kinds} hint={t('empties.hint')} />
      <NumberField name="count" label={t('empties.howMany')} inputMode="numeric" />
    </FormDialog>
  );
}

export function SupplierEmptiesCard({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('purchases');
  const can = useCan();
  const enabled =
    useMember().business.tradeFeatures.includes('containers') && can(supplierApi.getSupplierEmpties);
  const items = useRead(supplierApi.getSupplierEmpties, { id }, { enabled }).data?.items ?? [];
  const [chosen, setChosen] = useState<Holding>();
  if (!enabled || items.length === 0) return null;
  return (
    <Section title={t('empties')}>
      {items.map((holding) => (
        <ListRow
          key={holding.containerId}
          icon="swap-horizontal"
          title={holding.name}
          subtitle={t('empties.record')}
          amount={String(Math.abs(holding.held))}
          amountCaption={t(holding.held < 0 ? 'empties.withThem' : 'empties.toSend')}
          onPress={() => setChosen(holding)}
        />
      ))}
      {chosen && <EmptiesDialog id={id} holding={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
