// A list of any length, with its loading, failed, empty and no-match states.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import type { ListRead } from '@/src/api/use-read';
import { useDevice } from '@/src/device/device';
import { space } from '@/src/theme/tokens';
import { Column } from './layout';
import { Empty, type EmptyProps, Loading, NotLoaded, SavedCopyNotice } from './read-states';
import { RecycledRows } from './recycled-rows';
import type { Search } from './search-box';
import { useAction } from './use-action';
import { useScreenful } from './use-screenful';

/** The room kept for each row that is not drawn yet, so that the first fling has somewhere to go. */
const USUAL_ROW_HEIGHT = 80;

export interface PagedListProps<Item> {
  list: ListRead<Item>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** The search box above. Typing in it sends the list back to its top. */
  search?: Search;
  /** A filter is on, so no rows means "no match", as it does during a search. */
  filtered?: boolean;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** The rows hold fields, which must stay clear of the keyboard. */
  typedInto?: boolean;
}

/** Rows that are already in hand, as a list that needs no server. */
export function localList<Item>(items: Item[]): ListRead<Item> {
  return {
    data: items,
    failure: null,
    updatedAt: 0,
    refresh: () => Promise.resolve(),
    hasMore: false,
    loadMore: () => {},
  };
}

// The list's own is animated twice over, and it calls what it is given as a function.
const plainScroller = (props: ScrollViewProps): ReactElement => <ScrollView {...props} />;

function Cell({ style, index: _index, ...rest }: ViewProps & { index: number }): ReactElement {
  return <View {...rest} style={[style, styles.row]} />;
}

const TopContext = createContext<ReactNode>(null);

function Top({ children }: { children?: ReactNode }): ReactNode {
  return children ?? use(TopContext);
}

/**
 * The first screenful is plain views in FlashList's header, and FlashList is given the other rows at the first scroll.
 * Until then opening the list or typing in its search measures no cells, and does not draw FlashList again.
 */
export function PagedList<Item>({
  list,
  keyOf,
  renderRow,
  empty,
  search,
  filtered,
  header,
  typedInto,
}: PagedListProps<Item>): ReactElement {
  'use memo';
  const { t } = useTranslation();
  const { keyboard } = useDevice();
  const { data, hasMore, loadMore } = list;
  const asked = JSON.stringify([list.asked, search?.text]);
  const narrowed = filtered || !!(search?.text.trim() || search?.q);
  const { busy: refreshing, run: refresh } = useAction(list.refresh);
  const scroller = useRef<FlashListRef<Item>>(null);
  const [scrolled, setScrolled] = useState(false);
  const [lastAsked, setLastAsked] = useState(asked);
  if (asked !== lastAsked) {
    setLastAsked(asked);
    setScrolled(false);
  }
  useEffect(() => {
    if (scroller.current?.getAbsoluteLastScrollOffset()) scroller.current.scrollToTop({ animated: false });
  }, [asked]);

  const total = data?.length ?? 0;
  const { count, frame, top, rows } = useScreenful(total, space.sm, scrolled);
  useEffect(() => {
    if (hasMore && count === total) loadMore();
  });

  // One letter too many hides the rows as they are, since deleting it brings the same ones back.
  const firstItems = narrowed && data?.length === 0 ? undefined : (data?.slice(0, count) ?? []);
  const nothing = narrowed ? (
    <Empty icon="search" tone="neutral" title={t('noMatch')} hint={t('noMatchHint')} />
  ) : (
    <Empty {...empty} />
  );
  const screenful = (
    <View {...top} style={[styles.top, !scrolled && { marginBottom: (total - count) * USUAL_ROW_HEIGHT }]}>
      {!!(header || list.failure) && (
        <Column gap="sm" style={styles.row}>
          <SavedCopyNotice read={list} />
          {header}
        </Column>
      )}
      <View {...rows} style={total > 0 ? styles.rows : styles.hidden}>
        <RecycledRows items={firstItems} keyOf={keyOf} renderRow={renderRow} />
      </View>
      {data ? total === 0 && nothing : <NotLoaded read={list} />}
    </View>
  );
  const below = scrolled
    ? {
        data: data?.slice(count),
        keyExtractor: keyOf,
        renderItem: ({ item }: { item: Item }) => renderRow(item),
        // Handed over directly now, since FlashList must learn when its own rows start somewhere else.
        ListHeaderComponent: <Top>{screenful}</Top>,
        ListFooterComponent: hasMore ? <Loading /> : null,
        onEndReached: loadMore,
      }
    : undefined;
  return (
    <TopContext value={screenful}>
      <View {...frame} style={styles.frame}>
        <FlashList<Item>
          ref={scroller}
          data={null}
          renderItem={null}
          ListHeaderComponent={<Top />}
          {...below}
          CellRendererComponent={Cell}
          contentContainerStyle={styles.content}
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(true)}
          onEndReachedThreshold={1}
          refreshing={refreshing}
          onRefresh={refresh}
          renderScrollComponent={typedInto ? keyboard.ScrollView : plainScroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={typedInto ? undefined : Platform.select({ native: 'on-drag' })}
          showsVerticalScrollIndicator={false}
          // On by default, which would keep a newly added first row out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </TopContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { display: 'none' },
  row: { paddingBottom: space.sm },
  rows: { gap: space.sm, paddingBottom: space.sm },
  top: { paddingTop: space.sm },
  content: { paddingBottom: space.sm },
});
