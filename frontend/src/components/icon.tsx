// Icons, bare or on a washed disc, and the disc of a person's initial.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { type Ink, inkColour, Text } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const Icon = memo(function Icon({
  name,
  size = 20,
  ink = 'secondary',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}): ReactElement {
  // Drawn as text: the Ionicons component only adds a wait for its font, which the app has loaded at start.
  const look = sharedStyle({
    fontFamily: Ionicons.getFontFamily(),
    fontSize: size,
    color: inkColour(useTheme(), ink),
  });
  return (
    <NativeText aria-hidden allowFontScaling={false} selectable={false} style={look}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
});

function Disc({ size, tone, children }: { size: number; tone: Tone; children: ReactNode }): ReactElement {
  const { wash, edge } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        sharedStyle({ width: size, height: size, backgroundColor: wash, borderColor: edge }),
      ]}
    >
      {children}
    </View>
  );
}

export const IconDisc = memo(function IconDisc({
  name,
  size = 36,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <Disc size={size} tone={tone}>
      <Icon name={name} size={size / 2} ink={tone} />
    </Disc>
  );
});

const AVATAR_TONES: Tone[] = ['info', 'warning', 'violet', 'accent'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const tone = AVATAR_TONES[(name.length + name.charCodeAt(0)) % AVATAR_TONES.length] ?? 'neutral';
  return (
    <Disc size={size} tone={tone}>
      <Text type={size > 48 ? 'display' : 'amount'} ink={tone} allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
