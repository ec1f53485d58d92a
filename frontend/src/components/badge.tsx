// A status, as outlined capitals in one tone.
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Text } from './text';

const PILL: TextStyle = {
  flexShrink: 0,
  maxWidth: '100%',
  paddingHorizontal: space.sm,
  paddingVertical: 1,
  borderRadius: radius.round,
  borderWidth: 1,
};

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { wash, edge } = useTheme().tones[tone];
  return (
    <Text type="label" ink={tone} style={sharedStyle({ ...PILL, backgroundColor: wash, borderColor: edge })}>
      {label}
    </Text>
  );
}
