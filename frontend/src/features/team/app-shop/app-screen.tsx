// One installed app: the places in it that this role may go.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Screen } from '@/src/components/screen';
import { PlaceSections } from '@/src/features/team/more/place-sections';
import { destinationsOf } from '@/src/navigation/destinations';
import { LostScreen } from '@/src/navigation/lost-screen';
import { APPS } from './apps';

export function AppScreen({ appKey }: { appKey: string }): ReactElement {
  const { t } = useTranslation(['appShop', 'common']);
  const { business } = useMember();
  const app = business.apps.find((installed) => installed === appKey);
  if (!app) return <LostScreen />;
  const open = destinationsOf(business);
  return (
    <Screen title={t(`common:app.${app}`)} subtitle={t(`${app}.for`)}>
      <PlaceSections
        places={APPS[app].places.flatMap((place) => open.filter(({ name }) => name === place))}
      />
    </Screen>
  );
}
