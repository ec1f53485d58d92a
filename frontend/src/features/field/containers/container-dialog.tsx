// Adds a kind of container, or edits one.
import { type Container, containerApi } from '@pedhi/core/api/field/containers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import type { Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';

interface ContainerDialogProps {
  container?: Container & Versioned;
  onSaved?: (container: Container) => void;
  onClose: () => void;
}

export function ContainerDialog({ container, onSaved, onClose }: ContainerDialogProps): ReactElement {
  const { t } = useTranslation(['containers', 'common']);
  const write = useWrite();
  const form = useSchemaForm(containerApi.createContainer.input, container ?? { deposit: 0 });
  async function save(values: Omit<Container, 'id'>, version?: number): Promise<void> {
    const saved = await (container
      ? write(containerApi.updateContainer, { ...values, id: container.id, version })
      : write(containerApi.createContainer, values));
    onSaved?.(saved);
  }
  return (
    <FormDialog
      title={t(container ? 'editKind' : 'newKind')}
      confirmLabel={t('common:save')}
      form={form}
      editing={container}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField name="name" label={t('common:name')} hint={t('kindExample')} />
      <MoneyField name="deposit" label={t('usualDeposit')} blank={0} optional />
    </FormDialog>
  );
}
