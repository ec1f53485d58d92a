// Rows and columns with the theme's gaps, and the test for tablet width.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { size, space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}

const GAPS = { ...space, none: 0 };

const spaced = (gap: keyof typeof GAPS, align: ColumnProps['align']): ViewStyle =>
  sharedStyle({ rowGap: GAPS[gap], columnGap: GAPS[gap], alignItems: align });

export function Column({ gap = 'md', grow, align, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[spaced(gap, align), grow && styles.grow, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({
  wrap,
  spread,
  grow,
  gap = 'sm',
  align = 'center',
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        spaced(gap, align),
        grow && styles.grow,
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const NARROWEST_WORDS = 120;

/** For words that share a wrapping row for as long as they have room enough. */
export function useShareOfRow(): ViewStyle {
  return sharedStyle({ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_WORDS * useTextScale() });
}

/** Words with a figure or a control at their end, which takes a line of its own rather than squeeze them. */
export function Beside({
  end,
  align = 'flex-start',
  children,
  ...rest
}: RowProps & { end: ReactNode }): ReactElement {
  const words = useShareOfRow();
  return (
    <Row wrap gap="md" align={align} {...rest} style={styles.beside}>
      <View style={words}>{children}</View>
      {end}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().hairline }]} />;
}

/** Whether there is room for the sidebar and two panes. */
export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  beside: { justifyContent: 'flex-end', rowGap: 2 },
  divider: { height: 1 },
});
