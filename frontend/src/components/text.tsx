// All text in the app.
import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/src/i18n/use-format';
import { typeStyle } from '@/src/theme/fonts';
import { sharedStyle } from '@/src/theme/shared-style';
import { type Palette, type Tone, TYPE, type TypeStyle } from '@/src/theme/tokens';
import { LARGE_TEXT, MAX_TEXT_SCALE } from '@/src/theme/use-text-scale';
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

export const Text = memo(function Text({
  type = 'body',
  ink = 'main',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const look = sharedStyle({
    ...typeStyle(type, useLanguage()),
    color: inkColour(useTheme(), ink),
    textAlign: align,
    flexShrink: 1,
    fontVariant: type === 'amount' ? ['tabular-nums'] : undefined,
  });
  const mostScale = TYPE[type].fontSize >= TYPE.title.fontSize ? LARGE_TEXT : MAX_TEXT_SCALE;
  return <NativeText maxFontSizeMultiplier={mostScale} {...rest} style={style ? [look, style] : look} />;
});
