// Rings the customer, or shows their pin in the phone's own maps app.
import type { Delivery } from '@pedhi/core/api/delivery-records';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/src/components/button';
import { CallButton } from '@/src/components/call-button';

export function ContactButtons({
  place,
  iconOnly,
}: {
  place: Delivery['place'];
  iconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation('deliveries');
  const { name, phone, lat, lng } = place;
  const pinUrl = Platform.select({
    ios: `maps:?ll=${lat},${lng}&q=${encodeURIComponent(name)}`,
    default: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
  return (
    <>
      <CallButton name={name} phone={phone} iconOnly={iconOnly} />
      {lat !== null && lng !== null && (
        <Button
          compact
          kind="quiet"
          iconOnly={iconOnly}
          icon="location"
          label={t('map')}
          spokenLabel={t('mapName', { name })}
          onPress={() => openURL(pinUrl)}
        />
      )}
    </>
  );
}
