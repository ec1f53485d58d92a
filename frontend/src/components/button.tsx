// Buttons. One whose `onPress` returns a promise spins until it settles, takes no second tap, and shows any failure.
import { createContext, type ReactElement, use } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { type Palette, radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Icon, type IconName } from './icon';
import { type Ink, inkColour, Text } from './text';
import { Touchable } from './touchable';
import { useAction } from './use-action';

type Kind = 'main' | 'second' | 'quiet' | 'danger';

/** Where room is short, every compact button that has an icon shows it alone. */
export const IconsOnlyContext = createContext(false);

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Kind;
  icon?: IconName;
  /** Shows the icon alone, in a circle. The label is still read out. */
  iconOnly?: boolean;
  /** What is read out, when the label alone would not say enough. */
  spokenLabel?: string;
  compact?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

function lookOf(theme: Palette, kind: Kind): { ink: Ink; box: ViewStyle } {
  if (kind === 'main')
    return {
      ink: 'onAction',
      box: { backgroundColor: theme.action, borderColor: theme.action, boxShadow: `0 0 12px ${theme.glow}` },
    };
  if (kind === 'quiet')
    return { ink: 'main', box: { backgroundColor: theme.card, borderColor: theme.tones.neutral.edge } };
  const ink = kind === 'danger' ? 'danger' : 'accent';
  return { ink, box: { backgroundColor: theme.tones[ink].wash, borderColor: theme.tones[ink].edge } };
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  iconOnly: alwaysRound,
  spokenLabel = label,
  compact,
  grow,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const iconOnly = (use(IconsOnlyContext) && compact && !!icon) || alwaysRound;
  const { ink, box } = lookOf(theme, kind);
  const action = useAction(onPress);
  const working = busy || action.busy;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={working}
      disabled={disabled || working}
      onPress={action.run}
      style={[
        styles.button,
        box,
        iconOnly ? styles.round : compact ? styles.compact : styles.full,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden size="small" color={inkColour(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 20 : 18} ink={ink} />
      )}
      {!iconOnly && (
        <Text type="button" ink={ink} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: IconName }): ReactElement {
  return <Button kind="quiet" iconOnly {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  full: { minHeight: size.control, paddingHorizontal: space.lg, paddingVertical: space.xs },
  compact: { paddingHorizontal: 14 },
  round: { width: size.touch, height: size.touch },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
