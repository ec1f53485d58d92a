// Chips: a short choice that is all on show.
import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, chosen, role = 'checkbox', ...events }: ChipProps): ReactElement {
  const { card, cardEdge, tones } = useTheme();
  const look = chosen
    ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.edge }
    : { backgroundColor: card, borderColor: cardEdge };
  return (
    <Touchable role={role} aria-checked={chosen} aria-label={label} {...events} style={styles.target}>
      <View style={[styles.chip, sharedStyle(look)]}>
        <Text type="value" ink={chosen ? 'accent' : 'secondary'} align="center" numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** Read out as the name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One sideways line, as filters above a list are, instead of wrapping. */
  scroll?: boolean;
}

/** How much of a sideways line shows on the narrowest phone. */
const IN_SIGHT = 320;

export function Chips<Value>({ label, options, value, onChange, scroll }: ChipsProps<Value>): ReactElement {
  const line = useRef<ScrollView>(null);
  const [firstValue] = useState(value);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const x = layout.x + layout.width - IN_SIGHT;
    if (x > 0 && value === firstValue) line.current?.scrollTo({ x, animated: false });
  };
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, scroll ? styles.line : styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={scroll && option.value === firstValue ? reveal : undefined}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    maxWidth: 300,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
