// Rows and columns with the theme's gaps, and the test for tablet width.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}

const GAPS = { ...space, none: 0 };

export function Column({ gap = 'md', grow, align, style, ...rest }: ColumnProps): ReactElement {
  const look = sharedStyle({ rowGap: GAPS[gap], columnGap: GAPS[gap], alignItems: align });
  return <View {...rest} style={[look, grow && styles.grow, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, gap = 'sm', align = 'center', style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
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
  divider: { height: 1 },
});
