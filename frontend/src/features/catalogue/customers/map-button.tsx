// Shows a customer's pin in the phone's own maps app.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/src/components/button';

interface MapButtonProps {
  place: Pick<Customer, 'name' | 'lat' | 'lng'>;
  iconOnly?: boolean;
}

export function MapButton({ place: { name, lat, lng }, iconOnly }: MapButtonProps): ReactElement | null {
  const { t } = useTranslation('deliveries');
  if (lat === null || lng === null) return null;
  const pinUrl = Platform.select({
    ios: `maps:?ll=${lat},${lng}&q=${encodeURIComponent(name)}`,
    default: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
  return (
    <Button
      compact
      kind="quiet"
      iconOnly={iconOnly}
      icon="location"
      label={t('map')}
      spokenLabel={t('mapName', { name })}
      onPress={() => openURL(pinUrl)}
    />
  );
}
