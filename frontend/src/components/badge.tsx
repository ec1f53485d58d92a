// A status, as outlined capitals in one tone.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Text } from './text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { wash, edge } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, sharedStyle({ backgroundColor: wash, borderColor: edge })]}>
      <Text type="label" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
