// One record in a list, or one entry in a menu.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Avatar, Icon, IconDisc, type IconName } from './icon';
import { Column, Row } from './layout';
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
  const { card, cardEdge, tones } = useTheme();
  const style = [
    styles.row,
    sharedStyle(
      selected
        ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.ink }
        : { backgroundColor: card, borderColor: cardEdge },
    ),
  ];
  const choosing = checked !== undefined;
  const leading = choosing ? (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} ink={checked ? 'accent' : 'secondary'} />
  ) : avatar ? (
    <Avatar name={title} />
  ) : (
    icon && <IconDisc name={icon} tone={tone} />
  );
  const content = (
    <>
      {leading}
      <Column gap="xs" grow>
        <Row gap="md">
          <Column gap="none" grow>
            <Text type="strong" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text type="caption" ink="secondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {amount !== undefined && (
            <Column gap="none" align="flex-end" style={styles.amounts}>
              <Text type="amount" ink={amountInk} align="right">
                {amount}
              </Text>
              {!!amountCaption && (
                <Text type="caption" ink="secondary" align="right">
                  {amountCaption}
                </Text>
              )}
            </Column>
          )}
        </Row>
        {!!badges && (
          <Row wrap style={styles.badges}>
            {badges}
          </Row>
        )}
      </Column>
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
  amounts: { maxWidth: '60%' },
  badges: { rowGap: space.xs, columnGap: 6 },
});
