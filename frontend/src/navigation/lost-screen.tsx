// What a link to no screen opens.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Empty } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';

export function LostScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const start = useSession(({ user, business }) => (business ? '/' : user ? '/businesses' : '/welcome'));
  return (
    <Screen>
      <Empty
        icon="compass"
        title={t('lost')}
        action={<Button label={t('goHome')} onPress={() => router.replace(start)} />}
      />
    </Screen>
  );
}
