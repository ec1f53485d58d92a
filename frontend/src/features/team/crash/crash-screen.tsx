// What shows in place of a screen that threw.
import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/src/api/use-api';
import { CACHE_SHELVES } from '@/src/auth/session';
import { Button } from '@/src/components/button';
import { Empty } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { useDevice } from '@/src/device/device';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['crash', 'common']);
  const { crashReports, storage } = useDevice();
  const queries = useQueryClient();
  const online = useOnline();
  useEffect(() => crashReports.report(error), [crashReports, error]);

  async function startAgain(): Promise<void> {
    // A saved read may be what broke the screen. With no signal it is all there is to work from, so it stays.
    if (online) {
      queries.clear();
      await storage.clear(CACHE_SHELVES).catch(() => {});
    }
    await retry();
  }

  return (
    <Screen>
      <View role="alert" style={styles.middle}>
        <Empty
          icon="construct"
          tone="warning"
          title={t('title')}
          hint={t('hint')}
          action={<Button icon="refresh" label={t('common:retry')} onPress={startAgain} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
