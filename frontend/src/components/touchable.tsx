// Anything that can be tapped: thumb-sized, and dimmed while pressed.
import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '@/src/theme/tokens';

export function Touchable({
  style,
  role = 'button',
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> }): ReactElement {
  return (
    <Pressable
      role={role}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
