// One record in a list, or one entry in a menu.
import { type ComponentProps, createContext, memo, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Avatar, Icon, IconDisc, type IconName } from './icon';
import { type Ink, Text } from './text';
import { Touchable } from './touchable';
import { useLatest } from './use-latest';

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

type Words = Pick<ListRowProps, 'title' | 'subtitle' | 'amount' | 'amountCaption'>;

/**
 * The row's texts come by context, so a row that is reused for another record redraws only them and not the views
 * around them.
 */
const WordsContext = createContext<Words>({ title: '' });

function Word({ of, ...text }: ComponentProps<typeof Text> & { of: keyof Words }): ReactNode {
  const words = use(WordsContext)[of];
  return !!words && <Text {...text}>{words}</Text>;
}

function Initial(): ReactElement {
  return <Avatar name={use(WordsContext).title} size={36} />;
}

interface ShapeProps extends Omit<ListRowProps, keyof Words> {
  amountAt: 'side' | 'foot' | undefined;
  lines: number;
}

const Shape = memo(function Shape({
  icon,
  tone,
  avatar,
  checked,
  badges,
  amountAt,
  amountInk,
  lines,
  trailing,
  selected = checked,
  onPress,
}: ShapeProps): ReactElement {
  const { card, cardEdge, tones } = useTheme();
  const style = [
    styles.row,
    sharedStyle(
      selected
        ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.ink }
        : { backgroundColor: card, borderColor: cardEdge },
    ),
  ];
  const stacked = amountAt === 'foot';
  const choosing = checked !== undefined;
  const leading = choosing ? (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} ink={checked ? 'accent' : 'secondary'} />
  ) : avatar ? (
    <Initial />
  ) : (
    icon && <IconDisc name={icon} tone={tone} />
  );
  const content = (
    <>
      {leading}
      <View style={[styles.body, !badges && styles.centred]}>
        <View style={stacked ? styles.wholeLine : styles.titles}>
          <Word of="title" type="strong" numberOfLines={lines} />
          <Word of="subtitle" type="caption" ink="secondary" numberOfLines={lines} />
        </View>
        {amountAt && (
          <View style={stacked ? styles.lastLine : styles.amounts}>
            <Word of="amount" type="amount" ink={amountInk} align="right" />
            <Word of="amountCaption" type="caption" ink="secondary" align="right" />
          </View>
        )}
        {!!badges && <View style={[styles.lastLine, styles.badges]}>{badges}</View>}
      </View>
      {trailing ??
        (onPress && !choosing && !amountAt && <Icon name="chevron-forward" size={18} ink="faint" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role={choosing ? 'checkbox' : 'button'} aria-checked={checked} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
});

export function ListRow({
  title,
  subtitle,
  amount,
  amountCaption,
  onPress,
  ...shape
}: ListRowProps): ReactElement {
  const press = useLatest(onPress);
  const textSize = useTextScale() > LARGE_TEXT ? 'large' : 'usual';
  const width = Math.max(amount?.length ?? 0, (amountCaption?.length ?? 0) * CAPTION_WIDTH);
  return (
    <WordsContext value={{ title: withSizesWhole(title), subtitle, amount, amountCaption }}>
      <Shape
        {...shape}
        amountAt={
          amount === undefined ? undefined : width > LONGEST_AMOUNT_BESIDE[textSize] ? 'foot' : 'side'
        }
        lines={textSize === 'large' ? 3 : 2}
        onPress={onPress && press}
      />
    </WordsContext>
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
