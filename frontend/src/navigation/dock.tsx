// The bar at the foot of a phone.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { LARGE_TEXT } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import type { MenuProps } from './menu';

export function Dock({ entries, current, onOpen }: MenuProps): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[styles.dock, { borderColor: useTheme().cardEdge }]}
    >
      {entries.map(({ route, label, icon }) => {
        const here = route === current;
        return (
          <Touchable
            key={route}
            role="link"
            aria-label={label}
            aria-current={here ? 'page' : undefined}
            accessibilityState={{ selected: here }}
            onPress={() => onOpen(route)}
            style={styles.entry}
          >
            <Icon name={here ? icon : `${icon}-outline`} size={22} ink={here ? 'accent' : 'secondary'} />
            <Text
              type="tab"
              ink={here ? 'accent' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGE_TEXT}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', borderTopWidth: 1 },
  entry: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    height: 62,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
