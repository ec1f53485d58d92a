// The open record, laid over the right of its table so that the table keeps its place.
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Icon } from '../icon';
import { PlacementContext } from '../screen';
import { Touchable } from '../touchable';

export function RecordPane({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('tables');
  const { canvas, solid, fieldEdge, scrim } = useTheme();
  const closer = useRef<View>(null);
  useEffect(() => closer.current?.focus(), []);
  return (
    <View
      role="complementary"
      aria-label={t('openRecord')}
      style={[
        styles.pane,
        { backgroundColor: canvas, borderColor: fieldEdge, boxShadow: `-8px 0 24px ${scrim}` },
      ]}
    >
      <Touchable
        ref={closer}
        aria-label={t('closeRecord')}
        onPress={onClose}
        style={[styles.closer, { backgroundColor: solid, borderColor: fieldEdge }]}
      >
        <Icon name="close" ink="main" />
      </Touchable>
      <View style={styles.record}>
        <PlacementContext value="pane">{children}</PlacementContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: space.sm,
    width: size.recordPane,
    maxWidth: '70%',
    borderWidth: 1,
    borderRadius: radius.md,
  },
  record: { flex: 1, borderRadius: radius.md, overflow: 'hidden' },
  closer: {
    position: 'absolute',
    top: space.md,
    left: space.sm - size.touch,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
