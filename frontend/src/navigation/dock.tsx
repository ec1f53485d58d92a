// The bar at the foot of a phone.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme/tokens';
import { LARGE_TEXT } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import type { MenuProps } from './menu';
import { MenuLink } from './menu-link';

const TEXT = { type: 'tab', numberOfLines: 1, maxFontSizeMultiplier: LARGE_TEXT } as const;

export function Dock({ entries, current, onOpen }: MenuProps): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[styles.dock, { borderColor: useTheme().cardEdge }]}
    >
      {entries.map((entry) => (
        <MenuLink
          key={entry.route}
          entry={entry}
          here={entry.route === current}
          iconSize={22}
          text={TEXT}
          onOpen={onOpen}
          style={styles.entry}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', borderTopWidth: 1 },
  entry: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    height: 62,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
