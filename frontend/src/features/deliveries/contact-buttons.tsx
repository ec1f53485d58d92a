// Rings the customer, or shows their pin in the phone's own maps app.
import type { Delivery } from '@pedhi/core/api/delivery-records';
import { internationalPhone } from '@pedhi/core/rules/phone';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/src/components/button';

export function ContactButtons({
  place,
  iconOnly,
}: {
  place: Delivery['place'];
  iconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const { name, phone, lat, lng } = place;
  const look = { kind: 'quiet', compact: true, iconOnly } as const;
  const pinUrl = Platform.select({
    ios: `maps:?ll=${lat},${lng}&q=${encodeURIComponent(name)}`,
    default: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
  return (
    <>
      {!!phone && (
        <Button
          {...look}
          icon="call"
          label={t('common:call')}
          spokenLabel={t('callName', { name })}
          onPress={() => openURL(`tel:${internationalPhone(phone)}`)}
        />
      )}
      {lat !== null && lng !== null && (
        <Button
          {...look}
          icon="location"
          label={t('map')}
          spokenLabel={t('mapName', { name })}
          onPress={() => openURL(pinUrl)}
        />
      )}
    </>
  );
}
