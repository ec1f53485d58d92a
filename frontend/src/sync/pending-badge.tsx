// Marks something that the server does not have yet.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { EntryState } from './entries';

export function PendingBadge({ state = 'waiting' }: { state?: EntryState }): ReactElement | null {
  const { t } = useTranslation('sync');
  if (state === 'landed') return null;
  return <Badge label={t(state)} tone={state === 'waiting' ? 'warning' : 'danger'} />;
}
