// One entry of the dock or the sidebar.
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import type { MenuEntry } from './menu';

interface MenuLinkProps extends Pick<ComponentProps<typeof Touchable>, 'style' | 'onLayout' | 'onPress'> {
  entry: MenuEntry;
  here: boolean;
  iconSize?: number;
  text: ComponentProps<typeof Text>;
}

export function MenuLink({
  entry: { label, icon },
  here,
  iconSize,
  text,
  ...rest
}: MenuLinkProps): ReactElement {
  const ink = here ? 'accent' : 'secondary';
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-current={here ? 'page' : undefined}
      accessibilityState={{ selected: here }}
      {...rest}
    >
      <Icon name={here ? icon : `${icon}-outline`} size={iconSize} ink={ink} />
      <Text {...text} ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}
