// A list of any length, with its loading, failed, empty and no-match states.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import type { ListRead } from '@/src/api/use-read';
import { useDevice } from '@/src/device/device';
import { space } from '@/src/theme/tokens';
import { Column } from './layout';
import { Empty, type EmptyProps, Loading, NotLoaded, SavedCopyNotice } from './read-states';
import { useAction } from './use-action';

/** Once the list has been scrolled. Until then only the rows in sight are drawn, so that it opens and answers a key sooner. */
const DRAWN_OUT_OF_SIGHT = 200;
// Left alone, the first screenful is drawn and measured two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 8 };

export interface PagedListProps<Item> {
  list: ListRead<Item>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** A search or filter is on, so no rows means "no match". */
  narrowed?: boolean;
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

export function PagedList<Item>({
  list,
  keyOf,
  renderRow,
  empty,
  narrowed,
  header,
  typedInto,
}: PagedListProps<Item>): ReactElement {
  'use memo';
  const { t } = useTranslation();
  const { keyboard } = useDevice();
  const refresh = useAction(list.refresh);
  const rows = useRef<FlashListRef<Item>>(null);
  const [scrolled, setScrolled] = useState(false);
  const { asked } = list;
  useEffect(() => {
    if (rows.current?.getAbsoluteLastScrollOffset()) rows.current.scrollToTop({ animated: false });
  }, [asked]);
  const nothing = narrowed ? (
    <Empty icon="search" tone="neutral" title={t('noMatch')} hint={t('noMatchHint')} />
  ) : (
    <Empty {...empty} />
  );
  return (
    <FlashList
      ref={rows}
      data={list.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      CellRendererComponent={Cell}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header || list.failure ? (
          <Column gap="sm" style={styles.row}>
            <SavedCopyNotice read={list} />
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={list.data ? nothing : <NotLoaded read={list} />}
      ListFooterComponent={list.hasMore && scrolled ? <Loading /> : null}
      drawDistance={scrolled ? DRAWN_OUT_OF_SIGHT : 0}
      maxItemsInRecyclePool={scrolled ? undefined : 0}
      onScroll={scrolled ? undefined : () => setScrolled(true)}
      overrideProps={FIRST_DRAW}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      renderScrollComponent={typedInto ? keyboard.ScrollView : plainScroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={typedInto ? undefined : Platform.select({ native: 'on-drag' })}
      showsVerticalScrollIndicator={false}
      // On by default, which would keep a newly added first row out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  content: { paddingVertical: space.sm },
});
