// Says how far long work on the server has got, over whichever screen is open.
import type { Progress } from '@pedhi/core/api/system';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApi } from '@/src/api/use-api';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Row } from './layout';
import { Text } from './text';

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
  const { solid, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  if (!progress) return null;
  return (
    <Row
      style={[
        styles.pill,
        { top: top + size.header + space.sm, backgroundColor: solid, borderColor: tones.info.edge },
      ]}
    >
      <ActivityIndicator aria-hidden color={tones.info.ink} />
      <Text type="value" style={styles.text}>
        {progressText(progress)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
