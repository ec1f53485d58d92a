// Chips: a short choice that is all on show.
import { sumBy } from '@pedhi/core/rules/exact';
import { createContext, type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Dialog } from './dialog';
import { Icon, type IconName } from './icon';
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

function useChipLook(chosen: boolean): ViewStyle {
  const { card, cardEdge, tones } = useTheme();
  return sharedStyle(
    chosen
      ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.edge }
      : { backgroundColor: card, borderColor: cardEdge },
  );
}

export function Chip({ label, chosen, role = 'checkbox', ...events }: ChipProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={chosen} aria-label={label} {...events} style={styles.target}>
      <View style={[styles.chip, useChipLook(chosen)]}>
        <Text type="value" ink={chosen ? 'accent' : 'secondary'} align="center" numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Above a table, where a mouse cannot slide a line of chips. */
export const InToolbarContext = createContext(false);

/** A chip that names a choice, and opens a dialog to change it. */
export function MenuChip({
  label,
  shown,
  icon,
  chosen,
  children,
}: Pick<ChipProps, 'label' | 'chosen'> & {
  shown: string;
  icon?: IconName;
  children: (close: () => void) => ReactNode;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const ink = chosen ? 'accent' : 'secondary';
  return (
    <>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.target}>
        <View style={[styles.chip, styles.menu, useChipLook(chosen)]}>
          {icon && <Icon name={icon} size={16} ink={ink} />}
          <Text type="value" ink={ink} numberOfLines={1}>
            {icon ? shown : `${label}: ${shown}`}
          </Text>
          <Icon name="chevron-down" size={14} ink={ink} />
        </View>
      </Touchable>
      {open && (
        <Dialog title={label} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </>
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
  /** In a table's toolbar it is a menu, however short its options. */
  menu?: boolean;
}

/** How much of a sideways line shows on the narrowest phone. */
const IN_SIGHT = 320;

/** About as many letters of chips as share a table's toolbar with its other controls. */
const LETTERS_IN_TOOLBAR = 56;
const LETTERS_PER_GAP = 5;

export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, scroll, menu } = props;
  const inToolbar = use(InToolbarContext) && scroll;
  if (!inToolbar) return <ChipGroup {...props} />;
  if (!menu && sumBy(options, (option) => option.label.length + LETTERS_PER_GAP) <= LETTERS_IN_TOOLBAR)
    return <ChipGroup {...props} scroll={false} />;
  const at = options.findIndex((option) => option.value === value);
  return (
    <MenuChip label={label} shown={options[at]?.label ?? ''} chosen={at > 0}>
      {(close) => (
        <ChipGroup
          {...props}
          scroll={false}
          onChange={(chosen) => {
            close();
            onChange(chosen);
          }}
        />
      )}
    </MenuChip>
  );
}

function ChipGroup<Value>({ label, options, value, onChange, scroll }: ChipsProps<Value>): ReactElement {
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
  menu: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
