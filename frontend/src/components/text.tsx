// All text in the app.
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/src/i18n/use-format';
import { typeStyle } from '@/src/theme/fonts';
import type { Palette, Tone, TypeStyle } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

export type Ink = Tone | 'main' | 'secondary' | 'faint' | 'onAction';

export function inkColour(theme: Palette, ink: Ink): string {
  return ink === 'main' || ink === 'secondary' || ink === 'faint' || ink === 'onAction'
    ? theme[ink]
    : theme.tones[ink].ink;
}

interface TextProps extends NativeTextProps {
  type?: TypeStyle;
  ink?: Ink;
  align?: 'center' | 'right';
}

export function Text({ type = 'body', ink = 'main', align, style, ...rest }: TextProps): ReactElement {
  const look = { color: inkColour(useTheme(), ink), textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[styles.text, type === 'amount' && styles.figures, typeStyle(type, useLanguage()), look, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, figures: { fontVariant: ['tabular-nums'] } });
