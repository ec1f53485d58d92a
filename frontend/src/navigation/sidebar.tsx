// The menu at the left of a tablet.
import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '@/src/components/brand';
import { Divider } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import type { MenuEntry, MenuProps } from './menu';
import { MenuLink } from './menu-link';
import { SidebarSearch } from './sidebar-search';

/** The brand and the search above the places and More beneath them, with half an entry to spare. */
const FIXED_HEIGHT = 188;
const TEXT = { type: 'value' } as const;

export function Sidebar({ entries, current, onOpen }: MenuProps): ReactElement {
  const { t } = useTranslation('navigation');
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - FIXED_HEIGHT;
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.min(layout.y, Math.max(scrolled.current, layout.y + layout.height - room));
    list.current?.scrollTo({ y, animated: false });
  }

  function link(entry: MenuEntry): ReactElement {
    const here = entry.route === current;
    return (
      <MenuLink
        // A new key has the entry measured again when it becomes the current one.
        key={`${entry.route} ${here}`}
        entry={entry}
        here={here}
        text={TEXT}
        onLayout={here && entry.route !== 'more' ? reveal : undefined}
        onOpen={onOpen}
        style={here ? [styles.entry, { backgroundColor: theme.tones.accent.wash }] : styles.entry}
      />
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
      <SidebarSearch />
      <ScrollView
        ref={list}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.entries}
      >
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
