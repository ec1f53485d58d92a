// Moves goods from one godown or van to another.
import * as field from '@pedhi/core/api/fields';
import { ANOTHER_PLACE, godownApi, SOME_LINES } from '@pedhi/core/api/catalogue/godowns';
import { problem } from '@pedhi/core/api/problems';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { FilledIn, LotSheet, typedLots, typedQuantities } from './lot-sheet';
import { PlaceField } from './places';

const transfer = z
  .object({ fromPlaceId: field.id, toPlaceId: field.id, note: field.note, typed: typedQuantities })
  .refine(({ fromPlaceId, toPlaceId }) => fromPlaceId !== toPlaceId, problem(ANOTHER_PLACE, 'toPlaceId'))
  .refine(
    ({ typed, fromPlaceId }) => typedLots(typed, fromPlaceId).some(({ qty }) => qty > 0),
    problem(SOME_LINES, 'lines'),
  );

export function TransferScreen({ placeId }: { placeId?: string }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(transfer, { fromPlaceId: placeId ?? business.id, typed: {} });
  const fromPlaceId = useWatch({ control: form.control, name: 'fromPlaceId' });
  return (
    <FormScreen
      title={t('transferTitle')}
      subtitle={t('transferHint')}
      submitLabel={t('transfer')}
      footer={<FilledIn placeId={fromPlaceId} />}
      form={form}
      onSubmit={async ({ typed, ...route }) => {
        const lines = typedLots(typed, route.fromPlaceId).filter(({ qty }) => qty > 0);
        await write(godownApi.transferStock, { ...route, lines });
        toast(t('transferred'));
        goBack();
      }}
    >
      <Card>
        <PlaceField name="fromPlaceId" label={t('from')} />
        <PlaceField name="toPlaceId" label={t('to')} />
        <TextField name="note" label={t('common:note')} optional />
      </Card>
      <LotSheet placeId={fromPlaceId} />
    </FormScreen>
  );
}
