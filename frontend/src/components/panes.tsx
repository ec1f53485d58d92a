// A list with its detail beside it. Without a detail, the list fills the screen.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { PlacementContext } from './screen';

export function Panes({
  detail,
  children,
}: {
  detail: ReactElement | false;
  children: ReactNode;
}): ReactElement {
  'use memo';
  const { hairline } = useTheme();
  return (
    <View style={styles.panes}>
      <View style={detail ? [styles.listPane, { borderColor: hairline }] : styles.fill}>{children}</View>
      {detail && (
        <View style={styles.fill}>
          <PlacementContext value="pane">{detail}</PlacementContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  listPane: { width: size.listPane, maxWidth: '50%', borderRightWidth: 1 },
});
