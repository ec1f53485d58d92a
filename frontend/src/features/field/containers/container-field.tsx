// Chooses the returnable container that a product travels in. It shows only where containers are counted.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Field, useField } from '@/src/components/form/field';
import { Column, Row } from '@/src/components/layout';
import { ContainerDialog } from './container-dialog';
import { useCountsContainers } from '@/src/components/use-counts-containers';
import { useContainers } from './use-containers';

function ContainerChoice({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('containers');
  const { value = null, setValue, error } = useField<string>(name);
  const [adding, setAdding] = useState(false);
  const kinds = (useContainers().data ?? []).map((kind) => ({ value: kind.id, label: kind.name }));
  return (
    <Column gap="sm">
      <Field label={t('travelsIn')} hint={value ? t('travelsInHint') : undefined} error={error}>
        <Chips
          label={t('travelsIn')}
          options={[{ value: null, label: t('none') }, ...kinds]}
          value={value}
          onChange={setValue}
        />
      </Field>
      <Row>
        <Button compact kind="quiet" icon="add" label={t('newKind')} onPress={() => setAdding(true)} />
      </Row>
      {adding && <ContainerDialog onSaved={({ id }) => setValue(id)} onClose={() => setAdding(false)} />}
    </Column>
  );
}

export function ContainerField({ name }: { name: string }): ReactElement | null {
  return useCountsContainers() ? <ContainerChoice name={name} /> : null;
}
