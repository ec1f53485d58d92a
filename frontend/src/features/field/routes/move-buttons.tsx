// Moves one outlet of a route form. It is pinned under the form, so it stays under the thumb while the outlet moves.
import type { RoutePlan, Stop } from '@pedhi/core/api/field/routes';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, IconButton } from '@/src/components/button';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { NumberField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';

interface PlaceDialogProps {
  name: string;
  last: number;
  onChoose: (place: number) => void;
  onClose: () => void;
}

function PlaceDialog({ name, last, onChoose, onClose }: PlaceDialogProps): ReactElement {
  const { t } = useTranslation('routes');
  const form = useSchemaForm(z.object({ place: z.int().min(1).max(last) }), {});
  return (
    <FormDialog
      title={name}
      confirmLabel={t('move')}
      form={form}
      onSubmit={({ place }) => onChoose(place)}
      onClose={onClose}
    >
      <ChoiceField
        quiet
        name="place"
        label={t('moveTo')}
        options={[
          { value: 1, label: t('moveFirst') },
          { value: last, label: t('moveLast') },
        ]}
      />
      <NumberField name="place" label={t('place')} inputMode="numeric" autoFocus />
    </FormDialog>
  );
}

export function MoveButtons({ stop: { id, name } }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation('routes');
  const { setValue } = useFormContext<RoutePlan>();
  const ids = useWatch<RoutePlan, 'customerIds'>({ name: 'customerIds' });
  const [asking, setAsking] = useState(false);
  const index = ids.indexOf(id);
  if (index < 0) return null;
  const others = ids.filter((other) => other !== id);
  const change = (next: string[]): void => setValue('customerIds', next, { shouldDirty: true });
  const moveTo = (to: number): void => change([...others.slice(0, to), id, ...others.slice(to)]);
  return (
    <>
      <Text type="value" role="status" numberOfLines={1}>
        {t('placeOf', { place: index + 1, last: ids.length, name })}
      </Text>
      <Row wrap>
        <IconButton
          icon="arrow-up"
          label={t('moveUp')}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown')}
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        />
        <Button
          grow
          compact
          kind="quiet"
          label={t('moveTo')}
          disabled={others.length === 0}
          onPress={() => setAsking(true)}
        />
        <IconButton kind="danger" icon="trash-outline" label={t('takeOff')} onPress={() => change(others)} />
      </Row>
      {asking && (
        <PlaceDialog
          name={name}
          last={ids.length}
          onChoose={(place) => moveTo(place - 1)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
