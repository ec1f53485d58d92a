// The menu at the left of a tablet.
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '@/src/components/brand';
import { Icon } from '@/src/components/icon';
import { Divider } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import type { MenuEntry, MenuProps } from './menu';

export function Sidebar({ entries, current, onOpen }: MenuProps): ReactElement {
  const { t } = useTranslation('navigation');
  const theme = useTheme();
  const { top } = useSafeAreaInsets();

  function link({ route, label, icon }: MenuEntry): ReactElement {
    const here = route === current;
    return (
      <Touchable
        key={route}
        role="link"
        aria-label={label}
        aria-current={here ? 'page' : undefined}
        accessibilityState={{ selected: here }}
        onPress={() => onOpen(route)}
        style={[styles.entry, here && { backgroundColor: theme.tones.accent.wash }]}
      >
        <Icon name={here ? icon : `${icon}-outline`} ink={here ? 'accent' : 'secondary'} />
        <Text type="value" ink={here ? 'accent' : 'secondary'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[styles.sidebar, { paddingTop: top, borderColor: theme.hairline }]}
    >
      <View style={styles.brand}>
        <Brand />
      </View>
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.slice(0, -1).map((entry, index) => (
          <Fragment key={entry.route}>
            {entry.group !== entries[index - 1]?.group && (
              <Text type="label" ink="faint" style={styles.group}>
                {entry.group}
              </Text>
            )}
            {link(entry)}
          </Fragment>
        ))}
      </ScrollView>
      <Divider />
      <View style={styles.entries}>{entries.slice(-1).map(link)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: size.sidebar, borderRightWidth: 1 },
  brand: { height: 60, justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingBottom: space.md },
  entries: { padding: space.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  group: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
});
