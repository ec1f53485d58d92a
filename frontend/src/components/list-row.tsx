// One record in a list, or one entry in a menu.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Avatar, Icon, IconDisc, type IconName } from './icon';
import { type Ink, Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shows the title's initial instead of an icon. */
  avatar?: boolean;
  /** Makes the row a checkbox, for choosing many. */
  checked?: boolean;
  /** A last line of badges and captions. */
  badges?: ReactNode;
  amount?: string;
  amountInk?: Ink;
  amountCaption?: string;
  /** Takes the place of the chevron. Give it buttons only when the row itself has no `onPress`. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

/** An amount with more characters than this would squeeze the title, so it goes beneath. */
const LONGEST_AMOUNT_BESIDE = { usual: 12, large: 5 };
const CAPTION_WIDTH = 0.7;

/** Keeps "200 g" on one line. */
const withSizesWhole = (title: string): string => title.replace(/(\d) (g|kg|ml|L)\b/g, '$1\u00a0$2');

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  avatar,
  checked,
  badges,
  amount,
  amountInk,
  amountCaption,
  trailing,
  selected = checked,
  onPress,
}: ListRowProps): ReactElement {
  'use memo';
  const { card, cardEdge, tones } = useTheme();
  const style = [
    styles.row,
    sharedStyle(
      selected
        ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.ink }
        : { backgroundColor: card, borderColor: cardEdge },
    ),
  ];
  const textSize = useTextScale() > LARGE_TEXT ? 'large' : 'usual';
  const lines = textSize === 'large' ? 3 : 2;
  const stacked =
    Math.max(amount?.length ?? 0, (amountCaption?.length ?? 0) * CAPTION_WIDTH) >
    LONGEST_AMOUNT_BESIDE[textSize];
  const choosing = checked !== undefined;
  const leading = choosing ? (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} ink={checked ? 'accent' : 'secondary'} />
  ) : avatar ? (
    <Avatar name={title} size={36} />
  ) : (
    icon && <IconDisc name={icon} tone={tone} />
  );
  const content = (
    <>
      {leading}
      <View style={[styles.body, !badges && styles.centred]}>
        <View style={stacked ? styles.wholeLine : styles.titles}>
          <Text type="strong" numberOfLines={lines}>
            {withSizesWhole(title)}
          </Text>
          {!!subtitle && (
            <Text type="caption" ink="secondary" numberOfLines={lines}>
              {subtitle}
            </Text>
          )}
        </View>
        {amount !== undefined && (
          <View style={stacked ? styles.lastLine : styles.amounts}>
            <Text type="amount" ink={amountInk} align="right">
              {amount}
            </Text>
            {!!amountCaption && (
              <Text type="caption" ink="secondary" align="right">
                {amountCaption}
              </Text>
            )}
          </View>
        )}
        {!!badges && <View style={[styles.lastLine, styles.badges]}>{badges}</View>}
      </View>
      {trailing ??
        (onPress && !choosing && amount === undefined && (
          <Icon name="chevron-forward" size={18} ink="faint" />
        ))}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role={choosing ? 'checkbox' : 'button'} aria-checked={checked} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  centred: { alignItems: 'center' },
  titles: { flex: 1 },
  wholeLine: { width: '100%' },
  amounts: { maxWidth: '60%', alignItems: 'flex-end' },
  lastLine: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  badges: { alignItems: 'center', rowGap: space.xs, marginTop: 2 },
});
