// Says how far long work on the server has got, over whichever screen is open.
import type { Progress } from '@pedhi/core/api/system';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApi } from '@/src/api/use-api';
import { FloatingNotice } from './toast';

export function useProgressText(): (progress: Progress) => string {
  const { t } = useTranslation('common');
  return ({ state, done }) => {
    if (state === 'waiting') return t('waitingForTurn');
    return done === null ? t('working') : t('percentDone', { percent: Math.floor(done * 100) });
  };
}

export function LongWork(): ReactElement | null {
  const progress = useStore(useApi().longWork, (state) => state.progress);
  const progressText = useProgressText();
  return progress && <FloatingNotice tone="info" message={progressText(progress)} />;
}
