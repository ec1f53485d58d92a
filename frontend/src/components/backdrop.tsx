// The canvas, with three still glows. Each screen paints its own, so that none shows through another.
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/src/theme/use-theme';

const GLOWS = [
  { cx: '0%', cy: '8%', r: '55%' },
  { cx: '105%', cy: '32%', r: '55%' },
  { cx: '95%', cy: '100%', r: '50%' },
];

export const Backdrop = memo(function Backdrop(): ReactElement {
  const { canvas, backdrop } = useTheme();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: canvas }]}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map((glow, index) => (
            <RadialGradient key={index} id={`${id}-${index}`} {...glow}>
              <Stop offset="0" stopColor={backdrop[index]} stopOpacity={0.1} />
              <Stop offset="1" stopColor={backdrop[index]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map((_glow, index) => (
          <Rect key={index} width="100%" height="100%" fill={`url(#${id}-${index})`} />
        ))}
      </Svg>
    </View>
  );
});
