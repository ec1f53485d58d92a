// The office's entries for one customer: a count, empties brought back, and a deposit taken or returned.
import { type Container, containerApi, DEPOSIT_METHODS, type Holder } from '@pedhi/core/api/field/containers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField, NumberField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';

interface EntryProps<Action> {
  action: Action;
  holder: Holder;
  kinds: Container[];
  onClose: () => void;
}

export type CountAction = 'setHolding' | 'takeEmpties';
export type DepositAction = 'taken' | 'returned';

function likeliest(holder: Holder, kinds: Container[]): { id: string; containerId: string | undefined } {
  return { id: holder.id, containerId: holder.holdings[0]?.containerId ?? kinds[0]?.id };
}

function figuresOf({ holdings }: Holder, containerId: string): { held: string; deposit: string } {
  const { held = 0, deposit = 0 } = holdings.find((holding) => holding.containerId === containerId) ?? {};
  return { held: formatQuantity(held), deposit: formatRupees(deposit) };
}

function KindField({ kinds }: { kinds: Container[] }): ReactElement {
  const { t } = useTranslation('containers');
  return (
    <ChoiceField
      name="containerId"
      label={t('container')}
      options={kinds.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

export function CountDialog({ action, holder, kinds, onClose }: EntryProps<CountAction>): ReactElement {
  const { t } = useTranslation(['containers', 'common']);
  const write = useWrite();
  const form = useSchemaForm(containerApi[action].input, likeliest(holder, kinds));
  const [containerId, count] = useWatch({ control: form.control, name: ['containerId', 'count'] });
  const held = holder.holdings.find((holding) => holding.containerId === containerId)?.held ?? 0;
  const holds = t('holds', figuresOf(holder, containerId));
  return (
    <FormDialog
      title={t(action)}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(values) => write(containerApi[action], values)}
      onClose={onClose}
    >
      <KindField kinds={kinds} />
      <NumberField
        name="count"
        label={t(`${action}.count`)}
        hint={holds}
        warning={
          action === 'takeEmpties' && count > Math.max(held, 0) ? `${holds}. ${t('moreThanHeld')}` : undefined
        }
        inputMode="numeric"
      />
      <TextField name="note" label={t('common:note')} optional />
    </FormDialog>
  );
}

export function DepositDialog({ action, holder, kinds, onClose }: EntryProps<DepositAction>): ReactElement {
  const { t } = useTranslation(['containers', 'common']);
  const write = useWrite();
  const form = useSchemaForm(containerApi.recordDeposit.input, {
    ...likeliest(holder, kinds),
    direction: action,
    method: 'cash',
  });
  const containerId = useWatch({ control: form.control, name: 'containerId' });
  const usual = formatRupees(kinds.find(({ id }) => id === containerId)?.deposit ?? 0);
  return (
    <FormDialog
      title={t(`deposit.${action}`)}
      message={t('depositHint')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(values) => write(containerApi.recordDeposit, values)}
      onClose={onClose}
    >
      <KindField kinds={kinds} />
      <MoneyField
        name="amount"
        label={t('common:amount')}
        hint={t('depositFacts', { usual, ...figuresOf(holder, containerId) })}
      />
      <ChoiceField
        name="method"
        label={t('method')}
        options={DEPOSIT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
      />
      <TextField name="note" label={t('common:note')} optional />
    </FormDialog>
  );
}
