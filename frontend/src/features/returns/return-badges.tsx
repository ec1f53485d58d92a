// How far a request has got, and whether it is a return or an exchange.
import type { ReturnDetail } from '@pedhi/core/api/returns';
import type { ReturnStatus } from '@pedhi/core/rules/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { Tone } from '@/src/theme/tokens';

const TONES: Record<ReturnStatus, Tone> = {
  requested: 'warning',
  approved: 'info',
  rejected: 'danger',
  completed: 'accent',
};

export function ReturnBadges({ status, type }: Pick<ReturnDetail, 'status' | 'type'>): ReactElement {
  const { t } = useTranslation('returns');
  return (
    <>
      <Badge label={t(`status.${status}`)} tone={TONES[status]} />
      <Badge label={t(`type.${type}`)} />
    </>
  );
}
