// An outlet on the map or, while it has no pin, the button that sets one from where the phone stands.
import { type Customer, customerApi } from '@pedhi/core/api/catalogue/customers';
import type { Point } from '@pedhi/core/rules/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { MapCard } from '@/src/components/map-card';
import { useToast } from '@/src/components/toast';
import { LocateButton } from './locate-button';
import { useQueuedWrite } from '@/src/sync/use-queue';

export function SetPinButton({ customer: { id, name } }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const queue = useQueuedWrite();
  const toast = useToast();

  async function setPin(point: Point): Promise<void> {
    await queue(
      customerApi.setCustomerPin,
      { id, ...point },
      { title: t('pin'), subtitle: name, dependsOn: [id] },
    );
    toast(t('pinSaved'));
  }

  return <LocateButton label={t('setPinHere')} onFound={setPin} />;
}

export function OutletPin({ customer }: { customer: Customer }): ReactElement | null {
  const { t } = useTranslation('customers');
  const { id, name, lat, lng, guest, archived } = customer;
  if (!useMember().business.apps.includes('distribution') || guest || archived) return null;
  if (lat === null || lng === null) return <SetPinButton customer={customer} />;
  return <MapCard label={t('pin')} pins={[{ id, title: name, lat, lng }]} />;
}
