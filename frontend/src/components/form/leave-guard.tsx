// Asks before a screen is left, or a browser's tab reloaded or closed, with typed text on it.
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/src/device/device';
import { ConfirmDialog } from '../confirm-dialog';

/** While `saving`, the screen may leave without a question. */
export function LeaveGuard({
  changed,
  saving,
}: {
  changed: boolean;
  saving?: RefObject<boolean>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(changed, ({ data }) =>
    saving?.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  const { guardTab } = useDevice();
  useEffect(() => guardTab?.(() => changed && !saving?.current), [guardTab, changed, saving]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title={t('leaveTitle')}
      message={t('leaveMessage')}
      confirmLabel={t('discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
