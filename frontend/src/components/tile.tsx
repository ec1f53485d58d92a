// A headline figure. Tiles share the rows of a `Tiles` grid, and a long figure gets a row to itself.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconName;
  /** Washes the tile. Without one it is a plain card. */
  tone?: Tone;
  /** The part of a row that it takes, where it should not just share one. */
  span?: 'half' | 'whole';
  onPress?: () => void;
}

const DIGIT_WIDTH = 13;
/** Room for the longest word of a label. */
const NARROWEST = 98;
/** What fits a whole row of a small phone. Large text stops short of breaking a figure in two. */
const WIDEST_VALUE = 290;

export function Tile({ label, value, caption, icon, tone, span, onPress }: TileProps): ReactElement {
  const theme = useTheme();
  const look = tone
    ? { backgroundColor: theme.tones[tone].wash, borderColor: theme.tones[tone].edge }
    : { backgroundColor: theme.card, borderColor: theme.cardEdge };
  const valueWidth = value.length * DIGIT_WIDTH;
  const textScale = useTextScale();
  const mostScale = Math.max(1, Math.min(textScale, LARGE_TEXT, WIDEST_VALUE / valueWidth));
  const style = [
    styles.tile,
    span && styles[span],
    look,
    { minWidth: Math.max(valueWidth * mostScale + 2 * space.md, NARROWEST * textScale) },
  ];
  const content = (
    <>
      <Row gap="xs">
        {icon && <Icon name={icon} size={14} ink={tone ?? 'accent'} />}
        <Text type="label" ink={tone ?? 'secondary'} numberOfLines={2}>
          {label}
        </Text>
      </Row>
      <Text type="figure" ink={tone} maxFontSizeMultiplier={mostScale}>
        {value}
      </Text>
      {!!caption && (
        <Text type="caption" ink="secondary" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

export function Tiles({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 140,
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  half: { flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});
