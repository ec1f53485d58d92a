// Starts a return or an exchange of a delivered order, or says why it is too late for one.
import { returnApi } from '@pedhi/core/api/store/returns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Refused } from '@/src/api/client';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Text } from '@/src/components/text';

export function ReturnButton({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation('returns');
  const { data, failure } = useRead(returnApi.getReturnable, { id: orderId });
  if (data)
    return (
      <Button
        kind="quiet"
        icon="arrow-undo-outline"
        label={t('start')}
        onPress={() => router.push(`/return/new?orderId=${orderId}`)}
      />
    );
  return failure instanceof Refused && failure.isFinal ? (
    <Text type="caption" ink="secondary" align="center">
      {failure.message}
    </Text>
  ) : null;
}
