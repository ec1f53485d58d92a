// Rings someone, if they have a number.
import { internationalPhone } from '@pedhi/core/rules/phone';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './button';

interface CallButtonProps extends Partial<ButtonProps> {
  name: string;
  phone: string | null;
}

export function CallButton({ name, phone, ...button }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Button
      compact
      kind="quiet"
      icon="call"
      label={t('call')}
      spokenLabel={`${t('call')} ${name}`}
      onPress={() => openURL(`tel:${internationalPhone(phone)}`)}
      {...button}
    />
  );
}
