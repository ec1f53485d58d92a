// What a text may mean, listed as it is typed. The arrow keys move through the list.
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMember } from '@/src/auth/use-session';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { FollowingScroll } from './following-scroll';
import { IconDisc, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSettled } from './use-settled';

export interface Suggested<Item> {
  /** Those of an earlier text stay until the present one's arrive. */
  items: Item[];
  /** Whether the items are those of the text as it now stands. Until then none is lit. */
  isCurrent: boolean;
  lit: number;
  move: (by: number) => void;
  failure: Error | null;
}

/** `subject` names what `find` looks among. */
export function useSuggestions<Item>(
  subject: string,
  text: string,
  find: (q: string) => Promise<Item[]>,
): Suggested<Item> {
  const q = useSettled(text);
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: [useMember().business.id, 'suggestions', subject, q],
    queryFn: () => find(q),
    enabled: !!q && q === text,
    gcTime: 0,
    placeholderData: (earlier, query) => (q && query?.queryKey[2] === subject ? earlier : undefined),
  });
  const [moved, setMoved] = useState({ text, to: 0 });
  if (moved.text !== text) setMoved({ text, to: 0 });
  const items = (text && data) || [];
  const isCurrent = !!text && q === text && !!data && !isPlaceholderData;
  return {
    items,
    isCurrent,
    lit: isCurrent ? moved.to : -1,
    move: (by) => setMoved(({ to }) => ({ text, to: Math.max(Math.min(to + by, items.length - 1), 0) })),
    failure: text && q === text ? error : null,
  };
}

/** How far an arrow key moves through a list. */
export const ARROW_STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

export interface SuggestionRow {
  title: string;
  detail: string;
  amount?: string;
  icon?: IconName;
}

interface SuggestionsProps<Item> extends Pick<Suggested<Item>, 'items' | 'lit'> {
  rowOf: (item: Item) => SuggestionRow;
  onPick: (item: Item) => void;
}

export function Suggestions<Item>({ items, lit, rowOf, onPick }: SuggestionsProps<Item>): ReactElement {
  const { wash, ink } = useTheme().tones.accent;
  return (
    <FollowingScroll row={lit} count={items.length}>
      {items.map((item, index) => {
        const { title, detail, amount, icon } = rowOf(item);
        return (
          <Touchable
            key={index}
            aria-current={index === lit}
            onPress={() => onPick(item)}
            style={[styles.row, index === lit && { backgroundColor: wash, borderColor: ink }]}
          >
            {icon && <IconDisc name={icon} />}
            <Column gap="none" grow>
              <Text type="value" numberOfLines={2}>
                {title}
              </Text>
              <Text type="caption" ink="secondary" numberOfLines={2}>
                {detail}
              </Text>
            </Column>
            {!!amount && <Text type="value">{amount}</Text>}
          </Touchable>
        );
      })}
    </FollowingScroll>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
