// Opens the load sheet of a day, for everyone or one person.
import type { Day } from '@pedhi/core/rules/calendar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';

export function LoadSheetButton({
  iconOnly,
  date,
  assignedTo = '',
}: {
  date: Day;
  assignedTo?: string;
  iconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation('deliveries');
  return (
    <Button
      compact
      kind="quiet"
      icon="clipboard-outline"
      iconOnly={iconOnly}
      label={t('loadSheet')}
      onPress={() => router.push(`/load-sheet?date=${date}&assignedTo=${assignedTo}`)}
    />
  );
}
