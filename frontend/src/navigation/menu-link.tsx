// One entry of the dock or the sidebar.
import { type ComponentProps, memo, type ReactElement } from 'react';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import type { MenuEntry, MenuProps } from './menu';

interface MenuLinkProps
  extends Pick<ComponentProps<typeof Touchable>, 'style' | 'onLayout'>, Pick<MenuProps, 'onOpen'> {
  entry: MenuEntry;
  here: boolean;
  iconSize?: number;
  text: ComponentProps<typeof Text>;
}

export const MenuLink = memo(function MenuLink({
  entry: { route, label, icon },
  here,
  iconSize,
  text,
  onOpen,
  ...rest
}: MenuLinkProps): ReactElement {
  const ink = here ? 'accent' : 'secondary';
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-current={here ? 'page' : undefined}
      accessibilityState={{ selected: here }}
      onPress={() => onOpen(route)}
      {...rest}
    >
      <Icon name={here ? icon : `${icon}-outline`} size={iconSize} ink={ink} />
      <Text {...text} ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
});
