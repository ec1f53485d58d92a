// How far a request has got, and whether it is a return or an exchange.
import type { ReturnDetail } from '@pedhi/core/api/store/returns';
import { type ReturnStage, returnStage } from '@pedhi/core/rules/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { Tone } from '@/src/theme/tokens';

const TONES: Record<ReturnStage, Tone> = {
  accepted: 'info',
  replacement_cancelled: 'warning',
  requested: 'warning',
  approved: 'info',
  rejected: 'danger',
  completed: 'accent',
};

export function ReturnBadges(
  request: Pick<ReturnDetail, 'status' | 'type' | 'acceptedAt' | 'replacement'>,
): ReactElement {
  const { t } = useTranslation('returns');
  const stage = returnStage(request);
  return (
    <>
      <Badge label={t(`status.${stage}`)} tone={TONES[stage]} />
      <Badge label={t(`type.${request.type}`)} />
    </>
  );
}
