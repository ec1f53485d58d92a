// The entries of the dock or the sidebar, whichever the width calls for.
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { useWide } from '@/src/components/layout';
import { destinationsOf, dockOf, type PlaceIcon } from './destinations';

export interface MenuEntry {
  /** The name of its route file. */
  route: string;
  label: string;
  icon: PlaceIcon;
  group?: string;
}

export interface MenuProps {
  entries: MenuEntry[];
  current: string;
  onOpen: (route: string) => void;
}

export function useMenu(): MenuEntry[] {
  const { t } = useTranslation('navigation');
  const { business } = useMember();
  const places = useWide() ? destinationsOf(business) : dockOf(business);
  return [
    { route: 'index', label: t('home'), icon: 'grid' },
    ...places.map(({ name, icon, group }) => ({
      route: name,
      label: t(name),
      icon,
      group: t(`group.${group}`),
    })),
    { route: 'more', label: t('more'), icon: 'ellipsis-horizontal-circle' },
  ];
}
