// The box that text is typed into.
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';
import { useLanguage } from '@/src/i18n/use-format';
import { typeStyle } from '@/src/theme/fonts';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, size, space } from '@/src/theme/tokens';
import { MAX_TEXT_SCALE } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  mask?: Mask;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function useBoxStyle({ invalid, focused }: { invalid?: boolean; focused?: boolean }): ViewStyle[] {
  const { card, fieldEdge, tones } = useTheme();
  const borderColor = invalid ? tones.danger.ink : focused ? tones.accent.ink : fieldEdge;
  return [
    styles.box,
    sharedStyle({
      backgroundColor: card,
      borderColor,
      boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
    }),
  ];
}

export function InputBox({
  label,
  invalid,
  mask,
  before,
  after,
  onFocus,
  onBlur,
  textAlign,
  ...rest
}: InputBoxProps): ReactElement {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = typeStyle('input', useLanguage());
  const input: TextInputProps & { 'aria-invalid'?: boolean } = {
    'aria-label': label,
    'aria-invalid': invalid,
    placeholderTextColor: theme.faint,
    cursorColor: theme.action,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    // Without this, iOS's number pads have no key that puts them away.
    enterKeyHint: rest.multiline ? undefined : 'done',
    style: [
      styles.input,
      rest.multiline && styles.multiline,
      textAlign === 'center' && !before && !after && styles.edgeToEdge,
      sharedStyle({ color: theme.main, fontFamily, fontSize, textAlign }),
    ],
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
    ...rest,
  };
  return (
    <View style={useBoxStyle({ invalid, focused })}>
      {before}
      {mask ? (
        <MaskInput placeholder="" {...input} mask={mask} onChangeText={(text) => rest.onChangeText?.(text)} />
      ) : (
        <TextInput {...input} />
      )}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Centred text needs no side padding, so the whole of a narrow box takes the tap.
  edgeToEdge: { marginHorizontal: -space.md },
  multiline: { minHeight: 72, paddingVertical: space.md, textAlignVertical: 'top' },
});
