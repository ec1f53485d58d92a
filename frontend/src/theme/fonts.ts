// The bundled typefaces: Inter, and Noto Sans Devanagari when the app is in Hindi.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansDevanagari_800ExtraBold } from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';
import type { Language } from '@pedhi/core/rules/language';
import type { TextStyle } from 'react-native';
import { TYPE, type TypeStyle, type Weight } from './tokens';

export const FONTS: Record<`pedhi-${Language}-${Weight}`, number> = {
  'pedhi-en-400': Inter_400Regular,
  'pedhi-en-700': Inter_700Bold,
  'pedhi-en-800': Inter_800ExtraBold,
  'pedhi-hi-400': NotoSansDevanagari_400Regular,
  'pedhi-hi-700': NotoSansDevanagari_700Bold,
  'pedhi-hi-800': NotoSansDevanagari_800ExtraBold,
};

export function typeStyle(name: TypeStyle, language: Language): TextStyle {
  const { weight, ...style } = TYPE[name];
  const fontFamily = `pedhi-${language}-${weight}`;
  // Letter spacing breaks the line that joins Devanagari letters, and its marks need a point more at small sizes.
  return language === 'hi'
    ? { ...style, fontFamily, letterSpacing: 0, fontSize: Math.max(style.fontSize, 12) }
    : { ...style, fontFamily };
}
