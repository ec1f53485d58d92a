// Loads a van for a salesperson, which issues its challan.
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as field from '@pedhi/core/api/fields';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { FilledIn, LotSheet, typedLots, typedQuantities } from '@/src/features/catalogue/stock/lot-sheet';
import { PlaceField, usePlaces } from '@/src/features/catalogue/stock/places';
import { StaffField } from '@/src/features/team/members/staff-field';

const load = vanApi.loadVan.input
  .omit({ lines: true })
  .extend({ fromPlaceId: field.id, typed: typedQuantities });

/** Given a van and its salesperson, it adds to their trip. */
export function LoadVanScreen({
  vanId,
  salespersonId,
}: {
  vanId?: string;
  salespersonId?: string;
}): ReactElement {
  const { t } = useTranslation(['vans', 'stock', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const places = usePlaces();
  const form = useSchemaForm(load, { vanId, salespersonId, fromPlaceId: business.id, typed: {} });
  const fromPlaceId = useWatch({ control: form.control, name: 'fromPlaceId' });
  return (
    <FormScreen
      title={t(vanId ? 'loadMore' : 'loadTitle')}
      submitLabel={t('issueChallan')}
      footer={<FilledIn placeId={fromPlaceId} />}
      form={form}
      onSubmit={async ({ typed, ...trip }) => {
        const lines = typedLots(typed, trip.fromPlaceId).filter(({ qty }) => qty > 0);
        const { tripId, number } = await write(vanApi.loadVan, { ...trip, lines });
        toast(t('loadedOn', { number }));
        if (vanId) goBack();
        else router.replace(`/van-trip/${tripId}`);
      }}
    >
      <Card>
        {places.some(({ kind }) => kind === 'van') ? (
          <PlaceField name="vanId" kind="van" label={t('van')} hint={vanId ? undefined : t('loadHint')} />
        ) : (
          <Button kind="second" icon="add" label={t('noVan')} onPress={() => router.push('/godowns')} />
        )}
        <StaffField name="salespersonId" work="duty.work" label={t('common:role.salesperson')} />
        {places.filter(({ kind }) => kind === 'godown').length > 1 && (
          <PlaceField name="fromPlaceId" kind="godown" label={t('stock:from')} />
        )}
        <TextField name="vehicleNumber" label={t('vehicleNumber')} autoCapitalize="characters" optional />
      </Card>
      <LotSheet placeId={fromPlaceId} onlySaleable />
    </FormScreen>
  );
}
