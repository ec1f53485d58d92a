// A list of any length, with its loading, failed, empty and no-match states.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import type { ListRead } from '@/src/api/use-read';
import { useDevice } from '@/src/device/device';
import { space } from '@/src/theme/tokens';
import { Column } from './layout';
import { Empty, type EmptyProps, Loading, NotLoaded, SavedCopyNotice } from './read-states';
import type { Search } from './search-box';
import { useAction } from './use-action';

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
  /** The list makes room for the keyboard. Leave it out in a dialog, which does that itself. */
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

function Cell({ style, onLayout, index: _index, ...rest }: ViewProps & { index: number }): ReactElement {
  function reportLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch {
      // FlashList throws when a row's size arrives after a search has removed the row (Shopify/flash-list#2291).
    }
  }
  return <View {...rest} onLayout={reportLayout} style={[style, styles.row]} />;
}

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
  const { busy: refreshing, run: refresh } = useAction(list.refresh);
  const scroller = useRef<FlashListRef<Item>>(null);
  const asked = JSON.stringify([list.asked, search?.text]);
  useEffect(() => {
    if (scroller.current?.getAbsoluteLastScrollOffset()) scroller.current.scrollToTop({ animated: false });
  }, [asked]);

  const narrowed = filtered || !!(search?.text.trim() || search?.q);
  const nothing = narrowed ? (
    <Empty icon="search" tone="neutral" title={t('noMatch')} hint={t('noMatchHint')} />
  ) : (
    <Empty {...empty} />
  );
  return (
    <FlashList<Item>
      ref={scroller}
      data={list.data}
      keyExtractor={keyOf}
      // FlashList reuses a cell for other records. The key gives each a new row, without the last one's typed text.
      renderItem={({ item }) => <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>}
      CellRendererComponent={Cell}
      ListHeaderComponent={
        <View style={styles.top}>
          {!!(header || list.failure) && (
            <Column gap="sm" style={styles.row}>
              <SavedCopyNotice read={list} />
              {header}
            </Column>
          )}
        </View>
      }
      ListEmptyComponent={list.data ? nothing : <NotLoaded read={list} />}
      ListFooterComponent={list.hasMore ? <Loading /> : null}
      contentContainerStyle={styles.content}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshing={refreshing}
      onRefresh={refresh}
      renderScrollComponent={typedInto ? keyboard.ScrollView : undefined}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={search && Platform.select({ native: 'on-drag' })}
      showsVerticalScrollIndicator={false}
      // On by default, which would keep a newly added first row out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  top: { paddingTop: space.sm },
  content: { paddingBottom: space.sm },
});
